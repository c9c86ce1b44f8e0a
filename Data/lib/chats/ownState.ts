import { newId } from '../records/record';
import type { Work } from '../records/Work';
import type { ChatMember } from './schema';

type State = Pick<ChatMember, 'muted' | 'readAt'>;

const untouched: State = { muted: false, readAt: null };

/** Changes what the actor keeps of a chat. It is stored on first use. */
export async function changeOwnState(
  work: Work,
  chatId: string,
  change: (before: State) => Partial<State>,
): Promise<ChatMember> {
  const whose = { chatId, userId: work.actor.userId };
  const [kept] = await work.findAll('chatMember', whose);
  return kept
    ? work.update('chatMember', kept, change(kept), 'derived')
    : work.create('chatMember', {
        id: newId(),
        ...whose,
        ...untouched,
        ...change(untouched),
      });
}

/**
 * For those who join or leave a group. Nothing earlier is unread for them, and
 * this record of their own tells the devices that no longer hear of the chat.
 */
export async function markPassage(
  work: Work,
  chatId: string,
  userIds: readonly string[],
): Promise<void> {
  const state = { readAt: work.now };
  const kept = await work.findAll('chatMember', { chatId, userId: userIds });
  work.updateMany('chatMember', kept, () => state, 'derived');
  work.createMany(
    'chatMember',
    userIds
      .filter(userId => !kept.some(each => each.userId === userId))
      .map(userId => ({ id: newId(), chatId, userId, ...untouched, ...state })),
  );
}
