import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { loginOf } from '@unbolt/data/auth/schema';

import SegmentedField from '@app/components/form/SegmentedField';
import Group from '@app/components/Group';
import { useUncached } from '@app/data/hooks/useUncached';
import { selectSession } from '@app/data/session/slice';
import Doorway from '@app/features/auth/components/Doorway';
import ServerNotice from '@app/features/auth/components/ServerNotice';
import ShutDoor from '@app/features/auth/components/ShutDoor';
import type { Door } from '@app/features/auth/Door';
import { useDoor } from '@app/features/auth/hooks/useDoor';

import NewAccountForm from '../components/NewAccountForm';
import OwnAccountForm from '../components/OwnAccountForm';

export default function JoinScreen(door: Door) {
  const { t } = useTranslation();
  const { account } = useSelector(selectSession);
  const [hasAccount, setHasAccount] = useState(Boolean(account));
  const { knock } = useDoor(door);
  const read = useUncached(() => knock('openInvitation', {}));
  if (!read.data)
    return <ShutDoor purpose="join" read={read} onLeave={door.leave} />;

  const { companyName, makerName, role, name } = read.data;
  return (
    <Doorway
      title={companyName}
      subtitle={t('members.join.hint', {
        name: makerName,
        role: t(`auth.roles.${role}`),
      })}
    >
      <ServerNotice serverUrl={door.serverUrl} />
      <Group>
        <SegmentedField
          label={t('members.join.account')}
          options={[
            { value: false, label: t('members.join.newAccount') },
            { value: true, label: t('members.join.ownAccount') },
          ]}
          value={hasAccount}
          onChange={setHasAccount}
        />
      </Group>
      {hasAccount ? (
        <OwnAccountForm
          door={door}
          login={account ? loginOf(account.user) : ''}
        />
      ) : (
        <NewAccountForm door={door} name={name} />
      )}
    </Doorway>
  );
}
