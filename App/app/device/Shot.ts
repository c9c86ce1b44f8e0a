import type { Dimensions } from '@unbolt/data/photos/schema';

/** An image on the device. It lasts until the app closes, unless it is attached to a card. */
export interface Shot extends Dimensions {
  /** Becomes the photo's id. */
  id: string;
  uri: string;
}

/** Longer sides are shrunk to this before they travel over a yard's weak signal. */
export const SHOT_SIDE = 2048;
