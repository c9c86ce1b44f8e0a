import * as z from 'zod';

import { code, id, money } from '../fields';
import { editOf } from '../records/record';
import { pageOf, paging, route } from '../route';
import { itemFilterFields, itemOrderFields } from './filters';
import { itemFields, itemSchema, MAX_BULK_ITEMS, MAX_COPIES } from './schema';

const ids = z.array(id).min(1).max(MAX_BULK_ITEMS);
const intakeId = id.describe('The intake that a new card belongs to.');
const someItems = z.object({ data: z.array(itemSchema) });

export const pricePercent = z.int().min(-99).max(1000);

export const itemRoutes = {
  listItems: route({
    method: 'GET',
    path: '/items',
    summary: 'Items',
    access: 'stock.read',
    kind: 'item',
    input: { ...itemFilterFields, ...itemOrderFields, ...paging },
    reply: pageOf(itemSchema),
  }),
  countItems: route({
    method: 'GET',
    path: '/items/count',
    summary: 'How many items match, and the sum of their prices',
    access: 'stock.read',
    follows: ['item'],
    input: itemFilterFields,
    reply: z.object({ count: z.int(), value: z.int() }),
  }),
  getItem: route({
    method: 'GET',
    path: '/items/:id',
    summary: 'An item',
    access: 'stock.read',
    kind: 'item',
    input: { id },
    reply: itemSchema,
  }),
  saveItem: route({
    method: 'PUT',
    path: '/items/:id',
    summary: 'Create an item (only the name is required) or change its fields',
    access: 'stock.edit',
    kind: 'item',
    input: editOf({ ...itemFields, article: code, intakeId }),
    reply: itemSchema,
  }),
  duplicateItem: route({
    method: 'POST',
    path: '/items/:id/duplicate',
    summary: 'Make identical parts, each with an article of its own',
    access: 'stock.edit',
    kind: 'item',
    input: {
      id,
      copyIds: z.array(id).min(1).max(MAX_COPIES),
      intakeId: intakeId.optional(),
    },
    reply: someItems,
  }),
  deleteItem: route({
    method: 'POST',
    path: '/items/:id/delete',
    summary: 'Delete an item; its card stays, view-only',
    access: 'stock.manage',
    kind: 'item',
    input: { id },
    reply: itemSchema,
  }),
  restoreItem: route({
    method: 'POST',
    path: '/items/:id/restore',
    summary: 'Undo a deletion',
    access: 'stock.manage',
    kind: 'item',
    input: { id },
    reply: itemSchema,
  }),
  repriceItems: route({
    method: 'POST',
    path: '/items/reprice',
    summary: 'Give items one price, or change their prices by a percentage',
    access: 'stock.edit',
    kind: 'item',
    input: { ids, price: money.optional(), percent: pricePercent.optional() },
    reply: someItems,
  }),
  groupItems: route({
    method: 'POST',
    path: '/items/group',
    summary: 'Put items in an export group, or in none',
    access: 'stock.edit',
    kind: 'item',
    input: { ids, exportGroup: itemFields.exportGroup },
    reply: someItems,
  }),
  moveItems: route({
    method: 'POST',
    path: '/items/move',
    summary: 'Move items to a warehouse or a shelf',
    access: 'stock.edit',
    kind: 'item',
    input: { ids, warehouseId: id, shelfId: id.nullable().optional() },
    reply: someItems,
  }),
};
