import {
  requireFileBytes,
  requireVideoLength,
} from '@unbolt/data/attachments/limits';
import type { attachmentRoutes } from '@unbolt/data/attachments/routes';
import { requirePhotoBytes } from '@unbolt/data/photos/file';
import { refuse } from '@unbolt/data/Problem';
import type { RecordOf } from '@unbolt/data/records/kinds';

import { bytesOf } from '../../bytesOf';
import type {
  CommandContext,
  ServerCommandsFor,
} from '../../write/ServerCommands';
import { holdingAlready } from './holdingAlready';
import { peek } from './peek';
import { attachmentKey, picturesOf, storeAttachment } from './storeAttachment';

const requireOwn = (
  { member }: CommandContext,
  upload: RecordOf<'attachment'>,
) => (upload.userId === member.userId ? upload : refuse('not_found'));

export const attachmentUploads: ServerCommandsFor<typeof attachmentRoutes> = {
  async uploadAttachment(context, { id, name, durationS = null }) {
    const { data, media, file } = context;
    const { companyId, userId } = context.member;
    // A used id gives back only its own uploader's file, or knowing an id would open it.
    const [earlier] = await data.getMany('attachment', [id]);
    if (earlier) return async () => requireOwn(context, earlier);
    requireVideoLength(durationS ?? 0);
    if (file.declaredBytes > 0) requireFileBytes(file.declaredBytes);
    const { head, whole: content } = await peek(file.read(), 1);
    requireFileBytes(head.length);

    // A file without a record is a customer's, or was left by this upload's earlier try.
    const isStored = await media.sizeOf(
      attachmentKey(companyId, id, 'content'),
    );
    const store = isStored ? holdingAlready(media) : media;
    const stored = await storeAttachment(store, companyId, {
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
    const { data, media, file, member } = context;
    const video = requireOwn(context, await data.get('attachment', id));
    if (video.type !== 'video' || video.hasThumbnail) return async () => video;
    requirePhotoBytes(file.declaredBytes);
    const { thumbnail, size } = await picturesOf(await bytesOf(file.read()));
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
