import { useTranslation } from 'react-i18next';

import { mdiCheckAll } from '@mdi/js';

import Group from '@app/components/Group';
import { usePrompts } from '@app/components/prompts/prompts';
import Row from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import { useNotices } from '@app/data/hooks/useNotices';
import { useSetter } from '@app/data/hooks/useSetter';

export default function MarkAllRead() {
  const { t } = useTranslation();
  const { confirm } = usePrompts();
  const { tellFailure } = useNotices();
  const isOnline = useIsOnline();
  const markRead = useSetter('markInboxRead');

  async function markAll() {
    const isSure = await confirm({
      title: t('inbox.markAllTitle'),
      text: t('inbox.markAllText'),
      action: t('inbox.markAllAction'),
    });
    if (isSure) await markRead({}).catch(tellFailure);
  }

  return (
    <Group>
      <Row
        label={t('inbox.markAll')}
        icon={mdiCheckAll}
        ink="accent"
        isDisabled={!isOnline}
        onPress={markAll}
      />
    </Group>
  );
}
