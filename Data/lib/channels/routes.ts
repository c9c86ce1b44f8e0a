import * as z from 'zod';

import { messageSchema } from '../chats/schema';
import { id, moment } from '../fields';
import { pageOf, paging, route, serverOnly } from '../route';
import {
  channelName,
  channelSchema,
  gatewayKinds,
  lineFaultsSchema,
  mailboxPassword,
  mailboxSchema,
  providerUrl,
} from './schema';

const managing = { access: 'channels.manage' } as const;

const changing = {
  ...managing,
  kind: 'channel',
  reply: channelSchema,
} as const;

const mailboxInput = {
  ...mailboxSchema.shape,
  password: mailboxPassword
    .optional()
    .describe('May be left out while the user and both servers stay the same.'),
};

export const channelRoutes = {
  listChannels: route({
    method: 'GET',
    path: '/channels',
    summary: 'Mailboxes and gateway channels, oldest first',
    access: 'customers.work',
    kind: 'channel',
    input: paging,
    reply: pageOf(channelSchema),
  }),
  getChannel: route({
    method: 'GET',
    path: '/channels/:id',
    summary: 'A channel, and whether it works',
    access: 'customers.work',
    kind: 'channel',
    input: { id },
    reply: channelSchema,
  }),
  getChannelSettings: route({
    ...managing,
    method: 'GET',
    path: '/channels/:channelId/settings',
    summary: "A channel's addresses. A mailbox's password is never sent back",
    follows: ['channel'],
    input: { channelId: id },
    reply: z.object({
      mailbox: mailboxSchema.nullable(),
      providerUrl: z.string(),
      eventUrl: z.string().describe('Where the provider posts its events.'),
      lastEventAt: moment.nullable(),
    }),
  }),
  getChannelSecret: route({
    ...managing,
    method: 'GET',
    path: '/channels/:channelId/secret',
    summary: "A gateway channel's signing secret. Null for a mailbox",
    input: { channelId: id },
    reply: z.object({ secret: z.string().nullable() }),
  }),
  saveGateway: serverOnly(
    route({
      ...changing,
      method: 'PUT',
      path: '/channels/:id/gateway',
      summary: 'Add or change a gateway channel',
      input: {
        id,
        kind: z.enum(gatewayKinds),
        name: channelName,
        providerUrl: providerUrl.default(''),
      },
    }),
  ),
  saveMailbox: serverOnly(
    route({
      ...changing,
      method: 'PUT',
      path: '/channels/:id/mailbox',
      summary: 'Add or change a mailbox, and try both of its servers',
      input: { id, ...mailboxInput },
    }),
  ),
  testMailbox: serverOnly(
    route({
      ...managing,
      method: 'POST',
      path: '/channels/mailbox-test',
      summary: "Try a mailbox's settings without saving them",
      input: { channelId: id.optional(), ...mailboxInput },
      reply: lineFaultsSchema,
    }),
  ),
  checkChannel: serverOnly(
    route({
      ...changing,
      method: 'POST',
      path: '/channels/:id/check',
      summary: 'Try a channel now, and catch up if it works',
      input: { id },
    }),
  ),
  replaceChannelSecret: serverOnly(
    route({
      ...changing,
      method: 'POST',
      path: '/channels/:id/replace-secret',
      summary: 'Give a gateway channel a new secret. The old one stops working',
      input: { id },
    }),
  ),
  switchChannel: route({
    ...changing,
    method: 'POST',
    path: '/channels/:id/switch',
    summary: 'Turn a channel off, or on again',
    input: { id, archived: z.boolean() },
  }),
  retryMessage: route({
    method: 'POST',
    path: '/messages/:id/retry',
    summary: 'Send a failed reply again',
    access: 'customers.work',
    kind: 'message',
    input: { id },
    reply: messageSchema,
  }),
};
