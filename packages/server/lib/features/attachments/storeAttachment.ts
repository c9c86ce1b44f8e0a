import { Readable } from 'node:stream';

import { plainName, withExtension } from '@unbolt/data/attachments/names';
import type { AttachedFile } from '@unbolt/data/attachments/schema';
import type { FileVariant } from '@unbolt/data/attachments/url';
import { MAX_PHOTO_BYTES } from '@unbolt/data/photos/schema';
import { Problem } from '@unbolt/data/Problem';

import type { MediaStore } from '../../media/MediaStore';
import { peek } from './peek';

export type AttachmentStore = Pick<MediaStore, 'add' | 'sizeOf'>;

const TYPE_BYTES = 64 * 1024;
/** Twice a bubble's width. */
const THUMBNAIL_SIDE = 560;
export const UNKNOWN_TYPE = 'application/octet-stream';

/** What phones and browsers show by themselves. Anything else is a download. */
const shownTypes = [
  ['photo', /^image\/(jpeg|png|webp)$/],
  ['video', /^video\/(mp4|quicktime|webm|x-m4v)$/],
  ['audio', /^audio\/(mpeg|wav|ogg|mp4|x-m4a|aac|flac)\b/],
] as const;

export const attachmentKey = (
  companyId: string,
  id: string,
  variant: FileVariant,
) => `${companyId}/attachments/${id.slice(-2)}/${id}-${variant}`;

// Loaded on first use, so that an idle server stays small.
const darkroom = () => import('../photos/renditions');

/** Refuses what is no readable photo. */
export async function picturesOf(file: Buffer) {
  const { dimensionsOf, renditionsOf } = await darkroom();
  const pictures = await renditionsOf(file, THUMBNAIL_SIDE);
  return { ...pictures, size: await dimensionsOf(pictures.display) };
}

function unlessRefused(error: unknown): undefined {
  if (!(error instanceof Problem)) throw error;
}

/**
 * Stores a file under a new id, and describes it by its content. A photo is
 * kept only as an upright JPEG without its location; one that cannot be read
 * stays a plain file. The caller bounds the content's size.
 */
export async function storeAttachment(
  media: AttachmentStore,
  companyId: string,
  file: { id: string; name: string; content: Readable | Buffer },
): Promise<AttachedFile> {
  const keyOf = (variant: FileVariant) =>
    attachmentKey(companyId, file.id, variant);
  const name = plainName(file.name);

  async function keep(
    content: Readable | Buffer,
    facts: Pick<AttachedFile, 'type' | 'mediaType'> & Partial<AttachedFile>,
  ) {
    await media.add(keyOf('content'), content);
    return {
      id: file.id,
      name,
      bytes: (await media.sizeOf(keyOf('content'))) ?? 0,
      width: null,
      height: null,
      durationS: null,
      hasThumbnail: false,
      ...facts,
    };
  }

  const start = await peek(
    file.content instanceof Readable
      ? file.content
      : Readable.from(file.content),
    TYPE_BYTES,
  );
  const { fileTypeFromBuffer } = await import('file-type');
  const found = await fileTypeFromBuffer(start.head).catch(() => undefined);
  const mediaType = found?.mime ?? UNKNOWN_TYPE;
  const [type = 'file'] =
    shownTypes.find(([, pattern]) => pattern.test(mediaType)) ?? [];
  if (type !== 'photo') return keep(start.whole, { type, mediaType });

  const { head, whole } = await peek(start.whole, MAX_PHOTO_BYTES + 1);
  const pictures =
    head.length <= MAX_PHOTO_BYTES &&
    (await picturesOf(head).catch(unlessRefused));
  if (!pictures) return keep(whole, { type: 'file', mediaType });

  await media.add(keyOf('thumbnail'), pictures.thumbnail);
  return keep(pictures.display, {
    ...pictures.size,
    type,
    name: withExtension(name, 'jpg'),
    mediaType: 'image/jpeg',
    hasThumbnail: true,
  });
}
