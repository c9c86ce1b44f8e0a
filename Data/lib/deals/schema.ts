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

const signatureSchema = z.object({ at: moment, by: id, byName: z.string() });
export type Signature = z.infer<typeof signatureSchema>;

const moneyMoveSchema = signatureSchema.extend({
  cash: cashEntrySchema
    .pick({ id: true, amount: true, method: true, deskId: true })
    .optional()
    .describe('The cash entry that it made.'),
  balanceEntryId: id
    .optional()
    .describe(
      "Set when money came from, or was left on, the customer's balance.",
    ),
});
export type MoneyMove = z.infer<typeof moneyMoveSchema>;

const stepSchema = moneyMoveSchema.extend({ status: z.enum(dealStatuses) });
export type DealStep = z.infer<typeof stepSchema>;

const undoneStepSchema = stepSchema.extend({
  undone: signatureSchema,
  position: z.int().describe('Its place in the timeline, from 0.'),
});

const returnSchema = signatureSchema.extend({
  documentId: id,
  documentNumber: z.int(),
  itemIds: z.array(id),
  amount: z.int(),
  payout: moneyMoveSchema.nullable(),
});
export type DealReturn = z.infer<typeof returnSchema>;

export const dealSchema = recordOf({
  number: z.int(),
  customerId: id.nullable(),
  customerName: z.string().nullable(),
  status: z.enum(dealStatuses),
  lines: z.array(lineSchema),
  total: z.int(),
  payMethod: z.enum(payMethods).nullable(),
  history: z.array(stepSchema).describe('The steps that stand, oldest first.'),
  undoneSteps: z.array(undoneStepSchema),
  returns: z.array(returnSchema).describe('The posted returns that stand.'),
  refundDue: z.int().describe('What returns have not been paid out yet.'),
  reservedUntil: moment.nullable(),
  issuedOn: day.nullable(),
  archived: z.boolean(),
});
export type Deal = z.infer<typeof dealSchema>;

/** Revenue is a ledger of deal lines, so a past day never changes. */
export const revenueEntrySchema = recordOf({
  dealId: id,
  dealNumber: z.int(),
  itemId: id,
  clerkId: id.describe('Who issued the deal, also in a refund.'),
  quantity: z
    .int()
    .describe('1 for a part that leaves, −1 for one that comes back.'),
  amount: z.int(),
  day,
});
