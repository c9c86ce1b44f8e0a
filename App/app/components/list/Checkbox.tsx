import { StyleSheet } from 'react-native';

import { mdiCheckboxBlankOutline, mdiCheckboxMarked } from '@mdi/js';

import Icon from '../Icon';
import Touchable from '../Touchable';

interface Props {
  label: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export default function Checkbox({
  label,
  isChecked,
  isDisabled,
  onPress,
}: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.box, isDisabled && styles.disabled]}
    >
      <Icon
        path={isChecked ? mdiCheckboxMarked : mdiCheckboxBlankOutline}
        ink={isChecked ? 'accent' : 'secondary'}
        size={20}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.25 },
  box: {
    width: 36,
    height: 36,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
