import { useTranslation } from 'react-i18next';

import type { Delivery } from '@unbolt/data/deliveries/schema';

import Summary from '@app/components/list/Summary';

import { deliveryTitle } from '../deliveryTitle';
import DeliveryBadge from './DeliveryBadge';

interface Props {
  row: Delivery;
  /** The card that it is listed on, which need not be named again. */
  on?: 'deal' | 'customer';
}

export default function DeliverySummary({ row: delivery, on }: Props) {
  const { t } = useTranslation();
  const [title = '', ...details] = [
    !on && deliveryTitle(delivery, t),
    on === 'customer' && t('deals.numbered', { number: delivery.dealNumber }),
    delivery.carrier || t('deliveries.noCarrier'),
    delivery.address,
  ].flatMap(word => word || []);
  return (
    <Summary
      title={title}
      detail={details.join(' · ')}
      codes={delivery.tracking}
      badges={<DeliveryBadge status={delivery.status} />}
    />
  );
}
