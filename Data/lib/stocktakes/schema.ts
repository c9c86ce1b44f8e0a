import * as z from 'zod';

import { code, id, moment, text } from '../fields';
import { itemSchema } from '../items/schema';
import { recordOf } from '../records/record';

export const stocktakeStatuses = ['open', 'closed'] as const;

export const MAX_SCANS_AT_ONCE = 1000;

/** A part as its card stood when the count was closed. */
const shortageSchema = z.object({
  itemId: id,
  ...itemSchema.pick({
    article: true,
    name: true,
    frontRear: true,
    side: true,
    status: true,
  }).shape,
});

const surplusSchema = shortageSchema.extend({
  reason: z
    .enum(['elsewhere', 'unexpected'])
    .describe('A sold or written-off part is unexpected.'),
  ...itemSchema.pick({ warehouseId: true, shelfId: true, shelfCode: true })
    .shape,
});

const reportSchema = z.object({
  scanned: z.array(id).describe('Parts that were found where they belong.'),
  shortages: z.array(shortageSchema),
  surpluses: z.array(surplusSchema),
  unknownCodes: z.array(z.string()),
});
export type StocktakeReport = z.infer<typeof reportSchema>;

/** Its report is empty until it is closed. */
export const stocktakeSchema = recordOf({
  shelfId: id,
  shelfCode: code,
  warehouseId: id,
  status: z.enum(stocktakeStatuses),
  workerNames: z.array(z.string()),
  closedAt: moment.nullable(),
  ...reportSchema.shape,
  movedItemIds: z.array(id).describe('Surpluses that were then moved here.'),
  writeOffId: id.nullable().describe('The document drafted for the shortages.'),
});
export type Stocktake = z.infer<typeof stocktakeSchema>;

export const seenField = text(40).describe(
  "Where the card put the part when it was scanned: its shelf's id, else its warehouse's, or empty if it had left the yard.",
);

/** Scans are records of their own, so that each one is a small write however full the shelf. */
export const scanSchema = recordOf({
  stocktakeId: id,
  code: code.describe("The card's article, or an unknown code as it was read."),
  key: z.string().describe('The code as it is compared.'),
  itemId: id.nullable(),
  seen: seenField,
  undone: z.boolean(),
  authorName: z.string(),
});
export type Scan = z.infer<typeof scanSchema>;
