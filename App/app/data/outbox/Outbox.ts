import { dequal } from 'dequal';

import { api, type Input } from '@unbolt/data/api';
import { newId } from '@unbolt/data/records/record';

import { cacheSaved } from '../cache/records';
import { Chore } from '../Chore';
import { selectIsOnline } from '../connectivity';
import { type Failure, failureOf, isRefusal, RequestError } from '../Failure';
import { notify } from '../notices';
import { sendCommand } from '../sendCommand';
import { selectUnsent, syncChanged } from '../syncStatus';
import type { Visit } from '../Visit';
import { draftEntry } from './draftEntry';
import {
  dependentsOf,
  type Entry,
  isStep,
  mergedInput,
  type Remark,
  stuckOn,
  waitsFor,
  withUnsent,
} from './entries';
import { type Find, type QueuedName, queueRuleOf } from './queueRules';
import { StoredEntries } from './StoredEntries';

export const REMARKS_TOPIC = 'remarks';

/** Keeps each write on disk until the server has taken it, or its author gives it up. */
export class Outbox {
  readonly sending = new Chore(() => this.sendWaiting(), 'paced');
  readonly remarks: StoredEntries<Remark>;
  private readonly stored: StoredEntries<Entry>;
  /** Entries whose form is still open, waiting for the server's word. */
  private readonly awaited = new Set<string>();

  constructor(
    private readonly visit: Visit,
    private readonly findKnown: Find,
  ) {
    const { device, author } = visit;
    this.stored = new StoredEntries(device.storage, author, () => this.show());
    this.remarks = new StoredEntries(
      device.storage,
      author,
      () => this.showRemarks(),
      REMARKS_TOPIC,
    );
  }

  load(): Promise<void> {
    return this.stored.load();
  }

  /**
   * Gives the server's reply, or the expected one once the write is queued.
   * Saving a record that was refused takes the refused fields along.
   * After `onQueued`, a later write is sure to go behind this one.
   */
  async submit(
    name: QueuedName,
    input: Input<QueuedName>,
    onQueued?: () => void,
  ): Promise<object> {
    const replaced = this.replacedBy(name, input);
    const entry = await this.draft(name, input, replaced);
    if (!entry) return sendCommand(this.visit, name, input, newId());

    this.awaited.add(entry.id);
    try {
      return await this.holding(entry, () =>
        this.sendOrQueue(entry, replaced, onQueued),
      );
    } finally {
      this.awaited.delete(entry.id);
      this.show();
      if (this.stored.all.length > 0) this.sending.run();
    }
  }

  /** Settles once the write is on disk. A refusal comes later, as it does offline. */
  async enqueue(name: QueuedName, input: Input<QueuedName>): Promise<void> {
    const replaced = this.replacedBy(name, input);
    const entry = await this.draft(name, input, replaced);
    if (!entry) throw new RequestError({ code: 'not_found' });
    await this.stored.put(entry);
    await this.stored.remove(replaced);
    this.sending.run();
  }

  /** The records that the server has yet to make, whichever tab queued them. */
  async findUnmade(): Promise<string[]> {
    await this.stored.load();
    return this.stored.all.flatMap(({ isNew, record }) =>
      isNew ? record.id : [],
    );
  }

  async retry(entry: Entry): Promise<void> {
    await this.stored.put({ ...entry, key: newId(), refusal: undefined });
    this.sending.run();
  }

  /** A record that will never be made takes its later edits with it. */
  async discard(entry: Entry): Promise<void> {
    const followers = stuckOn(this.stored.all, entry.record.id).filter(
      stuck => entry.isNew || isStep(stuck),
    );
    for (const dependent of dependentsOf(this.stored.all, entry)) {
      await this.stored.put({
        ...dependent,
        refusal: { code: 'needs_discarded' },
      });
    }
    await this.stored.remove([entry, ...followers]);
    this.sending.run();
  }

  private replacedBy(name: QueuedName, input: Input<QueuedName>): Entry[] {
    return stuckOn(this.stored.all, input.id).filter(
      stuck =>
        (stuck.name === name && api[name].method === 'PUT') || isStep(stuck),
    );
  }

