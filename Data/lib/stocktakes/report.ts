import type { Item } from '../items/schema';
import { isInYard } from '../items/state';
import { codeKey, otherCodeKeys } from '../search/folding';
import type { StocktakeReport } from './schema';

type Located = Pick<Item, 'status' | 'deleted' | 'warehouseId' | 'shelfId'>;
export type CountedItem = Located &
  Pick<Item, 'id' | 'article' | 'name' | 'frontRear' | 'side' | 'shelfCode'>;

export interface ScannedCode {
  code: string;
  /** The part's `whereabouts` when it was scanned, if its card was known. */
  seen?: string;
}

/** Where a card says that its part is. Empty once the part has left the yard. */
export const whereabouts = (item: Located) =>
  isInYard(item) ? (item.shelfId ?? item.warehouseId) : '';

/** The keys that a scanned code may mean, the likeliest first. */
export const keysOf = (code: string) => [codeKey(code), ...otherCodeKeys(code)];

const lineOf = ({
  id,
  article,
  name,
  frontRear,
  side,
  status,
}: CountedItem) => ({
  itemId: id,
  article,
  name,
  frontRear,
  side,
  status,
});

/**
 * The running count and the final report alike. `items` are those on the shelf
 * and those scanned; others and repeats do no harm. Of a code's scans the last one counts.
 */
export function stocktakeReport(
  shelfId: string,
  scans: readonly ScannedCode[],
  items: readonly CountedItem[],
): StocktakeReport {
  const byKey = new Map(items.map(item => [codeKey(item.article), item]));
  const find = (code: string) =>
    byKey.get(codeKey(code)) ??
    otherCodeKeys(code)
      .map(key => byKey.get(key))
      .find(Boolean);

  const found = new Set<CountedItem>();
  const unknown = new Map<string, string>();
  for (const { code, seen } of scans) {
    const item = find(code);
    const hasLeftSince =
      item && seen && ![seen, shelfId].includes(whereabouts(item));
    if (hasLeftSince) found.delete(item);
    else if (item && !item.deleted) found.add(item);
    else unknown.set(codeKey(code), code);
  }

  const belongs = (item: CountedItem) => whereabouts(item) === shelfId;
  return {
    scanned: [...found].filter(belongs).map(item => item.id),
    shortages: [...byKey.values()]
      .filter(item => belongs(item) && !found.has(item))
      .map(lineOf),
    surpluses: [...found]
      .filter(item => !belongs(item))
      .map(item => ({
        ...lineOf(item),
        reason: isInYard(item) ? 'elsewhere' : 'unexpected',
        warehouseId: item.warehouseId,
        shelfId: item.shelfId,
        shelfCode: item.shelfCode,
      })),
    unknownCodes: [...unknown.values()],
  };
}
