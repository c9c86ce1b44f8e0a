import type { ChatRow } from '@unbolt/data/chats/schema';
import type { Page } from '@unbolt/data/route';

import type { Failure } from '../Failure';
import type { Question } from './Question';

interface Entry {
  originalArgs?: unknown;
  data?: unknown;
  error?: unknown;
}

const questionOf = (entry: Entry) =>
  entry.originalArgs as Question & { input: Record<string, unknown> };

const pagesOf = (entry: Entry | undefined) =>
  (entry?.data as { pages: Page<ChatRow>[] } | undefined)?.pages ?? [];

const chatIdsIn = (entry: Entry | undefined) =>
  pagesOf(entry).flatMap(page => page.data.map(chat => chat.id));

/** The chats that a reply shows the member to have lost: one is refused, or gone from the whole list. */
export function lostChats(before?: Entry, after?: Entry): unknown[] {
  if (!after) return [];
  const { name, input } = questionOf(after);
  if (name === 'getChat') {
    return (after.error as Failure)?.code === 'not_found' ? [input.id] : [];
  }
  if (name !== 'listChats' || input.q || input.folderId) return [];
  if (pagesOf(after).at(-1)?.nextCursor) return [];
  const kept = new Set(chatIdsIn(after));
  return chatIdsIn(before).filter(id => !kept.has(id));
}

/** Whether a reply may hold something that was said in one of these chats. */
export function mayQuote(entry: Entry, chatIds: unknown[]): boolean {
  if (chatIds.length === 0) return false;
  const { name, input } = questionOf(entry);
  return (
    name === 'listChats' ||
    name === 'searchMessages' ||
    chatIds.includes(input.chatId ?? input.id)
  );
}
