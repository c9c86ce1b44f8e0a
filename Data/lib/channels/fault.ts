import * as z from 'zod';

/** Nothing gets through until these are mended. */
const lineFaults = [
  'unreachable',
  'unknown_host',
  'private_address',
  'bad_certificate',
  'no_encryption',
  'wrong_password',
  'wrong_secret',
  'secret_lost',
  'no_address',
  'wrong_address',
  'sender_refused',
] as const;

/** These hold up one chat, and pass with time. */
const passingFaults = ['server_error', 'deferred', 'files_unreadable'] as const;

/** With these a message is given up. */
const finalFaults = ['refused', 'too_large', 'turned_off'] as const;

export const channelFaultSchema = z.object({
  code: z.enum([...lineFaults, ...passingFaults, ...finalFaults]),
  detail: z.string().describe("The other side's own words, if it gave any."),
});
export type ChannelFault = z.infer<typeof channelFaultSchema>;

const isAmong =
  (codes: readonly ChannelFault['code'][]) =>
  ({ code }: ChannelFault) =>
    codes.includes(code);

export const stopsChannel = isAmong(lineFaults);
export const isFinal = isAmong(finalFaults);
export const mayPassSoon = isAmong(['unreachable', ...passingFaults]);

export const faultOf = (
  code: ChannelFault['code'],
  detail = '',
): ChannelFault => ({ code, detail });

/** Servers put a session's id into their words, and each new wording would be a change to announce. */
export const latestFault = (
  before: ChannelFault | null,
  now: ChannelFault | null,
) => (before?.code === now?.code ? before : now);
