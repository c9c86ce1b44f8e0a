import { sql } from 'kysely';

import { noteFaults } from '@unbolt/data/channels/delivery';
import type { Position } from '@unbolt/integration-mail/inbox';

import type { Job } from '../../jobs/Job';
import { CompanyData } from '../../records/CompanyData';
import { dueChannels } from './dueChannels';
import { loadLine } from './Line';
import { imap, tryMailbox } from './mail';
import { takeMail } from './takeMail';
import { withDeadline } from './withDeadline';

/** What is left then is read the next time. */
const READING_MS = 5 * 60_000;

export const fetchMail: Job = {
  async run(services, { companyId, id }, stopping) {
    const { database, clock, outbound, secretKey, writePath } = services;
    const data = new CompanyData(database.sql, companyId);
    const line = await loadLine(data, secretKey, id);
    const { channel, mailbox, secret } = line;
    if (channel.archived || !mailbox) return;

    // A failure of our own database or media store is not the mailbox's fault.
    let ownFailure: unknown;
    async function own(work: Promise<unknown>) {
      await work.catch((error: unknown) => {
        throw (ownFailure = error);
      });
    }
    const keep = (inboxPosition: Position) =>
      database.sql
        .updateTable('channelSettings')
        .set({ inboxPosition })
        .where('channelId', '=', id)
        .execute();

    const { readInbox } = await imap();
    const receiveFault = await withDeadline(READING_MS, stopping, signal =>
      tryMailbox(outbound, { mailbox, secret }, signal, account =>
        readInbox(account, {
          position: line.inboxPosition,
          now: clock.now(),
          take: mail => own(takeMail(services, channel, mail)),
          keep: position => own(keep(position)),
        }),
      ),
    );
    if (ownFailure) throw ownFailure;
    if (stopping.aborted) return;
    await writePath.transactFor(companyId, async work =>
      noteFaults(work, await work.load('channel', id), { receiveFault }),
    );
  },

  findDue: services =>
    dueChannels(services, 'receiveFault', sql`kind = 'mail'`),
};
