import * as z from 'zod';

import { MAX_ATTACHMENTS } from '../attachments/schema';
import { id, requiredText, text } from '../fields';
import { editOf } from '../records/record';
import { pageOf, paging, route } from '../route';
import {
  chatMemberSchema,
  chatRowSchema,
  chatSchema,
  folderFields,
  folderSchema,
  groupFields,
  messageHitSchema,
  messageSchema,
  messageText,
} from './schema';

/** One thread serves team and customer chats, so the chat itself says which right it needs. */
const inChat = { access: 'member' } as const;

const inTeam = { access: 'chats.work' } as const;
const chatWrite = { ...inTeam, kind: 'chat', reply: chatSchema } as const;

const MAX_QUERY = 200;

const ownState = {
  ...inChat,
  method: 'POST',
  kind: 'chatMember',
  reply: chatMemberSchema,
} as const;

export const chatRoutes = {
  listChats: route({
    ...inTeam,
    method: 'GET',
    path: '/chats',
    summary: 'Your team chats: the deals group, then the latest written to',
    kind: 'chat',
    follows: ['chatMember', 'folder', 'member', 'message'],
    input: {
      q: text(MAX_QUERY).optional(),
      folderId: id.optional(),
      ...paging,
    },
    reply: pageOf(chatRowSchema),
  }),
  countUnreadChats: route({
    ...inTeam,
    method: 'GET',
    path: '/chats/unread',
    summary: 'How many of your unmuted team chats have unread messages',
    follows: ['chatMember', 'message'],
    input: {},
    reply: z.object({ count: z.int() }),
  }),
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
  saveGroup: route({
    ...chatWrite,
    method: 'PUT',
    path: '/chats/:id',
    summary: 'Make a group with yourself in it, or change one',
    input: editOf(groupFields),
  }),
  changeGroupMembers: route({
    ...chatWrite,
    method: 'POST',
    path: '/chats/:id/members',
    summary: 'Add people to a group, remove them, or leave it',
    input: {
      id,
      addUserIds: groupFields.userIds.optional(),
      removeUserIds: groupFields.userIds.optional(),
    },
  }),
  openDirectChat: route({
    ...chatWrite,
    method: 'POST',
    path: '/chats/direct',
    summary: 'Your one chat with a colleague, which is made on first use',
    input: { userId: id },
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
    input: {
      chatId: id,
      upToMessageId: id.optional().describe('Start from this message.'),
      afterMessageId: id
        .optional()
        .describe('Only those after this message, and oldest first.'),
      ...paging,
    },
    reply: pageOf(messageSchema),
  }),
  searchMessages: route({
    ...inTeam,
    method: 'GET',
    path: '/messages',
    summary: 'Messages in your team chats that hold every word, newest first',
    kind: 'message',
    follows: ['chatMember'],
    input: { q: requiredText(MAX_QUERY), ...paging },
    reply: pageOf(messageHitSchema),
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
  forwardMessage: route({
    ...inChat,
    method: 'POST',
    path: '/messages/:id/forward',
    summary: "Send a message's text and attachments to a chat, as your own",
    kind: 'message',
    input: { id, chatId: id, newMessageId: id },
    reply: messageSchema,
  }),
  listFolders: route({
    ...inTeam,
    method: 'GET',
    path: '/chat-folders',
    summary: 'Your chat folders, oldest first',
    kind: 'folder',
    input: paging,
    reply: pageOf(folderSchema),
  }),
  saveFolder: route({
    ...inTeam,
    method: 'PUT',
    path: '/chat-folders/:id',
    summary: 'Make a chat folder of your own, or change one',
    kind: 'folder',
    input: editOf(folderFields),
    reply: folderSchema,
  }),
  deleteFolder: route({
    ...inTeam,
    method: 'POST',
    path: '/chat-folders/:folderId/delete',
    summary: 'Delete a folder. Its chats stay',
    input: { folderId: id },
    reply: z.object({}),
  }),
};
