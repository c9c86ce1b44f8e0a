import { refuse } from '../Problem';
import {
  type Dimensions,
  MAX_MEGAPIXELS,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_MB,
} from './schema';

/** A file's type shows in this many of its first bytes. */
export const TYPE_BYTES = 32;

const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC = /^.{4}ftyp.*?(hei[cxms]|hev[cx])/s;

const startOf = (file: Uint8Array) =>
  String.fromCharCode(...file.subarray(0, TYPE_BYTES));

export const isHeic = (file: Uint8Array) => HEIC.test(startOf(file));

/** By its first bytes, so that no other decoder, such as SVG's, ever sees the file. */
export function requirePhotoType(file: Uint8Array): void {
  if (isHeic(file)) refuse('photo_heic');
  if (!JPEG_PNG_OR_WEBP.test(startOf(file))) refuse('photo_wrong_type');
}

export function requirePhotoBytes(count: number): void {
  if (count > MAX_PHOTO_BYTES)
    refuse('photo_too_large', { limit: MAX_PHOTO_MB });
}

export function requirePhotoPixels({ width, height }: Dimensions): void {
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    refuse('photo_too_many_pixels', { limit: MAX_MEGAPIXELS });
  }
}

export const refuseBroken = () => refuse('photo_broken');
