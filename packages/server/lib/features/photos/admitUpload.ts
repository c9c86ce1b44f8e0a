import { admit } from '@unbolt/data/admit';
import type { UploadName } from '@unbolt/data/api';
import { requireRoomFor } from '@unbolt/data/photos/commands';
import { requirePhotoBytes } from '@unbolt/data/photos/file';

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
  requirePhotoBytes(declaredBytes);
  requireRoomFor(await data.get(cardKinds[name], id), photoId);
}
