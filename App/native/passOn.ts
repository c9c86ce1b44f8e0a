import Share from 'react-native-share';

import { Directory, File, Paths } from 'expo-file-system';

import type { RemoteFile } from '@app/device/Files';

const copies = () => new Directory(Paths.cache, 'chat-files');

export async function clearPassedOn(): Promise<void> {
  if (copies().exists) copies().delete();
}

/** The share sheet also opens a file in another app, and saves it. */
export async function passOn(files: RemoteFile[]): Promise<void> {
  const urls = await Promise.all(
    files.map(async ({ id, name, url }) => {
      const folder = new Directory(copies(), id);
      folder.create({ idempotent: true, intermediates: true });
      const copy = await File.downloadFileAsync(url, new File(folder, name), {
        idempotent: true,
      });
      return copy.uri;
    }),
  );
  await Share.open({ urls, failOnCancel: false });
}
