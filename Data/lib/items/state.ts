import { refuse } from '../Problem';
import type { Place } from '../warehouses/places';
import { type Item, stockStatuses } from './schema';

export const isInYard = (item: Pick<Item, 'status' | 'deleted'>) =>
  !item.deleted && stockStatuses.some(status => status === item.status);

export const canReserve = (item: Item) =>
  !item.deleted && item.status === 'in_stock';

export function requireUndeleted({ deleted, article }: Item): void {
  if (deleted) refuse('item_deleted', { article });
}

/** Refuses by naming the part and the deal in the way. */
export function requireInStock(item: Item): void {
  requireUndeleted(item);
  const { status, article, name, dealNumber } = item;
  if (status === 'in_stock') return;
  refuse(`item_${status}`, { article, name, deal: dealNumber ?? undefined });
}

/** Takes a part off its shelf and remembers the shelf for the way back. */
export const offShelf = (item: Item): Partial<Item> => ({
  shelfId: null,
  shelfCode: null,
  lastShelfId: item.shelfId ?? item.lastShelfId,
});

/** A part that has left the yard only remembers its new place. */
export const placed = (item: Item, place: Place): Partial<Item> =>
  isInYard(item)
    ? place
    : { warehouseId: place.warehouseId, lastShelfId: place.shelfId };