  private async draft(name: QueuedName, input: object, replaced: Entry[]) {
    const find = (async (kind, id) => {
      const known = await this.findKnown(kind, id);
      return withUnsent(this.stored.without(replaced), id, known);
    }) as Find;
    const merged = mergedInput(replaced, input);
    const draft = await draftEntry(name, merged, this.visit.member, find);
    return draft && { ...draft, position: this.stored.nextPosition() };
  }

  private async sendOrQueue(
    entry: Entry,
    replaced: Entry[],
    onQueued?: () => void,
  ) {
    const { stored } = this;
    const isKept = await stored.put(entry).then(
      () => true,
      () => false,
    );
    onQueued?.();
    const isFree = !stored
      .without(replaced)
      .some(other => waitsFor(entry, other));
    // An entry that cannot be removed is only repeated, under the same key.
    const forget = (entries: Entry[]) => stored.remove(entries).catch(() => {});

    if (isFree && selectIsOnline(this.visit.store.getState())) {
      try {
        const saved = await this.send(entry);
        await forget([entry, ...replaced]);
        return saved;
      } catch (error) {
        if (isRefusal(failureOf(error))) {
          await forget([entry]);
          throw error;
        }
      }
    }
    if (!isKept) throw new RequestError({ code: 'storage_failed' });
    await forget(replaced);
    return entry.record;
  }

  private async sendWaiting(): Promise<void> {
    await this.stored.load();
    if (!selectIsOnline(this.visit.store.getState())) return;
    // A write that crashes the server must not hold up the others.
    const crashed = new Set<string>();
    for (let next; (next = this.next(crashed));) {
      const seen = next;
      const failure = await this.holding(seen, async () => {
        const entry = await this.stored.reread(seen);
        return entry && !entry.refusal ? this.settle(entry) : undefined;
      });
      if (failure?.code === 'server_fault') crashed.add(seen.id);
      else if (failure) throw new RequestError(failure);
    }
    if (crashed.size > 0) throw new RequestError({ code: 'server_fault' });
  }

  /** One tab at a time sends an entry and hears its outcome. */
  private holding<Result>({ id }: Entry, task: () => Promise<Result>) {
    return this.visit.device.storage.exclusively(`outbox ${id}`, task);
  }

  private next(passedOver: ReadonlySet<string>): Entry | undefined {
    const { all } = this.stored;
    return all.find(
      entry =>
        !entry.refusal &&
        !passedOver.has(entry.id) &&
        !this.awaited.has(entry.id) &&
        !all.some(other => waitsFor(entry, other)),
    );
  }

  /** Gives the failure that leaves the entry waiting, if there is one. */
  private async settle(entry: Entry): Promise<Failure | undefined> {
    const rule = queueRuleOf(entry.name);
    try {
      let { notice } = entry;
      const saved = await this.send(entry, () => {
        notice = { code: 'sent_over_another' };
      });
      if (notice) {
        const params = { ...notice.params, title: rule?.title(saved) };
        await this.remark(entry, { ...notice, params });
      }
      await this.stored.remove([entry]);
    } catch (error) {
      const refusal = failureOf(error);
      if (!isRefusal(refusal)) return refusal;
      const way = rule?.recover?.(entry.input, refusal);
      const changed = way
        ? { ...entry, ...way, key: newId() }
        : { ...entry, refusal };
      await this.stored.put(changed);
      if (way) return this.settle(changed);
    }
    return undefined;
  }

  /** The phone may be in a pocket, so a passing notice is not enough. */
  private remark(
    { id, position, name, isNew, record }: Entry,
    notice: Failure,
  ) {
    if (!this.visit.isOver()) this.visit.store.dispatch(notify(notice));
    const about = { name, isNew, record: { id: record.id } };
    return this.remarks.put({ id, position, notice, ...about });
  }

  private async send({ name, input, key }: Entry, onStale?: () => void) {
    const sent = input as Input<QueuedName>;
    const reply = await sendCommand(this.visit, name, sent, key, onStale);
    cacheSaved(this.visit.store, name, reply);
    return reply;
  }

  private showRemarks(): void {
    const { store, isOver } = this.visit;
    if (!isOver()) store.dispatch(syncChanged({ remarks: this.remarks.all }));
  }

  private show(): void {
    const { store, isOver } = this.visit;
    const unsent = this.stored.all.filter(({ id }) => !this.awaited.has(id));
    if (isOver() || dequal(unsent, selectUnsent(store.getState()))) return;
    store.dispatch(syncChanged({ unsent }));
  }
}
