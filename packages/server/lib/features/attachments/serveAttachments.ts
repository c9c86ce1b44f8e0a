import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { ATTACHMENT_PATH, fileVariants } from '@unbolt/data/attachments/url';
import { mayOpenChat } from '@unbolt/data/chats/access';
import { id } from '@unbolt/data/fields';
import { parseOrRefuse, refuse } from '@unbolt/data/Problem';

import { grantIn } from '../../media/MediaGrants';
import { CompanyData } from '../../records/CompanyData';
import type { Services } from '../../Services';
import { sendAttachment } from './sendAttachment';

const pathSchema = z.object({
  chatId: id,
  messageId: id,
  id,
  variant: z.enum(fileVariants),
});

/** A chat's grant opens the files in its messages, forwarded ones too, while its holder may open the chat. */
export function serveAttachments(
  app: FastifyInstance,
  { database, media, grants }: Services,
): void {
  app.get(ATTACHMENT_PATH, async ({ params, query }, reply) => {
    const asked = parseOrRefuse(pathSchema, params);
    const grant = await grants.check(`chat:${asked.chatId}`, grantIn(query));
    const data = new CompanyData(database.sql, grant.companyId);
    const [chat, message] = await Promise.all([
      data.get('chat', asked.chatId),
      data.get('message', asked.messageId),
    ]);
    if (!mayOpenChat(grant.holder, chat)) refuse('not_found');
    const file = message.attachments.find(each => each.id === asked.id);
    return file && message.chatId === asked.chatId
      ? sendAttachment(reply, media, grant, file, asked.variant)
      : refuse('not_found');
  });
}
