import { useEffect, useEffectEvent } from 'react';

import type { Input } from '@unbolt/data/api';
import type { Chat, ChatRow } from '@unbolt/data/chats/schema';
import type { Page } from '@unbolt/data/route';
import { sortBy } from '@unbolt/data/search/smallLists';
import type { Change } from '@unbolt/data/sync/schema';

import { replies } from '@app/data/cache/replies';
import { useQuestion } from '@app/data/hooks/useQuestion';
import { useRuntime } from '@app/data/Runtime';

function bringUpToDate(row: ChatRow, { kind, record }: Change): void {
  const latest = row.lastMessage?.createdAt ?? '';
  if (kind === 'message' && record?.chatId === row.id) {
    if (record.createdAt <= latest) return;
    row.lastMessage = record;
    if (!record.authorId) row.unread++;
  } else if (kind === 'chatMember' && record?.chatId === row.id) {
    row.muted = record.muted;
    if (record.readAt && record.readAt >= latest) {
      Object.assign(row, { readAt: record.readAt, unread: 0 });
    }
  }
}

const unseen = {
  partnerName: null,
  muted: false,
  unread: 0,
  lastMessage: null,
};

const writtenByCustomers = (batch: Change[]) =>
  batch.flatMap(({ kind, record: chat }) =>
    kind === 'chat' &&
    chat &&
    batch.some(
      each =>
        each.kind === 'message' &&
        each.record?.chatId === chat.id &&
        !each.record.authorId,
    )
      ? chat
      : [],
  );

function takeIn(pages: Page<ChatRow>[], batch: Change[], arrived: Chat[]) {
  const [top] = pages;
  if (!top) return;
  const rows = () => pages.flatMap(page => page.data);
  for (const chat of arrived) {
    if (rows().some(row => row.id === chat.id)) continue;
    top.data.push({ ...chat, ...unseen, readAt: chat.createdAt });
  }
  for (const row of rows()) {
    for (const change of batch) bringUpToDate(row, change);
  }
  top.data = sortBy(top.data, row =>
    [row.pinned, row.activeAt, row.id].join(),
  ).reverse();
}

/**
 * Shows a message in a list without waiting for the list to be read again, which
 * under a thread is not until Back. `belongs` lets in chats that are not listed yet.
 */
export function useRowUpkeep<Name extends 'listChats' | 'listCustomerChats'>(
  name: Name,
  input: Input<Name>,
  belongs: (chat: Chat) => boolean = () => false,
): void {
  const { changes, store } = useRuntime();
  const question = useQuestion(name, input);
  const onChanges = useEffectEvent((all: readonly Change[] = []) => {
    const batch = all.filter(({ kind }) =>
      ['chat', 'chatMember', 'message'].includes(kind),
    );
    if (!question || batch.length === 0) return;
    const arrived = writtenByCustomers(batch).filter(belongs);
    const keep = () =>
      store.dispatch(
        replies.util.updateQueryData('list', question, ({ pages }) =>
          takeIn(pages as Page<ChatRow>[], batch, arrived),
        ),
      );
    keep();
    // A page that is on its way was read earlier, and replaces what is cached.
    void store
      .dispatch(replies.util.getRunningQueryThunk('list', question))
      ?.then(keep);
  });
  useEffect(() => changes.subscribe(all => onChanges(all)), [changes]);
}
