import { useTranslation } from 'react-i18next';

import Chips from '@app/components/Chips';
import Columns from '@app/components/page/Columns';
import MainAndSide from '@app/components/page/MainAndSide';
import Page from '@app/components/page/Page';
import { useRead } from '@app/data/hooks/useRead';
import { usePeriod } from '@app/features/calendar/hooks/usePeriod';
import type { PeriodParams } from '@app/features/calendar/presets';
import { useFormat } from '@app/hooks/useFormat';
import { useIsBroad } from '@app/hooks/useIsBroad';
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
  const isBroad = useIsBroad();
  const { period, choices, menuChip } = usePeriod(params, 'last30Days');
  const sales = useRead('getSalesFigures', period);

  const revenue = <RevenueBlock period={period} sales={sales} />;
  const takings = (
    <>
      <CashBlock period={period} />
      <ClerksBlock period={period} sales={sales.data} />
    </>
  );
  return (
    <Page title={t('analytics.title')} subtitle={format.period(period)}>
      <Chips chips={isDesk ? choices : [menuChip]} />
      {isBroad ? (
        <MainAndSide>
          <>
            {revenue}
            <Columns>
              <StockBlock />
              <PaybackBlock />
            </Columns>
          </>
          {takings}
        </MainAndSide>
      ) : (
        <>
          {revenue}
          <Columns>
            {takings}
            <>
              <StockBlock />
              <PaybackBlock />
            </>
          </Columns>
        </>
      )}
    </Page>
  );
}
