import * as z from 'zod';

import { kindNames } from '../records/kinds';
import { route } from '../route';
import { changeSchema, feedCursor } from './schema';

const MAX_CHANGES = 5000;

export const syncRoutes = {
  listChanges: route({
    method: 'GET',
    path: '/changes',
    summary: 'Each record changed since the cursor, once; with no cursor, all',
    access: 'member',
    input: {
      cursor: feedCursor.optional(),
      limit: z.coerce
        .number<number>()
        .int()
        .min(1)
        .max(MAX_CHANGES)
        .default(500),
      kinds: z
        .string()
        .transform(list => list.split(','))
        .pipe(z.array(z.enum(kindNames)))
        .optional()
        .describe('Only these kinds, separated by commas.'),
    },
    reply: z.object({
      data: z.array(changeSchema),
      nextCursor: feedCursor.describe('Where to go on from, now or later.'),
      hasMore: z.boolean(),
    }),
  }),
};
