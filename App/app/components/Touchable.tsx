import type { ReactNode } from 'react';
import type {
  GestureResponderEvent,
  PressableProps,
  StyleProp,
  ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { noteTap } from '@app/hooks/doubleTap';
import { usePalette } from '@app/theme';

import { rightClick } from './rightClick';

type Handler = (event: GestureResponderEvent) => void;

interface Props extends Pick<
  PressableProps,
  'role' | 'testID' | (keyof PressableProps & `aria-${string}`)
> {
  onPress: Handler;
  /** A long press, or a right click. */
  onMenu?: Handler;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export default function Touchable({
  role = 'button',
  onMenu,
  isDisabled,
  children,
  ...props
}: Props) {
  const { pressed } = usePalette();
  return (
    <TouchableRipple
      {...props}
      {...rightClick(onMenu)}
      role={role}
      borderless
      disabled={isDisabled}
      rippleColor={pressed}
      underlayColor={pressed}
      onPress={event => {
        noteTap(event);
        props.onPress(event);
      }}
      onLongPress={onMenu}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
