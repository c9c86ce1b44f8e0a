import { StyleSheet, View } from 'react-native';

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

export default function Tile({ label, icon, tint, count, onPress }: Props) {
  const { card } = usePalette();
  return (
    <Touchable
      aria-label={count === undefined ? label : `${label}: ${count}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: card }]}
    >
      <Text ink="secondary" weight="medium">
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
