import type { DownloadedFile, Files, RemoteFile } from '@app/device/Files';

const KEEP_MS = 10 * 60_000;

function linkTo({ bytes, type }: DownloadedFile): string {
  const url = URL.createObjectURL(new Blob([bytes], { type }));
  setTimeout(() => URL.revokeObjectURL(url), KEEP_MS);
  return url;
}

function download(url: string, name: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = name;
  link.click();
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

  save: async file => download(linkTo(file), file.name),
};

export async function passOn(remote: RemoteFile[]): Promise<void> {
  for (const { url, name } of remote) download(url, name);
}
