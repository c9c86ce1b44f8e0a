import * as z from 'zod';

import { documentSchema } from '../documents/schema';
import { code, id } from '../fields';
import { pageOf, paging, route } from '../route';
import { shelfSchema } from '../warehouses/schema';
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

/**
 * Counting is addressed to the shelf, because a device that begins offline
 * cannot know whose stocktake it will join. And no state of the count refuses
 * a step, so that no queued scan is ever stuck behind one.
 */
const countingStep = {
  access,
  method: 'POST',
  kind: 'shelf',
  reply: shelfSchema,
} as const;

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
    path: '/shelves/:id/stocktake',
    summary:
      "A shelf's latest stocktake, open or closed, and its scans, oldest first",
    access,
    follows: ['shelf', 'stocktake', 'scan'],
    input: { id },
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
  beginStocktake: route({
    ...countingStep,
    path: '/shelves/:id/stocktake/begin',
    summary: "Open the shelf's stocktake, or join its open one",
    input: { id },
  }),
  addScans: route({
    ...countingStep,
    path: '/shelves/:id/stocktake/scan',
    summary:
      'Count codes, each once. If the count was closed without them, it goes on as a new stocktake',
    input: {
      id,
      scans: z
        .array(z.strictObject({ code, seen: seenField.optional() }))
        .min(1)
        .max(MAX_SCANS_AT_ONCE),
    },
  }),
  undoScan: route({
    ...countingStep,
    path: '/shelves/:id/stocktake/undo',
    summary:
      'Take a code out of the count. If that was closed with it, it goes on as a new stocktake',
    input: { id, code },
  }),
  closeStocktake: route({
    ...countingStep,
    path: '/shelves/:id/stocktake/close',
    summary: "Freeze the report of the shelf's stocktake. It moves nothing",
    input: { id },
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
