import * as z from 'zod';

import { carSchema } from '../donors/schema';
import { code, id, money, requiredText, text } from '../fields';
import { photoSchema } from '../photos/schema';
import { recordOf } from '../records/record';

/** Parts that are physically in the yard. */
export const stockStatuses = ['in_stock', 'reserved'] as const;
export const itemStatuses = [...stockStatuses, 'sold', 'written_off'] as const;
export type ItemStatus = (typeof itemStatuses)[number];

export const conditions = ['used', 'new', 'contract', 'defective'] as const;
export const sides = ['left', 'right'] as const;
export const ends = ['front', 'rear'] as const;
export const marketplaces = ['drom', 'avito', 'yandex'] as const;

/** What an edit can change. The rest changes only by commands. */
export const itemFields = {
  name: requiredText(200),
  oemNumber: text(60),
  crossNumbers: z.array(requiredText(60)).max(500),
  maker: text(100),
  marking: text(200),
  condition: z.enum(conditions),
  side: z.enum(sides).nullable(),
  frontRear: z.enum(ends).nullable(),
  applicability: z.array(requiredText(200)).max(200),
  donorId: id.nullable(),
  warehouseId: id,
  shelfId: id.nullable(),
  price: money,
  cost: money.optional(),
  installPrice: money,
  marketplacePrices: z
    .partialRecord(z.enum(marketplaces), money)
    .describe('A marketplace that is absent takes the base price.'),
  textBlock: text(10_000),
  exportGroup: text(100),
};

export const itemSchema = recordOf({
  article: code,
  ...itemFields,
  status: z.enum(itemStatuses),
  deleted: z.boolean(),
  car: carSchema.nullable(),
  shelfCode: code.nullable(),
  lastShelfId: id
    .nullable()
    .describe('Where a sold or deleted part goes back to.'),
  dealId: id
    .nullable()
    .describe('The deal that holds a reserved or sold part.'),
  dealNumber: z.int().nullable(),
  photos: z.array(photoSchema),
  intakeId: id.nullable(),
  takenInBy: id.nullable().describe('The user who earns its intake points.'),
  labelPrinted: z.boolean(),
  isImported: z.boolean(),
  sharedCode: code
    .nullable()
    .describe(
      'The old tag of a row that an import split into copies. It finds them all.',
    ),
});
export type Item = z.infer<typeof itemSchema>;
export type ItemFields = Pick<Item, keyof typeof itemFields>;

export const MAX_BULK_ITEMS = 1000;
export const MAX_COPIES = 100;
