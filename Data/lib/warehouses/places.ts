import { refuse, refuseFields } from '../Problem';
import type { Work } from '../records/Work';
import type { Warehouse } from './schema';

export interface Place {
  warehouseId: string;
  shelfId: string | null;
  shelfCode: string | null;
}

type PlaceIds = Omit<Place, 'shelfCode'>;

export async function warehouseInUse(
  work: Work,
  id: string,
  field = 'warehouseId',
): Promise<Warehouse> {
  const warehouse = await work.load('warehouse', id, 'refer');
  if (warehouse.archived) {
    refuseFields({ field, code: 'archived', value: warehouse.name });
  }
  return warehouse;
}

async function firstWarehouse(work: Work): Promise<Warehouse> {
  const inUse = await work.findAll('warehouse', { archived: false }, 'refer');
  return inUse[0] ?? refuse('last_warehouse');
}

/** A shelf implies its warehouse. With neither given, it is the first warehouse. */
export async function resolvePlace(
  work: Work,
  { warehouseId, shelfId }: Partial<PlaceIds>,
): Promise<Place> {
  if (!shelfId) {
    const warehouse = warehouseId
      ? await warehouseInUse(work, warehouseId)
      : await firstWarehouse(work);
    return { warehouseId: warehouse.id, shelfId: null, shelfCode: null };
  }
  const shelf = await work.load('shelf', shelfId, 'refer');
  const fault = { field: 'shelfId', value: shelf.code };
  if (shelf.archived) refuseFields({ ...fault, code: 'archived' });
  if (warehouseId && warehouseId !== shelf.warehouseId) {
    refuseFields({ ...fault, code: 'shelf_elsewhere' });
  }
  return { warehouseId: shelf.warehouseId, shelfId, shelfCode: shelf.code };
}

/** Where an edit of the warehouse, the shelf or both leads. Nothing if it changes neither. */
export async function placeAfterEdit(
  work: Work,
  current: PlaceIds,
  edit: Partial<PlaceIds>,
): Promise<Place | undefined> {
  const { warehouseId = current.warehouseId, shelfId = current.shelfId } = edit;
  if (warehouseId === current.warehouseId && shelfId === current.shelfId)
    return undefined;
  return resolvePlace(work, edit.shelfId ? edit : { warehouseId });
}
