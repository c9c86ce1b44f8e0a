import { File } from 'expo-file-system';

import type { LocalFile } from '@app/device/FilePicker';

/** The video libraries give a bare path on one platform and an address on the other. */
export function fileAt(path: string): LocalFile {
  const { uri, size } = new File(path.replace(/^(file:)?\/+/, 'file:///'));
  return { uri, bytes: size };
}
