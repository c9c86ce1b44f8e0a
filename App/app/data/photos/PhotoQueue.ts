import { dequal } from 'dequal';

import type { CardKind } from '@unbolt/data/photos/schema';
import { newId } from '@unbolt/data/records/record';

import type { Shot } from '@app/device/Shot';

import { Chore } from '../Chore';
import { selectIsOnline } from '../connectivity';
import { failureOf, isRefusal, RequestError } from '../Failure';
import { notify } from '../notices';
import { StoredEntries } from '../outbox/StoredEntries';
import { storageFailed } from '../stored';
import { selectPhotoEdits, syncChanged } from '../syncStatus';
import type { Visit } from '../Visit';
import {
  cancelledIn,
  isHeld,
  isUpload,
  type PhotoChange,
  type PhotoEdit,
  type Upload,
} from './edits';
import { sendEdit } from './sendEdit';
import { Uploader } from './Uploader';

export const PHOTOS_TOPIC = 'photo-edits';

/** After this many failures an edit lets the others go first. */
const TRIES_IN_A_ROW = 3;

/**
 * Keeps photos and their changes on disk until the server has them. Uploads go
 * in a line of their own, so that a slow one holds up no other write.
 */
export class PhotoQueue {
  private readonly lines = [
    new Chore(() => this.sendLine('uploads'), 'paced'),
    new Chore(() => this.sendLine('changes'), 'paced'),
  ];
  private readonly stored: StoredEntries<PhotoEdit>;
  private readonly uploader: Uploader;
  private readonly failures = new Map<string, number>();

  constructor(
    private readonly visit: Visit,
    /** The cards that the server has yet to make. */
    private readonly findUnmade: () => Promise<string[]>,
  ) {
    const { device, author } = visit;
    this.uploader = new Uploader(visit);
    this.stored = new StoredEntries(
      device.storage,
      author,
      () => this.show(),
      PHOTOS_TOPIC,
    );
  }

  load(): Promise<void> {
    return this.stored.load();
  }

  send(): void {
    for (const line of this.lines) line.run();
  }

  stop(): void {
    for (const line of this.lines) line.stop();
    this.uploader.abortIf(() => true);
  }

  /** Settles once the shots are on disk. After a failure it can be repeated with the same ones. */
  async attach(kind: CardKind, cardId: string, shots: readonly Shot[]) {
    const { photos } = this.visit.device.storage;
    const keyOf = (shot: Shot) => `${cardId}_${shot.id}`;
    const fresh = shots.filter(
      shot => !this.stored.all.some(({ id }) => id === keyOf(shot)),
    );
    const writes = await Promise.allSettled(
      fresh.map(shot => photos.keep(keyOf(shot), shot)),
    );
    const kept = fresh.filter((_, at) => writes[at]?.status === 'fulfilled');
    const stamp = this.stamp(kind, cardId);
    // All at once, so that the next card's form waits for no reading of the queue in between.
    await Promise.all(
      kept.map((shot, at) =>
        this.stored.put({
          ...stamp,
          position: stamp.position + at,
          action: 'add',
          id: keyOf(shot),
          photoId: shot.id,
          size: { width: shot.width, height: shot.height },
        }),
      ),
    );
    if (kept.length < fresh.length) storageFailed();
  }

  change(kind: CardKind, cardId: string, change: PhotoChange): Promise<void> {
    return this.stored.put({
      ...this.stamp(kind, cardId),
      ...change,
      id: newId(),
    });
  }

  async retry(upload: Upload): Promise<void> {
    const kept = await this.stored.reread(upload);
    if (kept?.refusal) await this.stored.put({ ...kept, refusal: undefined });
  }

  discardCard(cardId: string): Promise<void> {
    return this.forget(this.stored.all.filter(edit => edit.cardId === cardId));
  }

  private stamp(kind: CardKind, cardId: string) {
    const queuedAt = new Date().toISOString();
    return { kind, cardId, queuedAt, position: this.stored.nextPosition() };
  }

  /** One tab at a time sends a line's next edit and hears its outcome. */
  private async sendLine(line: 'uploads' | 'changes'): Promise<void> {
    const { device, author, store, isOver } = this.visit;
    const canSend = () => !isOver() && selectIsOnline(store.getState());
    const sendNext = async () => {
      if (!canSend() && cancelledIn(this.stored.all).length === 0) return false;
      await this.stored.load();
      if (line === 'uploads') await this.forget(cancelledIn(this.stored.all));
      if (!canSend()) return false;
      const next = await this.nextOf(
        this.stored.all.filter(edit => isUpload(edit) === (line === 'uploads')),
      );
      if (next) await this.settle(next);
      return Boolean(next);
    };
    while (
      await device.storage.exclusively(`photo ${line} ${author}`, sendNext)
    );
  }

  private async nextOf(line: PhotoEdit[]): Promise<PhotoEdit | undefined> {
    const { all } = this.stored;
    const waiting = line.filter(edit => !edit.refusal);
    if (waiting.length === 0) return undefined;
    const unmade = new Set(await this.findUnmade());
    const round = ({ id }: PhotoEdit) =>
      Math.floor((this.failures.get(id) ?? 0) / TRIES_IN_A_ROW);
    const next = waiting
      .sort((a, b) => round(a) - round(b))
      .find(edit => !unmade.has(edit.cardId) && !isHeld(all, edit));
    // Failing makes the line look again later, when the card may be there.
    if (!next && waiting.some(edit => unmade.has(edit.cardId))) {
      throw new RequestError({ code: 'not_found' });
    }
    return next;
  }

  private async settle(edit: PhotoEdit): Promise<void> {
    try {
      if (isUpload(edit)) {
        await this.stored.put({ ...edit, wasTried: true });
        await this.uploader.send(edit);
      } else await sendEdit(this.visit, edit);
    } catch (error) {
      const refusal = failureOf(error);
      if (!isRefusal(refusal)) {
        this.failures.set(edit.id, (this.failures.get(edit.id) ?? 0) + 1);
        throw new RequestError(refusal);
      }
      this.visit.store.dispatch(
        notify(isUpload(edit) ? { code: 'upload_refused' } : refusal),
      );
      // Only an upload holds something that its author could lose.
      if (isUpload(edit)) return this.stored.put({ ...edit, refusal });
    }
    await this.forget([edit]);
  }

  private async forget(edits: PhotoEdit[]): Promise<void> {
    await this.stored.remove(edits);
    for (const { id } of edits.filter(isUpload)) {
      await this.visit.device.storage.photos.remove(id).catch(storageFailed);
    }
  }

  private show(): void {
    const { store, isOver } = this.visit;
    const { all } = this.stored;
    if (isOver() || dequal(all, selectPhotoEdits(store.getState()))) return;
    store.dispatch(syncChanged({ photoEdits: [...all] }));
    this.uploader.abortIf(upload =>
      cancelledIn(all).some(({ id }) => id === upload.id),
    );
    this.send();
  }
}
