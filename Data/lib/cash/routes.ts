import * as z from 'zod';

import { id } from '../fields';
import { editOf } from '../records/record';
import { fileRoute, mediaTypes, pageOf, paging, route } from '../route';
import { periodFields } from './period';
import {
  cashDirections,
  cashEntrySchema,
  cashMethods,
  cashRowSchema,
  deskFields,
  deskSchema,
  typedMoneyFields,
} from './schema';

export const cashFilterFields = {
  ...periodFields,
  deskId: id.optional(),
  method: z.enum(cashMethods).optional(),
  direction: z.enum(cashDirections).optional(),
};
export type CashFilter = z.output<z.ZodObject<typeof cashFilterFields>>;

const cashTotalsSchema = z.object({
  income: z.int(),
  expense: z.int(),
  balance: z.int(),
  desks: z
    .array(
      z.object({
        deskId: id,
        name: z.string(),
        opening: z.int(),
        closing: z.int(),
      }),
    )
    .describe(
      'The money before and after the period, whatever the direction filter.',
    ),
});
export type CashTotals = z.infer<typeof cashTotalsSchema>;

const deskMoneySchema = deskSchema.extend({
  money: z.int(),
  byMethod: z.record(z.enum(cashMethods), z.int()),
});
export type DeskMoney = z.infer<typeof deskMoneySchema>;

export const cashRoutes = {
  listDesks: route({
    method: 'GET',
    path: '/desks',
    summary: 'Cash desks, archived ones too, oldest first',
    access: 'member',
    kind: 'desk',
    input: paging,
    reply: pageOf(deskSchema),
  }),
  listDeskMoney: route({
    method: 'GET',
    path: '/desks/money',
    summary: 'Cash desks with the money that is in each now',
    access: 'cash.manage',
    follows: ['desk', 'cashEntry'],
    input: paging,
    reply: pageOf(deskMoneySchema),
  }),
  saveDesk: route({
    method: 'PUT',
    path: '/desks/:id',
    summary: 'Create, rename, archive or restore a cash desk',
    access: 'cash.manage',
    kind: 'desk',
    input: editOf(deskFields),
    reply: deskSchema,
  }),
  listCash: route({
    method: 'GET',
    path: '/cash',
    summary:
      'The cash book of a range of days, both ends included, newest first',
    access: 'cash.manage',
    follows: ['cashEntry', 'desk', 'customer'],
    input: { ...cashFilterFields, ...paging },
    reply: pageOf(cashRowSchema).extend(cashTotalsSchema.shape),
  }),
  exportCash: fileRoute({
    path: '/cash/export',
    summary: 'The cash book as a spreadsheet',
    access: 'cash.manage',
    mediaType: mediaTypes.xlsx,
    input: cashFilterFields,
  }),
  getCashEntry: route({
    method: 'GET',
    path: '/cash/:id',
    summary: 'A row of the cash book',
    access: 'cash.manage',
    follows: ['cashEntry', 'desk', 'customer'],
    input: { id },
    reply: cashRowSchema,
  }),
  addCashEntry: route({
    method: 'PUT',
    path: '/cash/:id',
    summary: 'Add a manual entry. Entries are never changed',
    access: 'cash.manage',
    kind: 'cashEntry',
    input: { id, direction: z.enum(cashDirections), ...typedMoneyFields },
    reply: cashEntrySchema,
  }),
  reverseCashEntry: route({
    method: 'POST',
    path: '/cash/:id/reverse',
    summary: 'Reverse a manual entry. Gives the reversal',
    access: 'cash.manage',
    kind: 'cashEntry',
    input: { id },
    reply: cashEntrySchema,
  }),
};
