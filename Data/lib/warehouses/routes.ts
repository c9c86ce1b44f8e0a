import * as z from 'zod';

import { code, id, text } from '../fields';
import { editOf } from '../records/record';
import { pageOf, paging, route } from '../route';
import {
  MAX_NEW_SHELVES,
  shelfFields,
  shelfSchema,
  warehouseFields,
  warehouseSchema,
} from './schema';

export const warehouseRoutes = {
  listWarehouses: route({
    method: 'GET',
    path: '/warehouses',
    summary: 'Warehouses, archived ones too, oldest first',
    access: 'member',
    kind: 'warehouse',
    input: paging,
    reply: pageOf(warehouseSchema),
  }),
  getWarehouse: route({
    method: 'GET',
    path: '/warehouses/:id',
    summary: 'A warehouse',
    access: 'member',
    kind: 'warehouse',
    input: { id },
    reply: warehouseSchema,
  }),
  saveWarehouse: route({
    method: 'PUT',
    path: '/warehouses/:id',
    summary: 'Create, change or archive a warehouse',
    access: 'stock.manage',
    kind: 'warehouse',
    input: editOf(warehouseFields),
    reply: warehouseSchema,
  }),
  listShelves: route({
    method: 'GET',
    path: '/shelves',
    summary: 'Shelves in use, by code, each with its number of parts',
    access: 'stock.read',
    kind: 'shelf',
    follows: ['item'],
    input: { warehouseId: id.optional(), q: text(200).optional(), ...paging },
    reply: pageOf(shelfSchema.extend({ itemCount: z.int() })),
  }),
  getShelf: route({
    method: 'GET',
    path: '/shelves/:id',
    summary: 'A shelf',
    access: 'stock.read',
    kind: 'shelf',
    input: { id },
    reply: shelfSchema,
  }),
  addShelves: route({
    method: 'POST',
    path: '/shelves',
    summary:
      'Add shelves; those that the warehouse already has are passed over',
    access: 'stock.edit',
    kind: 'shelf',
    input: {
      warehouseId: id,
      shelves: z
        .array(z.strictObject({ id, code }))
        .min(1)
        .max(MAX_NEW_SHELVES),
    },
    reply: z.object({ data: z.array(shelfSchema) }),
  }),
  saveShelf: route({
    method: 'PUT',
    path: '/shelves/:id',
    summary: 'Rename or archive a shelf',
    access: 'stock.edit',
    kind: 'shelf',
    input: editOf(shelfFields),
    reply: shelfSchema,
  }),
};
