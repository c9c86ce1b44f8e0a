import * as z from 'zod';

import { MAX_ATTACHMENTS } from '@unbolt/data/attachments/schema';
import { callReportSchema } from '@unbolt/data/calls/schema';
import { messageText } from '@unbolt/data/chats/schema';
import { deliveryReportSchema } from '@unbolt/data/deliveries/schema';
import { id, requiredText, text } from '@unbolt/data/fields';

export const MAX_EVENT_BYTES = 25 * 1024 * 1024;

export const outsideId = requiredText(200);

const fileSchema = z.object({
  name: text(200).default(''),
  content: z.base64().min(1),
});
export type EventFile = z.output<typeof fileSchema>;

const event = <Type extends string, Data extends z.ZodType>(
  type: Type,
  data: Data,
) => z.object({ type: z.literal(type), data });

const ping = z.object({ type: z.literal('ping') });

const messageReceived = z
  .object({
    id: outsideId,
    conversation: z.object({
      id: outsideId,
      title: text(200).optional(),
      article: text(40).optional(),
    }),
    sender: z.object({
      name: requiredText(200),
      phone: text(60).optional(),
      email: text(200).optional(),
    }),
    text: messageText.default(''),
    files: z.array(fileSchema).max(MAX_ATTACHMENTS).default([]),
  })
  .refine(message => message.text || message.files.length > 0, {
    path: ['text'],
    message: 'required',
  });

const chatEvents = z.discriminatedUnion('type', [
  ping,
  event('message.received', messageReceived),
  event('reply.failed', z.object({ id, reason: text(300).default('') })),
]);

/** What a provider may post, by the kind of its channel. Unknown fields are ignored. */
export const inboundEvents = {
  classifieds: chatEvents,
  marketplace: chatEvents,
  telephony: z.discriminatedUnion('type', [
    ping,
    event(
      'call.ended',
      callReportSchema.extend({
        id: outsideId,
        recording: fileSchema.optional(),
      }),
    ),
    event('call.recorded', z.object({ id: outsideId, recording: fileSchema })),
  ]),
  carrier: z.discriminatedUnion('type', [
    ping,
    event('delivery.updated', deliveryReportSchema),
  ]),
};

type InboundSchema = (typeof inboundEvents)[keyof typeof inboundEvents];
export type InboundEvent = z.output<InboundSchema>;
export type PostedEvent = z.input<InboundSchema>;

export interface Reply {
  id: string;
  conversation: { id: string };
  text: string;
  files: (EventFile & { mediaType: string })[];
}

export type OutboundEvent =
  { type: 'ping' } | { type: 'reply.created'; data: Reply };
