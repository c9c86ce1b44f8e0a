import * as z from 'zod';

import { chatRowSchema, messageSchema } from '../chats/schema';
import { id, moment } from '../fields';
import { recordOf } from '../records/record';
import { taskSchema } from '../tasks/schema';
import { timeMarkSchema } from '../time/schema';
import { topics } from './topics';

export const topic = z.enum(topics);

export const switchesSchema = z.object({
  topics: z.array(topic).describe('Those that are switched on.'),
});

export const notificationSettingSchema = recordOf({
  userId: id,
  ...switchesSchema.shape,
});

export const wishesSchema = switchesSchema.extend({
  mutedChatIds: z.array(id),
});
export type Wishes = z.infer<typeof wishesSchema>;

const news = z.object({
  topic,
  subjectId: id.describe('The chat, task or shift that it is about.'),
  at: moment,
});
const ofMessage = news.extend({
  type: z.literal('message'),
  message: messageSchema,
});
const ofTask = news.extend({
  type: z.enum(['task_given', 'task_done']),
  task: taskSchema,
});
const ofMark = news.extend({
  type: z.enum(['mark_reviewed', 'mark_due']),
  mark: timeMarkSchema,
});

/** What one record says to one member. */
export type News = z.infer<typeof ofMessage | typeof ofTask | typeof ofMark>;

export const notificationSchema = z.discriminatedUnion('type', [
  ofMessage.extend({ chat: chatRowSchema }),
  ofTask,
  ofMark,
]);
export type Notification = z.infer<typeof notificationSchema>;
