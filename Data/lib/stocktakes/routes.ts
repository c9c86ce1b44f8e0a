import * as z from 'zod';

import { documentSchema } from '../documents/schema';
import { code, id } from '../fields';
import { pageOf, paging, route } from '../route';
import {
  MAX_SCANS_AT_ONCE,
  scanSchema,
  seenField,
  stocktakeSchema,
  stocktakeStatuses,
} from './schema';

const access = 'stocktake.work';
const oneStocktake = {
  access,
  kind: 'stocktake',
  reply: stocktakeSchema,
} as const;
const someScans = {
  access,
  kind: 'scan',
  reply: z.object({ data: z.array(scanSchema) }),
} as const;

// Counting is addressed to the shelf: a device that opened a stocktake offline
// cannot know that it will be joining somebody else's.
export const stocktakeRoutes = {
  listStocktakes: route({
    ...oneStocktake,
    method: 'GET',
    path: '/stocktakes',
    summary: 'Stocktakes, newest first',
    input: {
      shelfId: id.optional(),
      warehouseId: id.optional(),
      status: z.enum(stocktakeStatuses).optional(),
      ...paging,
    },
    reply: pageOf(stocktakeSchema),
  }),
  getStocktake: route({
    ...oneStocktake,
    method: 'GET',
    path: '/stocktakes/:id',
    summary: 'A stocktake and, once it is closed, its report',
    input: { id },
  }),
  getShelfStocktake: route({
    method: 'GET',
    path: '/shelves/:shelfId/stocktake',
    summary:
      "A shelf's latest stocktake, open or closed, and its scans, oldest first",
    access,
    follows: ['stocktake', 'scan'],
    input: { shelfId: id },
    reply: z.object({
      stocktake: stocktakeSchema.nullable(),
      scans: z.array(scanSchema),
    }),
  }),
  openStocktake: route({
    ...oneStocktake,
    method: 'PUT',
    path: '/stocktakes/:id',
    summary:
      "Open a stocktake, or join the shelf's open one, which has another id",
    input: { id, shelfId: id },
  }),
  addScans: route({
    ...someScans,
    method: 'POST',
    path: '/shelves/:shelfId/stocktake/scan',
    summary:
      'Count codes, each once. If the count was closed without them, it goes on as a new stocktake',
    input: {
      shelfId: id,
      scans: z
        .array(z.strictObject({ code, seen: seenField.optional() }))
        .min(1)
        .max(MAX_SCANS_AT_ONCE),
    },
  }),
  undoScan: route({
    ...someScans,
    method: 'POST',
    path: '/shelves/:shelfId/stocktake/undo',
    summary: "Take a code out of the shelf's open stocktake",
    input: { shelfId: id, code },
  }),
  closeStocktake: route({
    ...oneStocktake,
    method: 'POST',
    path: '/shelves/:shelfId/stocktake/close',
    summary: "Freeze the report of the shelf's stocktake. It moves nothing",
    input: { shelfId: id },
  }),
  moveSurpluses: route({
    ...oneStocktake,
    method: 'POST',
    path: '/stocktakes/:id/move-surpluses',
    summary:
      'Record here the surpluses that are still recorded where the report says',
    input: { id },
  }),
  writeOffShortages: route({
    ...oneStocktake,
    method: 'POST',
    path: '/stocktakes/:id/write-off',
    summary:
      'Draft a write-off of the shortages that are still in stock on this shelf',
    input: { id, documentId: id, reason: documentSchema.shape.reason },
  }),
};
