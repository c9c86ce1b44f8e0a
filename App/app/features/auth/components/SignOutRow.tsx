import { useTranslation } from 'react-i18next';

import { mdiLogout } from '@mdi/js';

import { usePrompts } from '@app/components/prompts/prompts';
import Row from '@app/components/Row';
import { useNotices } from '@app/data/hooks/useNotices';
import { useRuntime } from '@app/data/Runtime';

export default function SignOutRow() {
  const { t } = useTranslation();
  const { confirm } = usePrompts();
  const { client } = useRuntime();
  const { tellFailure } = useNotices();

  async function signOut() {
    const isSure = await confirm({
      title: t('auth.signOutTitle'),
      text: t('auth.signOutText'),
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
