import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { StackActions, useNavigation } from '@react-navigation/native';

import PageBar from '@app/components/page/PageBar';
import { useRead } from '@app/data/hooks/useRead';
import Thread from '@app/features/messages/components/Thread';
import type { Routes } from '@app/routes';

import ChatBar from '../components/ChatBar';

export default function ChatScreen({ id, messageId }: Routes['Chat']) {
  const chat = useRead('getChat', { id }).data;
  const navigation = useNavigation();
  const isCustomers = chat && chat.kind !== 'team';
  useEffect(() => {
    if (!isCustomers) return;
    navigation.dispatch(
      StackActions.replace('Conversation', { id, messageId }),
    );
  }, [navigation, isCustomers, id, messageId]);

  if (isCustomers) return null;
  return (
    <View style={styles.screen}>
      {chat ? <ChatBar chat={chat} /> : <PageBar title="" />}
      <Thread key={messageId} chatId={id} messageId={messageId} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
