import * as z from 'zod';

import { id, moment, requiredText } from '../fields';
import { MAX_PHOTO_BYTES } from '../photos/schema';
import { route } from '../route';
import { MAX_FILE_BYTES, MAX_FILE_MB } from './limits';
import { attachmentSchema, MAX_FILE_NAME } from './schema';

const upload = {
  method: 'PUT',
  access: 'member',
  kind: 'attachment',
  reply: attachmentSchema,
} as const;

export const attachmentRoutes = {
  uploadAttachment: {
    ...route({
      ...upload,
      path: '/attachments/:id',
      summary: `Upload a file of up to ${MAX_FILE_MB} MB for a message. The body is the file itself`,
      input: {
        id,
        name: requiredText(MAX_FILE_NAME),
        durationS: z.coerce.number<number>().min(0).optional(),
      },
    }),
    maxBytes: MAX_FILE_BYTES,
  },
  addVideoThumbnail: {
    ...route({
      ...upload,
      path: '/attachments/:id/thumbnail',
      summary:
        'Give an uploaded video its picture, before it is sent. The body is the picture itself',
      input: { id },
    }),
    maxBytes: MAX_PHOTO_BYTES,
  },
  getChatGrant: route({
    method: 'GET',
    path: '/chats/:chatId/file-grant',
    summary:
      "Opens this chat's files, at /files/{chatId}/{messageId}/{id}/content?grant= and …/thumbnail?grant=, for at least an hour while you are in the chat",
    access: 'member',
    input: { chatId: id },
    reply: z.object({ grant: z.string(), expiresAt: moment }),
  }),
};
