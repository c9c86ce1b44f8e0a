import type { Account } from './Account';
import { withInbox } from './inbox';
import { type OutgoingMail, sourceOf } from './smtp';

/** Unless the mailbox has no Sent folder, or its host has put the mail there by itself. */
export const copyToSent = (account: Account, mail: OutgoingMail) =>
  withInbox(account, async client => {
    const folders = await client.list();
    const sent = folders.find(({ specialUse }) => specialUse === '\\Sent');
    if (!sent) return;
    await client.mailboxOpen(sent.path);
    const header = { 'message-id': mail.messageId };
    const copies = await client.search({ header });
    if (copies && copies.length > 0) return;
    await client.append(sent.path, await sourceOf(mail), ['\\Seen']);
  });
