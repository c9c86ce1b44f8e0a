import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiChartBar } from '@mdi/js';

import type { Reply } from '@unbolt/data/api';
import { type Period, periodBefore } from '@unbolt/data/cash/period';

import EmptyState from '@app/components/EmptyState';
import ChoiceField from '@app/components/form/ChoiceField';
import Group from '@app/components/Group';
import Pending from '@app/components/Pending';
import { optionsOf } from '@app/components/prompts/useChoiceMenu';
import { type Read, useRead } from '@app/data/hooks/useRead';
import { useFormat } from '@app/hooks/useFormat';

import { useDrillDown } from '../hooks/useDrillDown';
import { type Step, steps } from '../spans';
import RevenueChart from './RevenueChart';
import SalesFigures from './SalesFigures';

interface Props {
  period: Period;
  sales: Read<Reply<'getSalesFigures'>>;
}

const LONGEST_MONTH = 31;

export default function RevenueBlock({ period, sales }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const before = periodBefore(period);
  const earlier = useRead('getSalesFigures', before).data;
  const onPress = useDrillDown().toDeals(period);
  const [longStep, setLongStep] = useState<Step>('day');
  const { data } = sales;
  const days = data?.days ?? [];
  const hasSales = days.some(day => day.revenue !== 0 || day.parts !== 0);
  const isLong = days.length > LONGEST_MONTH;
  const step = isLong ? longStep : 'day';

  return (
    <Group
      caption={t('analytics.sales')}
      footer={
        earlier && earlier.revenue > 0
          ? t('analytics.comparedWith', {
              period: format.period(before),
              amount: format.money(earlier.revenue),
            })
          : undefined
      }
    >
      <SalesFigures sales={data} earlier={earlier} onPress={onPress} />
      {!data && <Pending read={sales} />}
      {data && !hasSales && (
        <EmptyState
          icon={mdiChartBar}
          title={t('analytics.noSales')}
          hint={t('analytics.noSalesHint')}
        />
      )}
      {hasSales && days.length > 1 && (
        <RevenueChart
          key={`${period.from} ${period.to} ${step}`}
          days={days}
          step={step}
        />
      )}
      {hasSales && isLong && (
        <ChoiceField
          label={t('analytics.step')}
          options={optionsOf(steps, each => t(`analytics.steps.${each}`))}
          value={step}
          onChange={setLongStep}
        />
      )}
    </Group>
  );
}
