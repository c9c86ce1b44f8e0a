import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiMessageOutline } from '@mdi/js';
import { FlashList } from '@shopify/flash-list';
import useLatestCallback from 'use-latest-callback';

import type { ChatRow, Message } from '@unbolt/data/chats/schema';
import { dayOf } from '@unbolt/data/days';

import EmptyState from '@app/components/EmptyState';
import Pending from '@app/components/Pending';
import { useMember } from '@app/data/session/member';
import UnsentBody from '@app/features/composer/components/UnsentBody';
import { useUnsent } from '@app/features/composer/hooks/useUnsent';
import { useQuietChat } from '@app/features/notifications/hooks/useQuietChat';

import { useMarkRead } from '../hooks/useMarkRead';
import { useMessageMenu } from '../hooks/useMessageMenu';
import { useMessages } from '../hooks/useMessages';
import { useThreadScroll } from '../hooks/useThreadScroll';
import Bubble from './Bubble';
import MessageRow from './MessageRow';
import MoreMessages from './MoreMessages';
import Quote from './Quote';
import Separator from './Separator';
import ToLatestButton from './ToLatestButton';

interface Props {
  chat: ChatRow;
  /** Opens at this message, not at the latest. */
  aroundId: string | undefined;
  /** Asks to be opened at a message that is not loaded, or at the latest. */
  onReopen(aroundId?: string): void;
  onReply(message: Message): void;
}

/** A few show from the end, and a page of them is too many to read through. */
const FEW_UNREAD = 3;
const MANY_UNREAD = 50;

type Unsent = ReturnType<typeof useUnsent>[number];
type Line = Message | { id: string; unsent: Unsent };

export default function MessageList({ chat, aroundId, ...props }: Props) {
  const { t } = useTranslation();
  const { userId, timeZone } = useMember();
  const messages = useMessages(chat.id, aroundId);
  const { data, older, newer } = messages;
  const unsent = useUnsent(chat.id);
  const openMenu = useMessageMenu(props.onReply);
  const [soughtId, setSoughtId] = useState(aroundId);
  const [unseen] = useState(() => ({
    from: chat.readAt,
    to: new Date().toISOString(),
    isStart: chat.unread > FEW_UNREAD && chat.unread < MANY_UNREAD,
  }));

  const hasLatest = !aroundId || (data !== undefined && !newer.hasMore);
  const lines = useMemo((): Line[] => {
    const waiting = unsent
      .filter(({ id }) => hasLatest && !data?.some(sent => sent.id === id))
      .map(each => ({ id: each.id, unsent: each }));
    return [...(data ?? []), ...waiting];
  }, [data, unsent, hasLatest]);

  const received = data?.filter(message => message.authorId !== userId);
  const firstUnread = received?.find(
    ({ createdAt }) => createdAt > unseen.from && createdAt < unseen.to,
  );
  const firstId = aroundId ?? (unseen.isStart ? firstUnread?.id : undefined);

  const indexOf = (id: string) => lines.findIndex(line => line.id === id);
  const { isAtEnd, ...scroll } = useThreadScroll<Line>({
    hasLatest,
    firstIndex: firstId ? indexOf(firstId) : undefined,
  });

  useQuietChat(chat.id);
  useMarkRead(chat, isAtEnd ? received?.at(-1) : undefined);

  const seek = useLatestCallback((id: string) => {
    const index = indexOf(id);
    if (index < 0) return props.onReopen(id);
    setSoughtId(id);
    void scroll.toLine(index);
  });
  const goToEnd = useLatestCallback(() =>
    hasLatest ? scroll.toEnd() : props.onReopen(),
  );

  const unsentBefore = useRef(unsent.length);
  useEffect(() => {
    if (unsent.length > unsentBefore.current) goToEnd();
    unsentBefore.current = unsent.length;
  }, [unsent.length, goToEnd]);

  function renderLine({ item, index }: { item: Line; index: number }) {
    if ('unsent' in item) {
      const { files, quote, replyToId } = item.unsent;
      return (
        <Bubble isOurs hasFiles={files.length > 0}>
          {quote && replyToId && (
            <Quote quote={quote} onPress={() => seek(replyToId)} />
          )}
          <UnsentBody key={item.id} unsent={item.unsent} />
        </Bubble>
      );
    }
    const before = data?.[index - 1];
    const day = dayOf(item.createdAt, timeZone);
    const startsDay = before
      ? dayOf(before.createdAt, timeZone) !== day
      : !older.hasMore;
    return (
      <>
        <Separator
          day={startsDay ? day : undefined}
          startsUnread={item === firstUnread}
        />
        <MessageRow
          message={item}
          thread={item.attachments.length > 0 ? data : undefined}
          kind={chat.kind}
          circle={chat.circle}
          startsRun={startsDay || before?.authorId !== item.authorId}
          isSought={item.id === soughtId}
          onMenu={openMenu}
          onSeek={seek}
        />
      </>
    );
  }

  const isLoading = !data && !messages.failure;
  return (
    <View
      role="region"
      // The keyboard and the composer take their room from the foot of the list.
      onLayout={scroll.keepEnd}
      aria-label={t('messages.thread')}
      style={styles.frame}
    >
      {lines.length > 0 && !isLoading ? (
        <FlashList
          key={scroll.listKey}
          {...scroll.listProps}
          data={lines}
          keyExtractor={line => line.id}
          renderItem={renderLine}
          onStartReached={older.loadMore}
          onStartReachedThreshold={1}
          onEndReached={newer.loadMore}
          ListHeaderComponent={
            data ? <MoreMessages side={older} /> : <Pending read={messages} />
          }
          ListFooterComponent={
            newer.hasMore ? <MoreMessages side={newer} /> : null
          }
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      ) : data ? (
        <EmptyState
          icon={mdiMessageOutline}
          title={t('messages.empty')}
          hint={t('messages.emptyHint')}
        />
      ) : (
        <Pending read={messages} />
      )}
      {!isAtEnd && <ToLatestButton unread={chat.unread} onPress={goToEnd} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center' },
  content: { paddingBottom: 6 },
});
