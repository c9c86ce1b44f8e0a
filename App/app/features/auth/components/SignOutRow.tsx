import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { mdiLogout } from '@mdi/js';

import { usePrompts } from '@app/components/prompts/prompts';
import Row from '@app/components/Row';
import type { DataState } from '@app/data/DataStore';
import { useNotices } from '@app/data/hooks/useNotices';
import { useRuntime } from '@app/data/Runtime';
import { selectAllUnsent } from '@app/data/syncStatus';

export default function SignOutRow() {
  const { t } = useTranslation();
  const { confirm } = usePrompts();
  const { client } = useRuntime();
  const { tellFailure } = useNotices();
  const count = useSelector(
    (state: DataState) =>
      selectAllUnsent(state).length + state.sync.messages.length,
  );

  async function signOut() {
    const isSure = await confirm({
      title: t('auth.signOutTitle'),
      text:
        count > 0 ? t('sync.signOutText', { count }) : t('auth.signOutText'),
      action: t('auth.signOut'),
      isDestructive: true,
    });
    if (!isSure) return;
    await client.signOut().catch(tellFailure);
  }

  return (
    <Row
      label={t('auth.signOut')}
      icon={mdiLogout}
      ink="danger"
      onPress={signOut}
    />
  );
}
