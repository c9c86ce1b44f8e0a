import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ScreenTabs from './ScreenTabs';

export default { component: ScreenTabs };

export function WithACount() {
  const { t } = useTranslation();
  const { tab = 'all' } = (useRoute().params ?? {}) as { tab?: string };
  return (
    <ScreenTabs
      current={tab}
      tabs={[
        { tab: 'all', label: t('common.all') },
        { tab: 'overdue', label: t('deals.filters.overdue'), count: 3 },
      ]}
    />
  );
}
