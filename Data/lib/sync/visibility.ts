import { mayOpenChat } from '../chats/access';
import type { Chat } from '../chats/schema';
import type { Membership } from '../companies/schema';
import { type Kind, kindNames, kinds, type RecordOf } from '../records/kinds';
import { can, type Standing } from '../rights';
import { maySeeMark } from '../time/access';
import type { Change } from './schema';

/** The chats that `chatIdsIn` names, as they are now. */
export type ChatFinder = (id: string) => Chat | null | undefined;

const isOwn = (record: { userId: string }, member: Membership) =>
  record.userId === member.userId;

/** Kinds whose right is not enough: each record has its own readers. */
const privateKinds: {
  [K in Kind]?: (
    record: RecordOf<K>,
    member: Membership,
    findChat: ChatFinder,
  ) => boolean;
} = {
  attachment: isOwn,
  chatMember: isOwn,
  folder: isOwn,
  notificationSetting: isOwn,
  timeMark: maySeeMark,
  chat: (chat, member) => mayOpenChat(member, chat),
  message({ chatId }, member, findChat) {
    const chat = findChat(chatId);
    return chat ? mayOpenChat(member, chat) : false;
  },
};

/** Those of the wanted kinds that a member's change feed carries. */
export const visibleKinds = (
  standing: Standing,
  wanted: readonly Kind[] = kindNames,
) => wanted.filter(kind => can(standing, kinds[kind].right));

export const isPrivate = ({ kind }: Change) => kind in privateKinds;

export const chatIdsIn = (changes: readonly Change[]) => [
  ...new Set(
    changes.flatMap(({ kind, record }) =>
      kind === 'message' && record ? record.chatId : [],
    ),
  ),
];

/** A removal holds only an id, so all who have the kind's right hear of it. */
export function maySee<K extends Kind>(
  member: Membership,
  { kind, record }: { kind: K; record: RecordOf<K> | null },
  findChat: ChatFinder,
): boolean {
  if (!can(member, kinds[kind].right)) return false;
  return !record || (privateKinds[kind]?.(record, member, findChat) ?? true);
}
