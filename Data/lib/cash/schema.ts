import * as z from 'zod';

import { day, id, moment, money, requiredText, text } from '../fields';
import { recordOf } from '../records/record';

export const cashMethods = ['cash', 'bank', 'acquiring'] as const;
export type CashMethod = (typeof cashMethods)[number];

export const cashDirections = ['in', 'out'] as const;

export const cashSources = [
  'manual',
  'payment',
  'refund',
  'return_payout',
  'top_up',
  'withdrawal',
] as const;

export const deskFields = { name: requiredText(100), archived: z.boolean() };
export const deskSchema = recordOf(deskFields);
export type Desk = z.infer<typeof deskSchema>;

export const cashEntrySchema = recordOf({
  direction: z.enum(cashDirections),
  amount: z.int().describe('Negative in a reversal.'),
  method: z.enum(cashMethods),
  deskId: id,
  source: z.enum(cashSources),
  note: text(500),
  dealId: id.nullable(),
  customerId: id.nullable(),
  reversesId: id.nullable(),
  authorId: id,
  at: moment,
  day: day.describe("The company's day, fixed when the entry is made."),
});
export type CashEntry = z.infer<typeof cashEntrySchema>;

/** An entry with what the cash book shows beside it. */
export const cashRowSchema = cashEntrySchema.extend({
  deskName: z.string(),
  dealNumber: z.int().nullable(),
  customerName: z.string().nullable(),
  authorName: z.string(),
  isReversed: z.boolean(),
});
export type CashRow = z.infer<typeof cashRowSchema>;

/** How money changes hands. */
export const tillFields = {
  method: z.enum(cashMethods).default('cash'),
  deskId: id.optional().describe('By default the first desk.'),
};
export type Till = z.output<z.ZodObject<typeof tillFields>>;

/** Money that somebody types in: a manual entry, a top-up or a withdrawal. */
export const typedMoneyFields = {
  amount: money.refine(amount => amount !== 0, 'money_zero'),
  ...tillFields,
  note: cashEntrySchema.shape.note.default(''),
};
