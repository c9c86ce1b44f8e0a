import type { AsyncStorage } from '@react-native-async-storage/async-storage';

import * as z from 'zod';

import type { Item } from '@unbolt/data/items/schema';
import { sum } from '@unbolt/data/money';
import type { Kind, RecordOf } from '@unbolt/data/records/kinds';
import { newId } from '@unbolt/data/records/record';
import { codeKey } from '@unbolt/data/search/folding';
import { type IndexEntry, indexEntry } from '@unbolt/data/search/itemIndex';
import type { Change } from '@unbolt/data/sync/schema';

import { parseStored, storageFailed } from '../stored';

export const stockKinds = ['warehouse', 'shelf', 'donor', 'item'] as const;
export type StockKind = (typeof stockKinds)[number];
export const isStockKind = (kind?: Kind): kind is StockKind =>
  stockKinds.some(each => each === kind);

/** What stays in memory of a record. Only items are too many to keep whole. */
export type Slim<K extends StockKind> = K extends 'item'
  ? IndexEntry
  : RecordOf<K>;

export const slim = <K extends StockKind>(kind: K, record: RecordOf<K>) =>
  (kind === 'item' ? indexEntry(record as Item) : record) as Slim<K>;

const PAGE_SIZE = 32;
/** The screen can be drawn between two reads of this many pages. */
const PAGES_PER_READ = 100;
const CONTENTS = 'contents';

const contentsSchema = z.object({
  label: z.string(),
  /** Differs each time that the copy starts afresh. */
  edition: z.string(),
  cursor: z.int(),
  isComplete: z.boolean(),
  /** The copy is left empty, since the stock would not fit. */
  isTooLarge: z.boolean().optional(),
  /** The latest change taken from the feed. */
  witness: z
    .object({
      kind: z.enum(stockKinds),
      id: z.string(),
      updatedAt: z.string(),
      version: z.int(),
    })
    .optional(),
  /** How often each page was written, which tells a tab what another has changed. */
  writes: z.record(z.enum(stockKinds), z.array(z.int())),
});
type Contents = z.infer<typeof contentsSchema>;
export type Progress = Pick<
  Contents,
  'cursor' | 'isComplete' | 'isTooLarge' | 'witness'
>;

const noPages = () => ({ warehouse: [], shelf: [], donor: [], item: [] });
const recordsKey = (kind: StockKind, page: number) => `${kind} ${page}`;
const indexKey = (kind: StockKind, page: number) =>
  kind === 'item' ? `index ${page}` : recordsKey(kind, page);

export class UnusableCopy extends Error {}

/**
 * The stock on disk, a few records to a key, and its index in memory.
 * A key for each record would make the first download several times slower.
 */
export class StockPages {
  contents: Contents;
  private contentsText: string | null = null;
  private index: { [K in StockKind]: Slim<K>[][] } = noPages();
  private readonly pageOf = new Map<string, number>();
  private readonly itemIdByCode = new Map<string, string>();

  /** A copy with another label is in another format, or somebody else's. */
  constructor(
    private readonly disk: AsyncStorage,
    private readonly label: string,
    private readonly olderLabels: string[],
  ) {
    this.contents = this.startAfresh();
  }

  get isOutdated(): boolean {
    return this.contents.label !== this.label;
  }

  get itemCount(): number {
    return sum(this.index.item.map(page => page.length));
  }

  pages<K extends StockKind>(kind: K): readonly Slim<K>[][] {
    return this.index[kind];
  }

  itemIdOf(key: string): string | undefined {
    return this.itemIdByCode.get(key);
  }

  /** Brings the index up to what is on disk. */
  async load(): Promise<void> {
    const text = await this.disk.getItem(CONTENTS).catch(storageFailed);
    if (text === this.contentsText) return;
    const contents = text
      ? contentsSchema.safeParse(parseStored(text)).data
      : this.startAfresh();
    const labels = [this.label, ...this.olderLabels];
    if (!contents || !labels.includes(contents.label)) throw new UnusableCopy();
    if (contents.edition !== this.contents.edition) this.startAfresh();

    for (const kind of stockKinds) {
      const changed = contents.writes[kind].flatMap((count, page) =>
        count === this.contents.writes[kind][page] ? [] : page,
      );
      while (changed.length > 0) {
        const batch = changed.splice(0, PAGES_PER_READ);
        const pages =
          contents.label === this.label
            ? await this.read<Slim<StockKind>>(kind, batch, indexKey)
            : await this.indexAnew(kind, batch);
        pages.forEach((entries, page) => this.remember(kind, page, entries));
      }
    }
    this.contents = contents;
    this.contentsText = text;
  }

