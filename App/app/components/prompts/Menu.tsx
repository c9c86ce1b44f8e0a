import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsDesk } from '@app/hooks/useIsDesk';
import { RADIUS, usePalette } from '@app/theme';

import type { Action } from '../Action';
import MenuLine from './MenuLine';

export interface Point {
  x: number;
  y: number;
}

const WIDTH = 270;
const DESK_LINE = 40;
const MARGIN = 8;

export default function Menu({
  actions,
  near,
}: {
  actions: Action[];
  near: Point;
}) {
  const { card, hairline } = usePalette();
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const isDesk = useIsDesk();
  const maxHeight = height * 0.7;
  const menuHeight = Math.min(actions.length * DESK_LINE, maxHeight);
  const place = isDesk
    ? {
        width: WIDTH,
        left: Math.min(near.x, width - WIDTH - MARGIN),
        top: Math.min(near.y, height - menuHeight - MARGIN),
      }
    : { left: MARGIN, right: MARGIN, bottom: bottom + MARGIN };

  return (
    <View
      style={[
        styles.menu,
        place,
        { maxHeight, backgroundColor: card, borderColor: hairline },
      ]}
    >
      <ScrollView role="menu">
        {actions.map((action, index) => (
          <MenuLine key={index} {...action} style={isDesk && styles.deskLine} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    borderRadius: RADIUS,
    borderWidth: 1,
    overflow: 'hidden',
    boxShadow: '0 8px 28px rgba(0, 0, 0, 0.18)',
  },
  deskLine: { minHeight: DESK_LINE },
});
