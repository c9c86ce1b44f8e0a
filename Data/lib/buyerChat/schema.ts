import * as z from 'zod';

import { attachedFileSchema } from '../attachments/schema';
import type { Message } from '../chats/schema';
import { id, moment } from '../fields';
import { chatFilePath } from './paths';

const fileSchema = attachedFileSchema
  .pick({ type: true, name: true, width: true, height: true })
  .extend({ url: z.string(), thumbnailUrl: z.string().nullable() });
export type BuyerFile = z.infer<typeof fileSchema>;

/** All that a buyer is told of a message. */
export const buyerMessageSchema = z.object({
  id,
  createdAt: moment,
  isOwn: z.boolean(),
  text: z.string(),
  quotedText: z.string().nullable(),
  files: z.array(fileSchema),
});
export type BuyerMessage = z.infer<typeof buyerMessageSchema>;

export const buyerMessageOf = (slug: string, message: Message) =>
  buyerMessageSchema.parse({
    ...message,
    isOwn: message.authorId === null,
    quotedText: message.quote?.text || null,
    files: message.attachments.map(file => ({
      ...file,
      url: chatFilePath(slug, message.id, file.id, 'content'),
      thumbnailUrl: file.hasThumbnail
        ? chatFilePath(slug, message.id, file.id, 'thumbnail')
        : null,
    })),
  });
