import { StyleSheet, View } from 'react-native';

import { type Ink, RADIUS, usePalette } from '@app/theme';

import Readout from './Readout';
import Text from './Text';

export interface Figure {
  label: string;
  /** Absent while it loads. */
  value: string | number | undefined;
  detail?: string;
  ink?: Ink;
  detailInk?: Ink;
  onPress?(): void;
}

interface Props {
  figures: Figure[];
  /** As tall as the card beside it. */
  isStretched?: boolean;
}

/** A few large numbers side by side on one card. */
export default function Figures({ figures, isStretched }: Props) {
  const { card } = usePalette();
  return (
    <View
      style={[
        styles.card,
        isStretched && styles.stretched,
        { backgroundColor: card },
      ]}
    >
      {figures.map(({ label, value = '–', detail, onPress, ...inks }) => (
        <Readout
          key={label}
          label={label}
          values={[String(value), detail]}
          onPress={onPress}
          style={styles.figure}
        >
          <Text size="detail" ink="secondary">
            {label}
          </Text>
          <Text size="title" ink={inks.ink}>
            {value}
          </Text>
          {detail ? (
            <Text size="detail" ink={inks.detailInk ?? 'secondary'}>
              {detail}
            </Text>
          ) : null}
        </Readout>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    padding: 6,
    borderRadius: RADIUS,
  },
  stretched: { flexGrow: 1 },
  figure: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 8,
  },
});
