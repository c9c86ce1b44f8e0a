import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';

import type { AttachedFile } from '@unbolt/data/attachments/schema';
import type { FileVariant } from '@unbolt/data/attachments/url';

import type { MediaStore } from '../../media/MediaStore';
import { sendMedia } from '../../media/sendMedia';
import { attachmentKey, UNKNOWN_TYPE } from './storeAttachment';

/**
 * Streams a stored file, to someone whose grant has been checked. A plain file
 * is always a download, so that a page or an SVG never runs on our origin.
 */
export function sendAttachment(
  reply: FastifyReply,
  media: MediaStore,
  grant: { companyId: string; secondsLeft: number },
  file: Pick<AttachedFile, 'id' | 'type' | 'name' | 'mediaType'>,
  variant: FileVariant = 'content',
) {
  const isDownload = file.type === 'file';
  return sendMedia(reply, media, {
    key: attachmentKey(grant.companyId, file.id, variant),
    maxAgeSeconds: grant.secondsLeft,
    ...(variant === 'thumbnail'
      ? { type: 'image/jpeg' }
      : {
          type: isDownload ? UNKNOWN_TYPE : file.mediaType,
          disposition: contentDisposition(file.name, {
            type: isDownload ? 'attachment' : 'inline',
            fallback: file.name.replace(/[^ -~]/g, '_'),
          }),
        }),
  });
}
