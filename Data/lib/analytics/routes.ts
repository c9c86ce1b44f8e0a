import * as z from 'zod';

import { periodFields } from '../cash/period';
import { cashMethods } from '../cash/schema';
import { carSchema } from '../donors/schema';
import { day, id, moment, queryFlag } from '../fields';
import { pageOf, paging, route } from '../route';

const percent = z
  .number()
  .nullable()
  .describe('With one decimal; null is shown as a dash.');

const salesSchema = z.object({
  revenue: z.int(),
  parts: z.int().describe('Parts sold, less those that came back.'),
});

const stockSchema = z.object({
  count: z.int(),
  value: z.int().describe('At price.'),
  cost: z.int().describe('At cost.'),
});

const bandEdge = moment
  .optional()
  .describe("For the item filter of this name, to list the band's parts.");
const ageBandSchema = stockSchema.extend({
  minDays: z.int(),
  maxDays: z.int().nullable(),
  addedFrom: bandEdge,
  addedBefore: bandEdge,
});

const incomeSchema = z.object({
  income: z.int().describe('Net of reversals.'),
  payments: z.int().describe('A reversal counts as −1.'),
});
const shareSchema = incomeSchema.extend({ share: percent });
export type IncomeShare = z.infer<typeof shareSchema>;

const paybackSchema = carSchema.extend({
  id,
  number: z.string(),
  purchaseCost: z.int(),
  revenue: z.int().describe('The prices of its issued, unreturned lines.'),
  payback: z.int().describe('Revenue less purchase cost.'),
  percent,
  soldCount: z.int(),
  stockCount: z.int(),
  stockValue: z.int().describe('Of its parts still in the yard, at price.'),
});
export type Payback = z.infer<typeof paybackSchema>;

export const analyticsRoutes = {
  getSalesFigures: route({
    method: 'GET',
    path: '/analytics/sales',
    summary: 'Revenue of a period: in all, for each of its days, and by clerk',
    access: 'analytics.read',
    follows: ['revenueEntry'],
    input: periodFields,
    reply: salesSchema.extend({
      days: z.array(salesSchema.extend({ day })),
      clerks: z.array(salesSchema.extend({ clerkId: id, name: z.string() })),
    }),
  }),
  getStockFigures: route({
    method: 'GET',
    path: '/analytics/stock',
    summary: 'Undeleted in-stock and reserved parts: in all and by age',
    access: 'analytics.read',
    follows: ['item'],
    input: {},
    reply: stockSchema.extend({
      ages: z.array(ageBandSchema),
    }),
  }),
  getCashFigures: route({
    method: 'GET',
    path: '/analytics/cash',
    summary: 'Income of a period by method, and by desk under each method',
    access: 'analytics.read',
    follows: ['cashEntry', 'desk'],
    input: periodFields,
    reply: incomeSchema.extend({
      methods: z.array(
        shareSchema.extend({
          method: z.enum(cashMethods),
          desks: z.array(shareSchema.extend({ deskId: id, name: z.string() })),
        }),
      ),
    }),
  }),
  listPaybacks: route({
    method: 'GET',
    path: '/analytics/payback',
    summary: 'Donors ranked by the amount of their payback',
    access: 'analytics.read',
    follows: ['donor', 'item'],
    input: { worstFirst: queryFlag.optional(), ...paging },
    reply: pageOf(paybackSchema),
  }),
  getDonorPayback: route({
    method: 'GET',
    path: '/donors/:id/payback',
    summary: "A donor's payback, and the value still on the shelves",
    access: 'payback.read',
    follows: ['donor', 'item'],
    input: { id },
    reply: paybackSchema,
  }),
};
