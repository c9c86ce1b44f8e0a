import { sql, type SqlBool } from 'kysely';

import { MAX_UNREAD } from '@unbolt/data/chats/schema';
import type { inboxRoutes } from '@unbolt/data/inbox/routes';
import { searchWords } from '@unbolt/data/search/folding';

import { plannedEachTime } from '../../database/statements';
import { type CompanyData, isAnyOf } from '../../records/CompanyData';
import { containing } from '../../records/containing';
import type { ReadContext, ReadsFor } from '../../records/Reads';
import { pageOfChats } from '../chats/rows';
import { hasPhone } from '../customers/phones';

const MAX_FOUND_MESSAGES = 500;

const unreadChats = ({ data, member }: ReadContext) =>
  data.from('unreadChats').select('chatId').where('memberId', '=', member.id);

async function matches(data: CompanyData, q: string) {
  const words = searchWords(q).map(word => containing(word));
  if (words.length === 0) return sql<SqlBool>`true`;
  const hasWords = sql<SqlBool>`(${sql.join(words, sql` and `)})`;
  const found = await data
    .from('messages')
    .select('chatId')
    .where('authorId', 'is', null)
    .where(hasWords)
    .orderBy('createdAt', 'desc')
    .limit(MAX_FOUND_MESSAGES)
    .execute();
  const wasSaid = isAnyOf(
    'id',
    found.map(message => message.chatId),
  );
  const isPhone = hasPhone(q, 'searchText') ?? sql`false`;
  return sql<SqlBool>`(${hasWords} or ${isPhone} or ${wasSaid})`;
}

export const inboxReads: ReadsFor<typeof inboxRoutes> = {
  async listCustomerChats(context, { q, kind, unread, customerId, ...paging }) {
    const { data } = context;
    let chats = data.records('chat').where('circle', 'is', null);
    if (kind) chats = chats.where('kind', '=', kind);
    if (customerId) {
      await data.get('customer', customerId);
      chats = chats.where('customerId', '=', customerId);
    }
    if (q) chats = chats.where(await matches(data, q));
    if (unread) {
      // A few are fetched and sorted. Among many, the list's own order soon fills a page.
      chats = chats.where(
        sql<SqlBool>`id in ${unreadChats(context)} ${plannedEachTime}`,
      );
    }
    return pageOfChats(context, chats, paging);
  },

  async countUnreadCustomerChats(context) {
    const unread = await unreadChats(context).limit(MAX_UNREAD).execute();
    return { count: unread.length };
  },
};
