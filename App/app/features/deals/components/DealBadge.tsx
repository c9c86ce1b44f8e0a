import { useTranslation } from 'react-i18next';

import type { Deal } from '@unbolt/data/deals/schema';
import { isOverdue } from '@unbolt/data/deals/steps';

import Badge from '@app/components/Badge';

const tones = {
  draft: 'secondary',
  reserved: 'waiting',
  paid: 'accent',
  issued: 'good',
  refunded: 'secondary',
  archived: 'secondary',
  overdue: 'danger',
  refundDue: 'danger',
} as const;

function stateOf(deal: Deal) {
  if (deal.archived) return 'archived';
  if (isOverdue(deal, new Date())) return 'overdue';
  return deal.refundDue > 0 ? 'refundDue' : deal.status;
}

export default function DealBadge({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const state = stateOf(deal);
  return <Badge tone={tones[state]} label={t(`deals.status.${state}`)} />;
}
