import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiPin } from '@mdi/js';

import type { ChatRow } from '@unbolt/data/chats/schema';

import Badge from '@app/components/Badge';
import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import ChatSummary from '@app/features/chats/components/ChatSummary';

import { useSource } from '../hooks/useSource';

interface Props {
  chat: ChatRow;
  /** There a match must not look certain. */
  isOnCustomer?: boolean;
}

function ConversationSummary({ chat, isOnCustomer }: Props) {
  const { t } = useTranslation();
  const source = useSource(chat);
  return (
    <ChatSummary chat={chat}>
      <Icon path={source.icon} size={15} />
      <Text
        size="detail"
        ink="secondary"
        numberOfLines={1}
        style={styles.source}
      >
        {source.text}
      </Text>
      {isOnCustomer && chat.isUnproven && (
        <Badge tone="waiting" label={t('inbox.unproven')} />
      )}
      {chat.lastMessage?.deliveryFault && (
        <Badge tone="danger" label={t('inbox.notSent')} />
      )}
      {chat.pinned && (
        <View role="img" aria-label={t('inbox.pinned')}>
          <Icon path={mdiPin} size={15} />
        </View>
      )}
    </ChatSummary>
  );
}

export default memo(ConversationSummary);

const styles = StyleSheet.create({ source: { flex: 1 } });
