import {
  type Cursor,
  readCursor,
  writeCursor,
} from '@unbolt/data/notifications/cursor';
import {
  isWanted,
  latestOfEach,
  newsIn,
} from '@unbolt/data/notifications/news';
import {
  MAX_NOTIFICATIONS,
  type notificationRoutes,
} from '@unbolt/data/notifications/routes';
import type { Notification, Wishes } from '@unbolt/data/notifications/schema';
import { defaultTopics } from '@unbolt/data/notifications/topics';
import { chatIdsIn, maySee } from '@unbolt/data/sync/visibility';

import type { ReadContext, ReadsFor } from '../../records/Reads';
import { chatRowsOf } from '../chats/rows';
import { feedHead } from '../sync/feed';
import { candidatesAfter } from './candidates';

async function switchesOf({ data, member }: ReadContext) {
  const kept = await data
    .from('notificationSettings')
    .select('topics')
    .where('userId', '=', member.userId)
    .executeTakeFirst();
  return kept ?? { topics: defaultTopics };
}

async function wishesOf(context: ReadContext): Promise<Wishes> {
  const muted = await context.data
    .from('chatMembers')
    .select('chatId')
    .where('userId', '=', context.member.userId)
    .where('muted', '=', true)
    .execute();
  const { topics } = await switchesOf(context);
  return { topics, mutedChatIds: muted.map(each => each.chatId) };
}

const byId = <Row extends { id: string }>(rows: Row[]) =>
  new Map(rows.map(row => [row.id, row]));

async function notificationsAfter(
  context: ReadContext,
  cursor: Cursor,
  wishes: Wishes,
): Promise<Notification[]> {
  const { data, member, now } = context;
  const changes = await candidatesAfter(context, cursor);
  if (changes.length === 0) return [];
  const chats = byId(await data.getMany('chat', chatIdsIn(changes)));
  const findChat = (id: string) => chats.get(id);
  const seen = changes.filter(each => maySee(member, each, findChat));
  const latest = latestOfEach(
    newsIn(seen, member, { now: now.toISOString(), findChat }).filter(
      news => news.at > cursor.since && isWanted(news, wishes),
    ),
  );
  const written = latest.flatMap(news => chats.get(news.subjectId) ?? []);
  const rows = byId(await chatRowsOf(context, written));
  return latest.flatMap((news): Notification[] => {
    if (news.type !== 'message') return [news];
    const chat = rows.get(news.subjectId);
    return chat && news.at > chat.readAt ? [{ ...news, chat }] : [];
  });
}

export const notificationReads: ReadsFor<typeof notificationRoutes> = {
  getNotificationSwitches: switchesOf,

  async getNotifications(context, { cursor }) {
    const head = await feedHead(context.data);
    const wishes = await wishesOf(context);
    const all = cursor
      ? await notificationsAfter(context, readCursor(cursor), wishes)
      : [];
    const notifications = all.slice(0, MAX_NOTIFICATIONS);
    return {
      notifications,
      omitted: all.length - notifications.length,
      nextCursor: writeCursor(head, context.now),
      wishes,
    };
  },
};
