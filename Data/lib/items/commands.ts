import { takenIn } from '../intakes/takenIn';
import { changeByPercent, MAX_MONEY } from '../money';
import { refuseFields } from '../Problem';
import { requireNewIds } from '../records/requireNewIds';
import type { Work } from '../records/Work';
import type { CommandsFor } from '../route';
import { resolvePlace } from '../warehouses/places';
import { newItemState } from './blank';
import type { itemRoutes } from './routes';
import { saveItem } from './saveItem';
import { isInYard, offShelf, requireInStock, requireUndeleted } from './state';
import { wayBack } from './wayBack';

/** Bulk changes are all or nothing, and name the first part that has left the yard. */
async function loadInYard(work: Work, ids: string[]) {
  const items = await work.loadMany('item', ids);
  items.filter(item => !isInYard(item)).forEach(requireInStock);
  return items;
}

export const itemCommands: CommandsFor<typeof itemRoutes> = {
  saveItem,

  async duplicateItem(work, { id, copyIds, intakeId }) {
    const original = await work.load('item', id, 'refer');
    requireUndeleted(original);
    await requireNewIds(work, 'item', 'copyIds', copyIds);
    // Held so that the car and shelf code being copied cannot change meanwhile.
    if (original.donorId) await work.load('donor', original.donorId, 'refer');
    if (original.shelfId) await work.load('shelf', original.shelfId, 'refer');
    const shelved = (await wayBack(work, [original]))(original);
    const intake = await takenIn(work, intakeId);
    const articles = await work.storage.nextArticles(copyIds.length);
    const copies = copyIds.map((copyId, index) => ({
      ...original,
      ...shelved,
      ...newItemState,
      ...intake,
      photos: original.photos,
      id: copyId,
      article: articles[index] ?? '',
    }));
    return { data: work.createMany('item', copies) };
  },

  async deleteItem(work, { id }) {
    const item = await work.load('item', id);
    if (item.status === 'reserved') requireInStock(item);
    const patch = { deleted: true, ...offShelf(item) };
    return work.update('item', item, patch, 'deleted');
  },

  async restoreItem(work, { id }) {
    const item = await work.load('item', id);
    const shelved =
      item.status === 'in_stock' ? (await wayBack(work, [item]))(item) : {};
    return work.update(
      'item',
      item,
      { deleted: false, ...shelved },
      'restored',
    );
  },

  async repriceItems(work, { ids, price, percent }) {
    if ((price === undefined) === (percent === undefined)) {
      const code = price === undefined ? 'required' : 'invalid';
      refuseFields({ field: 'price', code });
    }
    const data = work.updateMany('item', await loadInYard(work, ids), item => {
      const newPrice = price ?? changeByPercent(item.price, percent ?? 0);
      if (newPrice > MAX_MONEY) {
        refuseFields({ field: 'percent', code: 'money_too_big' });
      }
      return { price: newPrice };
    });
    return { data };
  },

  async groupItems(work, { ids, exportGroup }) {
    const items = await loadInYard(work, ids);
    return { data: work.updateMany('item', items, () => ({ exportGroup })) };
  },

  async moveItems(work, { ids, ...target }) {
    const place = await resolvePlace(work, target);
    const items = await loadInYard(work, ids);
    // With no shelf named, a part that is in the warehouse already keeps its own.
    const data = work.updateMany('item', items, item =>
      target.shelfId === undefined && item.warehouseId === place.warehouseId
        ? {}
        : place,
    );
    return { data };
  },
};
