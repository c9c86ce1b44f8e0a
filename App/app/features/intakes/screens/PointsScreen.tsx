import { useTranslation } from 'react-i18next';

import { mdiStarCircleOutline } from '@mdi/js';

import { PHOTOS_FOR_BONUS } from '@unbolt/data/intakes/points';
import { sum } from '@unbolt/data/money';

import BarList from '@app/components/chart/BarList';
import Chips from '@app/components/Chips';
import EmptyState from '@app/components/EmptyState';
import Figures from '@app/components/Figures';
import Group from '@app/components/Group';
import { useIsWide } from '@app/components/page/exit';
import Page from '@app/components/page/Page';
import Pending from '@app/components/Pending';
import { useRead } from '@app/data/hooks/useRead';
import { usePeriod } from '@app/features/calendar/hooks/usePeriod';
import type { PeriodParams } from '@app/features/calendar/presets';
import { useFormat } from '@app/hooks/useFormat';

export default function PointsScreen(params: PeriodParams) {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const { period, choices, menuChip } = usePeriod(params, 'thisMonth');
  const read = useRead('listPoints', period);
  const workers = read.data?.data;
  const rule = t('intakes.pointsRule', { photos: PHOTOS_FOR_BONUS });

  return (
    <Page title={t('intakes.points')} subtitle={format.period(period)}>
      <Chips chips={isWide ? choices : [menuChip]} />
      {!workers && <Pending read={read} />}
      {workers?.length === 0 && (
        <EmptyState
          icon={mdiStarCircleOutline}
          title={t('intakes.noPoints')}
          hint={rule}
        />
      )}
      {workers && workers.length > 0 && (
        <>
          <Figures
            figures={[
              {
                label: t('intakes.points'),
                value: sum(workers.map(worker => worker.points)),
              },
              {
                label: t('intakes.parts'),
                value: sum(workers.map(worker => worker.items)),
              },
            ]}
          />
          <Group footer={rule}>
            <BarList
              bars={workers.map(({ userId, name, items, points }) => ({
                key: userId,
                label: name,
                detail: t('items.count', { count: items }),
                amount: points,
                value: t('intakes.pointCount', { count: points }),
              }))}
            />
          </Group>
        </>
      )}
    </Page>
  );
}
