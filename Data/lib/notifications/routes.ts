import * as z from 'zod';

import { route } from '../route';
import { notificationCursor } from './cursor';
import {
  notificationSchema,
  notificationSettingSchema,
  switchesSchema,
  topic,
  wishesSchema,
} from './schema';

export const MAX_NOTIFICATIONS = 50;

export const notificationRoutes = {
  getNotifications: route({
    method: 'GET',
    path: '/notifications',
    summary: 'What to tell you since the cursor; with no cursor, nothing yet',
    access: 'member',
    input: { cursor: notificationCursor.optional() },
    reply: z.object({
      notifications: z
        .array(notificationSchema)
        .describe(
          'One for each subject, newest first. Skip one whose `at` is no later than the last of its subject.',
        ),
      omitted: z.int().describe(`Those past the first ${MAX_NOTIFICATIONS}.`),
      nextCursor: notificationCursor,
      wishes: wishesSchema,
    }),
  }),

  getNotificationSwitches: route({
    method: 'GET',
    path: '/notifications/switches',
    summary: 'The topics that you are told of',
    access: 'member',
    follows: ['notificationSetting'],
    input: {},
    reply: switchesSchema,
  }),

  switchNotifications: route({
    method: 'PUT',
    path: '/notifications/switches',
    summary: 'Switch a topic on or off, on all your devices',
    access: 'member',
    kind: 'notificationSetting',
    input: { topic, isOn: z.boolean() },
    reply: notificationSettingSchema,
  }),
};
