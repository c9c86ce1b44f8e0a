import * as z from 'zod';

import { id, moment, queryFlag, text } from '../fields';
import { conditions, ends, itemStatuses, sides } from './schema';

const words = text(200).optional();

/** Spelled as `createdAt` is, so that the two compare as text. */
const stamp = moment
  .regex(/^[12]/)
  .transform(value => new Date(value).toISOString())
  .optional();

/** Filters that an item's field of the same name must equal. */
const exactFields = {
  donorId: id.optional(),
  warehouseId: id.optional(),
  shelfId: id.optional(),
  status: z.enum(itemStatuses).optional(),
  condition: z.enum(conditions).optional(),
  side: z.enum(sides).optional(),
  frontRear: z.enum(ends).optional(),
};
export const exactFilters = Object.keys(
  exactFields,
) as (keyof typeof exactFields)[];

export const itemFilterFields = {
  q: words.describe(
    'Words in the article, name, numbers or car, in any order.',
  ),
  name: words,
  number: words.describe('Part of the OEM number or of a cross number.'),
  car: words,
  ...exactFields,
  addedFrom: stamp.describe('Cards made at this moment or later.'),
  addedBefore: stamp.describe('Cards made before this moment.'),
  inYard: queryFlag.optional().describe('In stock or reserved.'),
  noShelf: queryFlag.optional().describe('In the yard, but on no shelf.'),
  noPhoto: queryFlag.optional().describe('In the yard, but without a photo.'),
  deleted: z
    .enum(['hidden', 'last', 'only'])
    .optional()
    .describe('By default hidden in lists, and last in search.'),
};
export type ItemFilter = z.output<z.ZodObject<typeof itemFilterFields>>;

export const itemSorts = [
  'createdAt',
  'article',
  'name',
  'shelf',
  'price',
] as const;
export type ItemSort = (typeof itemSorts)[number];

export const itemOrderFields = {
  sort: z.enum(itemSorts).optional().describe('Without it, newest first.'),
  descending: queryFlag.optional(),
};
export type ItemOrder = z.output<z.ZodObject<typeof itemOrderFields>>;
