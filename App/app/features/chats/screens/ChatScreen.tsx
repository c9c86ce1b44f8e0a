import { StyleSheet, View } from 'react-native';

import OfflineBanner from '@app/components/OfflineBanner';
import PageBar from '@app/components/page/PageBar';
import { useRead } from '@app/data/hooks/useRead';
import Thread from '@app/features/messages/components/Thread';
import type { Routes } from '@app/routes';

import ChatBar from '../components/ChatBar';

export default function ChatScreen({ id, messageId }: Routes['Chat']) {
  const chat = useRead('getChat', { id }).data;
  return (
    <View style={styles.screen}>
      {chat ? <ChatBar chat={chat} /> : <PageBar title="" />}
      <View style={styles.banner}>
        <OfflineBanner />
      </View>
      <Thread key={messageId} chatId={id} messageId={messageId} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banner: { top: 8, zIndex: 1, paddingHorizontal: 12 },
});
