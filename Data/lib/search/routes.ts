import * as z from 'zod';

import { itemFilterFields, itemOrderFields } from '../items/filters';
import { pageOf, paging, route } from '../route';
import { hitSchema, searchModes } from './schema';

export const searchRoutes = {
  search: route({
    method: 'GET',
    path: '/search',
    summary: 'Find items and shelves; deleted cards come last',
    access: 'stock.read',
    follows: ['item', 'shelf'],
    input: {
      mode: z.enum(searchModes),
      ...itemFilterFields,
      ...itemOrderFields,
      ...paging,
    },
    reply: pageOf(hitSchema),
  }),
};
