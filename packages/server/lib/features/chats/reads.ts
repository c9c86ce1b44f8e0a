import { sql, type SqlBool } from 'kysely';

import { requireChat } from '@unbolt/data/chats/access';
import { requireOwnFolder } from '@unbolt/data/chats/folders';
import type { chatRoutes } from '@unbolt/data/chats/routes';
import { findChats } from '@unbolt/data/chats/search';
import { refuse } from '@unbolt/data/Problem';
import { searchWords } from '@unbolt/data/search/folding';

import { isAnyOf } from '../../records/CompanyData';
import { containing } from '../../records/containing';
import { newestFirst, oldestFirst, pageOf } from '../../records/paging';
import type { ReadContext, ReadsFor } from '../../records/Reads';
import { chatRowsOf, pageOfChats } from './rows';

const teamChats = ({ data, member }: ReadContext) =>
  data
    .records('chat')
    .where('kind', '=', 'team')
    .where(
      sql<SqlBool>`(circle = 'deals' or ${member.userId} = any("userIds"))`,
    );

const isAmong = (column: string, chats: readonly { id: string }[]) =>
  isAnyOf(
    column,
    chats.map(chat => chat.id),
  );

export const chatReads: ReadsFor<typeof chatRoutes> = {
  async listChats(context, { q, folderId, ...paging }) {
    const { data, member } = context;
    let chats = teamChats(context);
    if (folderId) {
      const folder = await data.get('folder', folderId);
      const { chatIds } = requireOwnFolder(member, folder);
      chats = chats.where(isAnyOf('id', chatIds));
    }
    if (q) {
      const members = await data.records('member').execute();
      const found = findChats(await chats.execute(), members, member.userId, q);
      chats = chats.where(isAmong('id', found));
    }
    return pageOfChats(context, chats, paging);
  },

  async countUnreadChats(context) {
    const rows = await chatRowsOf(context, await teamChats(context).execute());
    return { count: rows.filter(row => row.unread && !row.muted).length };
  },

  async getChat(context, { id }) {
    const chat = await context.data.get('chat', id);
    const [row] = await chatRowsOf(context, [
      requireChat(context.member, chat),
    ]);
    return row ?? refuse('not_found');
  },

  async listMessages({ data, member }, query) {
    const { chatId, upToMessageId, afterMessageId } = query;
    requireChat(member, await data.get('chat', chatId));
    let messages = data.records('message').where('chatId', '=', chatId);
    for (const [side, id] of [
      ['<=', upToMessageId],
      ['>', afterMessageId],
    ] as const) {
      if (!id) continue;
      const edge = await data.get('message', id);
      if (edge.chatId !== chatId) refuse('not_found');
      messages = messages.where(
        sql`("createdAt", id)`,
        side,
        sql`(${edge.createdAt}, ${id})`,
      );
    }
    return pageOf(messages, afterMessageId ? oldestFirst : newestFirst, query);
  },

  async searchMessages(context, { q, ...paging }) {
    const words = searchWords(q).map(word => containing(word));
    if (words.length === 0) return { data: [], nextCursor: null };
    const chats = await teamChats(context).execute();
    const messages = context.data
      .records('message')
      .where(isAmong('chatId', chats))
      .where(where => where.and(words));
    const page = await pageOf(messages, newestFirst, paging);
    const rows = await chatRowsOf(
      context,
      chats.filter(chat => page.data.some(hit => hit.chatId === chat.id)),
    );
    const data = page.data.flatMap(hit =>
      rows.flatMap(chat => (chat.id === hit.chatId ? { ...hit, chat } : [])),
    );
    return { ...page, data };
  },

  listFolders: ({ data, member }, paging) =>
    pageOf(
      data.records('folder').where('userId', '=', member.userId),
      oldestFirst,
      paging,
    ),
};
