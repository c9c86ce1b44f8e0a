import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';

interface Props {
  degrees: number;
  children: ReactNode;
}

/** Turns an icon to face whoever holds the phone. */
export default function Upright({ degrees, children }: Props) {
  const [turn] = useState(() => new Animated.Value(degrees));
  useEffect(() => {
    const turning = Animated.timing(turn, {
      toValue: degrees,
      duration: 200,
      useNativeDriver: Platform.OS !== 'web',
    });
    turning.start();
    return () => turning.stop();
  }, [turn, degrees]);
  const rotate = turn.interpolate({
    inputRange: [0, 360],
    outputRange: ['0deg', '360deg'],
  });
  return (
    <Animated.View style={{ transform: [{ rotate }] }}>
      {children}
    </Animated.View>
  );
}
