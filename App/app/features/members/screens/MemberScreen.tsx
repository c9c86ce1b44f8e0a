import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  mdiAccountOffOutline,
  mdiAccountRemoveOutline,
  mdiLockReset,
} from '@mdi/js';

import { rolesManagedBy } from '@unbolt/data/members/authority';

import Banner from '@app/components/Banner';
import Facts from '@app/components/Facts';
import FailureBanner from '@app/components/FailureBanner';
import Group from '@app/components/Group';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';
import PendingPage from '@app/components/page/PendingPage';
import { usePrompts } from '@app/components/prompts/prompts';
import Row from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useRead } from '@app/data/hooks/useRead';
import { useMember } from '@app/data/session/member';
import { useFormat } from '@app/hooks/useFormat';
import { useRefusal } from '@app/hooks/useRefusal';

export default function MemberScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const me = useMember();
  const { confirm } = usePrompts();
  const { dayOf } = useFormat();
  const { failure, attempt } = useRefusal();
  const isDisabled = !useIsOnline();
  const removal = useCommand('removeMember');
  const reset = useCommand('startPasswordReset');
  const login = useRead('getMemberLogin', { id }).data;
  const read = useRead('getMember', { id });
  const member = read.data;
  if (!member) return <PendingPage read={read} />;

  const { name, role, removedAt } = member;
  const mayManage = !removedAt && rolesManagedBy(me).includes(role);

  const resetPassword = async () => {
    const { id: resetId, expiresAt } = await reset.run({ id });
    navigate('ResetLink', { member, resetId, expiresAt });
  };
  async function remove() {
    const isSure = await confirm({
      title: t('members.remove.title', { name }),
      text: t('members.remove.text'),
      action: t('members.remove.yes'),
      isDestructive: true,
    });
    if (isSure) await removal.run({ id });
  }

  return (
    <Page
      title={name}
      actions={[
        mayManage && {
          label: t('common.edit'),
          isDisabled,
          onPress: () => navigate('MemberEditor', { member }),
        },
      ]}
    >
      <FailureBanner failure={failure} />
      {removedAt ? (
        <Banner
          tone="secondary"
          icon={mdiAccountOffOutline}
          text={t('members.removed', { day: dayOf(removedAt) })}
        />
      ) : null}
      <Columns>
        <Facts
          facts={[
            { label: t('settings.role'), value: t(`auth.roles.${role}`) },
            { label: t('settings.email'), value: login?.email },
            { label: t('settings.phone'), value: login?.phone },
            { label: t('members.since'), value: dayOf(member.createdAt) },
          ]}
        />
        {mayManage && id !== me.id && (
          <Group>
            <Row
              label={t('members.reset.action')}
              icon={mdiLockReset}
              ink="accent"
              isDisabled={isDisabled}
              onPress={() => attempt(resetPassword)}
            />
            <Row
              label={t('members.remove.action')}
              icon={mdiAccountRemoveOutline}
              ink="danger"
              isDisabled={isDisabled}
              onPress={() => attempt(remove)}
            />
          </Group>
        )}
      </Columns>
    </Page>
  );
}
