import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiForumOutline } from '@mdi/js';

import ThreadSplit from '@app/features/messages/components/ThreadSplit';
import { openPane } from '@app/hooks/useDetailPane';
import { useIsDesk } from '@app/hooks/useIsDesk';
import type { Routes } from '@app/routes';

import ChatList from '../components/ChatList';
import ChatScreen from './ChatScreen';

type Params = NonNullable<Routes['Chats']>;

export default function ChatsScreen({ open, messageId, folder }: Params) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDesk = useIsDesk();
  const show = (params: Params) =>
    navigation.dispatch(CommonActions.setParams(params));
  const close = () => show({ open: undefined, messageId: undefined });

  return (
    <ThreadSplit
      thread={
        open && (
          <ChatScreen key={open + messageId} id={open} messageId={messageId} />
        )
      }
      empty={{ icon: mdiForumOutline, title: t('chats.choose') }}
      onClose={close}
    >
      <ChatList
        openId={isDesk ? open : undefined}
        folderId={folder}
        onOpen={(id, found) =>
          isDesk
            ? navigation.dispatch(openPane({ open: id, messageId: found }))
            : navigation.navigate('Chat', { id, messageId: found })
        }
        onLeft={({ id }) => id === open && close()}
        onFolder={id => show({ folder: id })}
      />
    </ThreadSplit>
  );
}
