import { type RefObject, useEffect, useState } from 'react';
import type { TextInput } from 'react-native';

/** Focuses one render late: until then, the sheet or menu beneath a new sheet holds the focus in. */
export function useAutoFocus(
  input: RefObject<TextInput | null>,
  isWanted = false,
): void {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => setIsDue(isWanted), [isWanted]);
  useEffect(() => {
    if (isDue) input.current?.focus();
  }, [input, isDue]);
}
