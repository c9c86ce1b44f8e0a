import { buffer } from 'node:stream/consumers';

import {
  requireFileBytes,
  requireVideoLength,
} from '@unbolt/data/attachments/limits';
import type { attachmentRoutes } from '@unbolt/data/attachments/routes';
import { requirePhotoBytes } from '@unbolt/data/photos/file';
import { refuse } from '@unbolt/data/Problem';

import type {
  CommandContext,
  ServerCommandsFor,
} from '../../write/ServerCommands';
import { peek } from './peek';
import { attachmentKey, picturesOf, storeAttachment } from './storeAttachment';

async function getOwn({ data, member }: CommandContext, id: string) {
  const upload = await data.get('attachment', id);
  return upload.userId === member.userId ? upload : refuse('not_found');
}

export const attachmentUploads: ServerCommandsFor<typeof attachmentRoutes> = {
  async uploadAttachment(context, { id, name, durationS = null }) {
    const { media, file } = context;
    const { companyId, userId } = context.member;
    // A used id gives back only its own uploader's file, or knowing an id would open it.
    if (await media.sizeOf(attachmentKey(companyId, id, 'content'))) {
      const earlier = await getOwn(context, id);
      return async () => earlier;
    }
    requireVideoLength(durationS ?? 0);
    if (file.declaredBytes > 0) requireFileBytes(file.declaredBytes);
    const { head, whole: content } = await peek(file.read(), 1);
    requireFileBytes(head.length);

    const stored = await storeAttachment(media, companyId, {
      id,
      name,
      content,
    });
    const isPlayed = stored.type === 'video' || stored.type === 'audio';
    return async work =>
      work.create('attachment', {
        ...stored,
        userId,
        durationS: isPlayed ? durationS : null,
      });
  },

  async addVideoThumbnail(context, { id }) {
    const { media, file, member } = context;
    const video = await getOwn(context, id);
    if (video.type !== 'video' || video.hasThumbnail) return async () => video;
    requirePhotoBytes(file.declaredBytes);
    const { thumbnail, size } = await picturesOf(await buffer(file.read()));
    await media.add(
      attachmentKey(member.companyId, id, 'thumbnail'),
      thumbnail,
    );
    return async work =>
      work.update(
        'attachment',
        await work.load('attachment', id),
        { ...size, hasThumbnail: true },
        'derived',
      );
  },
};
