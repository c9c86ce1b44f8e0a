import {
  withOrder,
  withoutPhoto,
  withPhoto,
  withRotation,
} from '@unbolt/data/photos/list';
import type {
  CardKind,
  Dimensions,
  Photo,
  Rotation,
} from '@unbolt/data/photos/schema';

import type { Failure } from '../Failure';

export type PhotoChange =
  | { action: 'rotate'; photoId: string; rotation: Rotation }
  | { action: 'remove'; photoId: string }
  | { action: 'order'; photoId?: never; photoIds: string[] };

interface Queued {
  id: string;
  position: number;
  queuedAt: string;
  kind: CardKind;
  cardId: string;
  refusal?: Failure;
}

/** Its file is kept under its id. */
export interface Upload extends Queued {
  action: 'add';
  photoId: string;
  size: Dimensions;
  /** The server may have it. */
  wasTried?: boolean;
}

/** A change to a card's photos that the server has not confirmed. It is stored as it is. */
export type PhotoEdit = Upload | (Queued & PhotoChange);

export interface ShownPhoto extends Photo {
  upload?: Upload;
}

export const isUpload = (edit: PhotoEdit) => edit.action === 'add';

/** The edits of the same photo or, for an order, the card's orders. */
const alike = (edits: readonly PhotoEdit[], edit: PhotoEdit) =>
  edits.filter(
    other => other.cardId === edit.cardId && other.photoId === edit.photoId,
  );

/** What need not be sent, since its photo is deleted. The deletion stays if the server may have the photo. */
export const cancelledIn = (edits: readonly PhotoEdit[]) =>
  edits
    .filter(edit => edit.action === 'remove')
    .flatMap(removal => alike(edits, removal).filter(isUpload))
    .flatMap(upload =>
      upload.wasTried && !upload.refusal ? upload : alike(edits, upload),
    );

/** An order needs the photos that it names, but does without a refused one. */
export const isHeld = (edits: readonly PhotoEdit[], edit: PhotoEdit) =>
  alike(edits, edit)[0] !== edit ||
  (edit.action === 'order' &&
    edits.some(
      other =>
        isUpload(other) &&
        !other.refusal &&
        edit.photoIds.includes(other.photoId),
    ));

function withEdit(photos: ShownPhoto[], edit: PhotoEdit): ShownPhoto[] {
  switch (edit.action) {
    case 'add': {
      const { photoId: id, size } = edit;
      const photo: ShownPhoto = { id, rotation: 0, ...size, upload: edit };
      return withPhoto(photos, photo);
    }
    case 'rotate':
      return withRotation(photos, edit.photoId, edit.rotation);
    case 'remove':
      return withoutPhoto(photos, edit.photoId);
    case 'order':
      return withOrder(photos, edit.photoIds);
  }
}

/** A card's photos as its unsent edits leave them. */
export const withEdits = (photos: Photo[], edits: readonly PhotoEdit[]) =>
  edits.reduce<ShownPhoto[]>(withEdit, photos);

export type CardEdits = [PhotoEdit, ...PhotoEdit[]];

export function byCard(edits: readonly PhotoEdit[]) {
  const cards = new Map<string, CardEdits>();
  for (const edit of edits) {
    const others = cards.get(edit.cardId);
    cards.set(edit.cardId, others ? [...others, edit] : [edit]);
  }
  return cards;
}
