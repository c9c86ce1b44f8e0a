import type { Member } from '../members/schema';
import { foldWords } from '../search/folding';
import { withWords } from '../search/smallLists';
import type { Chat, Message } from './schema';

/** The app words its title, so it answers to each language's. */
const DEALS_GROUP_NAMES = 'deals сделки';

/** Team chats by the name that this reader sees on them. */
export function findChats(
  chats: readonly Chat[],
  members: readonly Member[],
  readerId: string,
  q: string | undefined,
) {
  const names = new Map(members.map(({ userId, name }) => [userId, name]));
  names.delete(readerId);
  function nameOf({ circle, title, userIds }: Chat): string {
    if (circle === 'direct') return userIds.map(id => names.get(id)).join('');
    return circle === 'deals' ? DEALS_GROUP_NAMES : title;
  }
  return withWords(chats, chat => foldWords(nameOf(chat)), q);
}

/** A deal's own line has none, so that a sale does no work for the search index. */
export const messageSearchText = ({ text, attachments, dealStep }: Message) =>
  dealStep
    ? null
    : foldWords([text, ...attachments.map(file => file.name)].join(' '));
