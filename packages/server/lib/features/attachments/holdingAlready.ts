import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';

import { refuse } from '@unbolt/data/Problem';

import { holdFailure, type MediaStore } from '../../media/MediaStore';
import type { AttachmentStore } from './storeAttachment';

async function digestOf(content: Buffer | Readable): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of Readable.from(content))
    hash.update(chunk as Buffer);
  return hash.digest('hex');
}

/** Takes only what the store holds already, so a sender gains nothing that they did not have. */
export const holdingAlready = (media: MediaStore): AttachmentStore => ({
  sizeOf: key => media.sizeOf(key),
  async add(key, content) {
    holdFailure(content);
    const sent = await digestOf(content);
    const isSame =
      (await media.sizeOf(key)) !== undefined &&
      sent === (await digestOf(await media.read(key)));
    return isSame ? false : refuse('not_found');
  },
});
