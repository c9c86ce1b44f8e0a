import * as z from 'zod';

import { id, moment, requiredText } from '../fields';
import { recordOf } from '../records/record';
import { roles } from '../rights';

export const memberFields = { role: z.enum(roles), name: requiredText(100) };

export const memberSchema = recordOf({
  userId: id,
  ...memberFields,
  removedAt: moment
    .nullable()
    .describe('A removed member keeps their name on what they did.'),
});
export type Member = z.infer<typeof memberSchema>;
