import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';

import { requireNativeModule } from 'expo';

import type { FilePicker } from '@app/device/FilePicker';

import { askGallery, chosen } from './gallery';

/** In App/modules: the clipboard library reads only text and pictures. */
interface CopiedFiles {
  read(): Promise<{ uri: string; name: string; type: string }[]>;
}

/** Another app's file can be read only for a moment. */
async function copyOf({ uri, name, type }: DocumentPickerResponse) {
  const fileName = name ?? 'file';
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  return chosen(copy.localUri, fileName, type ?? '');
}

function unlessCancelled(error: unknown) {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

export const picker: FilePicker = {
  pickFiles: limit =>
    pick({ allowMultiSelection: limit > 1 }).then(
      files => Promise.all(files.map(copyOf)),
      unlessCancelled,
    ),
  pickFromGallery: limit => askGallery('mixed', limit),
  async readClipboard() {
    const files = await requireNativeModule<CopiedFiles>('CopiedFiles').read();
    return files.map(({ uri, name, type }) => chosen(uri, name, type));
  },
};
