import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { PhotoStorage } from '@app/device/PhotoStorage';

// The system may empty the cache folder, where shots begin, but never this one.
const folder = new Directory(Paths.document, 'unsent-photos');
const fileOf = (key: string) => new File(folder, `${key}.jpg`);

export const photoStorage: PhotoStorage = {
  async keep(key, { uri }) {
    folder.create({ idempotent: true });
    await new File(uri).copy(fileOf(key), { overwrite: true });
  },

  async read(key) {
    const file = fileOf(key);
    return file.exists ? file.arrayBuffer() : undefined;
  },

  async uriOf(key) {
    const file = fileOf(key);
    return file.exists ? file.uri : undefined;
  },

  async remove(key) {
    const file = fileOf(key);
    if (file.exists) file.delete();
  },

  clearDownloaded: () =>
    Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
};
