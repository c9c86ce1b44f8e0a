import { Platform } from 'react-native';
import Share from 'react-native-share';

import { fromByteArray } from 'base64-js';

import type { DownloadedFile, Files } from '@app/device/Files';

async function share({ name, type, bytes }: DownloadedFile) {
  await Share.open({
    url: `data:${type};base64,${fromByteArray(new Uint8Array(bytes))}`,
    // On Android the library adds the type's extension itself.
    filename: Platform.OS === 'android' ? name.replace(/\.\w+$/, '') : name,
    type,
    useInternalStorage: true,
    failOnCancel: false,
  });
}

/** The share sheet offers both printing and saving. */
export const files: Files = { print: share, save: share };
