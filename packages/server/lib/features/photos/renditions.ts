import sharp from 'sharp';

import {
  type Dimensions,
  MAX_MEGAPIXELS,
  type PhotoSize,
  photoSizes,
} from '@unbolt/data/photos/schema';
import { refuse } from '@unbolt/data/Problem';

// No photo is read twice, so a cache would only hold memory.
sharp.cache(false);

const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC = /^.{4}ftyp.*?(hei[cxms]|hev[cx])/s;

/** By its first bytes, so that no other decoder, such as SVG's, ever sees an upload. */
function requirePhotoType(file: Buffer): void {
  const start = file.toString('latin1', 0, 32);
  if (HEIC.test(start)) refuse('photo_heic');
  if (!JPEG_PNG_OR_WEBP.test(start)) refuse('photo_wrong_type');
}

const refuseBroken = () => refuse('photo_broken');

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
): Promise<Record<PhotoSize, Buffer>> {
  requirePhotoType(file);
  const { width, height, hasProfile, space } = await headerOf(file);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    refuse('photo_too_many_pixels', { limit: MAX_MEGAPIXELS });
  }
  const source =
    hasProfile && space === 'srgb' ? await shrinkInOwnColours(file) : file;
  const display = await render(source, photoSizes.display);
  return { display, thumbnail: await render(display, photoSizes.thumbnail) };
}
