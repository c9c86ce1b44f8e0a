import type { i18n as I18n } from 'i18next';

import type { Membership } from '@unbolt/data/companies/schema';
import type { Notification } from '@unbolt/data/notifications/schema';

import type { Announcement } from '@app/device/Notifier';
import { chatTitle } from '@app/features/chats/hooks/useChatTitle';
import { messageWords } from '@app/features/messages/hooks/useMessageWords';
import { formatFor } from '@app/hooks/useFormat';

const MOST_AT_ONCE = 3;
const BODY_LENGTH = 300;

function wordsOf(news: Notification, member: Membership, i18n: I18n) {
  const { t } = i18n;
  if (news.type === 'message') {
    const { chat, message } = news;
    const text = messageWords(t).previewOf(message);
    const isGroup = chat.circle === 'group' || chat.circle === 'deals';
    const body = isGroup ? `${message.authorName}: ${text}` : text;
    return { title: chatTitle(chat, t), body };
  }
  if ('task' in news) {
    const { title, assignedByName, finishedByName } = news.task;
    const name = finishedByName ?? assignedByName;
    return { title: t(`notifications.${news.type}`, { name }), body: title };
  }

  const { type, at, state, userName, rejectReason } = news.mark;
  const { dayOf, time } = formatFor(member, i18n);
  const mark = `${t(`time.types.${type}`)} ${dayOf(at)}, ${time(at)}`;
  if (news.type === 'mark_due') {
    const why = t(
      state === 'pending' ? 'time.statuses.awaiting' : 'time.offsite',
    );
    const title = t('notifications.markDue', { name: userName });
    return { title, body: `${mark} · ${why}` };
  }
  return rejectReason
    ? {
        title: t('notifications.markRejected'),
        body: `${mark} · ${rejectReason}`,
      }
    : {
        title: t(
          news.mark.manual ? 'time.manual' : 'notifications.markAccepted',
        ),
        body: mark,
      };
}

/** Each by itself, or one summary of a backlog. */
export function announcementsOf(
  news: Notification[],
  omitted: number,
  member: Membership,
  i18n: I18n,
): Announcement[] {
  const { t } = i18n;
  const memberId = member.id;
  const all = news.map((each): Announcement => {
    const { topic, subjectId: id } = each;
    const { title, body } = wordsOf(each, member, i18n);
    return {
      tag: id,
      title,
      body: Array.from(body).slice(0, BODY_LENGTH).join(''),
      at: Date.parse(each.at),
      channel: { id: topic, name: t(`notifications.topics.${topic}.title`) },
      destination: { memberId, topic, id },
    };
  });
  const [newest] = all;
  if (!newest || all.length <= MOST_AT_ONCE) return all;

  const titles = new Set(all.map(({ title }) => title));
  return [
    {
      ...newest,
      tag: memberId,
      title: t('notifications.backlog', { count: all.length + omitted }),
      body: [...titles].join(' · '),
      destination: { memberId },
    },
  ];
}
