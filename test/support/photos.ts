import sharp from 'sharp';

import { newId } from '@unbolt/data/records/record';

/** A picture whose left half is red and whose right half is blue, as a sharp pipeline. */
export const redAndBlue = (width = 80, height = 60) =>
  sharp({
    create: { width: width / 2, height, channels: 3, background: 'red' },
  }).extend({ right: width / 2, background: 'blue' });

/** Gives the card with the photo added. */
export const addPhoto = async (
  client,
  { id },
  { route = 'addItemPhoto', photoId = newId(), file } = {},
) =>
  client.call(route, {
    id,
    photoId,
    file: file ?? (await redAndBlue().jpeg().toBuffer()),
  });
