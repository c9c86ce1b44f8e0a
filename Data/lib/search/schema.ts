import * as z from 'zod';

import { itemSchema } from '../items/schema';
import { shelfSchema } from '../warehouses/schema';

export const searchModes = ['home', 'number', 'scan', 'advanced'] as const;
export type SearchMode = (typeof searchModes)[number];

export const matchReasons = [
  'article',
  'oem',
  'cross',
  'name',
  'car',
  'filter',
] as const;
export type MatchReason = (typeof matchReasons)[number];

export const hitSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('item'),
    reason: z.enum(matchReasons),
    item: itemSchema,
  }),
  z.object({ kind: z.literal('shelf'), shelf: shelfSchema }),
]);
export type Hit = z.infer<typeof hitSchema>;
