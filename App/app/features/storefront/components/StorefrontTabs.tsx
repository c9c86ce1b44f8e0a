import { useTranslation } from 'react-i18next';

import ScreenTabs from '@app/components/page/ScreenTabs';

import { useNewRequests } from '../hooks/useNewRequests';

export const tabs = ['offers', 'requests', 'orders'] as const;

export default function StorefrontTabs({
  current,
}: {
  current: (typeof tabs)[number];
}) {
  const { t } = useTranslation();
  const waiting = useNewRequests();
  return (
    <ScreenTabs
      current={current}
      tabs={tabs.map(tab => ({
        tab,
        label: t(`storefront.tabs.${tab}`),
        count: tab === 'requests' ? waiting : undefined,
      }))}
    />
  );
}
