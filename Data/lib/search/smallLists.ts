import { donorSearchText } from '../donors/car';
import type { Donor } from '../donors/schema';
import type { Shelf } from '../warehouses/schema';
import { foldWords, hasWord, naturalOrder, searchWords } from './folding';
import { compareKeys } from './itemIndex';

/** The sort is stable, so sorting again by another key keeps this order among ties. */
export const sortBy = <Row>(
  rows: readonly Row[],
  keyOf: (row: Row) => unknown,
) =>
  rows
    .map(row => ({ row, key: keyOf(row) }))
    .sort((a, b) => compareKeys(a.key, b.key))
    .map(({ row }) => row);

export const oldestFirst = <Row extends { createdAt: string; id: string }>(
  rows: readonly Row[],
) => sortBy(rows, row => row.createdAt + row.id);

export function withWords<Row>(
  rows: readonly Row[],
  foldedTextOf: (row: Row) => string,
  typed = '',
): readonly Row[] {
  const words = searchWords(typed);
  if (words.length === 0) return rows;
  return rows.filter(row => {
    const text = foldedTextOf(row);
    return words.every(spellings => hasWord(text, spellings));
  });
}

/** The list of donors, for stock that is kept in memory. */
export function findDonors(donors: readonly Donor[], q?: string): Donor[] {
  const newest = oldestFirst(withWords(donors, donorSearchText, q)).reverse();
  return sortBy(newest, ({ number }) => number !== q?.toUpperCase());
}

/** The list of shelves likewise. */
export function findShelves(
  shelves: readonly Shelf[],
  { warehouseId, q }: { warehouseId?: string; q?: string },
): Shelf[] {
  const inUse = shelves.filter(
    shelf =>
      !shelf.archived && (!warehouseId || shelf.warehouseId === warehouseId),
  );
  return sortBy(
    withWords(inUse, shelf => foldWords(shelf.code), q),
    shelf => naturalOrder(shelf.code),
  );
}
