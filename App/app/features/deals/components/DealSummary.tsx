import { useTranslation } from 'react-i18next';

import type { Deal } from '@unbolt/data/deals/schema';

import Summary from '@app/components/list/Summary';
import { useFormat } from '@app/hooks/useFormat';

import { partNames } from '../partNames';
import DealBadge from './DealBadge';

export default function DealSummary({ row: deal }: { row: Deal }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Summary
      title={t('deals.withCustomer', {
        number: deal.number,
        name: deal.customerName ?? t('deals.walkIn'),
      })}
      detail={[format.moment(deal.createdAt), partNames(deal.lines)]
        .filter(Boolean)
        .join(' · ')}
      amount={format.money(deal.total)}
      badges={<DealBadge deal={deal} />}
      isGreyed={deal.archived}
    />
  );
}
