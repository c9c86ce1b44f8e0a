import { useLayoutEffect, useState } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { type Tap, unfinishedTap } from '@app/hooks/doubleTap';

const REACH = 24;

const around = ({ x, y }: Tap): ViewStyle => ({
  position: 'fixed' as 'absolute',
  left: x - REACH,
  top: y - REACH,
  padding: REACH,
});

/** When a tap makes this appear, a second tap must not press what is now under it. */
export default function TapCover() {
  const [tap, setTap] = useState<Tap>();
  useLayoutEffect(() => {
    const latest = unfinishedTap();
    setTap(latest);
    if (!latest) return undefined;
    const timer = setTimeout(
      () => setTap(undefined),
      latest.endsAt - Date.now(),
    );
    return () => clearTimeout(timer);
  }, []);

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
