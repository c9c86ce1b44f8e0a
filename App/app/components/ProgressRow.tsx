import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { GUTTER } from '@app/theme';

import Row, { type RowProps } from './Row';

interface Props extends RowProps {
  /** From 0 to 1. Without it there is no bar. */
  share?: number;
}

export default function ProgressRow({ share, ...row }: Props) {
  return (
    <View>
      <Row {...row} />
      {share !== undefined && (
        <View style={styles.bar}>
          <ProgressBar
            aria-label={row.label}
            animatedValue={Math.min(share, 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, marginHorizontal: GUTTER, marginBottom: 14 },
});
