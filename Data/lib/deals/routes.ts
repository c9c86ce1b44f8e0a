import * as z from 'zod';

import { tillFields } from '../cash/schema';
import { id, money, version } from '../fields';
import { editOf } from '../records/record';
import { pageOf, paging, route } from '../route';
import { dealSchema, dealStatuses, MAX_DEAL_LINES } from './schema';

const dealStep = <Shape extends z.ZodRawShape>(
  name: string,
  summary: string,
  input: Shape,
) =>
  route({
    method: 'POST',
    path: `/deals/:id/${name}`,
    summary,
    access: 'deals.work',
    kind: 'deal',
    input: { id, version, ...input },
    reply: dealSchema,
  });

export const dealRoutes = {
  listDeals: route({
    method: 'GET',
    path: '/deals',
    summary: 'Deals, newest first',
    access: 'deals.work',
    kind: 'deal',
    input: { status: z.enum(dealStatuses).optional(), ...paging },
    reply: pageOf(dealSchema),
  }),
  countOpenDeals: route({
    method: 'GET',
    path: '/deals/open-count',
    summary: 'How many deals wait for payment or hand-over',
    access: 'deals.work',
    follows: ['deal'],
    input: {},
    reply: z.object({ count: z.int() }),
  }),
  getDeal: route({
    method: 'GET',
    path: '/deals/:id',
    summary: 'A deal',
    access: 'deals.work',
    kind: 'deal',
    input: { id },
    reply: dealSchema,
  }),
  saveDeal: route({
    method: 'PUT',
    path: '/deals/:id',
    summary: 'Create a draft, or change a deal that is not paid yet',
    access: 'deals.work',
    kind: 'deal',
    input: editOf({
      lines: z
        .array(
          z.strictObject({
            itemId: id,
            price: money.optional().describe("By default the card's."),
          }),
        )
        .max(MAX_DEAL_LINES),
    }),
    reply: dealSchema,
  }),
  reserveItem: route({
    method: 'POST',
    path: '/items/:itemId/reserve',
    summary: 'Make a deal of one part and reserve it, all or nothing',
    access: 'deals.work',
    kind: 'deal',
    input: { itemId: id, dealId: id },
    reply: dealSchema,
  }),
  reserveDeal: dealStep('reserve', 'Reserve all the parts of a draft', {}),
  payDeal: dealStep('pay', 'Take payment for a reserved deal', {
    payMethod: z.literal('cash'),
    ...tillFields,
  }),
  issueDeal: dealStep('issue', 'Hand over a paid deal', {}),
};
