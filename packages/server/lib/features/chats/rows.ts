import { sql } from 'kysely';

import { type Chat, type ChatRow, MAX_UNREAD } from '@unbolt/data/chats/schema';
import type { Paging } from '@unbolt/data/route';

import { isAnyOf, type RecordQuery } from '../../records/CompanyData';
import { pageOf } from '../../records/paging';
import type { ReadContext } from '../../records/Reads';

type Reader = Pick<ReadContext, 'data' | 'member'>;

/**
 * What was written before someone joined the company is not unread for them.
 * A customer's chat is read to its end unless `unreadChats` lists it.
 */
const readAt = sql<string>`case
  when chats.circle is not null then coalesce(own."readAt", reader."createdAt")
  else greatest(own."readAt", coalesce((
    select "readAt" from "unreadChats" where "memberId" = reader.id and "chatId" = chats.id
  ), chats."activeAt"))
end`;

const statesOf = ({ data, member: { userId } }: Reader, chatIds: string[]) =>
  data
    .from('chats')
    .where(isAnyOf('chats.id', chatIds))
    .innerJoin('members as reader', join =>
      join
        .on('reader.userId', '=', userId)
        .onRef('reader.companyId', '=', 'chats.companyId'),
    )
    .leftJoin('chatMembers as own', join =>
      join.on('own.userId', '=', userId).onRef('own.chatId', '=', 'chats.id'),
    )
    .select([
      'chats.id',
      readAt.as('readAt'),
      sql<boolean>`own.muted is true`.as('muted'),
      sql<number>`(
        select count(*) from (
          select "authorId" from messages
          where "chatId" = chats.id and "createdAt" > ${readAt}
          order by "createdAt" desc limit ${sql.lit(MAX_UNREAD)}
        ) as latest where "authorId" is distinct from reader."userId"
      )`.as('unread'),
      sql<string | null>`(
        select id from messages where "chatId" = chats.id
        order by "createdAt" desc, id desc limit 1
      )`.as('lastMessageId'),
      sql<string | null>`(
        select name from members
        where chats.circle = 'direct' and "companyId" = chats."companyId"
          and "userId" = any(chats."userIds") and "userId" <> reader."userId"
      )`.as('partnerName'),
    ])
    .execute();

/** These chats, in the same order, as this member's lists show them. */
export async function chatRowsOf(
  reader: Reader,
  chats: readonly Chat[],
): Promise<ChatRow[]> {
  const states = await statesOf(
    reader,
    chats.map(chat => chat.id),
  );
  const lastMessages = await reader.data.getMany(
    'message',
    states.flatMap(state => state.lastMessageId ?? []),
  );
  const stateOf = new Map(
    states.map(({ lastMessageId: _, ...state }) => [state.id, state]),
  );
  const lastOf = new Map(lastMessages.map(each => [each.chatId, each]));
  return chats.flatMap(chat => {
    const state = stateOf.get(chat.id);
    const lastMessage = lastOf.get(chat.id) ?? null;
    return state ? { ...chat, ...state, lastMessage } : [];
  });
}

const listOrder = { columns: ['pinned', 'activeAt', 'id'], descending: true };

export async function pageOfChats(
  reader: Reader,
  chats: RecordQuery<'chat'>,
  paging: Paging,
) {
  const page = await pageOf(chats, listOrder, paging);
  return { ...page, data: await chatRowsOf(reader, page.data) };
}
