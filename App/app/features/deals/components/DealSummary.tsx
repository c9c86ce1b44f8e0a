import { useTranslation } from 'react-i18next';

import type { Deal } from '@unbolt/data/deals/schema';

import Summary from '@app/components/list/Summary';
import { useFormat } from '@app/hooks/useFormat';

import { partNames } from '../partNames';
import DealBadge from './DealBadge';

interface Props {
  row: Deal;
  /** Among one customer's deals, their name is left out. */
  isCustomerKnown?: boolean;
}

export default function DealSummary({ row: deal, isCustomerKnown }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Summary
      title={t(isCustomerKnown ? 'deals.numbered' : 'deals.withCustomer', {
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
