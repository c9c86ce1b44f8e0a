import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiForumOutline } from '@mdi/js';

import type { ChatRow } from '@unbolt/data/chats/schema';
import { newId } from '@unbolt/data/records/record';

import Chips from '@app/components/Chips';
import RowList from '@app/components/list/RowList';
import Sheet from '@app/components/page/Sheet';
import { usePrompts } from '@app/components/prompts/prompts';
import SearchField from '@app/components/SearchField';
import Touchable from '@app/components/Touchable';
import { useCommand } from '@app/data/hooks/useCommand';
import { useList } from '@app/data/hooks/useList';
import { useNotices } from '@app/data/hooks/useNotices';
import { useCan } from '@app/data/session/member';
import ChatSummary from '@app/features/chats/components/ChatSummary';
import { useChatTitle } from '@app/features/chats/hooks/useChatTitle';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { useSearchText } from '@app/hooks/useSearchText';
import type { Routes } from '@app/routes';

export default function ForwardScreen({ id }: Routes['Forward']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = usePrompts();
  const { tell, tellFailure } = useNotices();
  const titleOf = useChatTitle();
  const isDesk = useIsDesk();
  const hasTeam = useCan('chats.work');
  const hasBoth = useCan('customers.work') && hasTeam;
  const [isTeam, setIsTeam] = useState(hasTeam);
  const [q, searchField] = useSearchText();
  const filter = { q: q || undefined };
  const team = useList('listChats', isTeam ? filter : null);
  const customers = useList('listCustomerChats', isTeam ? null : filter);
  const forwarding = useCommand('forwardMessage');
  const [newMessageId] = useState(() => newId());

  async function forwardTo(chat: ChatRow) {
    const name = titleOf(chat);
    const isSure =
      chat.kind === 'team' ||
      (await confirm({
        title: t('messages.forwardOutTitle', { name }),
        text: t('messages.forwardOutText'),
        action: t('messages.forward'),
      }));
    if (!isSure) return;
    await forwarding.run({ id, chatId: chat.id, newMessageId });
    if (navigation.isFocused()) navigation.goBack();
    tell(t('messages.forwarded', { name }));
  }

  const chips = [true, false].map(ofTeam => ({
    label: t(ofTeam ? 'messages.team' : 'customers.title'),
    isChecked: ofTeam === isTeam,
    onPress: () => setIsTeam(ofTeam),
  }));

  return (
    <Sheet title={t('messages.forwardTo')} size="list">
      <RowList
        list={isTeam ? team : customers}
        keyOf={chat => chat.id}
        renderRow={chat => (
          <Touchable
            isDisabled={forwarding.isRunning}
            onPress={() => forwardTo(chat).catch(tellFailure)}
          >
            <ChatSummary chat={chat} />
          </Touchable>
        )}
        empty={{
          icon: mdiForumOutline,
          title: t(q ? 'search.nothing' : 'chats.empty'),
        }}
        header={
          <>
            <SearchField
              autoFocus={isDesk}
              placeholder={t('chats.searchByName')}
              {...searchField}
            />
            {hasBoth && <Chips chips={chips} />}
          </>
        }
        style={styles.rows}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { paddingTop: 12 } });
