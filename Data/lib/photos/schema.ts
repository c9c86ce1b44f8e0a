import * as z from 'zod';

import { id } from '../fields';

/** The records that have photos. */
export type CardKind = 'item' | 'donor';

export const photoSchema = z.object({
  id: id.describe(
    'Its pixels never change, so cards share it and clients cache it.',
  ),
  rotation: z
    .literal([0, 90, 180, 270])
    .describe('Degrees clockwise, to be applied by whoever shows it.'),
  width: z.int().describe('Of the display size, before rotation.'),
  height: z.int(),
});
export type Photo = z.infer<typeof photoSchema>;
export type Rotation = Photo['rotation'];
export type Dimensions = Pick<Photo, 'width' | 'height'>;

/** The longest side of each size that the server keeps, in pixels. */
export const photoSizes = { thumbnail: 320, display: 1440 };
export type PhotoSize = keyof typeof photoSizes;

export const MAX_PHOTOS = 30;
export const MAX_PHOTO_MB = 25;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MB * 1024 * 1024;
export const MAX_MEGAPIXELS = 70;
