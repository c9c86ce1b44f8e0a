import type { Message } from '../chats/schema';
import type { Membership } from '../companies/schema';
import type { Change } from '../sync/schema';
import type { ChatFinder } from '../sync/visibility';
import type { Task } from '../tasks/schema';
import type { TimeMark } from '../time/schema';
import type { News, Wishes } from './schema';
import { topicsOpenTo } from './topics';

/** What the server knows beyond the changes. A device does without, as it only decides when to ask. */
interface Knowledge {
  now?: string;
  findChat?: ChatFinder;
}

function ofMessage(
  message: Message,
  userId: string,
  findChat?: ChatFinder,
): News | undefined {
  const { authorId, channelId, dealStep, chatId, createdAt: at } = message;
  const isWithCustomer = channelId || findChat?.(chatId)?.circle === null;
  if (authorId === userId || (authorId && isWithCustomer)) return undefined;
  const ofTeam = dealStep ? 'deals' : 'chats';
  const topic = authorId ? ofTeam : 'customers';
  return { type: 'message', topic, subjectId: chatId, at, message };
}

function ofTask(task: Task, userId: string): News | undefined {
  const about = { topic: 'tasks', subjectId: task.id, task } as const;
  const isGiver = (task.assignedById ?? task.authorId) === userId;
  if (task.finishedAt) {
    return isGiver && task.finishedById !== userId
      ? { ...about, type: 'task_done', at: task.finishedAt }
      : undefined;
  }
  return task.assignedAt && task.assigneeId === userId && !isGiver
    ? { ...about, type: 'task_given', at: task.assignedAt }
    : undefined;
}

function ofMark(
  mark: TimeMark,
  userId: string,
  now = mark.updatedAt,
): News | undefined {
  const { reviewedAt, reviewDueAt } = mark;
  const about = { subjectId: mark.shiftId, mark };
  if (mark.userId === userId) {
    return reviewedAt && mark.reviewedById !== userId
      ? { ...about, type: 'mark_reviewed', topic: 'marks', at: reviewedAt }
      : undefined;
  }
  return reviewDueAt && reviewDueAt <= now
    ? { ...about, type: 'mark_due', topic: 'reviews', at: reviewDueAt }
    : undefined;
}

function ofRecord(
  { kind, record }: Change,
  userId: string,
  { now, findChat }: Knowledge,
) {
  if (!record) return undefined;
  if (kind === 'message') return ofMessage(record, userId, findChat);
  if (kind === 'task') return ofTask(record, userId);
  return kind === 'timeMark' ? ofMark(record, userId, now) : undefined;
}

/** What is news to a member among changes that they may see. */
export function newsIn(
  changes: readonly Change[],
  member: Membership,
  knowledge: Knowledge = {},
): News[] {
  const open = topicsOpenTo(member);
  return changes
    .flatMap(change => ofRecord(change, member.userId, knowledge) ?? [])
    .filter(({ topic }) => open.includes(topic));
}

export const isWanted = ({ topic, subjectId }: News, wishes: Wishes) =>
  wishes.topics.includes(topic) && !wishes.mutedChatIds.includes(subjectId);

/** Whether one of the member's own records says other than `wishes`. */
export const altersWishes = ({ kind, record }: Change, wishes: Wishes) =>
  kind === 'notificationSetting' ||
  (kind === 'chatMember' &&
    record !== null &&
    record.muted !== wishes.mutedChatIds.includes(record.chatId));

/** The latest of each subject, newest first. */
export function latestOfEach(news: readonly News[]): News[] {
  const latest = new Map<string, News>();
  for (const each of [...news].sort((a, b) => b.at.localeCompare(a.at))) {
    if (!latest.has(each.subjectId)) latest.set(each.subjectId, each);
  }
  return [...latest.values()];
}
