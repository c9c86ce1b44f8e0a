import { loadColleagues } from '../members/staff';
import { refuse, refuseFields } from '../Problem';
import { newId } from '../records/record';
import type { Work } from '../records/Work';
import type { CommandsFor } from '../route';
import { mayRemoveOthers, requireChat } from './access';
import { markPassage } from './ownState';
import type { chatRoutes } from './routes';
import { blankChat, type Chat, MAX_GROUP_MEMBERS } from './schema';

const without = (ids: readonly string[], others: readonly string[]) =>
  ids.filter(id => !others.includes(id));

function requireGroup(work: Work, chat: Chat): Chat {
  requireChat(work.actor, chat);
  return chat.circle === 'group' ? chat : refuse('not_a_group');
}

function circleOf(wanted: readonly string[]): string[] {
  const userIds = [...new Set(wanted)].sort();
  return userIds.length > MAX_GROUP_MEMBERS
    ? refuse('group_full', { limit: MAX_GROUP_MEMBERS })
    : userIds;
}

async function createChat(
  work: Work,
  fields: Pick<Chat, 'id' | 'circle' | 'title' | 'userIds'>,
): Promise<Chat> {
  const creatorId = work.actor.userId;
  const userIds = circleOf([creatorId, ...fields.userIds]);
  await loadColleagues(work, userIds);
  return work.create('chat', {
    ...blankChat,
    ...fields,
    kind: 'team',
    activeAt: work.now,
    creatorId,
    userIds,
  });
}

async function setMembers(work: Work, group: Chat, wanted: readonly string[]) {
  const { actor } = work;
  const userIds = circleOf(wanted);
  const added = without(userIds, group.userIds);
  const removed = without(group.userIds, userIds);
  const removesOthers = removed.some(userId => userId !== actor.userId);
  if (removesOthers && !mayRemoveOthers(actor, group)) refuse('forbidden');
  await loadColleagues(work, added);
  await markPassage(work, group.id, [...added, ...removed]);
  return work.update('chat', group, { userIds });
}

export const groupCommands = {
  async saveGroup(work, { id, baseVersion, title, userIds }) {
    const known = await work.loadForEdit('chat', id, baseVersion);
    if (!known) {
      return createChat(work, {
        id,
        circle: 'group',
        title: title ?? refuseFields({ field: 'title', code: 'required' }),
        userIds: userIds ?? [],
      });
    }
    const group = work.update('chat', requireGroup(work, known), { title });
    return userIds
      ? setMembers(work, group, [work.actor.userId, ...userIds])
      : group;
  },

  async changeGroupMembers(work, { id, addUserIds = [], removeUserIds = [] }) {
    const group = requireGroup(work, await work.load('chat', id));
    const userIds = without([...group.userIds, ...addUserIds], removeUserIds);
    return setMembers(work, group, userIds);
  },

  async openDirectChat(work, { userId }) {
    if (userId === work.actor.userId) {
      refuseFields({ field: 'userId', code: 'invalid' });
    }
    const userIds = [work.actor.userId, userId];
    const circle = 'direct';
    const begunByEither = await work.findAll(
      'chat',
      { kind: 'team', circle, creatorId: userIds },
      'none',
    );
    return (
      begunByEither.find(chat => without(userIds, chat.userIds).length === 0) ??
      createChat(work, { id: newId(), circle, title: '', userIds })
    );
  },
} satisfies Partial<CommandsFor<typeof chatRoutes>>;
