import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import TabsLock from 'browser-tabs-lock';

import { createTurns } from '@app/data/createTurns';
import type { DeviceStorage } from '@app/device/DeviceStorage';

import { fileStorage } from './fileStorage';
import { photoStorage } from './photoStorage';

const channel = new BroadcastChannel('unbolt');
const tabsLock = new TabsLock();
const inTurn = createTurns();

/** A yard's plain-http address has no `navigator.locks`. */
async function withTabsLock<Result>(name: string, task: () => Promise<Result>) {
  await tabsLock.acquireLock(name, Infinity);
  return task().finally(() => tabsLock.releaseLock(name));
}

export const storage: DeviceStorage = {
  open: createAsyncStorage,
  photos: photoStorage,
  files: fileStorage,

  exclusively: async (name, task) =>
    window.isSecureContext
      ? await navigator.locks.request(name, task)
      : inTurn(name, () => withTabsLock(name, task)),

  tabs: {
    tell: (topic, message) => channel.postMessage({ topic, message }),
    listen(topic, listener) {
      const hear = ({
        data,
      }: MessageEvent<{ topic: string; message: unknown }>) =>
        data.topic === topic && listener(data.message);
      channel.addEventListener('message', hear);
      return () => channel.removeEventListener('message', hear);
    },
  },
};
