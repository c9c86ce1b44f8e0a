import { useTranslation } from 'react-i18next';

import Group from './Group';
import ProgressRow from './ProgressRow';

export default { component: ProgressRow };

export function Stages() {
  const { t } = useTranslation();
  return (
    <Group>
      <ProgressRow label={t('sync.badges.queued')} />
      <ProgressRow label={t('common.loading')} value="40%" share={0.4} />
      <ProgressRow label={t('sync.nothingWaits')} value="100%" share={1} />
    </Group>
  );
}
