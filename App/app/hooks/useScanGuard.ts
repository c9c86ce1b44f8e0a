import { useRef } from 'react';
import type { TextInputProps } from 'react-native';

import { useDevice } from '@app/device/Device';

interface Field extends Pick<TextInputProps, 'onSubmitEditing'> {
  value: string;
  onChangeText(text: string): void;
}

/** A `TextInput`'s props, changed so that a hand scan leaves its text as it was and submits nothing. */
export function useScanGuard(field: Field): TextInputProps {
  const { overhear } = useDevice().scanner;
  const changedAt = useRef(0);
  if (!overhear) return field;

  const { value: before, onChangeText, onSubmitEditing } = field;
  return {
    value: before,
    // Stamped natively, so a busy app does not change the keys' pace.
    onChange: event => void (changedAt.current = event.timeStamp),
    onChangeText: after =>
      onChangeText(overhear({ before, after, at: changedAt.current }) ?? after),
    onSubmitEditing(event) {
      const after = `${event.nativeEvent.text}\n`;
      const restored = overhear({ before, after, at: event.timeStamp });
      if (restored === undefined) onSubmitEditing?.(event);
      else onChangeText(restored);
    },
  };
}
