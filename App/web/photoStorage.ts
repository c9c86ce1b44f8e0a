import { createStore, del, get, set } from 'idb-keyval';

import type { PhotoStorage } from '@app/device/PhotoStorage';

import { linkPhoto, readPhoto, unlinkPhoto } from './photoLinks';

const store = createStore('unbolt-photo-files', 'files');
const links = new Map<string, Promise<string | undefined>>();

const read = (key: string) => get<ArrayBuffer>(key, store);

async function linkTo(key: string) {
  const bytes = await read(key);
  return bytes && linkPhoto(new Blob([bytes], { type: 'image/jpeg' }));
}

export const photoStorage: PhotoStorage = {
  read,

  // A private window of Safari stores bytes, but no Blob.
  keep: async (key, { uri }) => set(key, await readPhoto(uri), store),

  async uriOf(key) {
    if (!links.has(key)) links.set(key, linkTo(key));
    return links.get(key);
  },

  async remove(key) {
    await del(key, store);
    const link = await links.get(key);
    links.delete(key);
    if (link) unlinkPhoto(link);
  },

  // The service worker fills it; see vite.config.mts.
  clearDownloaded: async () =>
    window.isSecureContext && caches.delete('unbolt-photos'),
};
