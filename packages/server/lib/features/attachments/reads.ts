import type { attachmentRoutes } from '@unbolt/data/attachments/routes';
import { requireChat } from '@unbolt/data/chats/access';

import type { ReadsFor } from '../../records/Reads';

export const attachmentReads: ReadsFor<typeof attachmentRoutes> = {
  async getChatGrant({ data, member, grants }, { chatId }) {
    requireChat(member, await data.get('chat', chatId));
    return grants.issue(`chat:${chatId}`, member);
  },
};
