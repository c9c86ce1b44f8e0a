import { useEffect } from 'react';

import type { Input } from '@unbolt/data/api';
import type { ChatRow } from '@unbolt/data/chats/schema';
import type { Change } from '@unbolt/data/sync/schema';

import { replies } from '@app/data/cache/replies';
import { useQuestion } from '@app/data/hooks/useQuestion';
import { useRuntime } from '@app/data/Runtime';

function bringUpToDate(row: ChatRow, { kind, record }: Change): void {
  const latest = row.lastMessage?.createdAt ?? '';
  if (kind === 'message' && record?.chatId === row.id) {
    if (record.createdAt > latest) row.lastMessage = record;
  } else if (kind === 'chatMember' && record?.chatId === row.id) {
    row.muted = record.muted;
    if (record.readAt && record.readAt >= latest) {
      Object.assign(row, { readAt: record.readAt, unread: 0 });
    }
  }
}

/** A list under a thread is not read again until Back, when the signal may be gone. */
export function useRowUpkeep(input: Input<'listChats'>): void {
  const { changes, store } = useRuntime();
  const question = useQuestion('listChats', input);
  useEffect(
    () =>
      changes.subscribe((all = []) => {
        const batch = all.filter(
          ({ kind }) => kind === 'message' || kind === 'chatMember',
        );
        if (!question || batch.length === 0) return;
        store.dispatch(
          replies.util.updateQueryData('list', question, ({ pages }) => {
            for (const row of pages.flatMap(page => page.data as ChatRow[])) {
              for (const change of batch) bringUpToDate(row, change);
            }
          }),
        );
      }),
    [changes, store, question],
  );
}
