import { requireChat } from '@unbolt/data/chats/access';
import type { chatRoutes } from '@unbolt/data/chats/routes';
import { refuse } from '@unbolt/data/Problem';

import { newestFirst, pageOf } from '../../records/paging';
import type { ReadsFor } from '../../records/Reads';
import { chatRowsOf } from './rows';

export const chatReads: ReadsFor<typeof chatRoutes> = {
  async getChat(context, { id }) {
    const chat = await context.data.get('chat', id);
    const [row] = await chatRowsOf(context, [
      requireChat(context.member, chat),
    ]);
    return row ?? refuse('not_found');
  },

  async listMessages({ data, member }, { chatId, ...paging }) {
    requireChat(member, await data.get('chat', chatId));
    const messages = data.records('message').where('chatId', '=', chatId);
    return pageOf(messages, newestFirst, paging);
  },
};
