import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, usePalette } from '@app/theme';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
  label: string;
  icon: string;
  tint: string;
  count?: number;
  onPress(): void;
}

/** On a narrower screen, a word as long as «Инвентаризация» would break in two. */
const ROOMY_WIDTH = 360;

export default function Tile({ label, icon, tint, count, onPress }: Props) {
  const { card } = usePalette();
  const isRoomy = useWindowDimensions().width >= ROOMY_WIDTH;
  return (
    <Touchable
      aria-label={count === undefined ? label : `${label}: ${count}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: card }]}
    >
      <Text size={isRoomy ? 'body' : 'detail'} ink="secondary" weight="medium">
        {label}
      </Text>
      <View style={styles.top}>
        <View style={[styles.icon, { backgroundColor: tint }]}>
          <Icon path={icon} color="#FFFFFF" size={20} />
        </View>
        <Text size="heading">{count}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The label is read first and drawn last.
  tile: {
    flexGrow: 1,
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    gap: 6,
    padding: 12,
    borderRadius: RADIUS,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  icon: { padding: 5, borderRadius: 8 },
});
