import { Mutex } from 'async-mutex';

import type { DeviceStorage } from '@app/device/DeviceStorage';

/** Runs the tasks of each name one after another, within one running app. */
export function createTurns(): DeviceStorage['exclusively'] {
  const locks = new Map<string, Mutex>();
  return (name, task) => {
    const lock = locks.get(name) ?? new Mutex();
    locks.set(name, lock);
    return lock.runExclusive(task).finally(() => {
      if (!lock.isLocked() && locks.get(name) === lock) locks.delete(name);
    });
  };
}
