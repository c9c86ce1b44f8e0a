import { createStore, get, set } from 'idb-keyval';

import type { FileStorage } from '@app/device/FileStorage';

import { keptFiles } from './keptFiles';
import { blobAt, unlinkPhoto } from './photoLinks';

const store = createStore('unbolt-message-files', 'files');

export const fileStorage: FileStorage = {
  ...keptFiles(store, key => get<Blob>(key, store)),
  keep: async (key, { uri }) => set(key, await blobAt(uri), store),
  bodyOf: blobAt,
  release: unlinkPhoto,
};
