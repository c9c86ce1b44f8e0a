import { useTranslation } from 'react-i18next';

import { percentOf } from '@unbolt/data/analytics/figures';

import BarList from '@app/components/chart/BarList';
import Figures from '@app/components/Figures';
import Group from '@app/components/Group';
import Pending from '@app/components/Pending';
import { useRead } from '@app/data/hooks/useRead';
import { useFormat } from '@app/hooks/useFormat';

import { useDrillDown } from '../hooks/useDrillDown';
import { percentText } from '../percent';

export default function StockBlock() {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { toStock } = useDrillDown();
  const read = useRead('getStockFigures', {});
  const stock = read.data;
  const bands = stock?.ages.filter(band => band.count > 0) ?? [];
  const onPress = toStock({ inYard: true });

  return (
    <Group caption={t('analytics.stock')}>
      <Figures
        figures={[
          {
            label: t('analytics.atPrice'),
            value: stock && money(stock.value),
            detail: stock && t('analytics.parts', { count: stock.count }),
            onPress,
          },
          {
            label: t('analytics.atCost'),
            value: stock && money(stock.cost),
            onPress,
          },
        ]}
      />
      {!stock && <Pending read={read} />}
      {stock && stock.count > 0 && (
        <BarList
          whole={stock.value}
          bars={bands.map(({ minDays, maxDays, ...band }) => ({
            key: String(minDays),
            label:
              maxDays === null
                ? t('analytics.ageOver', { days: minDays - 1 })
                : t('analytics.age', { minDays, maxDays }),
            detail: t('analytics.parts', { count: band.count }),
            amount: band.value,
            value: money(band.value),
            note: percentText(percentOf(band.value, stock.value)),
            onPress: toStock({
              inYard: true,
              addedFrom: band.addedFrom,
              addedBefore: band.addedBefore,
            }),
          }))}
        />
      )}
    </Group>
  );
}
