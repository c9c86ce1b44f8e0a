import { ImapFlow, type ImapFlowError, type MailboxObject } from 'imapflow';

import { type Account, connectionTo, MailError } from './Account';

export const MAX_MAIL_BYTES = 30 * 1024 * 1024;
const HEAD_BYTES = 256 * 1024;
const DAY_MS = 24 * 60 * 60 * 1000;

/** How far a reading looks back, and how many of the newest mails it takes. */
const reach = {
  first: { days: 3, count: 50 },
  renumbered: { days: 3, count: 500 },
  // Old mail that is moved back into the inbox gets new numbers too.
  usual: { days: 30, count: Infinity },
};

/** How far an inbox has been read. */
export interface Position {
  /** The account and its UIDVALIDITY. A UID means nothing under another. */
  numbering: string;
  lastUid: number;
  /** When a reading that found something last came to the inbox's end. */
  readAt: string;
}

export interface RawMail {
  /** Of a mail that is too large, only its start. */
  source: Buffer;
  isWhole: boolean;
}

export interface Reader {
  position: Position | null;
  now: Date;
  take(mail: RawMail): Promise<void>;
  keep(position: Position): Promise<void>;
}

function explained(error: ImapFlowError): Error {
  const words = error.responseText;
  if (
    error.authenticationFailed &&
    error.serverResponseCode !== 'UNAVAILABLE'
  ) {
    return new MailError('wrong_password', words);
  }
  if (error.tlsFailed && !error.code) return new MailError('no_encryption');
  return words ? new MailError('server_error', words) : error;
}

export async function withInbox(
  account: Account,
  talk?: (client: ImapFlow, inbox: MailboxObject) => Promise<void>,
): Promise<void> {
  const { imap, signal } = account;
  const client = new ImapFlow({
    ...(await connectionTo(imap, account)),
    doSTARTTLS: imap.security === 'starttls',
    disableAutoIdle: true,
    maxResponseSize: MAX_MAIL_BYTES + HEAD_BYTES,
  });
  // The command that is under way fails too, and that is what is reported.
  client.on('error', () => {});
  const close = () => client.close();
  signal.addEventListener('abort', close);
  try {
    await client.connect();
    const inbox = await client.mailboxOpen('INBOX', { readOnly: true });
    await talk?.(client, inbox);
    await client.logout();
  } catch (error) {
    signal.throwIfAborted();
    throw explained(error as ImapFlowError);
  } finally {
    signal.removeEventListener('abort', close);
    close();
  }
}

export const checkInbox = (account: Account) => withInbox(account);

/** Nothing if it has been deleted meanwhile. */
async function download(
  client: ImapFlow,
  uid: number,
): Promise<RawMail | undefined> {
  const byUid = { uid: true };
  try {
    const listed = await client.fetchOne(uid, { size: true }, byUid);
    if (!listed) return undefined;
    const isWhole = (listed.size ?? 0) < MAX_MAIL_BYTES;
    const maxLength = isWhole ? MAX_MAIL_BYTES : HEAD_BYTES;
    const mail = await client.fetchOne(uid, { source: { maxLength } }, byUid);
    if (!mail) return undefined;
    return { source: mail.source ?? Buffer.alloc(0), isWhole };
  } catch (error) {
    // The server cannot read this one mail, and would say so each time.
    const { serverResponseCode = '' } = error as ImapFlowError;
    if (!/^(PARSE|CORRUPTION|UNKNOWN-CTE)$/.test(serverResponseCode))
      throw error;
    return { source: Buffer.from(`X-UID: ${uid}\r\n\r\n`), isWhole: true };
  }
}

/** Hands over each new mail, oldest first. It changes nothing in the mailbox. */
export const readInbox = (
  account: Account,
  { position, now, take, keep }: Reader,
) =>
  withInbox(account, async (client, { uidValidity, uidNext }) => {
    const numbering = `${account.user} ${account.imap.host} ${uidValidity}`;
    const isKnown = position?.numbering === numbering;
    const { days, count } =
      reach[isKnown ? 'usual' : position ? 'renumbered' : 'first'];
    const readAt = position?.readAt ?? now.toISOString();
    const after = isKnown ? position.lastUid : 0;

    const since = new Date(Date.parse(readAt) - days * DAY_MS);
    const found = await client.search(
      { uid: `${after + 1}:*`, since },
      { uid: true },
    );
    if (!found) throw new MailError('server_error');
    // "*" matches the last mail even when that is before the range's start.
    const uids = found.filter(uid => uid > after).sort((a, b) => a - b);

    for (const uid of uids.slice(-count)) {
      const mail = await download(client, uid);
      // A lost connection finds nothing too, and that mail must not be passed over.
      if (!client.usable) throw new Error('The connection was lost.');
      if (mail) await take(mail);
      await keep({ numbering, lastUid: uid, readAt });
    }
    const lastUid = Math.max(after, uids.at(-1) ?? 0, uidNext - 1 || 0);
    if (isKnown && lastUid === after) return;
    await keep({ numbering, lastUid, readAt: now.toISOString() });
  });
