import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';

import ColumnChart from '@app/components/chart/ColumnChart';
import IconButton from '@app/components/IconButton';
import Readout from '@app/components/Readout';
import Text from '@app/components/Text';
import { useFormat } from '@app/hooks/useFormat';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { GUTTER } from '@app/theme';

import { useDrillDown } from '../hooks/useDrillDown';
import { type SalesDay, spansOf, type Step } from '../spans';

interface Props {
  days: readonly SalesDay[];
  step: Step;
}

const LONGEST_YEAR = 366;

export default function RevenueChart({ days, step }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const isDesk = useIsDesk();
  const { toDeals } = useDrillDown();
  const spans = useMemo(() => spansOf(days, step), [days, step]);
  const amounts = useMemo(() => spans.map(span => span.revenue), [spans]);
  const bestIndex = amounts.lastIndexOf(Math.max(...amounts));
  const [index = bestIndex, setIndex] = useState<number>();
  const [best, chosen] = [spans[bestIndex], spans[index]];
  if (!best || !chosen) return null;

  const labelPattern =
    step === 'month' || days.length > LONGEST_YEAR ? 'MMM YYYY' : 'D MMM';
  const openDeals = toDeals({ from: chosen.from, to: chosen.to });
  const when = format.period(chosen);
  const revenue = format.money(chosen.revenue);
  const parts = t('analytics.parts', { count: chosen.parts });
  return (
    <>
      <View style={styles.chart}>
        <ColumnChart
          description={t('analytics.revenueChart', {
            when: format.period(best),
            amount: format.money(best.revenue),
          })}
          amounts={amounts}
          labelOf={each =>
            format.dayAs((spans[each] ?? chosen).from, labelPattern)
          }
          height={isDesk ? 240 : 190}
          chosen={index}
          onChoose={setIndex}
          onOpen={openDeals}
        />
      </View>
      <View style={styles.reading}>
        <IconButton
          icon={mdiChevronLeft}
          label={t('analytics.earlier')}
          isDisabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <Readout
          label={revenue}
          values={[when, parts]}
          onPress={openDeals}
          style={styles.value}
        >
          <Text weight="bold" ink={openDeals ? 'accent' : 'text'}>
            {revenue}
          </Text>
          <Text
            size="detail"
            ink="secondary"
            style={styles.when}
          >{`${when} · ${parts}`}</Text>
        </Readout>
        <IconButton
          icon={mdiChevronRight}
          label={t('analytics.later')}
          isDisabled={index === spans.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: 8, paddingLeft: 4, paddingRight: GUTTER },
  reading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
  },
  when: { textAlign: 'center' },
  value: {
    flex: 1,
    maxWidth: 320,
    alignItems: 'center',
    padding: 4,
    borderRadius: 8,
  },
});
