import pLimit from 'p-limit';
import sharp from 'sharp';

import {
  refuseBroken,
  requirePhotoPixels,
  requirePhotoType,
} from '@unbolt/data/photos/file';
import {
  type Dimensions,
  type PhotoSize,
  photoSizes,
} from '@unbolt/data/photos/schema';

// No photo is read twice, so a cache would only hold memory.
sharp.cache(false);
sharp.concurrency(1);

/** Each photo under way takes tens of megabytes, and one of Node's four helper threads. */
const inTurn = pLimit(2);

const headerOf = (file: Buffer) =>
  sharp(file, { limitInputPixels: false }).metadata().catch(refuseBroken);

export async function dimensionsOf(file: Buffer): Promise<Dimensions> {
  const { width, height } = await headerOf(file);
  return { width, height };
}

const fitting = (file: Buffer, side: number) =>
  // Some phones write JPEGs that raise harmless warnings.
  sharp(file, { autoOrient: true, failOn: 'error' }).resize(side, side, {
    fit: 'inside',
    withoutEnlargement: true,
  });

/** An upright sRGB JPEG. sharp copies no metadata, so the location is left behind. */
const render = (file: Buffer, side: number) =>
  fitting(file, side)
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(refuseBroken);

/** In one pass sharp converts every pixel's colour before resizing, which takes twice as long. */
const shrinkInOwnColours = (file: Buffer) =>
  fitting(file, photoSizes.display)
    .keepIccProfile()
    .png({ compressionLevel: 0 })
    .toBuffer()
    .catch(refuseBroken);

export async function renditionsOf(
  file: Buffer,
  thumbnailSide = photoSizes.thumbnail,
): Promise<Record<PhotoSize, Buffer>> {
  requirePhotoType(file);
  const { width, height, hasProfile, space } = await headerOf(file);
  requirePhotoPixels({ width, height });
  return inTurn(async () => {
    const source =
      hasProfile && space === 'srgb' ? await shrinkInOwnColours(file) : file;
    const display = await render(source, photoSizes.display);
    return { display, thumbnail: await render(display, thumbnailSide) };
  });
}
