import { useTranslation } from 'react-i18next';

import type { OrderRow } from '@unbolt/data/storefront/schema';

import Summary from '@app/components/list/Summary';
import { useFormat } from '@app/hooks/useFormat';

import KitBadge from './KitBadge';

export default function OrderSummary({ row: order }: { row: OrderRow }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <Summary
      title={order.title}
      detail={t('deals.withCustomer', {
        number: order.dealNumber,
        name: order.customerName ?? t('deals.walkIn'),
      })}
      amount={money(order.total)}
      badges={<KitBadge state={order.status} />}
    />
  );
}
