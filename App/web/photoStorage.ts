import { createStore, get, set } from 'idb-keyval';

import type { PhotoStorage } from '@app/device/PhotoStorage';

import { keptFiles } from './keptFiles';
import { readPhoto } from './photoLinks';

const store = createStore('unbolt-photo-files', 'files');

const read = (key: string) => get<ArrayBuffer>(key, store);

export const photoStorage: PhotoStorage = {
  ...keptFiles(store, async key => {
    const bytes = await read(key);
    return bytes && new Blob([bytes], { type: 'image/jpeg' });
  }),
  read,

  // A private window of Safari stores bytes, but no Blob.
  keep: async (key, { uri }) => set(key, await readPhoto(uri), store),

  // The service worker fills it; see vite.config.mts.
  clearDownloaded: async () =>
    window.isSecureContext && caches.delete('unbolt-photos'),
};
