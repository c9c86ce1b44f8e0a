import * as z from 'zod';

import { id, requiredText, text, version } from '../fields';
import { recordOf } from '../records/record';

export const customerFields = {
  name: requiredText(200),
  phone: text(60).describe('Kept as it was typed.'),
  email: text(200).refine(
    email => email === '' || z.regexes.unicodeEmail.test(email),
    'not_email',
  ),
  car: text(200),
  note: text(4000),
};

export const customerSchema = recordOf({
  ...customerFields,
  balance: z.int().min(0),
  archived: z.boolean(),
});
export type Customer = z.infer<typeof customerSchema>;
export type CustomerFields = Pick<Customer, keyof typeof customerFields>;

export const blankCustomer: CustomerFields = {
  name: '',
  phone: '',
  email: '',
  car: '',
  note: '',
};

export const balanceSources = [
  'top_up',
  'withdrawal',
  'payment',
  'refund',
  'opening',
] as const;

export const balanceEntrySchema = recordOf({
  customerId: id,
  customerVersion: version.describe("Orders a customer's ledger."),
  amount: z.int().describe('Negative when the balance falls.'),
  balanceAfter: z.int(),
  source: z.enum(balanceSources),
  note: z.string(),
  dealId: id.nullable(),
  dealNumber: z.int().nullable(),
  cashEntryId: id.nullable(),
  reversesId: id.nullable(),
  authorId: id,
  authorName: z.string(),
});
export type BalanceEntry = z.infer<typeof balanceEntrySchema>;

export const balanceRowSchema = balanceEntrySchema.extend({
  isReversed: z.boolean(),
});
export type BalanceRow = z.infer<typeof balanceRowSchema>;
