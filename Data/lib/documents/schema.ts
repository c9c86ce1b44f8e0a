import * as z from 'zod';

import { id, moment, text, version } from '../fields';
import { recordOf } from '../records/record';

export const documentTypes = ['write_off', 'transfer', 'return'] as const;
export type DocumentType = (typeof documentTypes)[number];

export const documentStatuses = ['draft', 'posted', 'cancelled'] as const;
export type DocumentStatus = (typeof documentStatuses)[number];

export const MAX_DOCUMENT_LINES = 1000;

const lineSchema = z.object({
  itemId: id,
  article: z.string(),
  name: z.string(),
  dealId: id.nullable().describe('In a return: the deal that sold the part.'),
  dealNumber: z.int().nullable(),
  refundAmount: z
    .int()
    .optional()
    .describe('In a return: the price that it was sold at.'),
  from: z
    .object({
      warehouseId: id,
      shelfId: id.nullable(),
      shelfCode: z.string().nullable(),
    })
    .optional()
    .describe('In a write-off or a transfer: where the part lay.'),
  itemVersion: version.optional().describe('Of the card, as posting left it.'),
});
export type DocumentLine = z.infer<typeof lineSchema>;

export const documentSchema = recordOf({
  number: z.int(),
  type: z.enum(documentTypes),
  status: z.enum(documentStatuses),
  lines: z.array(lineSchema),
  reason: text(1000),
  toWarehouseId: id.nullable(),
  authorName: z.string(),
  postedAt: moment.nullable(),
  cancelledAt: moment.nullable(),
});
export type StockDocument = z.infer<typeof documentSchema>;
