import { once } from 'node:events';

import { type ChannelFault, faultOf } from '@unbolt/data/channels/fault';
import {
  carriesChats,
  type LineFaults,
  type Mailbox,
} from '@unbolt/data/channels/schema';
import { newId } from '@unbolt/data/records/record';

import type { Outbound } from '../../Outbound';
import type { Line } from './Line';
import { imap, smtp, tryMailbox } from './mail';
import { tryProvider } from './provider';
import { withDeadline } from './withDeadline';

/** The app waits ten seconds for a reply. */
const CHECK_MS = 8000;

type Login = { mailbox: Mailbox; secret: string | null };

/** A name look-up and an SMTP sign-in cannot be cut short, so they are left behind. */
const quickly = (
  check: (signal: AbortSignal) => Promise<ChannelFault | null>,
) =>
  withDeadline(CHECK_MS, undefined, signal =>
    Promise.race([
      check(signal),
      once(signal, 'abort').then(() => faultOf('unreachable')),
    ]),
  );

const checkImap = (outbound: Outbound, login: Login) =>
  quickly(async signal =>
    tryMailbox(outbound, login, signal, (await imap()).checkInbox),
  );

const checkSmtp = (outbound: Outbound, login: Login) =>
  quickly(async signal =>
    tryMailbox(outbound, login, signal, (await smtp()).checkSmtp),
  );

export async function checkMailbox(
  outbound: Outbound,
  login: Login,
): Promise<LineFaults> {
  const [receiveFault, sendFault] = await Promise.all([
    checkImap(outbound, login),
    checkSmtp(outbound, login),
  ]);
  return { receiveFault, sendFault };
}

export function checkSending(outbound: Outbound, line: Line) {
  const { mailbox, secret } = line;
  if (mailbox) return checkSmtp(outbound, { mailbox, secret });
  const ping = { id: newId(), event: { type: 'ping' } } as const;
  return quickly(signal => tryProvider(outbound, line, signal, ping));
}

/** Tries each side that can be tried from here. */
export async function checkLine(
  outbound: Outbound,
  line: Line,
): Promise<Partial<LineFaults>> {
  const { channel, mailbox, secret } = line;
  if (mailbox) return checkMailbox(outbound, { mailbox, secret });
  if (!carriesChats(channel.kind)) return {};
  return { sendFault: await checkSending(outbound, line) };
}
