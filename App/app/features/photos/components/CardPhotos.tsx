import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiCameraPlusOutline, mdiImageEditOutline } from '@mdi/js';

import type { CardKind } from '@unbolt/data/photos/schema';

import Button from '@app/components/Button';
import Icon from '@app/components/Icon';
import { RADIUS, usePalette } from '@app/theme';

import { useCanEditPhotos } from '../hooks/useCanEditPhotos';
import { type CardWithPhotos, usePhotos } from '../hooks/usePhotos';
import OverPhoto from './OverPhoto';
import PhotoCarousel from './PhotoCarousel';
import UploadState from './UploadState';

interface Props {
  kind: CardKind;
  card: CardWithPhotos;
  /** For a card without photos. */
  icon: string;
}

/** The head of an item's or a donor's card. */
export default function CardPhotos({ kind, card, icon }: Props) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { well } = usePalette();
  const photos = usePhotos(card);
  const canEdit = useCanEditPhotos(kind, card);
  const manage = () => navigate('Photos', { kind, id: card.id });
  const uploads = photos.flatMap(photo => photo.upload ?? []);

  return photos.length === 0 ? (
    <View style={[styles.empty, { backgroundColor: well }]}>
      <Icon path={icon} size={84} />
      {canEdit && (
        <Button
          icon={mdiCameraPlusOutline}
          label={t('photos.add')}
          onPress={manage}
        />
      )}
    </View>
  ) : (
    <View style={[styles.frame, { backgroundColor: well }]}>
      <PhotoCarousel key={card.id} photos={photos} />
      {uploads.length > 0 && (
        <View style={styles.state}>
          <UploadState edits={uploads} />
        </View>
      )}
      {canEdit && (
        <OverPhoto
          place={styles.manage}
          icon={mdiImageEditOutline}
          label={t('photos.manage')}
          onPress={manage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    minHeight: 170,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 12,
    borderRadius: RADIUS,
  },
  frame: { aspectRatio: 3 / 2, borderRadius: RADIUS, overflow: 'hidden' },
  state: { position: 'absolute', left: 10, bottom: 10 },
  manage: { top: 8, right: 8 },
});
