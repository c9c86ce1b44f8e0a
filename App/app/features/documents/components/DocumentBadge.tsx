import { useTranslation } from 'react-i18next';

import type { DocumentStatus } from '@unbolt/data/documents/schema';

import Badge from '@app/components/Badge';

const tones = {
  draft: 'waiting',
  posted: 'good',
  cancelled: 'secondary',
} as const;

export default function DocumentBadge({ status }: { status: DocumentStatus }) {
  const { t } = useTranslation();
  return <Badge tone={tones[status]} label={t(`documents.status.${status}`)} />;
}
