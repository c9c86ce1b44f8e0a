import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  mdiArrowDown,
  mdiArrowUp,
  mdiCloseCircleOutline,
  mdiDeleteOutline,
  mdiRotateRight,
} from '@mdi/js';

import type { Rotation } from '@unbolt/data/photos/schema';

import Button from '@app/components/Button';
import IconButton from '@app/components/IconButton';
import { usePrompts } from '@app/components/prompts/prompts';
import Text from '@app/components/Text';
import { useFailureText } from '@app/components/useFailureText';
import type { DataState } from '@app/data/DataStore';
import type { PhotoChange, ShownPhoto, Upload } from '@app/data/photos/edits';
import { GUTTER } from '@app/theme';

import PhotoThumbnail from './PhotoThumbnail';
import UploadState from './UploadState';

interface Props {
  photo: ShownPhoto;
  /** Of all the card's photos, in order. */
  ids: string[];
  onChange(change: PhotoChange): void;
  onRetry(upload: Upload): void;
}

export default function PhotoRow({ photo, ids, onChange, onRetry }: Props) {
  const { t } = useTranslation();
  const { confirm } = usePrompts();
  const word = useFailureText();
  const { id: photoId, upload } = photo;
  const index = ids.indexOf(photoId);
  const number = index + 1;
  const isSending = useSelector(
    ({ sync }: DataState) =>
      Boolean(upload) && sync.uploading?.id === upload?.id,
  );

  function moveTo(place: number) {
    const photoIds = ids.filter(id => id !== photoId);
    photoIds.splice(place, 0, photoId);
    onChange({ action: 'order', photoIds });
  }

  function rotate() {
    const rotation = ((photo.rotation + 90) % 360) as Rotation;
    onChange({ action: 'rotate', photoId, rotation });
  }

  async function remove() {
    const isSure = await confirm({
      title: t('photos.deleteTitle'),
      text: t(upload ? 'photos.cancelText' : 'photos.deleteText'),
      action: t('common.delete'),
      refusal: t('photos.keep'),
      isDestructive: true,
    });
    if (isSure) onChange({ action: 'remove', photoId });
  }

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <PhotoThumbnail photo={photo} size={84} />
        <View style={styles.rest}>
          <View style={styles.title}>
            <Text weight="medium">
              {index ? t('photos.number', { number }) : t('photos.cover')}
            </Text>
            {upload && <UploadState edits={[upload]} />}
          </View>
          <View style={styles.buttons}>
            <IconButton
              icon={mdiArrowUp}
              label={t('photos.moveUp', { number })}
              isDisabled={index === 0}
              onPress={() => moveTo(index - 1)}
            />
            <IconButton
              icon={mdiArrowDown}
              label={t('photos.moveDown', { number })}
              isDisabled={number === ids.length}
              onPress={() => moveTo(index + 1)}
            />
            <IconButton
              icon={mdiRotateRight}
              label={t('photos.rotate', { number })}
              onPress={rotate}
            />
            <IconButton
              icon={upload ? mdiCloseCircleOutline : mdiDeleteOutline}
              ink="danger"
              label={t(upload ? 'photos.cancelNumber' : 'photos.deleteNumber', {
                number,
              })}
              onPress={remove}
            />
          </View>
        </View>
      </View>
      {upload && (upload.refusal || (upload.wasTried && !isSending)) && (
        <View style={styles.line}>
          <Text
            size="detail"
            ink={upload.refusal ? 'danger' : 'secondary'}
            style={styles.rest}
          >
            {upload.refusal ? word(upload.refusal) : t('photos.interrupted')}
          </Text>
          <Button
            isPlain
            label={t('sync.retry')}
            onPress={() => onRetry(upload)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingVertical: 10, paddingLeft: GUTTER, paddingRight: 8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  rest: { flex: 1, gap: 4 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 10,
  },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
});
