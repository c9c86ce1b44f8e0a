import { useSyncExternalStore } from 'react';

/** A value that the panel or a test sets, and that a stand-in follows. */
export class Setting<Value> {
  private readonly listeners = new Set<(value: Value) => void>();
  private value: Value;

  constructor(initial: Value) {
    this.value = initial;
  }

  get = () => this.value;

  set(value: Value): void {
    this.value = value;
    for (const listener of [...this.listeners]) listener(value);
  }

  follow = (listener: (value: Value) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };
}

export const useSetting = <Value>(setting: Setting<Value>) =>
  useSyncExternalStore(setting.follow, setting.get);
