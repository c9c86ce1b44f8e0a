import type { HistoryAction } from '../history/schema';
import { requireUndeleted } from '../items/state';
import { refuse } from '../Problem';
import type { RecordOf } from '../records/kinds';
import type { Work } from '../records/Work';
import type { CommandsFor } from '../route';
import {
  hasPhoto,
  withOrder,
  withoutPhoto,
  withPhoto,
  withRotation,
} from './list';
import type { photoRoutes } from './routes';
import {
  type CardKind,
  type Dimensions,
  MAX_PHOTOS,
  type Photo,
  type Rotation,
} from './schema';

type Card = RecordOf<CardKind>;

export interface PhotoOfCard {
  id: string;
  photoId: string;
}

function requireEditable(card: Card): void {
  if ('deleted' in card) requireUndeleted(card);
}

/** A server asks this before it reads an upload, and again when it adds it. */
export function requireRoomFor(card: Card, photoId: string): void {
  if (hasPhoto(card.photos, photoId)) return;
  requireEditable(card);
  if (card.photos.length >= MAX_PHOTOS) {
    refuse('too_many_photos', { limit: MAX_PHOTOS });
  }
}

function commandsOf<K extends CardKind>(kind: K) {
  const setPhotos = (
    work: Work,
    card: RecordOf<K>,
    photos: Photo[],
    action?: HistoryAction,
  ) =>
    work.update(
      kind,
      card,
      { photos } as Partial<RecordOf<K>>,
      action ?? 'derived',
    );

  const changing =
    <Input extends { id: string }>(
      change: (photos: Photo[], input: Input) => Photo[],
      action?: HistoryAction,
    ) =>
    async (work: Work, input: Input) => {
      const card = await work.load(kind, input.id);
      requireEditable(card);
      return setPhotos(work, card, change(card.photos, input), action);
    };

  return {
    async add(work: Work, { id, photoId }: PhotoOfCard, size: Dimensions) {
      const card = await work.load(kind, id);
      requireRoomFor(card, photoId);
      const photos = withPhoto(card.photos, {
        id: photoId,
        rotation: 0,
        ...size,
      });
      return setPhotos(work, card, photos, 'photo_added');
    },
    rotate: changing<PhotoOfCard & { rotation: Rotation }>(
      (photos, { photoId, rotation }) =>
        withRotation(photos, photoId, rotation),
    ),
    remove: changing<PhotoOfCard>(
      (photos, { photoId }) => withoutPhoto(photos, photoId),
      'photo_removed',
    ),
    order: changing<{ id: string; photoIds: string[] }>(
      (photos, { photoIds }) => withOrder(photos, photoIds),
    ),
  };
}

const ofItem = commandsOf('item');
const ofDonor = commandsOf('donor');

/** What an upload does once its file is stored. */
export const uploadCommands = {
  addItemPhoto: ofItem.add,
  addDonorPhoto: ofDonor.add,
};

export type PhotoUploadName = keyof typeof uploadCommands;

export const photoCommands: CommandsFor<typeof photoRoutes> = {
  rotateItemPhoto: ofItem.rotate,
  removeItemPhoto: ofItem.remove,
  orderItemPhotos: ofItem.order,
  rotateDonorPhoto: ofDonor.rotate,
  removeDonorPhoto: ofDonor.remove,
  orderDonorPhotos: ofDonor.order,
};
