import { launchImageLibrary, type MediaType } from 'react-native-image-picker';

import { File } from 'expo-file-system';

import type { ChosenFile } from '@app/device/FilePicker';
import { SHOT_SIDE } from '@app/device/Shot';

import { openFile } from './shots';

export const chosen = (
  uri: string,
  name: string,
  mediaType: string,
): ChosenFile => ({
  uri,
  name,
  mediaType,
  bytes: new File(uri).size,
  open: () => openFile(uri),
});

/** The system's picker needs no permission. */
export async function askGallery(mediaType: MediaType, selectionLimit: number) {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType,
    selectionLimit,
    maxWidth: SHOT_SIDE,
    maxHeight: SHOT_SIDE,
    quality: 0.9,
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) throw new Error(errorMessage ?? errorCode);
  return assets.flatMap(({ uri, fileName = '', type = '' }) =>
    uri ? chosen(uri, fileName, type) : [],
  );
}
