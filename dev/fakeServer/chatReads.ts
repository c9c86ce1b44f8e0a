import { mayOpenChat, requireChat } from '@unbolt/data/chats/access';
import { requireOwnFolder } from '@unbolt/data/chats/folders';
import { type Chat, type ChatRow, MAX_UNREAD } from '@unbolt/data/chats/schema';
import { findChats } from '@unbolt/data/chats/search';
import type { Membership } from '@unbolt/data/companies/schema';
import { refuse } from '@unbolt/data/Problem';
import { sortBy } from '@unbolt/data/search/smallLists';

import { pageOf } from './lists';
import type { MemoryStorage } from './MemoryStorage';
import type { Reads } from './Reads';

const teamChats = (storage: MemoryStorage, member: Membership) =>
  storage
    .all('chat', { kind: 'team' })
    .filter(chat => mayOpenChat(member, chat));

function rowOf(
  storage: MemoryStorage,
  member: Membership,
  chat: Chat,
): ChatRow {
  const { userId } = member;
  const [own] = storage.all('chatMember', { chatId: chat.id, userId });
  const readAt = own?.readAt ?? storage.get('member', member.id).createdAt;
  const messages = storage.all('message', { chatId: chat.id });
  const [partner] = storage.all('member', {
    userId: chat.userIds.filter(
      id => chat.circle === 'direct' && id !== userId,
    ),
  });
  return {
    ...chat,
    partnerName: partner?.name ?? null,
    muted: own?.muted ?? false,
    readAt,
    unread: messages
      .slice(-MAX_UNREAD)
      .filter(each => each.createdAt > readAt && each.authorId !== userId)
      .length,
    lastMessage: messages.at(-1) ?? null,
  };
}

export const chatReads: Reads = {
  listChats(storage, { q, folderId, ...paging }, { member, members }) {
    const folder =
      folderId && requireOwnFolder(member, storage.get('folder', folderId));
    const chats = teamChats(storage, member).filter(
      chat => !folder || folder.chatIds.includes(chat.id),
    );
    const rows = findChats(chats, members, member.userId, q).map(chat =>
      rowOf(storage, member, chat),
    );
    return pageOf(
      sortBy(rows, row => [row.pinned, row.activeAt, row.id].join()).reverse(),
      paging,
    );
  },

  countUnreadChats: (storage, _input, { member }) => ({
    count: teamChats(storage, member)
      .map(chat => rowOf(storage, member, chat))
      .filter(row => row.unread && !row.muted).length,
  }),

  getChat: (storage, { id }, { member }) =>
    rowOf(storage, member, requireChat(member, storage.get('chat', id))),

  listMessages(storage, query, { member }) {
    const { chatId, upToMessageId, afterMessageId } = query;
    requireChat(member, storage.get('chat', chatId));
    const all = storage.all('message', { chatId });
    const placeAfter = (id?: string) =>
      id
        ? all.findIndex(each => each.id === id) + 1 || refuse('not_found')
        : undefined;
    const rows = all.slice(
      placeAfter(afterMessageId),
      placeAfter(upToMessageId),
    );
    return pageOf(afterMessageId ? rows : rows.reverse(), query);
  },

  listFolders: (storage, paging, { member: { userId } }) =>
    pageOf(storage.all('folder', { userId }), paging),
};
