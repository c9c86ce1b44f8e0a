import { catchUp, noteFaults } from '@unbolt/data/channels/delivery';
import { faultOf } from '@unbolt/data/channels/fault';
import type { channelRoutes } from '@unbolt/data/channels/routes';
import {
  carriesChats,
  type Mailbox,
  whyPasswordIsNeeded,
} from '@unbolt/data/channels/schema';
import {
  loadChannelOf,
  putChannel,
  putMailbox,
} from '@unbolt/data/channels/setUp';
import { refuse, refuseFields } from '@unbolt/data/Problem';

import { spend } from '../../http/rateLimit';
import { CompanyData } from '../../records/CompanyData';
import type {
  CommandContext,
  ServerCommandsFor,
} from '../../write/ServerCommands';
import { checkLine, checkMailbox } from './checks';
import { loadLine, saveLine } from './Line';

const MAX_CHECKS_A_MINUTE = 60;

const signing = () => import('@unbolt/integration-gateway/signing');

/** Keeps this server from being used to guess passwords or to scan ports. */
const spendCheck = ({ services, data, now }: CommandContext) =>
  spend(
    services.database.sql,
    {
      key: `channel checks ${data.companyId}`,
      limit: MAX_CHECKS_A_MINUTE,
      windowMs: 60_000,
    },
    now,
  );

async function storedPassword(
  { data, secretKey }: CommandContext,
  channelId: string | undefined,
  mailbox: Mailbox,
): Promise<string> {
  const line = channelId ? await loadLine(data, secretKey, channelId) : null;
  const fault = whyPasswordIsNeeded(line?.mailbox, mailbox);
  if (fault) refuseFields(fault);
  return line?.secret ?? refuseFields({ field: 'password', code: 'required' });
}

export const channelServerCommands: ServerCommandsFor<typeof channelRoutes> = {
  async testMailbox(context, { channelId, password, ...mailbox }) {
    if (channelId) await context.data.get('channel', channelId);
    const secret =
      password || (await storedPassword(context, channelId, mailbox));
    await spendCheck(context);
    const { outbound } = context.services;
    const faults = await checkMailbox(outbound, { mailbox, secret });
    return async () => faults;
  },

  async saveMailbox(context, { id, password, ...mailbox }) {
    const { data, services, secretKey } = context;
    const [stored] = await data.getMany('channel', [id]);
    const secret =
      password || (await storedPassword(context, stored?.id, mailbox));
    await spendCheck(context);
    const faults = await checkMailbox(services.outbound, { mailbox, secret });
    return async (work, transaction) => {
      const channel = await putMailbox(work, id, mailbox.address);
      saveLine(transaction, secretKey, channel, { mailbox, secret });
      return catchUp(work, noteFaults(work, channel, faults));
    };
  },

  async saveGateway({ secretKey }, { providerUrl, ...fields }) {
    const { newSecret } = await signing();
    return async (work, transaction) => {
      const before = await loadChannelOf(work, fields.id, fields.kind);
      const data = new CompanyData(transaction.sql, work.actor.companyId);
      const line = before && (await loadLine(data, secretKey, before.id));
      const isMute = carriesChats(fields.kind) && !providerUrl;
      const channel = putChannel(work, before, {
        ...fields,
        ...(providerUrl !== line?.providerUrl && {
          sendFault: isMute ? faultOf('no_address') : null,
        }),
      });
      const secret = line?.secret ?? newSecret();
      saveLine(transaction, secretKey, channel, { providerUrl, secret });
      return before ? catchUp(work, channel) : channel;
    };
  },

  async replaceChannelSecret({ secretKey }, { id }) {
    const secret = (await signing()).newSecret();
    return async (work, transaction) => {
      const channel = await work.load('channel', id);
      if (channel.kind === 'mail') refuse('not_found');
      const data = new CompanyData(transaction.sql, work.actor.companyId);
      const { providerUrl } = await loadLine(data, secretKey, id);
      saveLine(transaction, secretKey, channel, { providerUrl, secret });
      return work.update('channel', channel, { connectedAt: null });
    };
  },

  async checkChannel(context, { id }) {
    const line = await loadLine(context.data, context.secretKey, id);
    await spendCheck(context);
    const faults = await checkLine(context.services.outbound, line);
    return async work =>
      catchUp(work, noteFaults(work, await work.load('channel', id), faults));
  },
};
