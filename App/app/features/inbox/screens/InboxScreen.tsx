import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiInboxOutline } from '@mdi/js';
import useLatestCallback from 'use-latest-callback';

import { type ChatRow, customerChatKinds } from '@unbolt/data/chats/schema';

import Chips from '@app/components/Chips';
import ListRow from '@app/components/list/ListRow';
import RowList from '@app/components/list/RowList';
import { useWindowTitle } from '@app/components/page/exit';
import PageBar from '@app/components/page/PageBar';
import PageHead from '@app/components/page/PageHead';
import { usePrompts } from '@app/components/prompts/prompts';
import {
  optionsOf,
  useChoiceMenu,
} from '@app/components/prompts/useChoiceMenu';
import SearchField from '@app/components/SearchField';
import { useList } from '@app/data/hooks/useList';
import { useCan } from '@app/data/session/member';
import { useRowUpkeep } from '@app/features/chats/hooks/useRowUpkeep';
import type { TabProps } from '@app/features/customers/TabProps';
import ThreadSplit from '@app/features/messages/components/ThreadSplit';
import { openPane } from '@app/hooks/useDetailPane';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { useLinkedSearch } from '@app/hooks/useLinkedSearch';
import { usePalette } from '@app/theme';

import ConversationSummary from '../components/ConversationSummary';
import MarkAllRead from '../components/MarkAllRead';
import { useChatChange } from '../hooks/useChatChange';
import ConversationScreen from './ConversationScreen';

const RowSummary = ({ row }: { row: ChatRow }) => (
  <ConversationSummary chat={row} />
);

export default function InboxScreen({ tabs, deal, ...params }: TabProps) {
  const { t } = useTranslation();
  const { dispatch, navigate } = useNavigation();
  const { page } = usePalette();
  const { showMenu } = usePrompts();
  const { filterChip } = useChoiceMenu();
  const { pinOf } = useChatChange();
  const isDesk = useIsDesk();
  const canConnect = useCan('channels.manage');
  const [q, searchField] = useLinkedSearch(params.q);
  const open = isDesk ? params.open : undefined;
  const kind = customerChatKinds.find(each => each === params.channel);
  const unread = params.only === 'unread' || undefined;
  const list = useList('listCustomerChats', { q, kind, unread });
  useRowUpkeep(
    'listCustomerChats',
    { q, kind, unread },
    chat => !q && (kind ? chat.kind === kind : chat.kind !== 'team'),
  );
  const title = t('inbox.title');
  useWindowTitle(title);

  const show = (shown: TabProps) => dispatch(CommonActions.setParams(shown));
  const openChat = useLatestCallback(({ id }: ChatRow) =>
    isDesk
      ? dispatch(openPane({ open: id, deal: undefined }))
      : navigate('Conversation', { id }),
  );
  const openMenu = useLatestCallback(
    (event: GestureResponderEvent, chat: ChatRow) =>
      showMenu(event, [pinOf(chat)]),
  );

  const chips = [
    {
      label: t('inbox.unread'),
      isChecked: unread,
      onPress: () => show({ only: unread ? undefined : 'unread' }),
    },
    filterChip(t('inbox.channel'), {
      options: optionsOf(customerChatKinds, each => t(`inbox.kinds.${each}`)),
      value: kind,
      onChange: channel => show({ channel }),
    }),
  ];

  function whyEmpty() {
    if (q || kind)
      return { title: t('search.nothing'), hint: t('inbox.nothingHint') };
    if (unread) return { title: t('inbox.allRead') };
    const connect = {
      label: t('inbox.connect'),
      onPress: () => navigate('Channels'),
    };
    return {
      title: t('inbox.empty'),
      hint: t('inbox.emptyHint'),
      actions: [canConnect && connect],
    };
  }

  return (
    <ThreadSplit
      thread={open && <ConversationScreen key={open} id={open} deal={deal} />}
      empty={{ icon: mdiInboxOutline, title: t('inbox.choose') }}
      onClose={() => show({ open: deal && open, deal: undefined })}
    >
      <View style={[styles.page, { backgroundColor: page }]}>
        {!isDesk && <PageBar title={title} />}
        <RowList
          list={list}
          keyOf={chat => chat.id}
          style={isDesk && styles.onDesk}
          empty={{ icon: mdiInboxOutline, ...whyEmpty() }}
          header={
            <>
              <PageHead title={title} />
              {tabs}
              <SearchField placeholder={t('inbox.search')} {...searchField} />
              <Chips chips={chips} />
              {unread && !q && !kind && list.data?.[0] && <MarkAllRead />}
            </>
          }
          renderRow={chat => (
            <ListRow
              row={chat}
              summary={RowSummary}
              isOpen={chat.id === open}
              onOpen={openChat}
              onMenu={openMenu}
            />
          )}
        />
      </View>
    </ThreadSplit>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  onDesk: { paddingTop: 12 },
});
