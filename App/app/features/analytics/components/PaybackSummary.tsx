import type { Payback } from '@unbolt/data/analytics/routes';

import Badge from '@app/components/Badge';
import Summary from '@app/components/list/Summary';

import { usePaybackWords } from '../hooks/usePaybackWords';

export default function PaybackSummary({ row }: { row: Payback }) {
  const { percent, ink, ...words } = usePaybackWords()(row);
  return <Summary {...words} badges={<Badge label={percent} tone={ink} />} />;
}
