import { useTranslation } from 'react-i18next';

import type { CashRow } from '@unbolt/data/cash/schema';

import Badge from '@app/components/Badge';

export default function ReversalBadge({ entry }: { entry: CashRow }) {
  const { t } = useTranslation();
  if (entry.reversesId)
    return <Badge label={t('cash.reversal')} tone="waiting" />;
  return (
    entry.isReversed && <Badge label={t('cash.reversed')} tone="secondary" />
  );
}
