import { Image } from 'react-native';

import { File } from 'expo-file-system';

import {
  refuseBroken,
  requirePhotoBytes,
  requirePhotoPixels,
  requirePhotoType,
  TYPE_BYTES,
} from '@unbolt/data/photos/file';
import { newId } from '@unbolt/data/records/record';

import type { Shot } from '@app/device/Shot';

export async function openFile(uri: string): Promise<Shot> {
  const file = new File(uri);
  requirePhotoBytes(file.size);
  const handle = file.open();
  try {
    requirePhotoType(handle.readBytes(TYPE_BYTES));
  } finally {
    handle.close();
  }
  const { width, height } = await Image.getSize(uri).catch(refuseBroken);
  requirePhotoPixels({ width, height });
  return { id: newId(), uri, width, height };
}
