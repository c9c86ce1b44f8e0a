import * as z from 'zod';

import { id, moment, text } from '../fields';
import { editOf } from '../records/record';
import { pageOf, paging, route } from '../route';
import { callFields, callSchema } from './schema';

export const callViews = [
  'to_call_back',
  'missed',
  'incoming',
  'outgoing',
  'callbacks',
] as const;
export type CallView = (typeof callViews)[number];

const callFilterFields = {
  q: text(200)
    .optional()
    .describe(
      'A phone in any spelling, or words of a name, a part or the note.',
    ),
  only: z.enum(callViews).optional(),
  customerId: id.optional(),
};
export type CallFilter = z.output<z.ZodObject<typeof callFilterFields>>;

export const callRoutes = {
  listCalls: route({
    method: 'GET',
    path: '/calls',
    summary: 'The call log, newest first',
    access: 'customers.work',
    kind: 'call',
    input: { ...callFilterFields, ...paging },
    reply: pageOf(callSchema),
  }),
  countCallsToReturn: route({
    method: 'GET',
    path: '/calls/open-count',
    summary: 'How many missed calls of the last week wait for a callback',
    access: 'customers.work',
    follows: ['call'],
    input: {},
    reply: z.object({ count: z.int() }),
  }),
  getCall: route({
    method: 'GET',
    path: '/calls/:id',
    summary: 'A call',
    access: 'customers.work',
    kind: 'call',
    input: { id },
    reply: callSchema,
  }),
  getRecordingLink: route({
    method: 'GET',
    path: '/calls/:id/recording-link',
    summary:
      "Where the call's recording can be fetched without a header, for at least an hour",
    access: 'customers.work',
    input: { id },
    reply: z.object({
      url: z.string().describe("From the server's origin."),
      expiresAt: moment,
    }),
  }),
  saveCall: route({
    method: 'PUT',
    path: '/calls/:id',
    summary: 'Log a call by hand, or set whom and what a call was about',
    access: 'customers.work',
    kind: 'call',
    input: editOf(callFields),
    reply: callSchema,
  }),
  deleteCall: route({
    method: 'POST',
    path: '/calls/:id/delete',
    summary: 'Delete a call that was logged by hand',
    access: 'customers.work',
    follows: ['call'],
    input: { id },
    reply: z.object({ id }),
  }),
};
