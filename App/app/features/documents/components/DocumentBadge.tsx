import { useTranslation } from 'react-i18next';

import type { StockDocument } from '@unbolt/data/documents/schema';

import Badge from '@app/components/Badge';
import QueuedBadge from '@app/features/sync/components/QueuedBadge';

const tones = {
  draft: 'waiting',
  posted: 'good',
  cancelled: 'secondary',
} as const;

export default function DocumentBadge({
  record: { id, status },
}: {
  record: StockDocument;
}) {
  const { t } = useTranslation();
  return (
    <QueuedBadge id={id}>
      <Badge tone={tones[status]} label={t(`documents.status.${status}`)} />
    </QueuedBadge>
  );
}
