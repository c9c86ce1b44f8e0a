import type { Membership } from '../companies/schema';
import { refuse } from '../Problem';
import { requireRight } from '../requireRight';
import { can } from '../rights';
import type { Chat } from './schema';

const rightFor = ({ kind }: Chat) =>
  kind === 'team' ? 'chats.work' : 'customers.work';

const isOutside = ({ userId }: Membership, { circle, userIds }: Chat) =>
  (circle === 'group' || circle === 'direct') && !userIds.includes(userId);

/** No role opens a group or a direct chat to someone who is not in it. */
export const mayOpenChat = (member: Membership, chat: Chat) =>
  can(member, rightFor(chat)) && !isOutside(member, chat);

export function requireChat(member: Membership, chat: Chat): Chat {
  if (isOutside(member, chat)) refuse('not_found');
  requireRight(member, rightFor(chat));
  return chat;
}

/** Anyone in a group may rename it, add to it and leave it. */
export const mayRemoveOthers = (member: Membership, { creatorId }: Chat) =>
  creatorId === member.userId || can(member, 'company.manage');
