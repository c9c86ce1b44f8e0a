import { listen } from './listen';

export const askForFiles = (accept: string, limit: number) =>
  new Promise<File[]>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.multiple = limit > 1;
    input.onchange = input.oncancel = () =>
      resolve(Array.from(input.files ?? []));
    input.click();
  });

/** Cells copied from a spreadsheet come with a picture of themselves. */
const isTextForField = ({ type, target }: Event, data: DataTransfer) =>
  type === 'paste' &&
  data.types.includes('text/plain') &&
  // A file manager adds the copied file's name as text.
  !Array.from(data.files).some(({ name }) =>
    data.getData('text/plain').includes(name),
  ) &&
  target instanceof Element &&
  target.matches('input, textarea');

export const onFilesHandedIn = (listener: (files: File[]) => void) =>
  listen(['dragover', 'drop', 'paste'], event => {
    const data =
      'clipboardData' in event ? event.clipboardData : event.dataTransfer;
    if (!data?.types.includes('Files') || isTextForField(event, data)) return;
    event.preventDefault();
    if (event.type !== 'dragover') listener(Array.from(data.files));
  });
