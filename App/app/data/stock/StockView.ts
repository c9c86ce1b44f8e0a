import { api } from '@unbolt/data/api';
import type { RecordOf } from '@unbolt/data/records/kinds';
import type { Page, Paging } from '@unbolt/data/route';
import { codeKey } from '@unbolt/data/search/folding';
import { inOrder, matcherFor } from '@unbolt/data/search/itemIndex';
import type { ItemQuery, StockIndex } from '@unbolt/data/search/search';

import { type Entry, withUnsent } from '../outbox/entries';
import { type Slim, slim, type StockKind, type StockPages } from './StockPages';

const CURSOR_PREFIX = 'device:';

/** The server's cursors mean nothing to the copy, nor the copy's to the server. */
export const isDeviceCursor = (cursor: string) =>
  cursor.startsWith(CURSOR_PREFIX);

export function pageFrom<Row>(rows: Row[], paging: Paging): Page<Row> {
  const start = Number(paging.cursor?.slice(CURSOR_PREFIX.length) ?? 0);
  const end = start + paging.limit;
  return {
    data: rows.slice(start, end),
    nextCursor: end < rows.length ? CURSOR_PREFIX + end : null,
  };
}

/** The copy as the device's unsent writes leave it. */
export class StockView implements StockIndex {
  constructor(
    private readonly copy: StockPages,
    private readonly unsent: readonly Entry[],
  ) {}

  async get<K extends StockKind>(kind: K, ids: readonly string[]) {
    const kept = await this.copy.records(kind, ids);
    return ids.flatMap(
      id => withUnsent(this.unsent, id, kept.get(id)) ?? [],
    ) as RecordOf<K>[];
  }

  async filter<K extends StockKind>(
    kind: K,
    matches: (entry: Slim<K>) => boolean,
  ): Promise<Slim<K>[]> {
    const edited = this.editedIds(kind);
    const found = (await this.get(kind, [...edited]))
      .map(record => slim(kind, record))
      .filter(matches);
    for (const page of this.copy.pages(kind)) {
      for (const entry of page) {
        if (matches(entry) && !edited.has(entry.id)) found.push(entry);
      }
    }
    return found;
  }

  async itemsByCode(keys: string[]) {
    const hasCode = ({ article }: RecordOf<'item'>) =>
      article !== '' && keys.includes(codeKey(article));
    const tagged = this.entriesOf('item')
      .map(({ record }) => record as RecordOf<'item'>)
      .filter(hasCode);
    const ids = new Set([
      ...keys.flatMap(key => this.copy.itemIdOf(key) ?? []),
      ...tagged.map(item => item.id),
    ]);
    return this.get('item', [...ids]);
  }

  shelvesByCode(keys: string[]) {
    return this.filter('shelf', shelf => keys.includes(codeKey(shelf.code)));
  }

  async items(query: ItemQuery) {
    const found = await this.filter('item', matcherFor(query));
    const page = pageFrom(inOrder(found, query), query);
    const ids = page.data.map(entry => entry.id);
    return { ...page, data: await this.get('item', ids) };
  }

  /** An edit of a donor changes its parts too. */
  private editedIds(kind: StockKind): Set<string> {
    const ids = new Set(this.entriesOf(kind).map(({ record }) => record.id));
    const donorIds = kind === 'item' ? this.editedIds('donor') : undefined;
    if (!donorIds?.size) return ids;
    for (const { id, donorId } of this.copy.pages('item').flat()) {
      if (donorId && donorIds.has(donorId)) ids.add(id);
    }
    return ids;
  }

  private entriesOf(kind: StockKind): Entry[] {
    return this.unsent.filter(({ name }) => api[name].kind === kind);
  }
}
