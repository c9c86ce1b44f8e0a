import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { mdiImageOffOutline } from '@mdi/js';

import { turned } from '@unbolt/data/photos/list';
import type { Dimensions, PhotoSize } from '@unbolt/data/photos/schema';

import Icon from '@app/components/Icon';
import { useIsOnline } from '@app/data/connectivity';
import type { ShownPhoto } from '@app/data/photos/edits';
import { useDevice } from '@app/device/Device';
import type { PictureProps } from '@app/device/Pictures';

import { usePhotoUri } from '../hooks/usePhotoUri';

interface Props {
  photo: ShownPhoto;
  size: PhotoSize;
  frame: Dimensions;
  fit: PictureProps['fit'];
}

/** The one place where a photo's rotation is applied. Give it the photo's id for a key. */
export default function PhotoView({ photo, size, frame, fit }: Props) {
  const { Picture } = useDevice().pictures;
  const uri = usePhotoUri(photo, size);
  // A new grant, or the signal coming back, is worth another try.
  const attempt = `${useIsOnline()} ${uri}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  if (failedAttempt && failedAttempt !== attempt) setFailedAttempt(undefined);
  return (
    <View style={[styles.frame, frame]}>
      {failedAttempt ? (
        <Icon path={mdiImageOffOutline} size={Math.min(56, frame.height / 2)} />
      ) : (
        <View
          style={[
            turned(frame, photo.rotation),
            { transform: [{ rotate: `${photo.rotation}deg` }] },
          ]}
        >
          {uri && (
            <Picture
              uri={uri}
              cacheKey={photo.upload?.id ?? `${photo.id}-${size}`}
              fit={fit}
              onError={() => setFailedAttempt(attempt)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
