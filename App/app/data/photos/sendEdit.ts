import type { Input } from '@unbolt/data/api';
import { changeOf } from '@unbolt/data/sync/schema';

import type { Transfer } from '../http';
import type { Visit } from '../Visit';
import type { PhotoEdit } from './edits';

export const photoRouteNames = {
  item: {
    add: 'addItemPhoto',
    rotate: 'rotateItemPhoto',
    remove: 'removeItemPhoto',
    order: 'orderItemPhotos',
  },
  donor: {
    add: 'addDonorPhoto',
    rotate: 'rotateDonorPhoto',
    remove: 'removeDonorPhoto',
    order: 'orderDonorPhotos',
  },
} as const;

/** Sends an edit and shows the card that comes back on every screen. */
export async function sendEdit(
  { request, changes }: Visit,
  edit: PhotoEdit,
  transfer?: Transfer,
): Promise<void> {
  const name = photoRouteNames[edit.kind][edit.action];
  const input = {
    id: edit.cardId,
    photoId: edit.photoId,
    ...(edit.action === 'rotate' && { rotation: edit.rotation }),
    ...(edit.action === 'order' && { photoIds: edit.photoIds }),
  } as Input<typeof name>;
  // A photo's id makes its upload repeatable, while a key would make a refusal final.
  const options = transfer ? { transfer } : { key: edit.id };
  const card = await request(name, input, options);
  changes.publishSaved([changeOf(edit.kind, card.id, card)]);
}
