import { changeOwnState } from '@unbolt/data/chats/ownState';
import { postPart, requireCustomerChat } from '@unbolt/data/inbox/commands';
import type { inboxRoutes } from '@unbolt/data/inbox/routes';
import { requireUndeleted } from '@unbolt/data/items/state';
import { refuse } from '@unbolt/data/Problem';
import { requireRight } from '@unbolt/data/requireRight';

import { bytesOf } from '../../bytesOf';
import type { ServerCommandsFor } from '../../write/ServerCommands';
import { storeFiles } from '../channels/files';
import { uprightKey } from '../photos/publicPhotos';
import { photoKey } from '../photos/storePhoto';

export const inboxServerCommands: ServerCommandsFor<typeof inboxRoutes> = {
  markInboxRead:
    async ({ member }) =>
    async (work, { sql }) => {
      const latest = await sql
        .with('cleared', query =>
          query
            .deleteFrom('unreadChats')
            .where('memberId', '=', member.id)
            .returning(['chatId', 'writtenAt']),
        )
        .selectFrom('cleared')
        .selectAll()
        .orderBy('writtenAt', 'desc')
        .limit(1)
        .executeTakeFirst();
      if (!latest) return {};
      // One mark is enough to make the member's other devices ask again.
      const { chatId, writtenAt: readAt } = latest;
      await changeOwnState(work, chatId, () => ({ readAt }));
      return {};
    },

  async sendPart({ data, media, member }, { itemId, photoIds, ...message }) {
    requireCustomerChat(await data.get('chat', message.chatId));
    requireRight(member, 'stock.read');
    const item = await data.get('item', itemId);
    requireUndeleted(item);

    // Copies, so that what was sent stays as it was when the card's photos change.
    const copies = [];
    for (const id of photoIds) {
      const photo =
        item.photos.find(each => each.id === id) ?? refuse('not_found');
      const key = photoKey(item.companyId, id, 'display');
      const upright = await media.read(await uprightKey(media, key, photo));
      const name: string = `${item.article}-${copies.length + 1}.jpg`;
      copies.push({ name, content: await bytesOf(upright) });
    }
    const attachments = await storeFiles(media, item, copies);
    return work => postPart(work, itemId, { ...message, attachments });
  },
};
