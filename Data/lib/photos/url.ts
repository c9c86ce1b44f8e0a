import type { PhotoSize } from './schema';

/** A grant stays the same for this long, and is good for as long again. */
export const GRANT_PERIOD_MS = 60 * 60 * 1000;

export const PHOTO_PATH = '/api/photos/:id/:size';

/** From the server's origin. It needs no header, so any image view can load it. */
export const photoUrl = (grant: string, photoId: string, size: PhotoSize) =>
  `${PHOTO_PATH.replace(':id', photoId).replace(':size', size)}?grant=${encodeURIComponent(grant)}`;
