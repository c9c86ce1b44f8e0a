import type { Kind, RecordOf } from '@unbolt/data/records/kinds';

import type { ApiClient } from './ApiClient';
import { findCached } from './cache/records';
import { keepReplies } from './cache/savedReplies';
import { Chore } from './Chore';
import { selectIsOnline } from './connectivity';
import { LiveFeed } from './live/LiveFeed';
import { Drafts } from './messages/Drafts';
import { MessageQueue, MESSAGES_TOPIC } from './messages/MessageQueue';
import type { Entry } from './outbox/entries';
import { Outbox, REMARKS_TOPIC } from './outbox/Outbox';
import { OUTBOX_TOPIC } from './outbox/StoredEntries';
import { PhotoGrant } from './photos/PhotoGrant';
import { PhotoQueue, PHOTOS_TOPIC } from './photos/PhotoQueue';
import { StockCopy } from './stock/StockCopy';
import { isStockKind } from './stock/StockPages';
import { selectUnsent, syncChanged } from './syncStatus';
import type { Visit } from './Visit';
import { watch } from './watch';

/** The first screen is drawn before the index is read, unless a read needs it sooner. */
const HEAD_START_MS = 700;

/** A visit's outbox, stock copy and socket, and what sets each of them going. */
export class Workspace {
  readonly stock: StockCopy;
  readonly outbox: Outbox;
  readonly photos: PhotoQueue;
  readonly photoGrant: PhotoGrant;
  readonly messages: MessageQueue;
  readonly drafts: Drafts;
  /** Asks the server until it answers, which is how the app learns that it is back. */
  private readonly probing: Chore;
  private isCopyStarted = false;

  constructor(
    readonly visit: Visit,
    private readonly client: ApiClient,
  ) {
    this.stock = new StockCopy(visit);
    this.outbox = new Outbox(visit, (kind, id) => this.find(kind, id));
    this.photos = new PhotoQueue(visit, () => this.outbox.findUnmade());
    this.photoGrant = new PhotoGrant(visit);
    this.messages = new MessageQueue(visit);
    this.drafts = new Drafts(visit);
    this.probing = new Chore(() =>
      client.reloadAccount().then(() => this.syncNow()),
    );
  }

  syncNow(): void {
    if (!selectIsOnline(this.visit.store.getState())) this.probing.run();
    this.outbox.sending.run();
    this.photos.send();
    this.messages.send();
    this.photoGrant.renew();
    if (this.isCopyStarted) this.stock.catchingUp.run();
  }

  /** A card that will never be made takes its photos with it. */
  async discard(entry: Entry): Promise<void> {
    if (entry.isNew) await this.photos.discardCard(entry.record.id);
    await this.outbox.discard(entry);
  }

  /** Keeps the device in step until the returned function is called. */
  start(): () => void {
    const { visit, stock, outbox, photos, messages, probing } = this;
    const { device, store, changes } = visit;
    void this.readDisk();
    const headStart = setTimeout(() => {
      this.isCopyStarted = true;
      stock.catchingUp.run();
    }, HEAD_START_MS);

    const feed = new LiveFeed(visit, this.client, {
      onJoined: () => this.syncNow(),
      onMessage: message => this.isCopyStarted && stock.follow(message),
      onLost: () => probing.run(),
    });
    const stops = [
      feed.start(),
      device.connection.onChange(() => probing.run()),
      device.storage.tabs?.listen(OUTBOX_TOPIC, () => outbox.sending.run()),
      device.storage.tabs?.listen(REMARKS_TOPIC, () =>
        outbox.remarks.load().catch(() => {}),
      ),
      device.storage.tabs?.listen(PHOTOS_TOPIC, () =>
        photos.load().catch(() => photos.send()),
      ),
      watch(store, selectUnsent, () => photos.send()),
      () => photos.stop(),
      device.storage.tabs?.listen(MESSAGES_TOPIC, () =>
        messages.load().catch(() => messages.send()),
      ),
      () => messages.stop(),
      () => this.photoGrant.stop(),
      changes.onSaved(saved => stock.keep(saved)),
      watch(store, selectUnsent, () => changes.publish()),
      watch(store, selectIsOnline, isOnline => {
        if (isOnline) {
          feed.reconnect();
          this.syncNow();
        } else probing.runLater();
        changes.publish();
      }),
    ];
    return () => {
      clearTimeout(headStart);
      for (const stop of stops) stop?.();
      for (const chore of [probing, outbox.sending, stock.catchingUp]) {
        chore.stop();
      }
    };
  }

  private async readDisk(): Promise<void> {
    const { store, author, isOver } = this.visit;
    const reads = await Promise.allSettled([
      this.outbox.load(),
      this.outbox.remarks.load(),
      this.photos.load(),
      this.messages.load(),
      this.drafts.load(),
      this.stock.recallLastSync(),
      keepReplies(this.visit),
    ]);
    if (isOver()) return;
    const isStorageFailing = reads.some(({ status }) => status === 'rejected');
    store.dispatch(syncChanged({ readyFor: author, isStorageFailing }));
    this.outbox.sending.run();
  }

  private async find<K extends Kind>(kind: K, id: string) {
    const cached = findCached(this.visit.store.getState(), kind, id);
    if (cached || !isStockKind(kind)) return cached as RecordOf<K> | undefined;
    const copied = await this.stock
      .read(pages => pages.records(kind, [id]))
      .catch(() => undefined);
    return copied?.get(id) as RecordOf<K> | undefined;
  }
}
