import { type ChannelFault, faultOf } from '@unbolt/data/channels/fault';
import { type Mailbox, userOf } from '@unbolt/data/channels/schema';
import type { Account } from '@unbolt/integration-mail/Account';

import type { Outbound } from '../../Outbound';
import { faultOfError, storableFault } from './faults';

// Loaded on first use, so that an idle server stays small.
export const imap = () => import('@unbolt/integration-mail/inbox');
export const smtp = () => import('@unbolt/integration-mail/smtp');

const base64 = (text: string) => Buffer.from(text).toString('base64');

/** A server may repeat the command that it refuses, password and all. */
const withoutPassword = (words: string, { user, password }: Account) =>
  [
    base64(`\0${user}\0${password}`),
    base64(password),
    JSON.stringify(password),
    password,
  ].reduce((rest, spelling) => rest.replaceAll(spelling, '…'), words);

/** Gives null if the exchange with a mail server went well, or else why not. */
export async function tryMailbox(
  outbound: Outbound,
  { mailbox, secret }: { mailbox: Mailbox; secret: string | null },
  signal: AbortSignal,
  exchange: (account: Account) => Promise<void>,
): Promise<ChannelFault | null> {
  if (!secret) return faultOf('secret_lost');
  const account = {
    ...mailbox,
    user: userOf(mailbox),
    password: secret,
    resolve: (host: string) => outbound.resolve(host),
    signal,
  };
  try {
    await exchange(account);
    return null;
  } catch (error) {
    const { code, detail } = faultOfError(error);
    return storableFault({ code, detail: withoutPassword(detail, account) });
  }
}
