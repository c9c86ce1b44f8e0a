import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { mdiCheck } from '@mdi/js';

import { GUTTER } from '@app/theme';

import type { Action } from '../Action';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props extends Action {
  style?: StyleProp<ViewStyle>;
}

export default function MenuLine({
  label,
  icon,
  tone = 'secondary',
  isChecked,
  isDestructive,
  ...props
}: Props) {
  return (
    <Touchable
      role="menuitem"
      aria-current={isChecked}
      isDisabled={props.isDisabled}
      onPress={props.onPress}
      style={[styles.line, props.isDisabled && styles.disabled, props.style]}
    >
      {icon && (
        <Icon path={icon} size={20} ink={isDestructive ? 'danger' : tone} />
      )}
      <Text ink={isDestructive ? 'danger' : 'text'} style={styles.label}>
        {label}
      </Text>
      {isChecked && <Icon path={mdiCheck} size={20} ink="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 54,
    paddingHorizontal: GUTTER,
  },
  label: { flex: 1 },
  disabled: { opacity: 0.4 },
});
