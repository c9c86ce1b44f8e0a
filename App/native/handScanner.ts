import { NativeEventEmitter, NativeModules, TextInput } from 'react-native';

import type { Scanner } from '@app/device/Scanner';
import { FieldRun } from '@app/features/scan/FieldRun';
import { KeyRun } from '@app/features/scan/KeyRun';

/** From HardwareKeys.kt and HardwareKeys.m. */
interface HardwareKey {
  /** A character, or `Enter`. */
  key: string;
  /** When it was pressed, in milliseconds, however late it gets here. */
  at: number;
}

const listeners = new Set<(code: string) => void>();
const fieldRun = new FieldRun();

export const overhear: Scanner['overhear'] = edit => {
  const scan = fieldRun.add(edit);
  // Later, so that the field is put back before a listener fills it.
  if (scan) setTimeout(() => listeners.forEach(tell => tell(scan.code)), 0);
  return scan?.textBefore;
};

export const onHandScan: Scanner['onHandScan'] = listener => {
  const run = new KeyRun();

  function hear({ key, at }: HardwareKey) {
    if (TextInput.State.currentlyFocusedInput()) return;
    if (key !== 'Enter') return run.add(key, at);
    const typed = run.end(at);
    if (typed) listener(typed.text.trim());
  }

  // Only iOS needs a module to send events from.
  const keys = new NativeEventEmitter(NativeModules.HardwareKeys);
  const subscription = keys.addListener('hardwareKey', hear);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    subscription.remove();
  };
};
