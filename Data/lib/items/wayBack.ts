import type { Work } from '../records/Work';
import type { Item } from './schema';

/** Gives the patch that puts each of these parts back on the shelf it left. */
export async function wayBack(work: Work, items: readonly Item[]) {
  const id = items.flatMap(item => item.lastShelfId ?? []);
  const shelves = await work.findAll('shelf', { id, archived: false }, 'refer');
  return ({ lastShelfId }: Item): Partial<Item> => {
    const shelf = shelves.find(candidate => candidate.id === lastShelfId);
    return {
      lastShelfId: null,
      ...(shelf && { shelfId: shelf.id, shelfCode: shelf.code }),
    };
  };
}
