import { useTranslation } from 'react-i18next';

import {
  mdiAccountMinusOutline,
  mdiAccountPlusOutline,
  mdiPencilOutline,
} from '@mdi/js';

import { mayRemoveOthers } from '@unbolt/data/chats/access';
import type { Member } from '@unbolt/data/members/schema';

import Group from '@app/components/Group';
import IconButton from '@app/components/IconButton';
import Sheet from '@app/components/page/Sheet';
import SheetBody from '@app/components/page/SheetBody';
import Pending from '@app/components/Pending';
import { usePrompts } from '@app/components/prompts/prompts';
import Row from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import { useNotices } from '@app/data/hooks/useNotices';
import { useRead } from '@app/data/hooks/useRead';
import { useSetter } from '@app/data/hooks/useSetter';
import { useMember } from '@app/data/session/member';
import Avatar from '@app/features/members/components/Avatar';
import { useAsk } from '@app/hooks/useAsk';
import type { Routes } from '@app/routes';

import { useMembersOf } from '../hooks/useMembersOf';

export default function GroupScreen({ id }: Routes['Group']) {
  const { t } = useTranslation();
  const me = useMember();
  const ask = useAsk();
  const { confirm } = usePrompts();
  const { tellFailure } = useNotices();
  const read = useRead('getChat', { id });
  const group = read.data;
  const members = useMembersOf(group);
  const isDisabled = !useIsOnline();
  const changeMembers = useSetter('changeGroupMembers');

  async function add() {
    const added = await ask('MemberPicker', { exceptUserIds: group?.userIds });
    if (added) await changeMembers({ id, addUserIds: [added.userId] });
  }

  async function remove({ name, userId }: Member) {
    const isSure = await confirm({
      title: t('chats.removeTitle', { name }),
      text: t('chats.removeText'),
      action: t('chats.remove'),
      isDestructive: true,
    });
    if (isSure) await changeMembers({ id, removeUserIds: [userId] });
  }

  const renderMember = (member: Member) => (
    <Row
      key={member.id}
      leading={<Avatar name={member.name} />}
      label={member.name}
      detail={t(`auth.roles.${member.role}`)}
      value={member.userId === me.userId ? t('chats.you') : undefined}
      trailing={
        group &&
        mayRemoveOthers(me, group) &&
        member.userId !== me.userId && (
          <IconButton
            icon={mdiAccountMinusOutline}
            ink="danger"
            isDisabled={isDisabled}
            label={t('chats.removeNamed', { name: member.name })}
            onPress={() => remove(member).catch(tellFailure)}
          />
        )
      }
    />
  );

  return (
    <Sheet
      title={group?.title ?? t('chats.group')}
      exitLabel={t('common.close')}
    >
      {group ? (
        <SheetBody>
          <Group>
            <Row
              label={t('chats.rename')}
              icon={mdiPencilOutline}
              ink="accent"
              isDisabled={isDisabled}
              onPress={() => ask('GroupEditor', { id })}
            />
            <Row
              label={t('chats.addMember')}
              icon={mdiAccountPlusOutline}
              ink="accent"
              isDisabled={isDisabled}
              onPress={() => add().catch(tellFailure)}
            />
          </Group>
          <Group caption={t('chats.members')}>
            {members?.map(renderMember)}
          </Group>
        </SheetBody>
      ) : (
        <Pending read={read} />
      )}
    </Sheet>
  );
}
