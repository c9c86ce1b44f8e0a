import { useTranslation } from 'react-i18next';

import Badge from '@app/components/Badge';

const tones = {
  published: 'good',
  hidden: 'secondary',
  ordered: 'accent',
  incomplete: 'danger',
  archived: 'secondary',

  new: 'accent',
  accepted: 'good',
  declined: 'secondary',

  released: 'danger',
  reserved: 'waiting',
  paid: 'accent',
  issued: 'good',
  refunded: 'secondary',
  cancelled: 'secondary',
} as const;

/** Of an offer, a request or an order. */
export default function KitBadge({ state }: { state: keyof typeof tones }) {
  const { t } = useTranslation();
  return <Badge tone={tones[state]} label={t(`storefront.states.${state}`)} />;
}
