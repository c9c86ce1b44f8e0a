import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiLockOutline } from '@mdi/js';

import type { Message } from '@unbolt/data/chats/schema';

import type { Actions } from '@app/components/Action';
import EmptyState from '@app/components/EmptyState';
import Pending from '@app/components/Pending';
import { useRead } from '@app/data/hooks/useRead';
import ChannelBanner from '@app/features/channels/components/ChannelBanner';
import Composer from '@app/features/composer/components/Composer';
import { usePalette } from '@app/theme';

import MessageList from './MessageList';

interface Props {
  chatId: string;
  /** The message to open at. */
  messageId?: string;
  /** More entries for the composer's attach menu. */
  actions?: Actions;
}

/** Any chat's messages and composer, filling the room under a header. Key it by its chat. */
export default function Thread({ chatId, messageId, actions }: Props) {
  const { t } = useTranslation();
  const { page } = usePalette();
  const chat = useRead('getChat', { id: chatId });
  const [aroundId, setAroundId] = useState(messageId);
  const [replyTo, setReplyTo] = useState<Message>();

  if (chat.failure?.code === 'not_found') {
    return (
      <EmptyState
        icon={mdiLockOutline}
        title={t('messages.closed')}
        hint={t('messages.closedHint')}
      />
    );
  }
  if (!chat.data) return <Pending read={chat} />;
  return (
    <View style={[styles.fill, { backgroundColor: page }]}>
      <MessageList
        key={aroundId}
        chat={chat.data}
        aroundId={aroundId}
        onReopen={setAroundId}
        onReply={setReplyTo}
      />
      <ChannelBanner chat={chat.data} />
      <Composer
        chatId={chatId}
        replyTo={replyTo}
        onReplyCleared={() => setReplyTo(undefined)}
        actions={actions}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
