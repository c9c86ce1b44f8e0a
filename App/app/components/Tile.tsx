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
      <View style={styles.top}>
        <View style={[styles.icon, { backgroundColor: tint }]}>
          <Icon path={icon} color="#FFFFFF" size={20} />
        </View>
        <Text size="heading">{count}</Text>
      </View>
      <Text ink="secondary" weight="medium">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 6, padding: 12, borderRadius: RADIUS },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  icon: { padding: 5, borderRadius: 8 },
});
