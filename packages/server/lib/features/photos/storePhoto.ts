import type { Dimensions, PhotoSize } from '@unbolt/data/photos/schema';

import { bytesOf } from '../../bytesOf';
import type { MediaStore } from '../../media/MediaStore';

/** An id ends in random digits, which spread a company's photos over 256 folders. */
export const photoKey = (companyId: string, photoId: string, size: PhotoSize) =>
  `${companyId}/photos/${photoId.slice(-2)}/${photoId}-${size}.jpg`;

/** An id keeps its first picture, which other cards and caches may hold by now. */
export async function storePhoto(
  media: MediaStore,
  companyId: string,
  photoId: string,
  file: Buffer,
): Promise<Dimensions> {
  // Loaded on first use, so that an idle server stays small.
  const { dimensionsOf, renditionsOf } = await import('./renditions');
  const { display, thumbnail } = await renditionsOf(file);
  const keyOf = (size: PhotoSize) => photoKey(companyId, photoId, size);
  const [isNew] = await Promise.all([
    media.add(keyOf('display'), display),
    media.add(keyOf('thumbnail'), thumbnail),
  ]);
  return dimensionsOf(
    isNew ? display : await bytesOf(await media.read(keyOf('display'))),
  );
}