  /** Those of the records that the copy has, by id. */
  async records<K extends StockKind>(kind: K, ids: readonly string[]) {
    const held = ids.filter(id => this.pagesOf(kind, [id]).length > 0);
    const pages = await this.read<RecordOf<K>>(kind, this.pagesOf(kind, held));
    const rows = [...pages.values()].flat();
    const records = new Map(rows.map(record => [record.id, record]));
    if (!held.every(id => records.has(id))) throw new UnusableCopy();
    return records;
  }

  /** Rewrites only the pages that change, in one transaction with the progress. */
  async write(changes: readonly Change[], progress?: Progress): Promise<void> {
    const texts: Record<string, string> = {};
    const writes = { ...this.contents.writes };
    const indexed: Parameters<typeof this.remember>[] = [];
    for (const kind of stockKinds) {
      const own = changes.filter(change => change.kind === kind);
      if (own.length === 0) continue;
      writes[kind] = [...writes[kind]];
      for (const [page, records] of await this.changedPages(kind, own)) {
        const entries = records.map(record => slim(kind, record));
        texts[recordsKey(kind, page)] = JSON.stringify(records);
        texts[indexKey(kind, page)] ??= JSON.stringify(entries);
        writes[kind][page] = (writes[kind][page] ?? 0) + 1;
        indexed.push([kind, page, entries]);
      }
    }
    if (indexed.length === 0 && !progress) return;

    const contents = { ...this.contents, ...progress, writes };
    const text = JSON.stringify(contents);
    await this.disk
      .setMany({ ...texts, [CONTENTS]: text })
      .catch(storageFailed);
    for (const page of indexed) this.remember(...page);
    this.contents = contents;
    this.contentsText = text;
  }

  async erase(): Promise<void> {
    await this.disk.clear().catch(storageFailed);
    this.startAfresh();
  }

  private async changedPages(kind: StockKind, changes: readonly Change[]) {
    type Row = RecordOf<StockKind>;
    let last = this.index[kind].length - 1;
    const ids = changes.map(change => change.id);
    const wanted = [...this.pagesOf(kind, ids), ...(last < 0 ? [] : [last])];
    const pages = await this.read<Row>(kind, wanted);
    const changed = new Map<number, Row[]>();

    for (const { id, record } of changes) {
      const hasRoom = (pages.get(last)?.length ?? PAGE_SIZE) < PAGE_SIZE;
      if (!record && !this.pageOf.has(id)) continue;
      const page = this.pageOf.get(id) ?? (hasRoom ? last : ++last);
      const before = pages.get(page) ?? [];
      const held = before.find(row => row.id === id);
      if (held && record && held.version >= record.version) continue;
      const after = before.filter(row => row !== held);
      if (record) after.push(record as Row);
      pages.set(page, after);
      changed.set(page, after);
    }
    return changed;
  }

  private pagesOf(kind: StockKind, ids: readonly string[]): number[] {
    return ids.flatMap(id => {
      const page = this.pageOf.get(id) ?? -1;
      return this.index[kind][page]?.some(row => row.id === id) ? page : [];
    });
  }

  private async read<Row>(
    kind: StockKind,
    wanted: number[],
    keyOf = recordsKey,
  ) {
    const pages = [...new Set(wanted)];
    const keys = pages.map(page => keyOf(kind, page));
    const texts =
      keys.length > 0 ? await this.disk.getMany(keys).catch(storageFailed) : {};
    return new Map(
      pages.map(page => {
        const rows = parseStored<Row[]>(texts[keyOf(kind, page)]);
        if (!Array.isArray(rows)) throw new UnusableCopy();
        return [page, rows];
      }),
    );
  }

  /** An older release's index lacks what newer filters read. */
  private async indexAnew(kind: StockKind, wanted: number[]) {
    const pages = await this.read<RecordOf<StockKind>>(kind, wanted);
    return new Map(
      [...pages].map(([page, records]) => [
        page,
        records.map(record => slim(kind, record)),
      ]),
    );
  }

  private remember(kind: StockKind, page: number, entries: Slim<StockKind>[]) {
    (this.index[kind] as Slim<StockKind>[][])[page] = entries;
    for (const entry of entries) {
      this.pageOf.set(entry.id, page);
      if ('article' in entry) {
        this.itemIdByCode.set(codeKey(entry.article), entry.id);
      }
    }
  }

  private startAfresh(): Contents {
    this.index = noPages();
    this.pageOf.clear();
    this.itemIdByCode.clear();
    this.contentsText = null;
    this.contents = {
      label: this.label,
      edition: newId(),
      cursor: 0,
      isComplete: false,
      writes: noPages(),
    };
    return this.contents;
  }
}
