import { StyleSheet, View } from 'react-native';

import { mdiPlay } from '@mdi/js';

import type { Dimensions } from '@unbolt/data/photos/schema';

import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import type { FileFacts } from '@app/data/messages/Unsent';
import FramedPicture from '@app/features/photos/components/FramedPicture';
import { themes, usePalette } from '@app/theme';

import { useMeasure } from '../hooks/useMeasure';

interface Props {
  file: FileFacts;
  uri?: string;
  frame: Dimensions;
  isPlayable?: boolean;
}

const { scrim, text } = themes.dark.palette;

/** A photo, or a video's picture with its duration. */
export default function MediaTile({ file, uri, frame, isPlayable }: Props) {
  const length = useMeasure()(file);
  return (
    <View style={[styles.tile, { backgroundColor: usePalette().well }]}>
      <FramedPicture
        uri={uri}
        cacheKey={`${file.id}-thumbnail`}
        frame={frame}
        fit="cover"
      />
      {isPlayable && file.type === 'video' && (
        <View style={styles.play}>
          <Icon path={mdiPlay} color={text} size={32} />
        </View>
      )}
      {length !== undefined && (
        <View style={styles.duration}>
          <Text size="tiny" weight="semibold" style={styles.digits}>
            {length}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    overflow: 'hidden',
  },
  play: {
    position: 'absolute',
    padding: 10,
    borderRadius: 26,
    backgroundColor: scrim,
  },
  duration: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 10,
    backgroundColor: scrim,
  },
  digits: { color: text },
});
