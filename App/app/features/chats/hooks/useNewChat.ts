import { useTranslation } from 'react-i18next';

import {
  mdiAccountMultiplePlusOutline,
  mdiAccountOutline,
  mdiPlus,
} from '@mdi/js';

import type { Action } from '@app/components/Action';
import { usePrompts } from '@app/components/prompts/prompts';
import { useIsOnline } from '@app/data/connectivity';
import { useNotices } from '@app/data/hooks/useNotices';
import { useSetter } from '@app/data/hooks/useSetter';
import { useMember } from '@app/data/session/member';
import { useAsk } from '@app/hooks/useAsk';

export function useNewChat(open: (id: string) => void): Action {
  const { t } = useTranslation();
  const { userId } = useMember();
  const { showMenu } = usePrompts();
  const { tellFailure } = useNotices();
  const ask = useAsk();
  const openDirectChat = useSetter('openDirectChat');

  async function writeToColleague() {
    const colleague = await ask('MemberPicker', { exceptUserIds: [userId] });
    if (!colleague) return;
    open((await openDirectChat({ userId: colleague.userId })).id);
  }

  async function makeGroup() {
    const group = await ask('GroupEditor', {});
    if (group) open(group.id);
  }

  return {
    label: t('chats.new'),
    icon: mdiPlus,
    isPrimary: true,
    isDisabled: !useIsOnline(),
    onPress: event =>
      showMenu(event, [
        {
          label: t('chats.newDirect'),
          icon: mdiAccountOutline,
          onPress: () => writeToColleague().catch(tellFailure),
        },
        {
          label: t('chats.newGroup'),
          icon: mdiAccountMultiplePlusOutline,
          onPress: makeGroup,
        },
      ]),
  };
}
