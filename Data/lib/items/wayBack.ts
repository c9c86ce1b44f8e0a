import type { Work } from '../records/Work';
import { resolvePlace } from '../warehouses/places';
import type { Item } from './schema';

/**
 * Gives the patch that puts each of these parts back where it was. One whose
 * shelf has been archived comes back to no shelf, and one whose warehouse has
 * been, to the first warehouse.
 */
export async function wayBack(work: Work, items: readonly Item[]) {
  const warehouses = await work.findAll(
    'warehouse',
    { id: items.map(item => item.warehouseId) },
    'refer',
  );
  const closed = warehouses.filter(warehouse => warehouse.archived);
  const elsewhere = closed.length > 0 ? await resolvePlace(work, {}) : {};
  const id = items.flatMap(item => item.lastShelfId ?? []);
  const shelves = await work.findAll('shelf', { id, archived: false }, 'refer');
  return ({ warehouseId, lastShelfId }: Item): Partial<Item> => {
    const shelf = shelves.find(candidate => candidate.id === lastShelfId);
    return {
      lastShelfId: null,
      ...(shelf && { shelfId: shelf.id, shelfCode: shelf.code }),
      ...(closed.some(warehouse => warehouse.id === warehouseId) && elsewhere),
    };
  };
}
