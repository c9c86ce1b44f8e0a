import * as z from 'zod';

import { typedMoneyFields } from '../cash/schema';
import { id, queryFlag, text } from '../fields';
import { editOf } from '../records/record';
import { pageOf, paging, route } from '../route';
import { balanceRowSchema, customerFields, customerSchema } from './schema';

const customerFilterFields = {
  q: text(200)
    .optional()
    .describe('Words of the name, car or email, or a phone in any spelling.'),
  hasBalance: queryFlag.optional(),
  archived: queryFlag.optional().describe('The archived ones instead.'),
};
export type CustomerFilter = z.output<z.ZodObject<typeof customerFilterFields>>;

const balanceMove = (name: string, summary: string) =>
  route({
    method: 'POST',
    path: `/customers/:id/${name}`,
    summary,
    access: 'customers.work',
    kind: 'customer',
    input: {
      id,
      entryId: id.describe('A new id, made once for each filled form.'),
      ...typedMoneyFields,
    },
    reply: customerSchema,
  });

export const customerRoutes = {
  listCustomers: route({
    method: 'GET',
    path: '/customers',
    summary: 'Customers, by name',
    access: 'customers.work',
    kind: 'customer',
    input: { ...customerFilterFields, ...paging },
    reply: pageOf(customerSchema),
  }),
  countCustomers: route({
    method: 'GET',
    path: '/customers/count',
    summary: 'How many customers match, and the sum of their balances',
    access: 'customers.work',
    follows: ['customer'],
    input: customerFilterFields,
    reply: z.object({ count: z.int(), balance: z.int() }),
  }),
  getCustomer: route({
    method: 'GET',
    path: '/customers/:id',
    summary: 'A customer',
    access: 'customers.work',
    kind: 'customer',
    input: { id },
    reply: customerSchema,
  }),
  saveCustomer: route({
    method: 'PUT',
    path: '/customers/:id',
    summary: 'Create, change, archive or restore a customer',
    access: 'customers.work',
    kind: 'customer',
    input: editOf({ ...customerFields, archived: z.boolean() }),
    reply: customerSchema,
  }),
  listBalanceEntries: route({
    method: 'GET',
    path: '/customers/:id/ledger',
    summary: "The ledger of a customer's balance, newest first",
    access: 'customers.work',
    follows: ['customer', 'balanceEntry'],
    input: { id, ...paging },
    reply: pageOf(balanceRowSchema),
  }),
  topUpBalance: balanceMove('top-up', "Take money onto a customer's balance"),
  withdrawBalance: balanceMove(
    'withdraw',
    "Give money back from a customer's balance",
  ),
  reverseBalanceEntry: route({
    method: 'POST',
    path: '/customers/:id/ledger/:entryId/reverse',
    summary: 'Reverse a mistaken top-up or withdrawal',
    access: 'customers.work',
    kind: 'customer',
    input: { id, entryId: id },
    reply: customerSchema,
  }),
};
