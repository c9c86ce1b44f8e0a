import { StyleSheet } from 'react-native';

import { type Ink, TARGET } from '@app/theme';

import type { Action } from './Action';
import Icon from './Icon';
import Touchable from './Touchable';

interface Props extends Action {
  icon: string;
  ink?: Ink;
}

export default function IconButton({ icon, ink = 'accent', ...action }: Props) {
  const isDisabled = action.isDisabled || action.isBusy;
  return (
    <Touchable
      aria-label={action.label}
      onPress={action.onPress}
      isDisabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon path={icon} ink={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
