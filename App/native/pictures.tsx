import { Platform, StyleSheet } from 'react-native';
import Clipboard from '@react-native-clipboard/clipboard';
import { launchImageLibrary } from 'react-native-image-picker';

import { toByteArray } from 'base64-js';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { refuseBroken } from '@unbolt/data/photos/file';
import { newId } from '@unbolt/data/records/record';

import type { Pictures } from '@app/device/Pictures';
import { SHOT_SIDE } from '@app/device/Shot';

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

  // The system's picker needs no permission.
  async pick(selectionLimit) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit,
      maxWidth: SHOT_SIDE,
      maxHeight: SHOT_SIDE,
      quality: 0.9,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) throw new Error(errorMessage ?? errorCode);
    return assets.map(({ uri, fileName = '' }) => ({
      name: fileName,
      open: async () => openFile(uri ?? refuseBroken()),
    }));
  },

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
