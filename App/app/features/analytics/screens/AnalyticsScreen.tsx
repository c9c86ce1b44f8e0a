import { useTranslation } from 'react-i18next';

import Chips from '@app/components/Chips';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';
import { useRead } from '@app/data/hooks/useRead';
import { usePeriod } from '@app/features/calendar/hooks/usePeriod';
import type { PeriodParams } from '@app/features/calendar/presets';
import { useFormat } from '@app/hooks/useFormat';
import { useIsDesk } from '@app/hooks/useIsDesk';

import CashBlock from '../components/CashBlock';
import ClerksBlock from '../components/ClerksBlock';
import PaybackBlock from '../components/PaybackBlock';
import RevenueBlock from '../components/RevenueBlock';
import StockBlock from '../components/StockBlock';

export default function AnalyticsScreen(params: PeriodParams) {
  const { t } = useTranslation();
  const format = useFormat();
  const isDesk = useIsDesk();
  const { period, choices, menuChip } = usePeriod(params, 'last30Days');
  const sales = useRead('getSalesFigures', period);
  return (
    <Page title={t('analytics.title')} subtitle={format.period(period)}>
      <Chips chips={isDesk ? choices : [menuChip]} />
      <RevenueBlock period={period} sales={sales} />
      <Columns>
        <>
          <CashBlock period={period} />
          <ClerksBlock period={period} sales={sales.data} />
        </>
        <>
          <StockBlock />
          <PaybackBlock />
        </>
      </Columns>
    </Page>
  );
}
