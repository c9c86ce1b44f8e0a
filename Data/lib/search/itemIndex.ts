import {
  exactFilters,
  type ItemFilter,
  type ItemOrder,
  type ItemSort,
} from '../items/filters';
import type { Item } from '../items/schema';
import { isInYard } from '../items/state';
import { hasWord, naturalOrder } from './folding';
import {
  numberKeys,
  searchLines,
  type WantedWord,
  wantedWords,
} from './itemText';

/** All that filters, words and sorts read of an item, folded once. It is plain JSON. */
export function indexEntry(item: Item) {
  return {
    id: item.id,
    article: item.article,
    name: item.name,
    price: item.price,
    createdAt: item.createdAt,
    deleted: item.deleted,
    status: item.status,
    condition: item.condition,
    side: item.side,
    frontRear: item.frontRear,
    donorId: item.donorId,
    warehouseId: item.warehouseId,
    shelfId: item.shelfId,
    shelfCode: item.shelfCode,
    hasPhoto: item.photos.length > 0,
    numberKeys: numberKeys(item),
    searchText: searchLines(item).join('\n'),
  };
}
export type IndexEntry = ReturnType<typeof indexEntry>;

function holds(searchText: string, { spellings, lines }: WantedWord): boolean {
  if (!hasWord(searchText, spellings)) return false;
  if (!lines) return true;
  return searchText
    .split('\n')
    .some((line, index) => lines.includes(index) && hasWord(line, spellings));
}

/** The test of whether an item answers a query, for stock that is kept in memory. */
export function matcherFor(query: ItemFilter & { numberKey?: string }) {
  const { deleted = 'hidden', inYard, noShelf, noPhoto, numberKey } = query;
  const { addedFrom, addedBefore } = query;
  const exact = exactFilters.filter(field => query[field] !== undefined);
  const words = wantedWords(query);
  return (entry: IndexEntry): boolean =>
    (deleted === 'last' || entry.deleted === (deleted === 'only')) &&
    exact.every(field => entry[field] === query[field]) &&
    (!(inYard || noShelf || noPhoto) || isInYard(entry)) &&
    (!noShelf || entry.shelfId === null) &&
    (!noPhoto || !entry.hasPhoto) &&
    (!addedFrom || entry.createdAt >= addedFrom) &&
    (!addedBefore || entry.createdAt < addedBefore) &&
    (numberKey === undefined || entry.numberKeys.includes(numberKey)) &&
    words.every(word => holds(entry.searchText, word));
}

type Sortable = Pick<
  Item,
  'id' | 'deleted' | 'createdAt' | 'article' | 'name' | 'shelfCode' | 'price'
>;

export const sortKeys = {
  createdAt: item => item.createdAt,
  article: item => naturalOrder(item.article),
  name: item => naturalOrder(item.name),
  shelf: item => naturalOrder(item.shelfCode ?? ''),
  price: item => item.price,
} satisfies Record<ItemSort, (item: Sortable) => string | number>;

/** By character code and not by locale, as the database's indexes are. */
export const compareKeys = <Key>(a: Key, b: Key) =>
  a < b ? -1 : a > b ? 1 : 0;

/** Deleted cards come last in either direction, and the id settles ties. */
export function inOrder<Entry extends Sortable>(
  entries: readonly Entry[],
  { sort, descending = !sort }: ItemOrder,
): Entry[] {
  const keyOf = sortKeys[sort ?? 'createdAt'];
  const direction = descending ? -1 : 1;
  return entries
    .map(entry => ({ entry, key: keyOf(entry) }))
    .sort(
      (a, b) =>
        compareKeys(a.entry.deleted, b.entry.deleted) ||
        direction *
          (compareKeys(a.key, b.key) || compareKeys(a.entry.id, b.entry.id)),
    )
    .map(({ entry }) => entry);
}
