import * as z from 'zod';

import { MAX_ATTACHMENTS } from '../attachments/schema';
import { id } from '../fields';
import { pageOf, paging, route } from '../route';
import {
  chatMemberSchema,
  chatRowSchema,
  messageSchema,
  messageText,
} from './schema';

/** One thread serves team and customer chats, so the chat itself says which right it needs. */
const inChat = { access: 'member' } as const;

const ownState = {
  ...inChat,
  method: 'POST',
  kind: 'chatMember',
  reply: chatMemberSchema,
} as const;

export const chatRoutes = {
  getChat: route({
    ...inChat,
    method: 'GET',
    path: '/chats/:id',
    summary: 'A team or customer chat',
    kind: 'chat',
    follows: ['chatMember', 'member'],
    input: { id },
    reply: chatRowSchema,
  }),
  muteChat: route({
    ...ownState,
    path: '/chats/:chatId/mute',
    summary: 'Mute a chat for yourself, or unmute it',
    input: { chatId: id, muted: z.boolean() },
  }),
  markChatRead: route({
    ...ownState,
    path: '/chats/:chatId/read',
    summary: 'Note that you have seen a chat up to this message',
    input: { chatId: id, messageId: id },
  }),
  listMessages: route({
    ...inChat,
    method: 'GET',
    path: '/chats/:chatId/messages',
    summary: "A chat's messages, newest first",
    kind: 'message',
    input: { chatId: id, ...paging },
    reply: pageOf(messageSchema),
  }),
  sendMessage: route({
    ...inChat,
    method: 'PUT',
    path: '/chats/:chatId/messages/:id',
    summary: 'Send a message. The same id sends it once',
    kind: 'message',
    input: {
      chatId: id,
      id,
      text: messageText,
      attachmentIds: z.array(id).max(MAX_ATTACHMENTS).optional(),
      replyToId: id.optional(),
    },
    reply: messageSchema,
  }),
  labelMessage: route({
    ...inChat,
    method: 'POST',
    path: '/messages/:id/label',
    summary: "Set a message's label, or clear it with null",
    kind: 'message',
    input: { id, label: messageSchema.shape.label },
    reply: messageSchema,
  }),
};
