import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiConsole, mdiLinkVariant, mdiRestart } from '@mdi/js';

import Button from '@app/components/Button';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useUncached } from '@app/data/hooks/useUncached';
import { sendRequest } from '@app/data/http';
import { useDevice } from '@app/device/Device';
import Doorway from '@app/features/auth/components/Doorway';

/** On a server without a company, says where the set-up link is. A phone hears that at sign-in. */
export default function ClaimGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { connection } = useDevice();
  const { serverUrl } = connection;
  const { data, retry } = useUncached(async () =>
    serverUrl
      ? sendRequest(connection, 'getSetup', {}, { serverUrl })
      : undefined,
  );
  if (data?.isClaimed !== false) return children;
  return (
    <Doorway
      title={t('setup.unclaimed.title')}
      subtitle={t('setup.unclaimed.hint')}
    >
      <Group>
        <Row icon={mdiConsole} label={t('setup.unclaimed.look')} />
        <Row icon={mdiLinkVariant} label={t('setup.unclaimed.open')} />
        <Row icon={mdiRestart} label={t('setup.unclaimed.lost')} />
      </Group>
      <Button
        isPlain
        label={t('setup.unclaimed.check')}
        onPress={() => retry()}
      />
    </Doorway>
  );
}
