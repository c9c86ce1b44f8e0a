import * as z from 'zod';

import { donorSchema } from '../donors/schema';
import { id, text, version } from '../fields';
import { itemSchema } from '../items/schema';
import { pageOf, route } from '../route';
import { MAX_SEARCH_LENGTH } from './limits';
import { requestFields } from './schema';
import { slug } from './site';

// Public replies are parsed by these schemas, so they hold these fields and no other.

export const shopSchema = z.object({
  slug: z.string(),
  name: z.string(),
  phone: z.string(),
  address: z.string(),
  currency: z.string(),
  hasCatalogue: z.boolean(),
  hasChat: z.boolean(),
});
export type Shop = z.infer<typeof shopSchema>;

export const publicPhotoSchema = z
  .object({ thumbnail: z.string(), display: z.string() })
  .describe("Paths from the server's origin.");
export type PublicPhoto = z.infer<typeof publicPhotoSchema>;

const partSchema = itemSchema.pick({
  name: true,
  side: true,
  frontRear: true,
  condition: true,
  oemNumber: true,
});

export const kitCardSchema = z.object({
  id,
  title: z.string(),
  price: z.int(),
  partsTotal: z.int(),
  cover: publicPhotoSchema.nullable(),
  car: donorSchema.pick({
    make: true,
    model: true,
    generation: true,
    body: true,
    engine: true,
    year: true,
    color: true,
    steering: true,
    drive: true,
    gearbox: true,
    mileageKm: true,
  }),
  partCount: z.int(),
});
export type KitCard = z.infer<typeof kitCardSchema>;

export const kitSchema = kitCardSchema.extend({
  version,
  description: z.string(),
  photos: z.array(publicPhotoSchema),
  parts: z.array(partSchema.extend({ cover: publicPhotoSchema.nullable() })),
});
export type Kit = z.infer<typeof kitSchema>;

export const attemptKey = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .describe('Random, and the same in every retry.');

export const publicPaging = (usualLimit: number) => ({
  limit: z.coerce.number<number>().int().min(1).max(100).default(usualLimit),
  cursor: id.optional(),
});

const publicRead = { method: 'GET', access: 'anyone' } as const;

export const shopRoutes = {
  getShop: route({
    ...publicRead,
    path: '/shops/:slug',
    summary: 'A company that has a public page',
    input: { slug },
    reply: shopSchema,
  }),
  listShopKits: route({
    ...publicRead,
    path: '/shops/:slug/kits',
    summary: "A company's public catalogue, newest first",
    input: {
      slug,
      q: text(MAX_SEARCH_LENGTH).optional(),
      ...publicPaging(24),
    },
    reply: pageOf(kitCardSchema),
  }),
  getShopKit: route({
    ...publicRead,
    path: '/shops/:slug/kits/:id',
    summary: 'A kit of the public catalogue',
    input: { slug, id },
    reply: kitSchema,
  }),
  requestShopKit: route({
    method: 'PUT',
    path: '/shops/:slug/kits/:id/requests/:key',
    summary: 'Ask for a kit, as a buyer',
    access: 'anyone',
    input: {
      slug,
      id,
      key: attemptKey,
      version: version.describe('Of the kit as the buyer saw it.'),
      ...requestFields,
    },
    reply: z.object({}),
  }),
};
