import { File, Paths } from 'expo-file-system';

import type { FileStorage } from '@app/device/FileStorage';

import { keptFiles } from './keptFiles';

export const fileStorage: FileStorage = {
  ...keptFiles('unsent-files'),
  bodyOf: async uri => ({ uri }),

  release(uri) {
    const file = new File(uri);
    if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
  },
};
