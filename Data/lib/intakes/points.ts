import type { Item } from '../items/schema';

export const PHOTOS_FOR_BONUS = 3;

/** What a part that was taken in earns now. Points are never stored. */
export function pointsFor(
  item: Pick<Item, 'deleted'> & { photos: readonly unknown[] },
): number {
  if (item.deleted) return 0;
  return item.photos.length >= PHOTOS_FOR_BONUS ? 2 : 1;
}
