import sharp from 'sharp';

import { newId } from '@unbolt/data/records/record';
import type { Role } from '@unbolt/data/rights';
import { storeAttachment } from '@unbolt/server/features/attachments/storeAttachment';

import type { DemoYard } from './DemoYard';

/** Uploads drawings as a member's photos, and gives their ids for a message. */
export const attachPhotos = async (
  yard: DemoYard,
  author: Role,
  drawings: string[],
) => {
  const actor = yard.staff[author];
  const photos = await Promise.all(
    drawings.map(async (svg, at) => ({
      userId: actor.userId,
      ...(await storeAttachment(yard.media, actor.companyId, {
        id: newId(),
        name: `IMG_${4021 + at}.jpg`,
        content: await sharp(Buffer.from(svg)).jpeg().toBuffer(),
      })),
    })),
  );
  await yard.writePath.transact(actor, async work =>
    work.createMany('attachment', photos),
  );
  return photos.map(photo => photo.id);
};
