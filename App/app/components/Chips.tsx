import { StyleSheet, View } from 'react-native';

import { useIsDesk } from '@app/hooks/useIsDesk';
import { TARGET, usePalette } from '@app/theme';

import { type Actions, offered } from './Action';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** Filters and modes. A checked chip is filled; its icon follows its label. */
export default function Chips({ chips }: { chips: Actions }) {
  const { accent, card } = usePalette();
  const isDesk = useIsDesk();
  return (
    <View style={styles.row}>
      {offered(chips).map(({ label, icon, isChecked, onPress }, index) => {
        const ink = isChecked ? 'onAccent' : 'text';
        return (
          <Touchable
            key={index}
            aria-pressed={Boolean(isChecked)}
            onPress={onPress}
            style={[
              styles.chip,
              isDesk && styles.onDesk,
              { backgroundColor: isChecked ? accent : card },
            ]}
          >
            <Text
              ink={ink}
              weight={isChecked ? 'semibold' : 'medium'}
              numberOfLines={1}
              style={styles.label}
            >
              {label}
            </Text>
            {icon && <Icon path={icon} ink={ink} size={18} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8, columnGap: 6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    minHeight: TARGET,
    paddingHorizontal: 14,
    borderRadius: TARGET / 2,
  },
  onDesk: { minHeight: 34, paddingHorizontal: 10 },
  label: { fontSize: 14, flexShrink: 1 },
});
