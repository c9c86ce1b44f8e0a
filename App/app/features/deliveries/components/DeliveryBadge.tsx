import { useTranslation } from 'react-i18next';

import type { DeliveryStatus } from '@unbolt/data/deliveries/schema';

import Badge from '@app/components/Badge';

const tones = {
  preparing: 'waiting',
  shipped: 'accent',
  in_transit: 'accent',
  arrived: 'accent',
  delivered: 'good',
  returned: 'danger',
  cancelled: 'secondary',
} as const;

export default function DeliveryBadge({ status }: { status: DeliveryStatus }) {
  const { t } = useTranslation();
  return (
    <Badge tone={tones[status]} label={t(`deliveries.status.${status}`)} />
  );
}
