import { requireFreeCode } from '../codes';
import { stockStatuses } from '../items/schema';
import { refuse, refuseFields } from '../Problem';
import { requireNewIds } from '../records/requireNewIds';
import type { Work } from '../records/Work';
import type { CommandsFor } from '../route';
import { codeKey } from '../search/folding';
import { warehouseInUse } from './places';
import type { warehouseRoutes } from './routes';
import { blankWarehouse, newShelfState, type Warehouse } from './schema';

/** Only an empty warehouse is archived, and its shelves go with it. */
async function closeDown(work: Work, { id, name }: Warehouse) {
  const inUse = await work.findAll('warehouse', { archived: false });
  if (inUse.length === 1) refuse('last_warehouse');
  // Locked first: whoever is putting a part on a shelf holds only that shelf.
  const shelves = await work.findAll('shelf', { warehouseId: id });
  const stock = { warehouseId: id, status: stockStatuses, deleted: false };
  if (await work.exists('item', stock)) refuse('warehouse_not_empty', { name });
  work.updateMany('shelf', shelves, () => ({ archived: true }));
}

export const warehouseCommands: CommandsFor<typeof warehouseRoutes> = {
  async saveWarehouse(work, { id, baseVersion, ...fields }) {
    const warehouse = await work.loadForEdit('warehouse', id, baseVersion);
    const { lat, lng } = { ...(warehouse ?? blankWarehouse), ...fields };
    if ((lat === null) !== (lng === null)) {
      refuseFields({ field: lat === null ? 'lat' : 'lng', code: 'required' });
    }
    if (!warehouse) {
      if (!fields.name) refuseFields({ field: 'name', code: 'required' });
      return work.create('warehouse', { ...blankWarehouse, ...fields, id });
    }
    if (fields.archived && !warehouse.archived)
      await closeDown(work, warehouse);
    return work.update('warehouse', warehouse, fields);
  },

  async addShelves(work, { warehouseId, shelves }) {
    await warehouseInUse(work, warehouseId);
    const wanted = new Map(shelves.map(shelf => [codeKey(shelf.code), shelf]));
    const holders = await work.storage.codeHolders([...wanted.keys()]);
    const ownShelves = await work.findAll('shelf', {
      warehouseId,
      id: [...holders.values()].filter(id => id !== null),
    });
    for (const shelf of ownShelves) wanted.delete(codeKey(shelf.code));
    for (const [key, { code }] of wanted) {
      if (holders.has(key)) {
        refuseFields({ field: 'shelves', code: 'taken', value: code });
      }
    }

    const drafts = [...wanted.values()].map(shelf => ({
      ...shelf,
      ...newShelfState,
      warehouseId,
    }));
    await requireNewIds(
      work,
      'shelf',
      'shelves',
      drafts.map(({ id }) => id),
    );
    const archived = ownShelves.filter(shelf => shelf.archived);
    return {
      data: [
        ...work.updateMany('shelf', archived, () => ({ archived: false })),
        ...work.createMany('shelf', drafts),
      ],
    };
  },

  async saveShelf(work, { id, baseVersion, ...fields }) {
    const shelf =
      (await work.loadForEdit('shelf', id, baseVersion)) ?? refuse('not_found');
    const { code = shelf.code, archived = shelf.archived } = fields;
    if (codeKey(code) !== codeKey(shelf.code)) {
      await requireFreeCode(work, 'code', code);
    }
    if (!archived) await warehouseInUse(work, shelf.warehouseId);
    const items = await work.findAll('item', { shelfId: id });
    if (archived && items.length > 0) refuse('shelf_not_empty', { code });
    work.updateMany('item', items, () => ({ shelfCode: code }), 'derived');
    return work.update('shelf', shelf, fields);
  },
};
