import { sql, type SqlBool } from 'kysely';

import { noteFaults, noteTry } from '@unbolt/data/channels/delivery';
import {
  type ChannelFault,
  isFinal,
  mayPassSoon,
  stopsChannel,
} from '@unbolt/data/channels/fault';
import type { Message } from '@unbolt/data/chats/schema';

import { type Job, TryLater } from '../../jobs/Job';
import { CompanyData } from '../../records/CompanyData';
import { checkSending } from './checks';
import { dueChannels } from './dueChannels';
import { loadLine } from './Line';
import { sendReply } from './sendReply';
import { withDeadline } from './withDeadline';

const timeFor = ({ attachments }: Message) =>
  attachments.length > 0 ? 180_000 : 30_000;

const nextReply = (data: CompanyData, channelId: string, heldChats: string[]) =>
  data
    .records('message')
    .where('delivery', '=', 'queued')
    .where('channelId', '=', channelId)
    .where(sql<SqlBool>`"chatId" <> all(${sql.val(heldChats)})`)
    .orderBy(sql`"createdAt", id`)
    .limit(1)
    .executeTakeFirst();

/** Sends a channel's replies, oldest first. One that must wait holds up only its own chat. */
export const deliverReplies: Job = {
  async run(services, { companyId, id }, stopping) {
    const { database, outbound, secretKey, writePath } = services;
    const data = new CompanyData(database.sql, companyId);
    const held = new Map<string, ChannelFault>();

    for (;;) {
      const line = await loadLine(data, secretKey, id);
      if (line.channel.archived) return;
      const reply = await nextReply(data, id, [...held.keys()]);
      if (!reply) {
        if (held.size > 0 || !line.channel.sendFault) break;
        // With nothing to send, only a check can show that it works again.
        const sendFault = await checkSending(outbound, line);
        await writePath.transactFor(companyId, async work =>
          noteFaults(work, await work.load('channel', id), { sendFault }),
        );
        return;
      }

      const tried = await withDeadline(timeFor(reply), stopping, signal =>
        sendReply(services, data, line, reply, signal),
      );
      const { fault, keepCopy } = tried;
      if (fault && stopping.aborted) return;
      await writePath.transactFor(companyId, work =>
        noteTry(work, id, reply.id, tried),
      );
      if (!fault && keepCopy) {
        await withDeadline(timeFor(reply), stopping, keepCopy);
      }
      if (fault && !isFinal(fault)) held.set(reply.chatId, fault);
      if (fault && stopsChannel(fault)) break;
    }

    // The queue tries a failed job again within seconds. Other faults wait to be found due.
    const passing = [...held.values()].find(mayPassSoon);
    if (passing) throw new TryLater(`Replies are waiting: ${passing.code}.`);
  },

  findDue: services =>
    dueChannels(
      services,
      'sendFault',
      sql`("sendFault" ->> 'code' <> 'no_address' or exists (
        select from messages where delivery = 'queued' and "channelId" = channels.id
      ))`,
    ),
};
