import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiCheck } from '@mdi/js';

import { MAX_ATTACHMENTS } from '@unbolt/data/attachments/schema';
import type { Photo } from '@unbolt/data/photos/schema';

import Group from '@app/components/Group';
import Icon from '@app/components/Icon';
import Touchable from '@app/components/Touchable';
import { toggled } from '@app/features/chats/toggled';
import PhotoThumbnail from '@app/features/photos/components/PhotoThumbnail';
import type { Binding } from '@app/hooks/useForm';
import { usePalette } from '@app/theme';

type Props = Binding<string[]> & { photos: Photo[] };

export default function PhotoChoice({ photos, value, onChange }: Props) {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const isFull = value.length >= MAX_ATTACHMENTS;
  return (
    <Group
      caption={t('inbox.photos', { chosen: value.length, all: photos.length })}
      footer={isFull ? t('inbox.photoLimit', { limit: MAX_ATTACHMENTS }) : ''}
    >
      <View style={styles.photos}>
        {photos.map((photo, index) => {
          const isChosen = value.includes(photo.id);
          return (
            <Touchable
              key={photo.id}
              role="checkbox"
              aria-label={t('inbox.photo', { number: index + 1 })}
              aria-checked={isChosen}
              isDisabled={isFull && !isChosen}
              onPress={() => onChange(toggled(value, photo.id))}
              style={!isChosen && styles.left}
            >
              <PhotoThumbnail photo={photo} size={76} />
              {isChosen && (
                <View style={[styles.tick, { backgroundColor: accent }]}>
                  <Icon path={mdiCheck} ink="onAccent" size={16} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: 12 },
  left: { opacity: 0.45 },
  tick: {
    position: 'absolute',
    top: 4,
    right: 4,
    padding: 2,
    borderRadius: 10,
  },
});
