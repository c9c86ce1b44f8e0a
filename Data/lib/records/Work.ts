import type { Membership } from '../companies/schema';
import { dayOf } from '../days';
import type { HistoryAction, HistoryEntry } from '../history/schema';
import type { JobName } from '../jobs';
import { refuse, refuseFields } from '../Problem';
import {
  type Draft,
  type Kind,
  type KindRules,
  kinds,
  type RecordOf,
} from './kinds';
import { changedFields } from './record';
import type { Lock, Match, Storage } from './Storage';

export interface Actor extends Membership {
  /** Lets a device's own consecutive edits pass without a notice. */
  deviceId?: string;
}

export interface JournalEntry {
  kind: Kind;
  id: string;
  version: number;
  /** Absent when the change is only announced, and leaves no history. */
  action?: HistoryAction;
  changes?: HistoryEntry['changes'];
}

type Patch<K extends Kind> = Partial<RecordOf<K>>;

/** `derived` is for what is nobody's edit: a copy of another record's field, or a mark. */
type UpdateReason = HistoryAction | 'derived';

/**
 * What a command works through. It stamps and versions records, and keeps the
 * journal from which a server writes history and the change feed.
 */
export class Work {
  readonly journal: JournalEntry[] = [];
  readonly jobs: { name: JobName; id: string }[] = [];
  readonly now: string;
  /** The edit was applied on top of somebody else's. */
  isStale = false;

  constructor(
    readonly storage: Storage,
    readonly actor: Actor,
    now: Date,
  ) {
    this.now = now.toISOString();
  }

  get today(): string {
    return dayOf(this.now, this.actor.timeZone);
  }

  findAll<K extends Kind>(kind: K, match: Match<K>, lock: Lock = 'change') {
    return this.storage.select(kind, match, { lock });
  }

  async exists<K extends Kind>(kind: K, match: Match<K>): Promise<boolean> {
    const options = { lock: 'none', limit: 1 } as const;
    return (await this.storage.select(kind, match, options)).length > 0;
  }

  async load<K extends Kind>(kind: K, id: string, lock?: Lock) {
    const [record] = await this.findAll(kind, { id } as Match<K>, lock);
    return record ?? refuse('not_found');
  }

  /** Each record once, in the order asked for. */
  async loadMany<K extends Kind>(kind: K, ids: readonly string[], lock?: Lock) {
    const found = await this.findAll(kind, { id: ids } as Match<K>, lock);
    const byId = new Map(found.map(record => [record.id, record]));
    return [...new Set(ids)].map(id => byId.get(id) ?? refuse('not_found'));
  }

  /** The record that a PUT changes, or nothing when the PUT creates it. */
  async loadForEdit<K extends Kind>(
    kind: K,
    id: string,
    baseVersion?: number,
  ): Promise<RecordOf<K> | undefined> {
    const [record] = await this.findAll(kind, { id } as Match<K>);
    if (!record) {
      if (baseVersion !== undefined) refuse('not_found');
      await this.requireNoNamesake(kind, 'id', [id]);
      return undefined;
    }
    if (baseVersion !== undefined && baseVersion !== record.version) {
      const { deviceId } = this.actor;
      this.isStale = await this.storage.changedElsewhere(
        id,
        baseVersion,
        deviceId,
      );
    }
    return record;
  }

  /** Codes, history and import traces know a record by its id alone, so no two kinds may share one. */
  async requireNoNamesake(kind: Kind, field: string, ids: readonly string[]) {
    const namesake = await this.storage.findNamesake(kind, ids);
    if (!namesake) return;
    if (namesake.companyId !== this.actor.companyId) refuse('not_found');
    refuseFields({ field, code: 'taken', value: namesake.id });
  }

  create<K extends Kind>(kind: K, draft: Draft<K>): RecordOf<K> {
    return this.createMany(kind, [draft])[0] as RecordOf<K>;
  }

  createMany<K extends Kind>(kind: K, drafts: Draft<K>[]): RecordOf<K>[] {
    const { isLedger }: KindRules = kinds[kind];
    const stamp = {
      companyId: this.actor.companyId,
      version: 1,
      createdAt: this.now,
      updatedAt: this.now,
    };
    // In V8 this is several times faster than a spread that adds fields.
    const records = drafts.map(
      draft => Object.assign({}, draft, stamp) as unknown as RecordOf<K>,
    );
    if (records.length > 0) this.storage.insert(kind, records);
    for (const { id } of records) {
      const action = isLedger ? undefined : 'created';
      this.journal.push({ kind, id, version: 1, action, changes: {} });
    }
    return records;
  }

  update<K extends Kind>(
    kind: K,
    record: RecordOf<K>,
    patch: Patch<K>,
    reason?: UpdateReason,
  ): RecordOf<K> {
    return this.updateMany(kind, [record], () => patch, reason)[0] ?? record;
  }

  /** Records that their patch leaves as they are keep their version. */
  updateMany<K extends Kind>(
    kind: K,
    records: RecordOf<K>[],
    patchOf: (record: RecordOf<K>) => Patch<K>,
    reason: UpdateReason = 'edited',
  ): RecordOf<K>[] {
    const { untracked = [] }: KindRules = kinds[kind];
    const action = reason === 'derived' ? undefined : reason;
    const fields = new Set<string>();
    const results = records.map(before => {
      const patch = changedFields(before, patchOf(before));
      if (Object.keys(patch).length === 0) return before;
      const changes: HistoryEntry['changes'] = {};
      for (const field in patch) {
        fields.add(field);
        if (untracked.includes(field)) continue;
        changes[field] = [before[field], patch[field]];
      }
      const version = before.version + 1;
      this.journal.push({ kind, id: before.id, version, action, changes });
      return { ...before, ...patch, version, updatedAt: this.now };
    });
    const changed = results.filter((after, index) => after !== records[index]);
    if (changed.length > 0) this.storage.update(kind, changed, fields);
    return results;
  }

  /** For good. Whatever other records refer to is archived instead. */
  remove<K extends Kind>(kind: K, records: readonly RecordOf<K>[]): void {
    if (records.length === 0) return;
    this.storage.remove(
      kind,
      records.map(record => record.id),
    );
    for (const { id, version } of records) {
      this.journal.push({ kind, id, version: version + 1 });
    }
  }

  /** The job runs for this record once the work is committed, and only then. */
  schedule(name: JobName, id: string): void {
    this.jobs.push({ name, id });
  }
}
