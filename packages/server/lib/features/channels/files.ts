import { hash } from 'node:crypto';

import type { AttachedFile } from '@unbolt/data/attachments/schema';

import { bytesOf } from '../../bytesOf';
import type { MediaStore } from '../../media/MediaStore';
import { attachmentKey, storeAttachment } from '../attachments/storeAttachment';

/** The channel or the part that files come from. */
interface Source {
  id: string;
  companyId: string;
}

/** A version 8 UUID of the content, so a repeated event or a signature's logo is stored once. */
const idOf = (sourceId: string, content: Buffer) =>
  hash('sha256', sourceId + hash('sha256', content)).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );

export const storeFile = (
  media: MediaStore,
  { id, companyId }: Source,
  file: { name: string; content: Buffer },
) => storeAttachment(media, companyId, { ...file, id: idOf(id, file.content) });

/** One at a time: a photo takes much memory to decode. */
export async function storeFiles(
  media: MediaStore,
  source: Source,
  files: { name: string; content: Buffer }[],
): Promise<AttachedFile[]> {
  const stored = [];
  for (const file of files) stored.push(await storeFile(media, source, file));
  return [...new Map(stored.map(file => [file.id, file])).values()];
}

export const readFiles = (
  media: MediaStore,
  companyId: string,
  files: AttachedFile[],
) =>
  Promise.all(
    files.map(async ({ id, name, mediaType }) => ({
      name,
      mediaType,
      content: await bytesOf(
        await media.read(attachmentKey(companyId, id, 'content')),
      ),
    })),
  );
