import * as z from 'zod';

import { day } from '../fields';
import { route } from '../route';

export const homeRoutes = {
  getToday: route({
    method: 'GET',
    path: '/today',
    summary: "Revenue, issued deals and new items of the company's day",
    access: 'member',
    follows: ['item', 'deal'],
    input: {},
    reply: z.object({
      day,
      revenue: z.int(),
      deals: z.int(),
      newItems: z.int(),
    }),
  }),
};
