import { Platform, StyleSheet } from 'react-native';
import Clipboard from '@react-native-clipboard/clipboard';

import { toByteArray } from 'base64-js';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { newId } from '@unbolt/data/records/record';

import type { Pictures } from '@app/device/Pictures';

import { askGallery } from './gallery';
import { openFile } from './shots';

export const pictures: Pictures = {
  Picture: ({ uri, cacheKey, fit, onError }) => (
    <Image
      source={{ uri, cacheKey }}
      cachePolicy="memory-disk"
      contentFit={fit}
      // A whole picture may be zoomed into, and needs its pixels.
      allowDownscaling={fit === 'cover'}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  ),

  pick: limit => askGallery('photo', limit),

  async readClipboard() {
    const dataUrl: string | null = await (Platform.OS === 'ios'
      ? Clipboard.getImageJPG()
      : Clipboard.getImage());
    // Both platforms break the text into lines.
    const base64 = dataUrl?.split(',')[1]?.replace(/\s/g, '');
    if (!base64) return [];
    const file = new File(Paths.cache, `${newId()}.jpg`);
    file.write(toByteArray(base64));
    return [{ name: '', open: () => openFile(file.uri) }];
  },
};
