import type { TFunction } from 'i18next';

import type { Delivery } from '@unbolt/data/deliveries/schema';

export const deliveryTitle = (delivery: Delivery, t: TFunction) =>
  t('deals.withCustomer', {
    number: delivery.dealNumber,
    name: delivery.customerName ?? t('deals.walkIn'),
  });
