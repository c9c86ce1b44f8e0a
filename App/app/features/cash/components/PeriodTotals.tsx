import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { CashTotals } from '@unbolt/data/cash/routes';

import Figures, { type Figure } from '@app/components/Figures';
import Readout from '@app/components/Readout';
import Text from '@app/components/Text';
import { useFormat } from '@app/hooks/useFormat';
import { useIsBroad } from '@app/hooks/useIsBroad';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { GUTTER, RADIUS, TARGET, usePalette } from '@app/theme';

import type { EntryFilter } from '../entryFilter';

interface Props {
  totals: CashTotals | undefined;
  onFilter(patch: EntryFilter): void;
}

export default function PeriodTotals({ totals, onFilter }: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { card, hairline } = usePalette();
  const isDesk = useIsDesk();
  const isBroad = useIsBroad();
  const figures: Figure[] = [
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
  ];
  if (isBroad) return <Figures isStretched figures={figures} />;

  // Three sums do not fit side by side here, so they are set as a subtraction.
  return (
    <View style={[styles.card, { backgroundColor: card }]}>
      {figures.map(({ label, value = '–', ink, onPress }, index) => {
        const isResult = index === figures.length - 1;
        return (
          <Readout
            key={label}
            label={label}
            values={[String(value)]}
            onPress={onPress}
            style={[
              styles.line,
              !isDesk && styles.target,
              isResult && [styles.result, { borderColor: hairline }],
            ]}
          >
            <Text weight={isResult ? 'semibold' : undefined}>{label}</Text>
            <Text size={isResult ? 'title' : 'heading'} ink={ink}>
              {value}
            </Text>
          </Readout>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: RADIUS, overflow: 'hidden' },
  line: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
  },
  target: { minHeight: TARGET },
  result: { borderTopWidth: StyleSheet.hairlineWidth },
});
