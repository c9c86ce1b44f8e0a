import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiChevronRight } from '@mdi/js';

import type { IncomeShare } from '@unbolt/data/analytics/routes';

import Icon from '@app/components/Icon';
import Readout from '@app/components/Readout';
import Text from '@app/components/Text';
import { useFormat } from '@app/hooks/useFormat';
import { GUTTER } from '@app/theme';

import { percentText } from '../percent';

interface Props {
  label: string;
  figures: IncomeShare;
  /** A method's colour in the ring. A desk under it has none. */
  color?: string;
  onPress?(): void;
}

export default function IncomeRow({ label, figures, color, onPress }: Props) {
  const { t } = useTranslation();
  const income = useFormat().money(figures.income);
  const share = percentText(figures.share);
  const payments = t('analytics.payments', { count: figures.payments });
  const weight = color ? 'semibold' : undefined;
  return (
    <Readout
      label={label}
      values={[income, share, payments]}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.dot, { backgroundColor: color }]} />
      <View style={styles.start}>
        <View style={styles.line}>
          <Text weight={weight} style={styles.start}>
            {label}
          </Text>
          <Text weight={weight}>{income}</Text>
        </View>
        <View style={styles.notes}>
          <Text size="detail" ink="secondary">
            {share}
          </Text>
          <Text size="detail" ink="secondary" style={styles.start}>
            {payments}
          </Text>
        </View>
      </View>
      {onPress && <Icon path={mdiChevronRight} size={22} />}
    </Readout>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 6,
    paddingLeft: GUTTER,
    paddingRight: 10,
  },
  dot: { width: 12, height: 12, marginRight: 4, borderRadius: 6 },
  start: { flex: 1 },
  line: { flexDirection: 'row', gap: 12 },
  notes: { flexDirection: 'row-reverse', gap: 12 },
});
