import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { mdiImageOffOutline } from '@mdi/js';

import { turned } from '@unbolt/data/photos/list';
import type { Dimensions, Rotation } from '@unbolt/data/photos/schema';

import Icon from '@app/components/Icon';
import { useIsOnline } from '@app/data/connectivity';
import { useDevice } from '@app/device/Device';
import type { PictureProps } from '@app/device/Pictures';

interface Props extends Pick<PictureProps, 'cacheKey' | 'fit'> {
  uri?: string;
  frame: Dimensions;
  rotation?: Rotation;
}

/** The one place where a photo's rotation is applied. */
export default function FramedPicture({
  uri,
  frame,
  rotation = 0,
  ...picture
}: Props) {
  const { Picture } = useDevice().pictures;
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
            turned(frame, rotation),
            { transform: [{ rotate: `${rotation}deg` }] },
          ]}
        >
          {uri && (
            <Picture
              {...picture}
              uri={uri}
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
