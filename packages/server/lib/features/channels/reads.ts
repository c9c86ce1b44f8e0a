import type { channelRoutes } from '@unbolt/data/channels/routes';
import { GATEWAY_PATH } from '@unbolt/data/channels/schema';

import { oldestFirst, pageOf } from '../../records/paging';
import type { ReadsFor } from '../../records/Reads';
import { loadLine } from './Line';

export const channelReads: ReadsFor<typeof channelRoutes> = {
  listChannels: ({ data }, paging) =>
    pageOf(data.records('channel'), oldestFirst, paging),

  getChannel: ({ data }, { id }) => data.get('channel', id),

  async getChannelSettings({ data, secretKey, publicUrl }, { channelId }) {
    const { mailbox, providerUrl } = await loadLine(data, secretKey, channelId);
    const lastEvent = await data
      .from('channelEvents')
      .select('at')
      .where('channelId', '=', channelId)
      .orderBy('at', 'desc')
      .limit(1)
      .executeTakeFirst();
    return {
      mailbox,
      providerUrl,
      eventUrl: publicUrl() + GATEWAY_PATH.replace(':id', channelId),
      lastEventAt: lastEvent?.at ?? null,
    };
  },

  async getChannelSecret({ data, secretKey }, { channelId }) {
    const { channel, secret } = await loadLine(data, secretKey, channelId);
    return { secret: channel.kind === 'mail' ? null : secret };
  },
};
