import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { deleteItem, getItem, setItem } from 'react-native-sensitive-info';

import { createTurns } from '@app/data/createTurns';
import type { DeviceStorage } from '@app/device/DeviceStorage';

import { fileStorage } from './fileStorage';
import { photoStorage } from './photoStorage';

// Without `none`, every read would ask for a fingerprint from a gloved hand.
const keychainOptions = {
  service: 'app.unbolt',
  accessControl: 'none',
} as const;

export const storage: DeviceStorage = {
  open: createAsyncStorage,
  photos: photoStorage,
  files: fileStorage,

  keychain: {
    read: async key => (await getItem(key, keychainOptions))?.value,
    write: (key, value) => setItem(key, value, keychainOptions),
    remove: key => deleteItem(key, keychainOptions),
  },

  exclusively: createTurns(),
};
