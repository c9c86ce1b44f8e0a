import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import dayjs from 'dayjs';

import { useFormat } from '@app/hooks/useFormat';

import ColumnChart from './ColumnChart';

export default { component: ColumnChart };

const week = [
  4_850_000, 2_100_000, 0, 6_320_000, -850_000, 3_900_000, 5_400_000,
];

export function AWeekWithARefund() {
  const { t } = useTranslation();
  const { day } = useFormat();
  const [chosen, setChosen] = useState(3);
  return (
    <ColumnChart
      description={t('analytics.revenue')}
      amounts={week}
      labelOf={index =>
        day(
          dayjs()
            .add(index - 6, 'day')
            .format('YYYY-MM-DD'),
        )
      }
      height={220}
      chosen={chosen}
      onChoose={setChosen}
    />
  );
}
