import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiDotsHorizontalCircleOutline } from '@mdi/js';

import type { ChatRow } from '@unbolt/data/chats/schema';

import { offered } from '@app/components/Action';
import IconButton from '@app/components/IconButton';
import { ExitContext } from '@app/components/page/exit';
import { usePrompts } from '@app/components/prompts/prompts';

import { useChatActions } from '../hooks/useChatActions';
import { useMembersOf } from '../hooks/useMembersOf';
import ThreadBar from './ThreadBar';

export default function ChatBar({ chat }: { chat: ChatRow }) {
  const { t } = useTranslation();
  const { showMenu } = usePrompts();
  const exit = useContext(ExitContext);
  const { bellOf, menuOf } = useChatActions(() => exit?.leave());
  const count = (useMembersOf(chat) ?? chat.userIds).length;
  const menu = offered(menuOf(chat));
  const details = {
    group: t('chats.memberCount', { count }),
    direct: t('chats.direct'),
    deals: t('chats.everyone'),
  };

  return (
    <ThreadBar chat={chat} detail={chat.circle ? details[chat.circle] : ''}>
      <IconButton {...bellOf(chat)} ink={chat.muted ? 'secondary' : 'accent'} />
      {menu.length > 0 && (
        <IconButton
          icon={mdiDotsHorizontalCircleOutline}
          label={t('common.moreActions')}
          onPress={event => showMenu(event, menu)}
        />
      )}
    </ThreadBar>
  );
}
