import { useEffect, useMemo } from 'react';

import type { Message } from '@unbolt/data/chats/schema';
import type { Page } from '@unbolt/data/route';

import { replies } from '@app/data/cache/replies';
import { useList } from '@app/data/hooks/useList';
import { useQuestion } from '@app/data/hooks/useQuestion';
import { useRuntime } from '@app/data/Runtime';

import { spanOf } from '../span';

const FED_BY_SOCKET = { takesChangesItself: true };

function merge(pages: Page<Message>[], arrived: readonly Message[]): void {
  const rows = pages.flatMap(page => page.data);
  const byId = new Map(rows.map(row => [row.id, row]));
  for (const message of arrived) {
    const known = byId.get(message.id);
    if (!known) pages[0]?.data.unshift(message);
    else if (known.version < message.version) Object.assign(known, message);
  }
}

/** Puts a chat's messages into its cached pages as they arrive. */
function useArrivals(input: { chatId: string }): void {
  const { changes, store } = useRuntime();
  const question = useQuestion('listMessages', input);
  const { chatId } = input;
  useEffect(
    () =>
      changes.subscribe((batch = []) => {
        const arrived = batch.flatMap(({ kind, record }) =>
          kind === 'message' && record?.chatId === chatId ? record : [],
        );
        if (!question || arrived.length === 0) return;
        const keep = () =>
          store.dispatch(
            replies.util.updateQueryData('list', question, ({ pages }) =>
              merge(pages as Page<Message>[], arrived),
            ),
          );
        keep();
        // A page that is on its way was read earlier, and replaces what is cached.
        void store
          .dispatch(replies.util.getRunningQueryThunk('list', question))
          ?.then(keep);
      }),
    [changes, store, question, chatId],
  );
}

/** A chat's latest messages, or those around one of them, oldest first. */
export function useMessages(chatId: string, aroundId: string | undefined) {
  const back = { chatId, upToMessageId: aroundId };
  const forth = aroundId ? { chatId, afterMessageId: aroundId } : null;
  const older = useList('listMessages', back, FED_BY_SOCKET);
  const newer = useList('listMessages', forth, FED_BY_SOCKET);
  useArrivals(back);

  const data = useMemo(() => {
    const later = aroundId ? newer.data : [];
    return (
      older.data &&
      later &&
      spanOf(
        { rows: older.data, hasMore: older.hasMore },
        { rows: later, hasMore: newer.hasMore },
      )
    );
  }, [aroundId, older.data, older.hasMore, newer.data, newer.hasMore]);

  return {
    data,
    older,
    newer,
    failure: older.failure ?? newer.failure,
    retry() {
      older.retry();
      if (aroundId) newer.retry();
    },
  };
}
