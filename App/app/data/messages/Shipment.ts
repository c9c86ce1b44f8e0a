import { requireFileBytes } from '@unbolt/data/attachments/limits';
import { withExtension } from '@unbolt/data/attachments/names';
import { newId } from '@unbolt/data/records/record';

import { RequestError } from '../Failure';
import { STALL_MS, type Transfer } from '../http';
import { sendCommand } from '../sendCommand';
import { storageFailed } from '../stored';
import type { Visit } from '../Visit';
import type { Progress, Unsent, UnsentFile } from './Unsent';

interface Ledger {
  /** Notes a finished step on disk. Throws if the message was cancelled. */
  note(file: UnsentFile): Promise<void>;
  show(progress: Progress): void;
}

/** A photo's size is not known here, and counts as this much of the percentage. */
const PHOTO_BYTES = 500_000;

const weightOf = (files: UnsentFile[]) =>
  files.reduce((sum, { bytes }) => sum + (bytes || PHOTO_BYTES), 0);

/** One try at one message: compresses its videos, uploads its files, and posts it. */
export class Shipment {
  private readonly stopper = new AbortController();

  constructor(
    private readonly visit: Visit,
    private readonly message: Unsent,
    private readonly ledger: Ledger,
  ) {}

  abort(): void {
    this.stopper.abort();
  }

  async send(): Promise<void> {
    const { id, chatId, text, replyToId, files } = this.message;
    const attachmentIds = files.length > 0 ? await this.sendFiles() : [];
    this.requireWanted();
    this.report('posting', 1);
    await sendCommand(
      this.visit,
      'sendMessage',
      { id, chatId, text, attachmentIds, replyToId: replyToId ?? undefined },
      // Its id sends it once, while a kept key would make a refusal final.
      newId(),
    );
  }

  private async sendFiles(): Promise<string[]> {
    const letSleep = this.visit.device.keepAwake();
    try {
      const files: UnsentFile[] = [];
      for (const file of this.message.files) {
        const isRaw = file.type === 'video' && !file.isCompressed;
        files.push(isRaw ? await this.compress(file) : file);
      }
      const ids: string[] = [];
      for (const [at, file] of files.entries()) {
        const before = weightOf(files.slice(0, at));
        const onProgress = (share: number) =>
          this.report(
            'uploading',
            (before + share * weightOf([file])) / weightOf(files),
          );
        ids.push(await this.upload(file, onProgress));
      }
      return ids;
    } finally {
      letSleep();
    }
  }

  /** A video that this device cannot compress goes as it is, if it is small enough. */
  private async compress(raw: UnsentFile): Promise<UnsentFile> {
    const { videos, storage } = this.visit.device;
    this.report('compressing', 0);
    const result = await videos
      .compress(await this.uriOf(raw.key), {
        signal: this.stopper.signal,
        onProgress: share => this.report('compressing', share),
      })
      .catch(() => undefined);
    this.requireWanted();
    requireFileBytes((result ?? raw).bytes);
    if (!result) return raw;

    const file = {
      ...raw,
      key: `${raw.id}-small.mp4`,
      name: withExtension(raw.name, 'mp4'),
      bytes: result.bytes,
      isCompressed: true,
    };
    await storage.files.keep(file.key, result).catch(storageFailed);
    storage.files.release(result.uri);
    await this.ledger.note(file);
    await storage.files.remove(raw.key).catch(storageFailed);
    return file;
  }

  private async upload(file: UnsentFile, onProgress: Transfer['onProgress']) {
    const { request } = this.visit;
    // Each try has an id of its own, as the server never takes one twice.
    const id = file.uploadId ?? newId();
    if (!file.uploadId) {
      const durationS = file.durationS ?? undefined;
      await this.transfer(file.key, onProgress, transfer =>
        request(
          'uploadAttachment',
          { id, name: file.name, durationS },
          { transfer },
        ),
      );
      await this.ledger.note({ ...file, uploadId: id });
    }
    if (file.posterKey) {
      await this.transfer(
        file.posterKey,
        () => onProgress(1),
        transfer => request('addVideoThumbnail', { id }, { transfer }),
      );
    }
    return id;
  }

  private async transfer(
    key: string,
    show: Transfer['onProgress'],
    send: (transfer: Transfer) => Promise<unknown>,
  ): Promise<void> {
    const { files } = this.visit.device.storage;
    const bytes = await files.bodyOf(await this.uriOf(key));
    let stall: ReturnType<typeof setTimeout> | undefined;
    let isOver = false;
    const onProgress = (share: number) => {
      if (isOver) return;
      clearTimeout(stall);
      stall = setTimeout(() => this.abort(), STALL_MS);
      show(share);
    };
    try {
      onProgress(0);
      await send({ bytes, signal: this.stopper.signal, onProgress });
    } finally {
      isOver = true;
      clearTimeout(stall);
    }
  }

  private async uriOf(key: string): Promise<string> {
    const { files } = this.visit.device.storage;
    const uri = await files.uriOf(key).catch(storageFailed);
    this.requireWanted();
    if (!uri) throw new RequestError({ code: 'attachment_lost' });
    return uri;
  }

  private requireWanted(): void {
    if (this.stopper.signal.aborted) {
      throw new RequestError({ code: 'upload_stopped' });
    }
  }

  private report(stage: Progress['stage'], share: number): void {
    if (this.stopper.signal.aborted) return;
    this.ledger.show({ stage, percent: Math.floor(share * 100) });
  }
}
