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
