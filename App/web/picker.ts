import type { ChosenFile, FilePicker } from '@app/device/FilePicker';

import { askForFiles, onFilesHandedIn } from './fileInput';
import { linkPhoto } from './photoLinks';
import { openFile } from './shots';

export const chosen = (files: File[]): ChosenFile[] =>
  files.map(file => ({
    name: file.name,
    mediaType: file.type,
    bytes: file.size,
    uri: linkPhoto(file),
    open: () => openFile(file),
  }));

export const picker: FilePicker = {
  pickFiles: limit => askForFiles('', limit).then(chosen),
  pickFromGallery: limit => askForFiles('image/*,video/*', limit).then(chosen),
  onDropOrPaste: listener => onFilesHandedIn(files => listener(chosen(files))),
};
