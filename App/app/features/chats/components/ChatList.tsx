import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiForumOutline } from '@mdi/js';
import useLatestCallback from 'use-latest-callback';

import type { ChatRow, MessageHit } from '@unbolt/data/chats/schema';

import Button from '@app/components/Button';
import Caption from '@app/components/Caption';
import ListRow from '@app/components/list/ListRow';
import RowList from '@app/components/list/RowList';
import { useWindowTitle } from '@app/components/page/exit';
import PageBar from '@app/components/page/PageBar';
import PageHead from '@app/components/page/PageHead';
import PageTitle from '@app/components/page/PageTitle';
import { usePrompts } from '@app/components/prompts/prompts';
import SearchField from '@app/components/SearchField';
import Touchable from '@app/components/Touchable';
import { replies } from '@app/data/cache/replies';
import { useList } from '@app/data/hooks/useList';
import { useRuntime } from '@app/data/Runtime';
import { useCan } from '@app/data/session/member';
import InboxRow from '@app/features/inbox/components/InboxRow';
import NotificationsOffer from '@app/features/notifications/components/NotificationsOffer';
import { useAsk } from '@app/hooks/useAsk';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { useSearchText } from '@app/hooks/useSearchText';
import { GUTTER, usePalette } from '@app/theme';

import { useChatActions } from '../hooks/useChatActions';
import { useChatSearch } from '../hooks/useChatSearch';
import { useNewChat } from '../hooks/useNewChat';
import ChatSummary from './ChatSummary';
import FolderChips from './FolderChips';

interface Props {
  openId: string | undefined;
  folderId: string | undefined;
  onOpen(id: string, messageId?: string): void;
  onLeft(chat: ChatRow): void;
  onFolder(id?: string): void;
}

const RowSummary = ({ row }: { row: ChatRow }) => <ChatSummary chat={row} />;

export default function ChatList({ openId, onOpen, ...props }: Props) {
  const { t } = useTranslation();
  const { page } = usePalette();
  const { showMenu } = usePrompts();
  const isDesk = useIsDesk();
  const hasInbox = useCan('customers.work');
  const { store } = useRuntime();
  const ask = useAsk();
  const [q, searchField] = useSearchText();
  const folders = useList('listFolders', {}).data ?? [];
  // It may have been deleted on another device.
  const folderId = folders.find(({ id }) => id === props.folderId)?.id;
  const list = useChatSearch(q, folderId);
  const { bellOf, menuOf } = useChatActions(props.onLeft);
  const newChat = useNewChat(onOpen);
  const title = t('chats.title');
  useWindowTitle(title);

  /** The row knows how far the chat was read on other devices, where its cached card may not. */
  const openChat = useLatestCallback((row: ChatRow) => {
    const card = { name: 'getChat', input: { id: row.id } } as const;
    store.dispatch(replies.util.updateQueryData('read', card, () => row));
    onOpen(row.id);
  });
  const openMenu = useLatestCallback(
    (event: GestureResponderEvent, row: ChatRow) =>
      showMenu(event, [bellOf(row), ...menuOf(row)]),
  );

  const firstHit = list.data?.find(row => 'chat' in row);
  const renderRow = (row: ChatRow | MessageHit) =>
    'chat' in row ? (
      <>
        {row === firstHit && <Caption text={t('chats.foundMessages')} />}
        <Touchable onPress={() => onOpen(row.chatId, row.id)}>
          <ChatSummary chat={row.chat} found={row} />
        </Touchable>
      </>
    ) : (
      <ListRow
        row={row}
        summary={RowSummary}
        isOpen={row.id === openId}
        onOpen={openChat}
        onMenu={openMenu}
      />
    );

  const nothingFound = {
    title: t('search.nothing'),
    hint: t('chats.nothingHint'),
  };
  const emptyFolder = {
    title: t('chats.empty'),
    hint: t('chats.emptyFolderHint'),
    actions: [
      {
        label: t('chats.editFolder'),
        onPress: () => ask('FolderEditor', { id: folderId }),
      },
    ],
  };

  return (
    <View style={[styles.page, { backgroundColor: page }]}>
      {isDesk ? (
        <View style={styles.deskBar}>
          <PageTitle title={title} />
          <Button {...newChat} />
        </View>
      ) : (
        <PageBar title={title} actions={[newChat]} />
      )}
      <RowList
        list={list}
        keyOf={row => row.id}
        renderRow={renderRow}
        empty={{ icon: mdiForumOutline, ...(q ? nothingFound : emptyFolder) }}
        header={
          <>
            <PageHead title={title} />
            <NotificationsOffer />
            <SearchField placeholder={t('chats.search')} {...searchField} />
            {hasInbox && !isDesk && !q && <InboxRow />}
            {!q && (
              <FolderChips
                folders={folders}
                chosenId={folderId}
                onChoose={props.onFolder}
              />
            )}
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  deskBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 68,
    paddingHorizontal: GUTTER,
    paddingTop: 14,
    paddingBottom: 8,
  },
});
