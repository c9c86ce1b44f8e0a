import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiCardAccountDetailsOutline } from '@mdi/js';

import type { ChatRow } from '@unbolt/data/chats/schema';

import IconButton from '@app/components/IconButton';
import { ExitContext, useIsWide } from '@app/components/page/exit';
import ThreadBar from '@app/features/chats/components/ThreadBar';
import DealScreen from '@app/features/deals/screens/DealScreen';
import Thread from '@app/features/messages/components/Thread';
import { useDetailPane } from '@app/hooks/useDetailPane';
import { useIsBroad } from '@app/hooks/useIsBroad';
import type { Routes } from '@app/routes';
import { usePalette } from '@app/theme';

import { useChatChange } from '../hooks/useChatChange';
import { useSelling } from '../hooks/useSelling';
import { useSource } from '../hooks/useSource';
import Details from './Details';
import DetailsSheet from './DetailsSheet';
import PartStrip from './PartStrip';

type Props = Omit<Routes['Conversation'], 'id'> & { chat: ChatRow };

export default function Conversation({ chat, messageId, deal }: Props) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { hairline } = usePalette();
  const { pinOf } = useChatChange();
  const isBroad = useIsBroad();
  const hasColumn = useIsWide() || isBroad;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const source = useSource(chat);
  const pane = useDetailPane('Deal', deal, 'deal');
  const showThread = () => setIsSheetOpen(false);
  const selling = useSelling(chat, {
    showThread,
    openDeal(id) {
      showThread();
      if (hasColumn) pane.open(id);
      else navigate('Deal', { id });
    },
  });
  const item = selling.part.data;
  const openSheet = () => setIsSheetOpen(true);

  const column = pane.id ? (
    <ExitContext
      value={{ kind: 'close', label: t('common.close'), leave: pane.close }}
    >
      <DealScreen key={pane.id} id={pane.id} />
    </ExitContext>
  ) : (
    <ScrollView contentContainerStyle={styles.details}>
      <Details {...selling} />
    </ScrollView>
  );

  return (
    <View style={styles.conversation}>
      <View style={styles.thread}>
        <ThreadBar
          chat={chat}
          detail={source.text}
          foot={
            item && !hasColumn && <PartStrip item={item} onPress={openSheet} />
          }
        >
          <IconButton {...pinOf(chat)} />
          {!hasColumn && (
            <IconButton
              icon={mdiCardAccountDetailsOutline}
              label={t('inbox.details')}
              onPress={openSheet}
            />
          )}
        </ThreadBar>
        <Thread
          key={messageId}
          chatId={chat.id}
          messageId={messageId}
          actions={selling.actions}
        />
      </View>
      {hasColumn && (
        <View
          role="complementary"
          style={[styles.column, { borderColor: hairline }]}
        >
          {column}
        </View>
      )}
      {isSheetOpen && !hasColumn && (
        <DetailsSheet onClose={showThread}>
          <Details {...selling} />
        </DetailsSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  conversation: { flex: 1, flexDirection: 'row' },
  thread: { flex: 1 },
  column: { width: 372, borderLeftWidth: 1 },
  details: { paddingVertical: 12 },
});
