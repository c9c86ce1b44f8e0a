import type { Pictures } from '@app/device/Pictures';

import { askForFiles, onFilesHandedIn } from './fileInput';
import { openFile } from './shots';
import { onViewerInput } from './viewerInput';

const offered = (files: File[]) =>
  files.map(file => ({ name: file.name, open: () => openFile(file) }));

export const pictures: Pictures = {
  Picture: ({ uri, fit, onError }) => (
    <img
      src={uri}
      alt=""
      decoding="async"
      draggable={false}
      onError={onError}
      style={{ width: '100%', height: '100%', objectFit: fit }}
    />
  ),

  onViewerInput,

  pick: limit => askForFiles('image/*', limit).then(offered),

  onDropOrPaste: listener => onFilesHandedIn(files => listener(offered(files))),
};
