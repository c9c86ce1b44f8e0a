import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import Touchable from './Touchable';

interface Props {
  label: string;
  values: (string | undefined)[];
  onPress?(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A figure that is read aloud as one phrase, and may open what is behind it. */
export default function Readout({ label, values, onPress, ...props }: Props) {
  const phrase = `${label}: ${values.filter(Boolean).join(', ')}`;
  return onPress ? (
    <Touchable aria-label={phrase} onPress={onPress} {...props} />
  ) : (
    <View aria-label={phrase} role="group" accessible {...props} />
  );
}
