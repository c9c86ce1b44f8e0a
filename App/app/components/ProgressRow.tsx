import { StyleSheet, View } from 'react-native';

import { GUTTER, usePalette } from '@app/theme';

import Row, { type RowProps } from './Row';

interface Props extends RowProps {
  /** From 0 to 1. Without it there is no bar. */
  share?: number;
}

export default function ProgressRow({ share, ...row }: Props) {
  const { accent, well } = usePalette();
  const percent = Math.round(100 * Math.min(share || 0, 1));
  return (
    <View>
      <Row {...row} />
      {share !== undefined && (
        <View
          accessible
          role="progressbar"
          aria-label={row.label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.track, { backgroundColor: well }]}
        >
          <View
            style={[
              styles.bar,
              { width: `${percent}%`, backgroundColor: accent },
            ]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginHorizontal: GUTTER, marginBottom: 14, borderRadius: 2 },
  bar: { height: 4, borderRadius: 2 },
});
