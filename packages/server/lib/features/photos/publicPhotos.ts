import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { id } from '@unbolt/data/fields';
import type { Photo, PhotoSize } from '@unbolt/data/photos/schema';
import { refuse } from '@unbolt/data/Problem';

import { bytesOf } from '../../bytesOf';
import { limitVisitor } from '../../http/visitorLimit';
import type { MediaStore } from '../../media/MediaStore';
import { sendMedia } from '../../media/sendMedia';
import { CompanyData } from '../../records/CompanyData';
import type { Services } from '../../Services';
import { photoKey } from './storePhoto';

type Owner = { id: string; companyId: string };

const pace = { of: 'public photos', minutes: 1, perVisitor: 3000 };

const pathSchema = z.object({
  companyId: id,
  id,
  size: z.enum(['thumbnail', 'display']),
  file: z.string(),
});

/** The rotation is in the name, so that no cache shows a photo as it stood before. */
export const fileName = (photo: Pick<Photo, 'id' | 'rotation'>) =>
  `${photo.id}-${photo.rotation}.jpg`;

/** Outsiders apply no rotation, so they get a turned copy, made once. */
export async function uprightKey(
  media: MediaStore,
  key: string,
  { rotation }: Photo,
) {
  if (rotation === 0) return key;
  const turnedKey = key.replace(/\.jpg$/, `-${rotation}.jpg`);
  if ((await media.sizeOf(turnedKey)) === undefined) {
    const { default: sharp } = await import('sharp');
    const turned = sharp(await bytesOf(await media.read(key))).rotate(rotation);
    await media.add(turnedKey, await turned.jpeg({ quality: 86 }).toBuffer());
  }
  return turnedKey;
}

/**
 * Public URLs for the photos that one kind of record publishes. `photosOf` is
 * asked at each request, so a URL stops working as soon as it leaves a photo out.
 */
export function publicPhotos(
  folder: string,
  photosOf: (data: CompanyData, recordId: string) => Promise<Photo[]>,
) {
  const root = `/api/public-photos/${folder}`;
  const folderOf = (record: Owner, size: PhotoSize) =>
    `${root}/${record.companyId}/${record.id}/${size}/`;
  return {
    folderOf,
    /** From the server's origin. */
    pathOf: (record: Owner, photo: Photo, size: PhotoSize) =>
      folderOf(record, size) + fileName(photo),

    serve(app: FastifyInstance, services: Services): void {
      const { database, media } = services;
      app.get(`${root}/:companyId/:id/:size/:file`, async (request, reply) => {
        const asked =
          pathSchema.safeParse(request.params).data ?? refuse('not_found');
        await limitVisitor({ ...services, request }, pace);
        const data = new CompanyData(database.sql, asked.companyId);
        const photo =
          (await photosOf(data, asked.id)).find(
            each => fileName(each) === asked.file,
          ) ?? refuse('not_found');
        const key = photoKey(asked.companyId, photo.id, asked.size);
        void reply.header('cross-origin-resource-policy', 'cross-origin');
        return sendMedia(reply, media, {
          key: await uprightKey(media, key, photo),
          type: 'image/jpeg',
          maxAgeSeconds: 3600,
        });
      });
    },
  };
}
