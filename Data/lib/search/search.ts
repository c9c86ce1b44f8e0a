import type * as z from 'zod';

import type { ItemFilter, ItemOrder } from '../items/filters';
import type { Item } from '../items/schema';
import { MAX_PAGE, type Page, type Paging } from '../route';
import type { Shelf } from '../warehouses/schema';
import { asLatinLayout, codeKey, numberKey, otherCodeKeys } from './folding';
import { indexEntry, matcherFor } from './itemIndex';
import { reasonByNumber, reasonByWords, wantedWords } from './itemText';
import type { searchRoutes } from './routes';
import type { Hit, MatchReason } from './schema';

export interface ItemQuery extends ItemFilter, ItemOrder, Paging {
  /** Only items that have this among their number keys. */
  numberKey?: string;
}

/** The look-ups that search is made of, wherever the stock is kept. */
export interface StockIndex {
  itemsByCode(keys: string[]): Promise<Item[]>;
  shelvesByCode(keys: string[]): Promise<Shelf[]>;
  /** Deleted cards, when they are asked for, come last. */
  items(query: ItemQuery): Promise<Page<Item>>;
}

type Question = z.output<typeof searchRoutes.search.input>;

const itemHit = (item: Item, reason: MatchReason): Hit => ({
  kind: 'item',
  reason,
  item,
});

/** The first of an import's copies has their shared code as its article. */
async function withCopies(index: StockIndex, first: Item): Promise<Item[]> {
  const { article } = first;
  if (first.sharedCode !== article) return [first];
  const copies: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await index.items({
      numberKey: numberKey(article),
      deleted: 'last',
      sort: 'article',
      limit: MAX_PAGE,
      cursor,
    });
    copies.push(...page.data.filter(item => item.sharedCode === article));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return copies.length > 0 ? copies : [first];
}

async function byCodeKeys(index: StockIndex, keys: string[]): Promise<Hit[]> {
  if (keys.length === 0) return [];
  const holders = await index.itemsByCode(keys);
  const shelves =
    holders.length < keys.length ? await index.shelvesByCode(keys) : [];
  const items: Item[] = [];
  for (const holder of holders)
    items.push(...(await withCopies(index, holder)));
  return [
    ...shelves.map((shelf): Hit => ({ kind: 'shelf', shelf })),
    ...items
      .sort((a, b) => Number(a.deleted) - Number(b.deleted))
      .map(item => itemHit(item, 'article')),
  ];
}

async function byCode(index: StockIndex, typed: string): Promise<Hit[]> {
  const literal = await byCodeKeys(index, [codeKey(typed)]);
  return literal.length > 0 ? literal : byCodeKeys(index, otherCodeKeys(typed));
}

/** The first of these that any card has is the number meant. */
export const typedNumberKeys = (typed: string) =>
  new Set([numberKey(typed), numberKey(asLatinLayout(typed))].filter(Boolean));

async function byNumber(
  index: StockIndex,
  { q = '', ...query }: ItemQuery,
): Promise<Page<Hit>> {
  for (const key of typedNumberKeys(q)) {
    const page = await index.items({ ...query, numberKey: key });
    if (page.data.length === 0) continue;
    const data = page.data.map(item =>
      itemHit(item, reasonByNumber(item, key)),
    );
    return { ...page, data };
  }
  return { data: [], nextCursor: null };
}

async function byWords(
  index: StockIndex,
  query: ItemQuery,
): Promise<Page<Hit>> {
  const words = wantedWords(query);
  const page = await index.items(query);
  const data = page.data.map(item => itemHit(item, reasonByWords(item, words)));
  return { ...page, data };
}

export async function search(
  index: StockIndex,
  { mode, ...question }: Question,
): Promise<Page<Hit>> {
  const query = { ...question, deleted: question.deleted ?? 'last' };
  if (mode === 'advanced') return byWords(index, query);
  if (mode === 'number') return byNumber(index, query);
  const { q = '', ...filters } = query;
  const hits = await byCode(index, q);
  if (mode === 'scan' && hits.length === 0) return byNumber(index, query);
  // Filtered last, so that a known tag never opens another card in its place.
  const matches = matcherFor(filters);
  const data = hits.filter(
    hit => hit.kind === 'shelf' || matches(indexEntry(hit.item)),
  );
  return { data, nextCursor: null };
}
