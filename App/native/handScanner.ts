import { NativeEventEmitter, NativeModules, TextInput } from 'react-native';

import type { Scanner } from '@app/device/Scanner';
import { KeyRun } from '@app/features/scan/KeyRun';

/** From HardwareKeys.kt and HardwareKeys.m. */
interface HardwareKey {
  /** A character, or `Enter`. */
  key: string;
  /** When it was pressed, in milliseconds, however late it gets here. */
  at: number;
}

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
  return () => subscription.remove();
};
