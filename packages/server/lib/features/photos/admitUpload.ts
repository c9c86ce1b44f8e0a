import { admit } from '@unbolt/data/admit';
import { api, type UploadName } from '@unbolt/data/api';
import { requireRoomFor } from '@unbolt/data/photos/commands';
import { MAX_PHOTO_MB } from '@unbolt/data/photos/schema';
import { refuse } from '@unbolt/data/Problem';

import type { ReadContext } from '../../records/Reads';

const cardKinds = { addItemPhoto: 'item', addDonorPhoto: 'donor' } as const;

/** Makes every refusal that does not need the file, before any of it is read. */
export async function admitUpload(
  { data, member }: ReadContext,
  name: UploadName,
  sent: object,
  declaredBytes: number,
): Promise<void> {
  const { id, photoId } = admit(member, name, sent);
  if (declaredBytes > api[name].maxBytes) {
    refuse('photo_too_large', { limit: MAX_PHOTO_MB });
  }
  requireRoomFor(await data.get(cardKinds[name], id), photoId);
}
