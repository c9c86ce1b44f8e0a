import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { DeviceStorage } from '@app/device/DeviceStorage';

export const storage: DeviceStorage = {
  open: createAsyncStorage,
  exclusively: async (name, task) => await navigator.locks.request(name, task),
};
