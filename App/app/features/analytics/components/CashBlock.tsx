import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Period } from '@unbolt/data/cash/period';
import type { CashMethod } from '@unbolt/data/cash/schema';

import Ring from '@app/components/chart/Ring';
import Figures from '@app/components/Figures';
import Group from '@app/components/Group';
import Pending from '@app/components/Pending';
import { useRead } from '@app/data/hooks/useRead';
import { useFormat } from '@app/hooks/useFormat';
import { GUTTER, tints } from '@app/theme';

import { useDrillDown } from '../hooks/useDrillDown';
import { percentText } from '../percent';
import IncomeRow from './IncomeRow';

const colors: Record<CashMethod, string> = {
  cash: tints.green,
  bank: tints.indigo,
  acquiring: tints.orange,
};

export default function CashBlock({ period }: { period: Period }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { toCashBook } = useDrillDown();
  const read = useRead('getCashFigures', period);
  const cash = read.data;
  const toIncome = (method?: CashMethod, deskId?: string) =>
    toCashBook({ ...period, direction: 'in', method, deskId });

  return (
    <Group caption={t('analytics.cash')}>
      {cash ? (
        <View style={styles.whole}>
          <View style={styles.figure}>
            <Figures
              figures={[
                {
                  label: t('cash.directions.in'),
                  value: money(cash.income),
                  detail: t('analytics.payments', { count: cash.payments }),
                  onPress: toIncome(),
                },
              ]}
            />
          </View>
          <Ring
            description={cash.methods
              .map(
                ({ method, share }) =>
                  `${t(`cash.methods.${method}`)} ${percentText(share)}`,
              )
              .join(', ')}
            parts={cash.methods.map(({ method, income }) => ({
              amount: income,
              color: colors[method],
            }))}
          />
        </View>
      ) : (
        <Pending read={read} />
      )}
      {cash?.methods.map(({ method, desks, ...figures }) => (
        <View key={method}>
          <IncomeRow
            label={t(`cash.methods.${method}`)}
            figures={figures}
            color={colors[method]}
            onPress={toIncome(method)}
          />
          {desks.map(desk => (
            <IncomeRow
              key={desk.deskId}
              label={desk.name}
              figures={desk}
              onPress={toIncome(method, desk.deskId)}
            />
          ))}
        </View>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  whole: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: GUTTER,
    paddingVertical: 10,
  },
  figure: { flex: 1 },
});
