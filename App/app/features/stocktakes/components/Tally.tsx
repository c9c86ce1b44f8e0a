import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { StocktakeReport } from '@unbolt/data/stocktakes/schema';

import Readout from '@app/components/Readout';
import Text from '@app/components/Text';
import { GUTTER, RADIUS, usePalette } from '@app/theme';

import Differences from './Differences';

interface Props {
  report: StocktakeReport;
  /** The shelf's parts have all arrived. */
  isTotalKnown: boolean;
}

/** The running count, to be read at arm's length. */
export default function Tally({ report, isTotalKnown }: Props) {
  const { t } = useTranslation();
  const { card, well, good } = usePalette();
  const found = report.scanned.length;
  const total = found + report.shortages.length;
  const outOf = t('stocktakes.outOf', { total: isTotalKnown ? total : '…' });
  const share = isTotalKnown && total > 0 ? found / total : 0;
  return (
    <Readout
      label={t('stocktakes.found')}
      values={[`${found} ${outOf}`]}
      style={[styles.card, { backgroundColor: card }]}
    >
      <View style={styles.figures}>
        <Text size="title" ink="secondary" style={styles.line}>
          <Text weight="bold" style={[styles.found, styles.line]}>
            {found}
          </Text>{' '}
          {outOf}
        </Text>
        <Differences report={{ ...report, shortages: [] }} />
      </View>
      <View style={[styles.bar, { backgroundColor: well }]}>
        <View
          style={[
            styles.bar,
            { backgroundColor: good, width: `${share * 100}%` },
          ]}
        />
      </View>
    </Readout>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: GUTTER, paddingTop: 6, borderRadius: RADIUS },
  figures: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
  },
  line: { flexShrink: 0, lineHeight: 66 },
  found: { fontSize: 56, fontVariant: ['tabular-nums'] },
  bar: { height: 8, borderRadius: 4 },
});
