import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Slider from '@react-native-community/slider';

import type { SeekBarProps } from '@app/device/Sound';
import { TARGET } from '@app/theme';

export default function SeekBar({ color, onSeek, ...bar }: SeekBarProps) {
  // While the thumb is held, the running position must not pull it away.
  const [heldAt, setHeldAt] = useState<number>();
  return (
    <Slider
      tapToSeek
      accessibilityLabel={bar.label}
      accessibilityValue={{ text: bar.valueText }}
      maximumValue={bar.durationS || 1}
      value={heldAt ?? bar.positionS}
      disabled={bar.durationS === 0}
      minimumTrackTintColor={color}
      thumbTintColor={color}
      onSlidingStart={() => setHeldAt(bar.positionS)}
      onSlidingComplete={seconds => {
        setHeldAt(undefined);
        onSeek(seconds);
      }}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({ bar: { height: TARGET } });
