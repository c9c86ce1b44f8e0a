import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsPainted } from '@app/hooks/useIsPainted';

import { useIsWide } from './exit';

interface Props {
  children: [main: ReactNode, side: ReactNode];
}

/** Like `Columns`, but the second is narrow and the first takes the rest. */
export default function MainAndSide({ children: [main, side] }: Props) {
  const isWide = useIsWide();
  const showsSide = useIsPainted() || isWide;
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={[styles.stack, isWide && styles.main]}>{main}</View>
      <View style={[styles.stack, isWide && styles.side]}>
        {showsSide && side}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 12 },
  row: { flexDirection: 'row' },
  main: { flex: 1 },
  side: { width: 360 },
});
