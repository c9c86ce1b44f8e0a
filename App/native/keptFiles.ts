import { Directory, File, Paths } from 'expo-file-system';

/** The system may empty the cache folder, where shots and picks begin, but never this one. */
export function keptFiles(folderName: string, suffix = '') {
  const folder = new Directory(Paths.document, folderName);
  const fileOf = (key: string) => new File(folder, key + suffix);
  const find = (key: string) => (fileOf(key).exists ? fileOf(key) : undefined);

  return {
    async keep(key: string, { uri }: { uri: string }) {
      folder.create({ idempotent: true });
      await new File(uri).copy(fileOf(key), { overwrite: true });
    },
    read: async (key: string) => find(key)?.arrayBuffer(),
    uriOf: async (key: string) => find(key)?.uri,
    remove: async (key: string) => find(key)?.delete(),
  };
}
