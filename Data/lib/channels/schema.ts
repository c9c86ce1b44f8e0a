import { dequal } from 'dequal';
import * as z from 'zod';

import type { FieldFault } from '../faults';
import { moment, requiredText, text } from '../fields';
import { recordOf } from '../records/record';
import { channelFaultSchema } from './fault';

export const gatewayKinds = [
  'classifieds',
  'marketplace',
  'telephony',
  'carrier',
] as const;
export type GatewayKind = (typeof gatewayKinds)[number];

export const channelKinds = ['mail', ...gatewayKinds] as const;
export type ChannelKind = (typeof channelKinds)[number];

export const carriesChats = (kind: ChannelKind) =>
  kind === 'mail' || kind === 'classifieds' || kind === 'marketplace';

export const MAX_CHANNELS = 50;
/** Encoded for the wire, a reply's files then stay under the 25 MB that mail servers commonly take. */
export const MAX_REPLY_MEGABYTES = 18;

export const GATEWAY_PATH = '/api/gateway/:id';

export const channelName = requiredText(60);

export const lineFaultsSchema = z.object({
  receiveFault: channelFaultSchema.nullable(),
  sendFault: channelFaultSchema.nullable(),
});
export type LineFaults = z.infer<typeof lineFaultsSchema>;

/** All that a clerk may know of a channel. Its addresses and secret are no part of the record. */
export const channelSchema = recordOf({
  kind: z.enum(channelKinds),
  name: z.string(),
  archived: z.boolean().describe('Turned off.'),
  connectedAt: moment
    .nullable()
    .describe('When its present secret first worked.'),
  ...lineFaultsSchema.shape,
});
export type Channel = z.infer<typeof channelSchema>;

export function stateOf(channel: Channel) {
  if (channel.archived) return 'off';
  if (channel.receiveFault || channel.sendFault) return 'failing';
  return channel.connectedAt ? 'connected' : 'waiting';
}

export const mailSides = ['imap', 'smtp'] as const;

export const securities = ['tls', 'starttls', 'none'] as const;
export type Security = (typeof securities)[number];

export const usualPorts = {
  imap: { tls: 993, starttls: 143, none: 143 },
  smtp: { tls: 465, starttls: 587, none: 25 },
};

const mailServerSchema = z.strictObject({
  host: requiredText(253).regex(/^[\p{L}\d.:_-]+$/u, 'not_host'),
  port: z.int().min(1).max(65_535),
  security: z.enum(securities).default('tls'),
});

export const mailboxSchema = z.object({
  address: requiredText(200).regex(z.regexes.unicodeEmail, 'not_email'),
  user: text(200).default('').describe('The address, when empty.'),
  imap: mailServerSchema,
  smtp: mailServerSchema,
});
export type Mailbox = z.infer<typeof mailboxSchema>;

export const blankMailbox: Mailbox = {
  address: '',
  user: '',
  imap: { host: '', port: usualPorts.imap.tls, security: 'tls' },
  smtp: { host: '', port: usualPorts.smtp.tls, security: 'tls' },
};

export const userOf = ({ user, address }: Mailbox) => user || address;

/** Spaces at its ends may be part of it. */
export const mailboxPassword = z
  .string()
  .max(500)
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'bad_character');

/** A stored password goes only where, and only as safely as, it went when it was typed. */
export function whyPasswordIsNeeded(
  stored: Mailbox | null | undefined,
  wanted: Mailbox,
): FieldFault | undefined {
  if (!stored) return { field: 'password', code: 'required' };
  const isSame =
    userOf(stored) === userOf(wanted) &&
    mailSides.every(side => dequal(stored[side], wanted[side]));
  return isSame ? undefined : { field: 'password', code: 'password_again' };
}

export const providerUrl = text(500)
  .regex(/^$|^https?:\/\/[^\s/?#@\\]+([/?]\S*)?$/i, 'not_web_address')
  .describe('Where replies are posted.');
