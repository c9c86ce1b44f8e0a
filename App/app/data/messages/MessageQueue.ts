import { dequal } from 'dequal';

import { extensionOf } from '@unbolt/data/attachments/names';
import { newId } from '@unbolt/data/records/record';

import { Chore } from '../Chore';
import { selectIsOnline } from '../connectivity';
import { type Failure, failureOf, isRefusal, RequestError } from '../Failure';
import { notify } from '../notices';
import { StoredEntries } from '../outbox/StoredEntries';
import { storageFailed } from '../stored';
import { selectSync, syncChanged } from '../syncStatus';
import type { Visit } from '../Visit';
import { Shipment } from './Shipment';
import {
  keysOf,
  lineOf,
  nextIn,
  type OutgoingFile,
  type Progress,
  type Unsent,
  type UnsentFile,
} from './Unsent';

export const MESSAGES_TOPIC = 'messages';

/** After this many failures a message waits for Retry, and lets the others go. */
const TRIES_IN_A_ROW = 3;

type Content = Pick<Unsent, 'chatId' | 'text' | 'replyToId' | 'quote'>;

/** Keeps messages and their files on disk until the server has them. It needs no screen. */
export class MessageQueue {
  private readonly stored: StoredEntries<Unsent>;
  private readonly lines = new Map<string, Chore>();
  private readonly running = new Map<string, Shipment>();
  private readonly failures = new Map<string, number>();
  private adding: Promise<unknown> = Promise.resolve();

  constructor(private readonly visit: Visit) {
    this.stored = new StoredEntries(
      visit.device.storage,
      visit.author,
      () => this.show(),
      MESSAGES_TOPIC,
    );
  }

  load(): Promise<void> {
    return this.stored.load();
  }

  send(): void {
    if (this.visit.isOver()) return;
    for (const line of new Set(this.stored.all.map(lineOf))) {
      const chore =
        this.lines.get(line) ?? new Chore(() => this.sendLine(line), 'paced');
      this.lines.set(line, chore);
      chore.run();
    }
  }

  stop(): void {
    for (const line of this.lines.values()) line.stop();
    for (const shipment of this.running.values()) shipment.abort();
  }

  /** Settles once the message and its files are on disk, after those added before it. */
  add(content: Content, files: readonly OutgoingFile[] = []): Promise<void> {
    const added = this.adding.then(() => this.store(content, files));
    this.adding = added.catch(() => {});
    return added;
  }

  async retry(message: Unsent): Promise<void> {
    this.failures.delete(message.id);
    await this.withKept(message, kept =>
      this.stored.put({ ...kept, failure: undefined }),
    );
  }

  /** Also stops it, in whichever tab is sending it. */
  async discard(message: Unsent): Promise<void> {
    await this.withKept(message, async kept => {
      await this.stored.remove([kept]);
      await this.removeFiles(kept.files);
    });
  }

  private async store(content: Content, outgoing: readonly OutgoingFile[]) {
    const disk = this.visit.device.storage.files;
    const files: UnsentFile[] = [];
    try {
      for (const { uri, posterUri, ...facts } of outgoing) {
        const key = facts.id + extensionOf(facts.name);
        const posterKey = `${facts.id}-poster.jpg`;
        files.push({ ...facts, key, ...(posterUri && { posterKey }) });
        await disk.keep(key, { uri });
        if (posterUri) await disk.keep(posterKey, { uri: posterUri });
      }
      await this.stored.put({
        ...content,
        id: newId(),
        position: this.stored.nextPosition(),
        createdAt: new Date().toISOString(),
        files,
      });
    } catch {
      await this.removeFiles(files);
      storageFailed();
    }
  }

  /** One tab at a time sends a line's next message and hears its outcome. */
  private async sendLine(line: string): Promise<void> {
    const { device, author, store, isOver } = this.visit;
    const sendNext = async () => {
      if (isOver() || !selectIsOnline(store.getState())) return false;
      await this.stored.load();
      const next = nextIn(line, this.stored.all);
      if (next) await this.settle(next);
      return Boolean(next);
    };
    while (
      await device.storage.exclusively(`messages ${line} ${author}`, sendNext)
    );
  }

  private async settle(message: Unsent): Promise<void> {
    const shipment = new Shipment(this.visit, message, {
      note: file => this.note(message, file),
      show: progress => this.showProgress(message, progress),
    });
    this.running.set(message.id, shipment);
    try {
      await shipment.send();
      await this.discard(message);
    } catch (error) {
      await this.fail(message, failureOf(error));
    } finally {
      this.running.delete(message.id);
      this.showProgress(message, undefined);
    }
  }

  /** Throws while the message is worth another try by itself. */
  private async fail(message: Unsent, failure: Failure): Promise<void> {
    // Text costs nothing to repeat, so it outlasts any gap in the signal.
    const isFree =
      failure.status === 401 ||
      (failure.code === 'offline' && message.files.length === 0);
    const count = (this.failures.get(message.id) ?? 0) + (isFree ? 0 : 1);
    this.failures.set(message.id, count);
    if (this.visit.isOver()) return;
    await this.withKept(message, async kept => {
      if (!isRefusal(failure) && count < TRIES_IN_A_ROW) {
        throw new RequestError(failure);
      }
      await this.stored.put({ ...kept, failure });
      this.visit.store.dispatch(notify({ code: 'message_unsent' }));
    });
  }

  private async note(message: Unsent, file: UnsentFile): Promise<void> {
    const isKept = await this.withKept(message, kept =>
      this.stored.put({
        ...kept,
        files: kept.files.map(each => (each.id === file.id ? file : each)),
      }),
    );
    if (isKept) return;
    await this.removeFiles([file]);
    throw new RequestError({ code: 'upload_stopped' });
  }

  /** In turns, so that no late change brings back a message that was cancelled. */
  private withKept(message: Unsent, change: (kept: Unsent) => Promise<void>) {
    const { storage } = this.visit.device;
    return storage.exclusively(`message ${message.id}`, async () => {
      const kept = await this.stored.reread(message);
      if (kept) await change(kept);
      return Boolean(kept);
    });
  }

  private async removeFiles(files: readonly UnsentFile[]): Promise<void> {
    for (const key of keysOf(files)) {
      await this.visit.device.storage.files.remove(key).catch(storageFailed);
    }
  }

  private showProgress({ id }: Unsent, progress?: Progress): void {
    const { store } = this.visit;
    const { [id]: shown, ...others } = selectSync(store.getState()).sending;
    if (dequal(shown, progress)) return;
    const sending = progress ? { ...others, [id]: progress } : others;
    store.dispatch(syncChanged({ sending }));
  }

  private show(): void {
    const { store, isOver } = this.visit;
    const { all } = this.stored;
    if (isOver() || dequal(all, selectSync(store.getState()).messages)) return;
    store.dispatch(syncChanged({ messages: [...all] }));
    for (const [id, shipment] of this.running) {
      if (!all.some(message => message.id === id)) shipment.abort();
    }
    this.send();
  }
}
