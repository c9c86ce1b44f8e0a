import * as z from 'zod';

import { id } from '../fields';
import { itemSchema } from '../items/schema';
import { route } from '../route';

const partSchema = z.object({
  ...itemSchema.pick({ name: true, side: true, frontRear: true, maker: true })
    .shape,
  oemNumbers: z.array(z.string()).describe('The likeliest first.'),
  askedPrice: z
    .int()
    .nullable()
    .describe('On the latest card that has a price.'),
  soldPrice: z.int().nullable().describe('In the latest sale that stands.'),
  cars: z.int().describe('How many of those cars gave it.'),
  isGiven: z.boolean().describe('This donor has given it already.'),
});
export type SuggestedPart = z.infer<typeof partSchema>;

export const MAX_PART_NAMES = 2000;

export const suggestionRoutes = {
  listSuggestedParts: route({
    method: 'GET',
    path: '/donors/:id/suggestions',
    summary:
      "What the company's other cars of this model gave, the commonest first",
    access: 'intake.work',
    follows: ['donor', 'item'],
    input: { id },
    reply: z.object({ data: z.array(partSchema) }),
  }),
  listPartNames: route({
    method: 'GET',
    path: '/part-names',
    summary: "The names of the company's parts, the commonest first",
    access: 'stock.edit',
    input: {},
    reply: z.object({ names: z.array(z.string()) }),
  }),
};
