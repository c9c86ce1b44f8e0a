import * as z from 'zod';

import { donorSchema } from '../donors/schema';
import { id, moment } from '../fields';
import { itemSchema } from '../items/schema';
import type { Right } from '../rights';
import { route } from '../route';
import { MAX_PHOTO_BYTES, MAX_PHOTOS, photoSchema } from './schema';

function routesOf<Card extends z.ZodType>(
  kind: 'item' | 'donor',
  access: Right,
  reply: Card,
) {
  const card = { kind, access, reply };
  const photos = `/${kind}s/:id/photos`;
  const onePhoto = { id, photoId: id };
  return {
    add: {
      ...route({
        ...card,
        method: 'PUT',
        path: `${photos}/:photoId`,
        summary: 'Add a photo after the others. The body is the file itself',
        input: onePhoto,
      }),
      maxBytes: MAX_PHOTO_BYTES,
    },
    rotate: route({
      ...card,
      method: 'POST',
      path: `${photos}/:photoId/rotate`,
      summary: "Set a photo's rotation",
      input: { ...onePhoto, rotation: photoSchema.shape.rotation },
    }),
    remove: route({
      ...card,
      method: 'POST',
      path: `${photos}/:photoId/delete`,
      summary: 'Take a photo off this card; its copies keep it',
      input: onePhoto,
    }),
    order: route({
      ...card,
      method: 'POST',
      path: `${photos}/order`,
      summary: 'Put these photos first, in this order',
      input: { id, photoIds: z.array(id).min(1).max(MAX_PHOTOS) },
    }),
  };
}

const ofItem = routesOf('item', 'stock.edit', itemSchema);
const ofDonor = routesOf('donor', 'donors.edit', donorSchema);

export const photoRoutes = {
  getPhotoGrant: route({
    method: 'GET',
    path: '/photo-grant',
    summary:
      "Opens the company's photos, at /photos/{id}/thumbnail?grant= and /photos/{id}/display?grant=, for at least an hour",
    access: 'member',
    input: {},
    reply: z.object({ grant: z.string(), expiresAt: moment }),
  }),
  addItemPhoto: ofItem.add,
  rotateItemPhoto: ofItem.rotate,
  removeItemPhoto: ofItem.remove,
  orderItemPhotos: ofItem.order,
  addDonorPhoto: ofDonor.add,
  rotateDonorPhoto: ofDonor.rotate,
  removeDonorPhoto: ofDonor.remove,
  orderDonorPhotos: ofDonor.order,
};
