import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { id } from '@unbolt/data/fields';
import { type PhotoSize, photoSizes } from '@unbolt/data/photos/schema';
import { PHOTO_PATH } from '@unbolt/data/photos/url';
import { parseOrRefuse } from '@unbolt/data/Problem';

import { grantIn } from '../../media/MediaGrants';
import { sendMedia } from '../../media/sendMedia';
import type { Services } from '../../Services';
import { photoKey } from './storePhoto';

const pathSchema = z.object({
  id,
  size: z.enum(Object.keys(photoSizes) as PhotoSize[]),
});

export function servePhotos(
  app: FastifyInstance,
  { media, grants }: Services,
): void {
  app.get(PHOTO_PATH, async ({ params, query }, reply) => {
    const { companyId, secondsLeft } = await grants.check(
      'photos',
      grantIn(query),
    );
    const photo = parseOrRefuse(pathSchema, params);
    return sendMedia(reply, media, {
      key: photoKey(companyId, photo.id, photo.size),
      type: 'image/jpeg',
      maxAgeSeconds: secondsLeft,
    });
  });
}
