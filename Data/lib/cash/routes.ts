import * as z from 'zod';

import { day } from '../fields';
import { pageOf, paging, route } from '../route';
import { cashEntrySchema, deskSchema } from './schema';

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
  listCash: route({
    method: 'GET',
    path: '/cash',
    summary: 'The cash book of a range of days, both ends included',
    access: 'cash.manage',
    kind: 'cashEntry',
    input: { from: day, to: day, ...paging },
    reply: pageOf(cashEntrySchema).extend({
      income: z.int(),
      expense: z.int(),
      balance: z.int(),
    }),
  }),
};
