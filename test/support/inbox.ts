import { sql } from 'kysely';
import { expect } from 'vitest';

import { eventually } from './liveSocket';

/** Customer chats, as this member works with them. */
export function inboxOf(clerk) {
  /** Oldest first. */
  const messagesOf = async ({ id: chatId }) =>
    (await clerk.all('listMessages', { chatId })).reverse();
  return {
    messagesOf,
    chatsOf: async channel =>
      (await clerk.changesAfter()).changes
        .filter(
          ({ kind, record }) =>
            kind === 'chat' && record?.channelId === channel.id,
        )
        .map(({ record }) => record),
    reply: (chat, text, more) =>
      clerk.create('sendMessage', { chatId: chat.id, text, ...more }),
    /** Waits until a reply is in this state. */
    settled: ({ id, chatId }, state) =>
      eventually(async () => {
        const messages = await messagesOf({ id: chatId });
        expect(messages.find(each => each.id === id)).toMatchObject(state);
      }),
  };
}

/** The tables in which a copy of the database would show this text. */
export async function tablesHolding({ database }, text) {
  const { rows } = await sql`
    select tablename from pg_tables
    where schemaname = 'public' and strpos(
      query_to_xml(format('select * from %I', tablename), true, false, '')::text, ${text}
    ) > 0`.execute(database.sql);
  return rows.map(({ tablename }) => tablename);
}
