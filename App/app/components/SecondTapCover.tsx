import { useLayoutEffect, useState } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

import { type Tap, unfinishedTap } from '@app/hooks/doubleTap';

const REACH = 24;

const around = ({ x, y }: Tap): ViewStyle => ({
  position: 'fixed' as 'absolute',
  left: x - REACH,
  top: y - REACH,
  padding: REACH,
});

/** When a tap brings a screen forward, a second tap must not press what is now under it. */
export default function SecondTapCover() {
  const isFocused = useIsFocused();
  const [tap, setTap] = useState<Tap>();
  useLayoutEffect(() => {
    const latest = isFocused ? unfinishedTap() : undefined;
    setTap(latest);
    if (!latest) return undefined;
    const timer = setTimeout(
      () => setTap(undefined),
      latest.endsAt - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [isFocused]);

  // A phone's screen is still sliding in, so all of it is covered.
  return (
    tap && (
      <View
        collapsable={false}
        style={Platform.OS === 'web' ? around(tap) : StyleSheet.absoluteFill}
      />
    )
  );
}
