import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiBellOffOutline } from '@mdi/js';

import type { ChatRow, Message } from '@unbolt/data/chats/schema';
import { dayOf } from '@unbolt/data/days';

import CountBadge from '@app/components/CountBadge';
import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import { useMember } from '@app/data/session/member';
import { useMessageWords } from '@app/features/messages/hooks/useMessageWords';
import { useFormat } from '@app/hooks/useFormat';
import { usePalette } from '@app/theme';

import { useChatTitle } from '../hooks/useChatTitle';
import { useOwnPreview } from '../hooks/useOwnPreview';
import ChatAvatar from './ChatAvatar';

interface Props {
  chat: ChatRow;
  /** A message that a search found, to show in place of the last one. */
  found?: Message;
  /** A line under the title. */
  children?: ReactNode;
}

export default function ChatSummary({ chat, found, children }: Props) {
  const { t } = useTranslation();
  const { userId, timeZone } = useMember();
  const { placeholder } = usePalette();
  const { previewOf } = useMessageWords();
  const format = useFormat();
  const title = useChatTitle()(chat);
  const message = found ?? chat.lastMessage;
  const own = useOwnPreview(chat.id);

  function speakerOf({ authorId, authorName, dealStep }: Message): string {
    if (dealStep || !authorId) return '';
    if (authorId === userId) return `${t('chats.you')}: `;
    return chat.circle === 'direct' ? '' : `${authorName}: `;
  }
  const whenOf = ({ createdAt }: Message) =>
    dayOf(createdAt, timeZone) === format.today()
      ? format.time(createdAt)
      : format.dayOf(createdAt);

  const latestWords = message
    ? speakerOf(message) + previewOf(message)
    : t('messages.empty');

  const mark = chat.muted ? (
    <View
      role="img"
      aria-label={t('chats.muted')}
      style={[styles.dot, { backgroundColor: placeholder }]}
    />
  ) : (
    <CountBadge count={chat.unread} />
  );

  return (
    <View style={styles.summary}>
      <ChatAvatar chat={chat} size={46} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text weight="semibold" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {chat.muted && <Icon path={mdiBellOffOutline} size={15} />}
          <Text size="tiny" ink="secondary" style={styles.when}>
            {message && whenOf(message)}
          </Text>
        </View>
        {children && <View style={styles.line}>{children}</View>}
        <View style={styles.line}>
          <Text
            size="detail"
            ink={chat.unread && !found ? 'text' : 'secondary'}
            numberOfLines={children ? 1 : 2}
            style={styles.words}
          >
            {own && !found ? (
              <>
                <Text size="detail" ink={own.ink}>{`${own.state}: `}</Text>
                {own.words}
              </>
            ) : (
              latestWords
            )}
          </Text>
          {!found && mark}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 12,
    minHeight: 76,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  words: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  when: { flexShrink: 0, marginLeft: 'auto' },
  dot: { width: 10, height: 10, marginHorizontal: 5, borderRadius: 5 },
});
