import { Image } from 'react-native';
import { Images } from 'react-native-nitro-image';

import { File } from 'expo-file-system';

import {
  isHeic,
  refuseBroken,
  requirePhotoBytes,
  requirePhotoPixels,
  requirePhotoType,
  TYPE_BYTES,
} from '@unbolt/data/photos/file';
import { newId } from '@unbolt/data/records/record';

import type { Shot } from '@app/device/Shot';

import { fileAt } from './fileAt';

const JPEG_QUALITY = 85;

function startOf(file: File): Uint8Array {
  const handle = file.open();
  try {
    return handle.readBytes(TYPE_BYTES);
  } finally {
    handle.close();
  }
}

/** A phone can read HEIC, which the server cannot. */
async function toJpeg(uri: string): Promise<string> {
  const path = decodeURIComponent(uri.replace('file://', ''));
  const image = await Images.loadFromFileAsync(path).catch(refuseBroken);
  return fileAt(await image.saveToTemporaryFileAsync('jpg', JPEG_QUALITY)).uri;
}

export async function openFile(uri: string): Promise<Shot> {
  const file = new File(uri);
  requirePhotoBytes(file.size);
  const start = startOf(file);
  if (isHeic(start)) return openFile(await toJpeg(uri));
  requirePhotoType(start);
  const { width, height } = await Image.getSize(uri).catch(refuseBroken);
  requirePhotoPixels({ width, height });
  return { id: newId(), uri, width, height };
}
