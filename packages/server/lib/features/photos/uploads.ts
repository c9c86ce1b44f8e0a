import {
  type PhotoOfCard,
  requireRoomFor,
  uploadCommands,
} from '@unbolt/data/photos/commands';
import { requirePhotoBytes } from '@unbolt/data/photos/file';
import type { photoRoutes } from '@unbolt/data/photos/routes';
import type { CardKind, Dimensions } from '@unbolt/data/photos/schema';
import type { Work } from '@unbolt/data/records/Work';

import { bytesOf } from '../../bytesOf';
import type {
  CommandContext,
  ServerCommandsFor,
} from '../../write/ServerCommands';
import { storePhoto } from './storePhoto';

const uploadTo =
  <Card>(
    kind: CardKind,
    add: (work: Work, photo: PhotoOfCard, size: Dimensions) => Promise<Card>,
  ) =>
  async ({ data, media, file }: CommandContext, photo: PhotoOfCard) => {
    // Every refusal that does not need the file comes before any of it is read.
    requirePhotoBytes(file.declaredBytes);
    requireRoomFor(await data.get(kind, photo.id), photo.photoId);
    const bytes = await bytesOf(file.read());
    const size = await storePhoto(media, data.companyId, photo.photoId, bytes);
    return (work: Work) => add(work, photo, size);
  };

export const photoUploads: ServerCommandsFor<typeof photoRoutes> = {
  addItemPhoto: uploadTo('item', uploadCommands.addItemPhoto),
  addDonorPhoto: uploadTo('donor', uploadCommands.addDonorPhoto),
};
