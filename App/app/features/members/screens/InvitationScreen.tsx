import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiLinkOff, mdiLockOutline } from '@mdi/js';

import { rolesManagedBy } from '@unbolt/data/members/authority';

import Banner from '@app/components/Banner';
import Facts from '@app/components/Facts';
import Group from '@app/components/Group';
import Sheet from '@app/components/page/Sheet';
import SheetBody from '@app/components/page/SheetBody';
import { usePrompts } from '@app/components/prompts/prompts';
import Row from '@app/components/Row';
import { useCommand } from '@app/data/hooks/useCommand';
import { useNotices } from '@app/data/hooks/useNotices';
import { useMember } from '@app/data/session/member';
import { useFormat } from '@app/hooks/useFormat';
import type { Routes } from '@app/routes';

import InvitationForm from '../components/InvitationForm';
import SecretLink from '../components/SecretLink';

export default function InvitationScreen(params: Routes['Invitation']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMember();
  const { confirm } = usePrompts();
  const { tellFailure } = useNotices();
  const { moment } = useFormat();
  const revocation = useCommand('revokeInvitation');
  const [invitation, setInvitation] = useState(params.invitation);
  if (!invitation) return <InvitationForm onMade={setInvitation} />;

  const { id, name, role, makerId, makerName, expiresAt } = invitation;
  async function revoke() {
    const isSure = await confirm({
      title: t('members.revoke.title'),
      text: t('members.revoke.text'),
      action: t('members.revoke.yes'),
      isDestructive: true,
    });
    if (!isSure) return;
    await revocation.run({ id });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Sheet title={t('members.invitation.title')} exitLabel={t('common.close')}>
      <SheetBody>
        {makerId === me.userId ? (
          <SecretLink
            purpose="join"
            id={id}
            hint={t('members.invitation.hint')}
          />
        ) : (
          <Banner
            tone="secondary"
            icon={mdiLockOutline}
            text={t('members.invitation.notYours', { name: makerName })}
          />
        )}
        <Facts
          facts={[
            { label: t('members.invitation.for'), value: name },
            { label: t('settings.role'), value: t(`auth.roles.${role}`) },
            { label: t('members.link.until'), value: moment(expiresAt) },
          ]}
        />
        <Group>
          {rolesManagedBy(me).includes(role) && (
            <Row
              label={t('members.revoke.action')}
              icon={mdiLinkOff}
              ink="danger"
              onPress={() => revoke().catch(tellFailure)}
            />
          )}
        </Group>
      </SheetBody>
    </Sheet>
  );
}
