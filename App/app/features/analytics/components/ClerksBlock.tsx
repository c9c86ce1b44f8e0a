import { useTranslation } from 'react-i18next';

import { percentOf } from '@unbolt/data/analytics/figures';
import type { Reply } from '@unbolt/data/api';
import type { Period } from '@unbolt/data/cash/period';

import BarList from '@app/components/chart/BarList';
import Group from '@app/components/Group';
import { useFormat } from '@app/hooks/useFormat';

import { useDrillDown } from '../hooks/useDrillDown';
import { percentText } from '../percent';

interface Props {
  period: Period;
  sales: Reply<'getSalesFigures'> | undefined;
}

export default function ClerksBlock({ period, sales }: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { toDeals } = useDrillDown();
  if (!sales?.clerks.length) return null;
  return (
    <Group caption={t('analytics.clerks')}>
      <BarList
        whole={sales.revenue}
        bars={sales.clerks.map(({ clerkId, name, revenue, parts }) => ({
          key: clerkId,
          label: name,
          detail: t('analytics.parts', { count: parts }),
          amount: revenue,
          value: money(revenue),
          note: percentText(percentOf(revenue, sales.revenue)),
          onPress: toDeals({ ...period, clerkId }),
        }))}
      />
    </Group>
  );
}
