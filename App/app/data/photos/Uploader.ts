import { refuseBroken } from '@unbolt/data/photos/file';

import { STALL_MS } from '../http';
import { storageFailed } from '../stored';
import { syncChanged } from '../syncStatus';
import type { Visit } from '../Visit';
import type { Upload } from './edits';
import { sendEdit } from './sendEdit';

/** Sends one file at a time and shows how far it has got. */
export class Uploader {
  private running?: { upload: Upload; share: number; abort(): void };

  constructor(private readonly visit: Visit) {}

  async send(upload: Upload): Promise<void> {
    const { device, store, isOver } = this.visit;
    const controller = new AbortController();
    const running = { upload, share: 0, abort: () => controller.abort() };
    let stall: ReturnType<typeof setTimeout> | undefined;
    const onProgress = (share: number) => {
      if (this.running !== running || isOver()) return;
      running.share = share;
      clearTimeout(stall);
      stall = setTimeout(running.abort, STALL_MS);
      store.dispatch(syncChanged({ uploading: { id: upload.id, share } }));
    };

    this.running = running;
    try {
      onProgress(0);
      const bytes =
        (await device.storage.photos.read(upload.id).catch(storageFailed)) ??
        refuseBroken();
      const { signal } = controller;
      await sendEdit(this.visit, upload, { bytes, signal, onProgress });
    } finally {
      clearTimeout(stall);
      this.running = undefined;
      store.dispatch(syncChanged({ uploading: null }));
    }
  }

  /** A file that has all gone out is left to arrive, or its deletion could overtake it. */
  abortIf(isUnwanted: (upload: Upload) => boolean): void {
    const { running } = this;
    if (running && running.share < 1 && isUnwanted(running.upload)) {
      running.abort();
    }
  }
}
