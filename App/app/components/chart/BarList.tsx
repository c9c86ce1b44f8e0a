import { StyleSheet, View } from 'react-native';

import { mdiChevronRight } from '@mdi/js';

import { GUTTER, type Tone, usePalette } from '@app/theme';

import Icon from '../Icon';
import Readout from '../Readout';
import Text from '../Text';
import { extentOf } from './scale';

export interface Bar {
  key: string;
  label: string;
  detail?: string;
  /** Sets the bar's length. A negative one runs to the left of zero. */
  amount: number;
  value: string;
  /** Under the value, such as a percentage. */
  note?: string;
  tone?: Tone;
  onPress?(): void;
}

interface Props {
  bars: readonly Bar[];
  /** What a full track stands for, where the bars are its shares. */
  whole?: number;
}

/** Labelled bars on one scale. */
export default function BarList({ bars, whole = 0 }: Props) {
  const palette = usePalette();
  const { low, high } = extentOf([whole, ...bars.map(bar => bar.amount)]);
  const lengthOf = (amount: number) =>
    `${(100 * amount) / (high - low || 1)}%` as const;

  return (
    <View style={styles.list}>
      {bars.map(({ label, detail, amount, value, note, onPress, ...bar }) => (
        <Readout
          key={bar.key}
          label={label}
          values={[value, note, detail]}
          onPress={onPress}
          style={styles.row}
        >
          <View style={styles.body}>
            <View style={styles.line}>
              <Text numberOfLines={2} style={styles.body}>
                {label}
              </Text>
              <Text weight="semibold">{value}</Text>
            </View>
            <View style={[styles.track, { backgroundColor: palette.well }]}>
              <View
                style={[
                  styles.bar,
                  {
                    left: lengthOf(Math.min(amount, 0) - low),
                    width: lengthOf(Math.abs(amount)),
                    backgroundColor:
                      palette[amount < 0 ? 'danger' : (bar.tone ?? 'accent')],
                  },
                ]}
              />
            </View>
            <View style={styles.notes}>
              <Text size="detail" ink="secondary">
                {note}
              </Text>
              <Text size="detail" ink="secondary" style={styles.body}>
                {detail}
              </Text>
            </View>
          </View>
          <View style={styles.chevron}>
            {onPress && <Icon path={mdiChevronRight} size={22} />}
          </View>
        </Readout>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: 4 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: GUTTER,
    paddingRight: 10,
    paddingVertical: 8,
  },
  // Kept when empty, so that all the tracks are of one length.
  chevron: { width: 22 },
  body: { flex: 1 },
  line: { flexDirection: 'row', gap: 12 },
  // The note is read straight after the value that it stands under.
  notes: { flexDirection: 'row-reverse', gap: 12 },
  track: { marginVertical: 4, borderRadius: 4 },
  bar: { height: 8, borderRadius: 4 },
});
