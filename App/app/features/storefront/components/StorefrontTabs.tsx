import { useTranslation } from 'react-i18next';

import ScreenTabs from '@app/components/page/ScreenTabs';
import { useCan } from '@app/data/session/member';

import { useNewRequests } from '../hooks/useNewRequests';

export const tabs = ['offers', 'requests', 'orders'] as const;

export default function StorefrontTabs({
  current,
}: {
  current: (typeof tabs)[number];
}) {
  const { t } = useTranslation();
  // An order is opened as its deal.
  const hasDeals = useCan('deals.work');
  const shown = tabs.filter(tab => hasDeals || tab !== 'orders');
  const waiting = useNewRequests();
  return (
    <ScreenTabs
      current={current}
      tabs={shown.map(tab => ({
        tab,
        label: t(`storefront.tabs.${tab}`),
        count: tab === 'requests' ? waiting : undefined,
      }))}
    />
  );
}
