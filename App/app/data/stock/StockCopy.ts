import { moment } from '@unbolt/data/fields';
import { can } from '@unbolt/data/rights';
import type { Change, SocketMessage } from '@unbolt/data/sync/schema';

import { Chore } from '../Chore';
import { failureOf, isUnknownCursor, RequestError } from '../Failure';
import {
  MAX_COPIED_ITEMS,
  openCache,
  READABLE_STOCK_FORMATS,
  STOCK_FORMAT,
} from '../stored';
import { syncChanged, type SyncState } from '../syncStatus';
import type { Visit } from '../Visit';
import {
  isStockKind,
  type Progress,
  stockKinds,
  StockPages,
  UnusableCopy,
} from './StockPages';

/** Batches grow while they come quickly, so that a weak signal never times out. */
const SMALLEST_BATCH = 250;
/** A batch is stored in one task, during which no tap is answered. */
const LARGEST_BATCH = 1000;
const QUICK_MS = 2000;

const SYNCED_AT = 'synced at';

const readRoutes = {
  warehouse: 'getWarehouse',
  shelf: 'getShelf',
  donor: 'getDonor',
  item: 'getItem',
} as const;

/** Every item, donor, shelf and warehouse on the device, following the change feed. */
export class StockCopy {
  readonly catchingUp = new Chore(() => this.catchUp());
  private readonly cache;
  private readonly pages: StockPages;
  private lastUse?: Promise<unknown>;

  constructor(private readonly visit: Visit) {
    this.cache = openCache(visit.device.storage, visit.member.companyId);
    const labelOf = (format: string) => `${format} ${visit.scope}`;
    this.pages = new StockPages(
      this.cache.disk,
      labelOf(STOCK_FORMAT),
      READABLE_STOCK_FORMATS.map(labelOf),
    );
  }

  /** Runs after all earlier writes, those of other tabs too. A damaged copy starts afresh. */
  use<Result>(task: (pages: StockPages) => Result | Promise<Result>) {
    const { pages } = this;
    const used = this.cache.inTurn(async () => {
      if (this.visit.isOver()) throw new RequestError({ code: 'offline' });
      try {
        await pages.load();
        return await task(pages);
      } catch (error) {
        if (!(error instanceof UnusableCopy)) throw error;
        await pages.erase();
        this.catchingUp.run();
        return await task(pages);
      } finally {
        this.report({
          copiedItems: pages.itemCount,
          isStockTooLarge: pages.contents.isTooLarge ?? false,
          isCopyComplete: pages.contents.isComplete,
        });
      }
    });
    this.lastUse = used;
    return used;
  }

  /** Waits only for this tab's writes, so that a scan never queues behind other reads. */
  async read<Result>(task: (pages: StockPages) => Promise<Result>) {
    if (!this.lastUse) return this.use(task);
    // It fails if the copy is damaged, or another tab has started it afresh.
    return this.lastUse
      .then(() => task(this.pages))
      .catch(() => this.use(task));
  }

  async recallLastSync(): Promise<void> {
    const stored = await this.cache.disk.getItem(SYNCED_AT);
    this.report({ syncedAt: moment.safeParse(stored).data ?? null });
  }

  /** The device's own saved edit, in case the signal goes before the feed brings it. */
  keep(changes: readonly Change[]): void {
    if (!changes.some(change => isStockKind(change.kind))) return;
    this.use(pages => pages.write(changes)).catch(() => this.catchingUp.run());
  }

  follow(message: SocketMessage): void {
    const cursor = Number(message.cursor);
    const [after, changes] =
      message.type === 'changes'
        ? [Number(message.after), message.data]
        : [cursor, []];
    this.use(async ({ contents, isOutdated }) => {
      const isJoined =
        contents.isComplete &&
        !isOutdated &&
        (await this.advance(after, cursor, changes));
      if (isJoined || contents.isTooLarge) this.markSynced();
      else this.catchingUp.run();
    }).catch(() => this.catchingUp.run());
  }

