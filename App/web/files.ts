import type { DownloadedFile, Files } from '@app/device/Files';

const KEEP_MS = 10 * 60_000;

function linkTo({ bytes, type }: DownloadedFile): string {
  const url = URL.createObjectURL(new Blob([bytes], { type }));
  setTimeout(() => URL.revokeObjectURL(url), KEEP_MS);
  return url;
}

export const files: Files = {
  async print(file) {
    const frame = document.createElement('iframe');
    frame.hidden = true;
    frame.title = file.name;
    frame.src = linkTo(file);
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
    setTimeout(() => frame.remove(), KEEP_MS);
  },

  async save(file) {
    const link = document.createElement('a');
    link.href = linkTo(file);
    link.download = file.name;
    link.click();
  },
};
