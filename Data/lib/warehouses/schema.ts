import * as z from 'zod';

import { code, id, moment, requiredText } from '../fields';
import { recordOf } from '../records/record';

export const warehouseFields = {
  name: requiredText(100),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  radiusM: z.int().min(10).max(10_000),
  archived: z.boolean(),
};

export const warehouseSchema = recordOf(warehouseFields);
export type Warehouse = z.infer<typeof warehouseSchema>;

export const blankWarehouse: Pick<Warehouse, keyof typeof warehouseFields> = {
  name: '',
  lat: null,
  lng: null,
  radiusM: 200,
  archived: false,
};

export const shelfFields = { code, archived: z.boolean() };

export const shelfSchema = recordOf({
  warehouseId: id,
  ...shelfFields,
  countedAt: moment.nullable().describe('When its last stocktake was closed.'),
  stocktakeId: id.nullable().describe('Its latest stocktake, open or closed.'),
});
export type Shelf = z.infer<typeof shelfSchema>;

export const newShelfState = {
  archived: false,
  countedAt: null,
  stocktakeId: null,
} satisfies Partial<Shelf>;

export const MAX_NEW_SHELVES = 500;
