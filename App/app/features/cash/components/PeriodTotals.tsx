import { useTranslation } from 'react-i18next';

import type { CashTotals } from '@unbolt/data/cash/routes';

import Figures from '@app/components/Figures';
import { useFormat } from '@app/hooks/useFormat';

import type { EntryFilter } from '../entryFilter';

interface Props {
  totals: CashTotals | undefined;
  onFilter(patch: EntryFilter): void;
}

export default function PeriodTotals({ totals, onFilter }: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <Figures
      isStretched
      figures={[
        {
          label: t('cash.directions.in'),
          value: totals && money(totals.income),
          ink: 'good',
          onPress: () => onFilter({ direction: 'in' }),
        },
        {
          label: t('cash.directions.out'),
          value: totals && money(totals.expense),
          onPress: () => onFilter({ direction: 'out' }),
        },
        {
          label: t('cash.balance'),
          value: totals && money(totals.balance),
          ink: totals && totals.balance < 0 ? 'danger' : 'text',
          onPress: () => onFilter({ direction: undefined }),
        },
      ]}
    />
  );
}
