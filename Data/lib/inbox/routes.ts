import * as z from 'zod';

import { MAX_ATTACHMENTS } from '../attachments/schema';
import {
  chatRowSchema,
  chatSchema,
  customerChatKinds,
  MAX_MESSAGE_LENGTH,
  MAX_UNREAD,
  messageSchema,
} from '../chats/schema';
import { id, queryFlag, requiredText, text } from '../fields';
import { pageOf, paging, route, serverOnly } from '../route';

const access = 'customers.work';

export const inboxRoutes = {
  listCustomerChats: route({
    method: 'GET',
    path: '/customer-chats',
    summary: "Customers' chats: the pinned, then the latest written to",
    access,
    kind: 'chat',
    follows: ['chatMember', 'message'],
    input: {
      q: text(200)
        .optional()
        .describe(
          "Words of the person, subject or part, or of a customer's message; or a phone.",
        ),
      kind: z.enum(customerChatKinds).optional(),
      unread: queryFlag
        .optional()
        .describe('Only those that you have yet to read.'),
      customerId: id.optional(),
      ...paging,
    },
    reply: pageOf(chatRowSchema),
  }),
  countUnreadCustomerChats: route({
    method: 'GET',
    path: '/customer-chats/unread',
    summary: `How many customers' chats you have yet to read, up to ${MAX_UNREAD}`,
    access,
    follows: ['chat', 'chatMember'],
    input: {},
    reply: z.object({ count: z.int() }),
  }),
  markInboxRead: serverOnly(
    route({
      method: 'POST',
      path: '/customer-chats/read',
      summary: "Mark all customers' chats as read, for yourself",
      access,
      input: {},
      reply: z.object({}),
    }),
  ),
  changeCustomerChat: route({
    method: 'POST',
    path: '/customer-chats/:id',
    summary: "Pin a customer's chat for everyone, or set its customer or part",
    access,
    kind: 'chat',
    input: {
      id,
      pinned: z.boolean().optional(),
      customerId: id
        .nullable()
        .optional()
        .describe('Naming an unproven customer confirms them.'),
      itemId: id.nullable().optional(),
    },
    reply: chatSchema,
  }),
  sendPart: serverOnly(
    route({
      method: 'PUT',
      path: '/customer-chats/:chatId/parts/:id',
      summary: "Send a message with a part's photos. The same id sends it once",
      access,
      kind: 'message',
      input: {
        chatId: id,
        id: id.describe('Of the new message.'),
        itemId: id,
        text: requiredText(MAX_MESSAGE_LENGTH),
        photoIds: z.array(id).max(MAX_ATTACHMENTS),
      },
      reply: messageSchema,
    }),
  ),
};
