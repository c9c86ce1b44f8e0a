import { sql, type SqlBool } from 'kysely';

import { MAX_UNREAD } from '@unbolt/data/chats/schema';
import type { Membership } from '@unbolt/data/companies/schema';
import type { inboxRoutes } from '@unbolt/data/inbox/routes';
import { searchWords } from '@unbolt/data/search/folding';

import { plannedEachTime } from '../../database/statements';
import { type CompanyData, isAnyOf } from '../../records/CompanyData';
import { containing } from '../../records/containing';
import type { ReadsFor } from '../../records/Reads';
import { pageOfChats } from '../chats/rows';
import { hasPhone } from '../customers/phones';

const MAX_FOUND_MESSAGES = 500;

/**
 * Most chats were read to their end. PostgreSQL tells those from one hash of
 * the member's marks, and looks at the messages of only the rest.
 */
function isUnreadBy({ companyId, userId }: Membership) {
  const joinedAt = sql`(
    select "createdAt" from members
    where "companyId" = ${companyId} and "userId" = ${userId}
  )`;
  const mark = sql`select "readAt" from "chatMembers"
    where "userId" = ${userId} and "chatId" = chats.id`;
  return sql<SqlBool>`case ${plannedEachTime}
    when "activeAt" <= ${joinedAt} then false
    when exists (${mark} and "readAt" = chats."activeAt") then false
    else exists (
      select from messages
      where "chatId" = chats.id and "authorId" is distinct from ${userId}
        and "createdAt" > coalesce((${mark}), ${joinedAt})
    )
  end`;
}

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
    const { data, member } = context;
    let chats = data.records('chat').where('circle', 'is', null);
    if (kind) chats = chats.where('kind', '=', kind);
    if (customerId) {
      await data.get('customer', customerId);
      chats = chats.where('customerId', '=', customerId);
    }
    if (q) chats = chats.where(await matches(data, q));
    if (unread) chats = chats.where(isUnreadBy(member));
    return pageOfChats(context, chats, paging);
  },

  async countUnreadCustomerChats({ data, member }) {
    const unread = await data
      .from('chats')
      .select('id')
      .where('circle', 'is', null)
      .where(isUnreadBy(member))
      .orderBy('pinned', 'desc')
      .orderBy('activeAt', 'desc')
      .limit(MAX_UNREAD)
      .execute();
    return { count: unread.length };
  },
};
