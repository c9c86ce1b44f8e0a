import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  mdiAccountMultipleOutline,
  mdiBellOffOutline,
  mdiBellOutline,
  mdiFolderOutline,
  mdiLogout,
} from '@mdi/js';

import type { ChatRow } from '@unbolt/data/chats/schema';

import type { Actions } from '@app/components/Action';
import { usePrompts } from '@app/components/prompts/prompts';
import { useIsOnline } from '@app/data/connectivity';
import { useList } from '@app/data/hooks/useList';
import { useNotices } from '@app/data/hooks/useNotices';
import { useSetter } from '@app/data/hooks/useSetter';
import { useMember } from '@app/data/session/member';

import { toggled } from '../toggled';

/** What a chat's row and its own bar both offer. */
export function useChatActions(onLeft: (chat: ChatRow) => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useMember();
  const { confirm } = usePrompts();
  const { tellFailure } = useNotices();
  const folders = useList('listFolders', {}).data ?? [];
  const isDisabled = !useIsOnline();
  const mute = useSetter('muteChat');
  const saveFolder = useSetter('saveFolder');
  const changeMembers = useSetter('changeGroupMembers');

  async function leave(chat: ChatRow) {
    const isSure = await confirm({
      title: t('chats.leaveTitle', { title: chat.title }),
      text: t('chats.leaveText'),
      action: t('chats.leave'),
      isDestructive: true,
    });
    if (!isSure) return;
    await changeMembers({ id: chat.id, removeUserIds: [userId] });
    onLeft(chat);
  }

  const bellOf = ({ id, muted }: ChatRow) => ({
    label: t(muted ? 'chats.unmute' : 'chats.mute'),
    icon: muted ? mdiBellOffOutline : mdiBellOutline,
    isDisabled,
    onPress: () => mute({ chatId: id, muted: !muted }).catch(tellFailure),
  });

  const menuOf = (chat: ChatRow): Actions => [
    chat.circle === 'group' && {
      label: t('chats.aboutGroup'),
      icon: mdiAccountMultipleOutline,
      onPress: () => navigation.navigate('Group', { id: chat.id }),
    },
    ...folders.map(({ id, name, chatIds }) => ({
      label: name,
      icon: mdiFolderOutline,
      isChecked: chatIds.includes(chat.id),
      isDisabled,
      onPress: () =>
        saveFolder({ id, chatIds: toggled(chatIds, chat.id) }).catch(
          tellFailure,
        ),
    })),
    chat.circle === 'group' && {
      label: t('chats.leaveGroup'),
      icon: mdiLogout,
      isDestructive: true,
      isDisabled,
      onPress: () => leave(chat).catch(tellFailure),
    },
  ];

  return { bellOf, menuOf };
}
