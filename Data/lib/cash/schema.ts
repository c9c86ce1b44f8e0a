import * as z from 'zod';

import { day, id, moment, requiredText, text } from '../fields';
import { recordOf } from '../records/record';

export const cashMethods = ['cash', 'bank', 'acquiring'] as const;
export type CashMethod = (typeof cashMethods)[number];

export const cashSources = [
  'manual',
  'payment',
  'refund',
  'return_payout',
  'top_up',
  'withdrawal',
] as const;

export const deskSchema = recordOf({
  name: requiredText(100),
  archived: z.boolean(),
});
export type Desk = z.infer<typeof deskSchema>;

export const cashEntrySchema = recordOf({
  direction: z.enum(['in', 'out']),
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

/** How money changes hands. */
export const tillFields = {
  method: z.enum(cashMethods).default('cash'),
  deskId: id.optional().describe('By default the first desk.'),
};
export type Till = z.output<z.ZodObject<typeof tillFields>>;
