import * as z from 'zod';

import { attachedFileSchema, attachmentTypes } from '../attachments/schema';
import { channelFaultSchema } from '../channels/fault';
import { dealStatuses } from '../deals/schema';
import { id, moment, requiredText, text } from '../fields';
import { recordOf } from '../records/record';

/** `customer` is the company's own public chat. */
export const customerChatKinds = [
  'customer',
  'classifieds',
  'marketplace',
  'mail',
] as const;
const chatKinds = ['team', ...customerChatKinds] as const;

export const MAX_MESSAGE_LENGTH = 8000;
export const MAX_GROUP_MEMBERS = 1000;
/** Unread messages are counted up to this many in each chat. */
export const MAX_UNREAD = 100;

export const groupFields = {
  title: requiredText(100),
  userIds: z.array(id).max(MAX_GROUP_MEMBERS),
};

export const chatSchema = recordOf({
  kind: z.enum(chatKinds),
  title: z.string().describe('Empty for a direct chat and the deals group.'),
  pinned: z.boolean(),
  activeAt: moment.describe(
    "When it was last written to, a deal's own lines aside.",
  ),
  circle: z
    .enum(['group', 'direct', 'deals'])
    .nullable()
    .describe('Of a team chat. All members are in the deals group.'),
  userIds: z.array(id).describe('Who is in a group or a direct chat.'),
  creatorId: id.nullable(),
  customerId: id.nullable(),
  customerName: z.string().nullable().describe('Null while unproven.'),
  isUnproven: z
    .boolean()
    .describe(
      'Its customer was matched by a phone or email that a visitor typed.',
    ),
  channelId: id.nullable(),
  externalId: z
    .string()
    .nullable()
    .describe('What its channel calls this conversation.'),
  contact: z
    .object({ name: z.string(), phone: z.string(), email: z.string() })
    .nullable()
    .describe('The sender, as their channel names them.'),
  itemId: id.nullable().describe('The part that the customer asks about.'),
  part: z.object({ article: z.string(), name: z.string() }).nullable(),
});
export type Chat = z.infer<typeof chatSchema>;

export const blankChat = {
  title: '',
  pinned: false,
  circle: null,
  userIds: [],
  creatorId: null,
  customerId: null,
  customerName: null,
  isUnproven: false,
  channelId: null,
  externalId: null,
  contact: null,
  itemId: null,
  part: null,
} satisfies Partial<Chat>;

/** What one user keeps of one chat. */
export const chatMemberSchema = recordOf({
  chatId: id,
  userId: id,
  muted: z.boolean(),
  readAt: moment.nullable().describe('The time of the last message seen.'),
});
export type ChatMember = z.infer<typeof chatMemberSchema>;

export const MAX_FOLDERS = 12;

export const folderFields = {
  name: requiredText(40),
  chatIds: z.array(id).max(500),
};

export const folderSchema = recordOf({ userId: id, ...folderFields });
export type Folder = z.infer<typeof folderSchema>;

export const messageLabels = [
  'filed',
  'not_filed',
  'packed',
  'not_found',
  'found',
  'clarifying',
] as const;
export type MessageLabel = (typeof messageLabels)[number];

export const messageText = text(MAX_MESSAGE_LENGTH);

export const messageSchema = recordOf({
  chatId: id,
  authorId: id.nullable().describe('Null when a customer wrote it.'),
  authorName: z.string(),
  text: z.string(),
  attachments: z.array(attachedFileSchema),
  replyToId: id.nullable(),
  quote: z
    .object({
      authorName: z.string(),
      text: z.string(),
      attachmentType: z.enum(attachmentTypes).nullable(),
    })
    .nullable(),
  label: z.enum(messageLabels).nullable(),
  labelledAt: moment.nullable(),
  deals: z
    .array(z.object({ id, number: z.int() }))
    .describe('The deals that its text names.'),
  dealStep: z
    .object({ status: z.enum(dealStatuses), isBack: z.boolean() })
    .nullable()
    .describe("Makes it a deal's own line in the deals group."),
  delivery: z
    .enum(['queued', 'sent', 'failed'])
    .nullable()
    .describe('Of a message that leaves through a channel.'),
  deliveryFault: channelFaultSchema
    .nullable()
    .describe('Why it is still queued, or why it failed.'),
  channelId: id.nullable(),
  externalId: z.string().nullable().describe('What its channel calls it.'),
  earlierText: z.string().nullable().describe('The mails that a mail quotes.'),
  omission: z
    .enum(['too_large', 'too_long', 'unreadable'])
    .nullable()
    .describe('Why a mail is not shown in full.'),
});
export type Message = z.infer<typeof messageSchema>;

/** A chat as one member's list shows it. */
export const chatRowSchema = chatSchema.extend({
  partnerName: z.string().nullable().describe('In a direct chat.'),
  muted: z.boolean(),
  readAt: moment,
  unread: z.int().max(MAX_UNREAD),
  lastMessage: messageSchema.nullable(),
});
export type ChatRow = z.infer<typeof chatRowSchema>;

export const messageHitSchema = messageSchema.extend({ chat: chatRowSchema });
export type MessageHit = z.infer<typeof messageHitSchema>;
