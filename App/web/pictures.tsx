import type { Pictures } from '@app/device/Pictures';

import { listen } from './listen';
import { openFile } from './shots';
import { onViewerInput } from './viewerInput';

const offered = (files: FileList | null) =>
  Array.from(files ?? [], file => ({
    name: file.name,
    open: () => openFile(file),
  }));

/** Cells copied from a spreadsheet come with a picture of themselves. */
const isTextForField = ({ type, target }: Event, data: DataTransfer) =>
  type === 'paste' &&
  data.types.includes('text/plain') &&
  target instanceof Element &&
  target.matches('input, textarea');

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

  pick: limit =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.multiple = limit > 1;
      input.onchange = input.oncancel = () => resolve(offered(input.files));
      input.click();
    }),

  onDropOrPaste: listener =>
    listen(['dragover', 'drop', 'paste'], event => {
      const data =
        'clipboardData' in event ? event.clipboardData : event.dataTransfer;
      if (!data?.types.includes('Files') || isTextForField(event, data)) return;
      event.preventDefault();
      if (event.type !== 'dragover') listener(offered(data.files));
    }),
};