  /** Says whether the changes joined on to the copy without a gap. */
  private async advance(
    after: number,
    cursor: number,
    changes: readonly Change[],
    isLast = true,
  ): Promise<boolean> {
    const { contents } = this.pages;
    if (after > contents.cursor || contents.isTooLarge) return false;
    const isComplete = contents.isComplete || isLast;
    if (cursor <= contents.cursor && isComplete === contents.isComplete) {
      return true;
    }
    let { witness } = contents;
    for (const { kind, id, record } of changes) {
      if (!record || !isStockKind(kind)) continue;
      witness = {
        kind,
        id,
        version: record.version,
        updatedAt: record.updatedAt,
      };
    }
    await this.pages.write(changes, { cursor, isComplete, witness });
    if (this.pages.itemCount <= MAX_COPIED_ITEMS) return true;
    await this.giveUp();
    return false;
  }

  /** From now on the server answers every read of the stock. */
  private async giveUp(): Promise<void> {
    const { pages } = this;
    if (pages.contents.isTooLarge) return;
    if (pages.contents.cursor > 0) await pages.erase();
    await pages.write([], { cursor: 0, isComplete: false, isTooLarge: true });
  }

  private async catchUp(): Promise<void> {
    try {
      const progress = await this.use(pages => pages.contents);
      // The server is asked first, so that nothing is erased while it is out of reach.
      if ((await this.isAheadOfServer(progress)) || this.pages.isOutdated)
        return await this.rebuild();
      await this.download(progress);
      this.report({ isStorageFailing: false });
    } catch (error) {
      const failure = failureOf(error);
      if (isUnknownCursor(failure)) return this.rebuild();
      if (failure.code === 'storage_failed') {
        this.report({ isStorageFailing: true });
      }
      throw new RequestError(failure);
    }
  }

  /** A restored backup may have passed the device's cursor again, with other changes. */
  private async isAheadOfServer({ witness }: Progress): Promise<boolean> {
    if (!witness) return false;
    const { kind, id, version, updatedAt } = witness;
    try {
      const now = await this.visit.request(readRoutes[kind], { id });
      return now.version <= version && now.updatedAt !== updatedAt;
    } catch (error) {
      if (failureOf(error).code === 'not_found') return true;
      throw error;
    }
  }

  private async download({
    cursor,
    isComplete,
    isTooLarge,
  }: Progress): Promise<void> {
    const { request, member, changes } = this.visit;
    let limit = SMALLEST_BATCH;
    async function fetchAfter(after: number) {
      const startedAt = Date.now();
      const query = { cursor: String(after), kinds: stockKinds.join(), limit };
      const { nextCursor, ...batch } = await request('listChanges', query);
      const isQuick = Date.now() - startedAt < QUICK_MS;
      limit = isQuick ? Math.min(limit * 2, LARGEST_BATCH) : SMALLEST_BATCH;
      return { ...batch, after, until: Number(nextCursor) };
    }

    let batch = await fetchAfter(cursor);
    const wasBehind = isComplete && batch.data.length > 0;
    if (!isComplete && batch.hasMore && can(member, 'stock.read')) {
      const { count } = await request('countItems', { deleted: 'last' });
      if (count > MAX_COPIED_ITEMS) {
        await this.use(() => this.giveUp());
        return this.markSynced();
      }
      this.report({ totalItems: count });
    }
    // A restored backup may hold fewer parts.
    if (isTooLarge) return this.rebuild();
    for (;;) {
      const { after, until, data, hasMore } = batch;
      const [next, isJoined] = await Promise.all([
        hasMore && fetchAfter(until),
        this.use(() => this.advance(after, until, data, !hasMore)),
      ]);
      if (!isJoined) return this.catchingUp.run();
      if (!next) break;
      batch = next;
    }
    this.markSynced();
    // Screens may be showing what the copy said before.
    if (wasBehind) changes.publish();
  }

  private async rebuild(): Promise<void> {
    await this.use(pages => pages.erase());
    this.visit.changes.startOver();
    this.catchingUp.run();
  }

  private markSynced(): void {
    if (this.visit.isOver()) return;
    const syncedAt = new Date().toISOString();
    this.report({ syncedAt, totalItems: null });
    this.cache.disk.setItem(SYNCED_AT, syncedAt).catch(() => {});
  }

  private report(status: Partial<SyncState>): void {
    if (!this.visit.isOver()) this.visit.store.dispatch(syncChanged(status));
  }
}
