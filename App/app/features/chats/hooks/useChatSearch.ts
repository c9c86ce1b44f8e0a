import type { ChatRow, MessageHit } from '@unbolt/data/chats/schema';

import { type List, useList } from '@app/data/hooks/useList';

import { useRowUpkeep } from './useRowUpkeep';

/** A folder's chats. A search looks in all folders, for chats and then for messages. */
export function useChatSearch(
  q: string,
  folderId: string | undefined,
): List<ChatRow | MessageHit> {
  const chats = useList('listChats', q ? { q } : { folderId });
  const hits = useList('searchMessages', q ? { q } : null);
  useRowUpkeep('listChats', { folderId });
  if (!q || !chats.data || chats.hasMore) return chats;
  const rows = [...chats.data, ...(hits.data ?? [])];
  return { ...hits, data: rows.length > 0 ? rows : hits.data };
}
