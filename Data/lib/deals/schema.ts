import * as z from 'zod';

import { cashEntrySchema } from '../cash/schema';
import { day, id, moment, money } from '../fields';
import { recordOf } from '../records/record';

export const dealStatuses = [
  'draft',
  'reserved',
  'paid',
  'issued',
  'refunded',
] as const;
export type DealStatus = (typeof dealStatuses)[number];

export const payMethods = ['cash', 'balance'] as const;

export const MAX_DEAL_LINES = 300;

const lineSchema = z.object({
  itemId: id,
  price: money,
  article: z.string(),
  name: z.string(),
});
export type DealLine = z.infer<typeof lineSchema>;

const stepSchema = z.object({
  status: z.enum(dealStatuses),
  at: moment,
  by: id,
  byName: z.string(),
  cash: cashEntrySchema
    .pick({ id: true, amount: true, method: true, deskId: true })
    .optional()
    .describe('The cash entry that the step made.'),
});
export type DealStep = z.infer<typeof stepSchema>;

export const dealSchema = recordOf({
  number: z.int(),
  customerId: id.nullable(),
  status: z.enum(dealStatuses),
  lines: z.array(lineSchema),
  total: z.int(),
  payMethod: z.enum(payMethods).nullable(),
  history: z.array(stepSchema),
  reservedUntil: moment.nullable(),
  issuedOn: day.nullable(),
  archived: z.boolean(),
});
export type Deal = z.infer<typeof dealSchema>;

/** Revenue is a ledger of deal lines, so a past day never changes. */
export const revenueEntrySchema = recordOf({
  dealId: id,
  itemId: id,
  clerkId: id,
  amount: z.int(),
  day,
});
