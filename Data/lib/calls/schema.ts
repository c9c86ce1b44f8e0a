import * as z from 'zod';

import { attachedFileSchema } from '../attachments/schema';
import { id, moment, text } from '../fields';
import { recordOf } from '../records/record';

export const callDirections = ['in', 'out'] as const;

const SECONDS_IN_A_DAY = 24 * 60 * 60;

/** What a phone system reports. Only a call that was logged by hand can have these changed. */
export const callFacts = {
  direction: z.enum(callDirections),
  outcome: z
    .enum(['answered', 'missed', 'no_answer'])
    .describe('Unanswered is `missed` coming in, and `no_answer` going out.'),
  phone: text(60).describe("The other side's number. Empty if it is hidden."),
  at: moment,
  durationS: z.int().min(0).max(SECONDS_IN_A_DAY).nullable(),
};

export const callFields = {
  ...callFacts,
  customerId: id.nullable(),
  answeredBy: id.nullable().describe('The user who answered, or who dialled.'),
  dealId: id.nullable(),
  itemId: id.nullable(),
  note: text(4000),
};

const followUps = ['due', 'tried', 'called_back', 'called_again'] as const;

export const callSchema = recordOf({
  ...callFields,
  phoneKey: z.string(),
  customerName: z.string().nullable(),
  answeredByName: z.string().nullable(),
  dealNumber: z.int().nullable(),
  part: z.object({ article: z.string(), name: z.string() }).nullable(),
  isCallback: z.boolean().describe('It went out in answer to a missed call.'),
  followUp: z.enum(followUps).nullable().describe('Of a missed call.'),
  followedUpAt: moment.nullable(),
  recording: attachedFileSchema.nullable(),
  channelId: id.nullable().describe('Null when it was logged by hand.'),
  externalId: z.string().nullable(),
});
export type Call = z.infer<typeof callSchema>;
export type CallFields = Pick<Call, keyof typeof callFields>;

export const blankCall: Omit<CallFields, 'at'> = {
  direction: 'in',
  outcome: 'answered',
  phone: '',
  durationS: null,
  customerId: null,
  answeredBy: null,
  dealId: null,
  itemId: null,
  note: '',
};

/** Only an incoming call can be missed. */
export function outcomeFor(
  direction: Call['direction'],
  told: Call['outcome'],
) {
  if (told === 'answered') return told;
  return direction === 'in' ? 'missed' : 'no_answer';
}

/** A finished call, as a phone system tells of it. */
export const callReportSchema = z.object({
  direction: callFacts.direction,
  outcome: callFacts.outcome,
  phone: callFacts.phone,
  at: z.iso.datetime({ offset: true }).optional(),
  durationS: callFacts.durationS.optional(),
  employee: text(200).optional().describe("A member's name or user id."),
  article: text(40).optional().describe('Of the part that it was about.'),
});
export type CallReport = z.infer<typeof callReportSchema>;
