import { useEffect } from 'react';

import type { ChatRow, Message } from '@unbolt/data/chats/schema';

import { useIsOnline } from '@app/data/connectivity';
import { failureOf } from '@app/data/Failure';
import { useSetter } from '@app/data/hooks/useSetter';
import { useIsInFront } from '@app/hooks/useIsInFront';

/** Tells the server that the user has seen a chat up to this message, once they can have. */
export function useMarkRead(chat: ChatRow, seen: Message | undefined): void {
  const markRead = useSetter('markChatRead');
  const isInFront = useIsInFront();
  const isOnline = useIsOnline();
  const isNews = isInFront && isOnline && seen && seen.createdAt > chat.readAt;
  const messageId = isNews ? seen.id : undefined;
  const chatId = chat.id;

  useEffect(() => {
    // If it is lost the chat only stays unread, so the user is not told.
    if (messageId) markRead({ chatId, messageId }).catch(failureOf);
  }, [markRead, chatId, messageId]);
}
