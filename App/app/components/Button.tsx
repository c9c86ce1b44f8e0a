import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useIsDesk } from '@app/hooks/useIsDesk';
import { RADIUS, usePalette } from '@app/theme';

import type { Action } from './Action';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface Props extends Action {
  /** Text alone, as in a bar. */
  isPlain?: boolean;
  /** Takes no tap for a moment, and looks as usual. */
  isHeld?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  icon,
  onPress,
  style,
  ...state
}: Props) {
  const palette = usePalette();
  const isDesk = useIsDesk();
  const tone = state.isDestructive ? 'danger' : 'accent';
  const isFilled = state.isPrimary && !state.isPlain;
  const ink = isFilled ? 'onAccent' : tone;
  return (
    <Touchable
      onPress={onPress}
      isDisabled={state.isDisabled || state.isBusy || state.isHeld}
      aria-busy={state.isBusy}
      style={[
        styles.button,
        isDesk && styles.onDesk,
        !state.isPlain && {
          backgroundColor: isFilled ? palette[tone] : palette.card,
        },
        state.isDisabled && styles.disabled,
        style,
      ]}
    >
      {state.isBusy ? (
        <ActivityIndicator size="small" color={palette[ink]} aria-hidden />
      ) : (
        icon && <Icon path={icon} ink={ink} size={19} />
      )}
      <Text
        ink={ink}
        weight={state.isPlain && !state.isPrimary ? undefined : 'semibold'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: RADIUS,
  },
  onDesk: { minHeight: 40, borderRadius: 10 },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1, textAlign: 'center' },
});
