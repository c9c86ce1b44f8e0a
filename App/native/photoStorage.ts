import { Image } from 'expo-image';

import type { PhotoStorage } from '@app/device/PhotoStorage';

import { keptFiles } from './keptFiles';
import { clearPassedOn } from './passOn';

export const photoStorage: PhotoStorage = {
  ...keptFiles('unsent-photos', '.jpg'),
  clearDownloaded: () =>
    Promise.all([
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
      clearPassedOn(),
    ]),
};
