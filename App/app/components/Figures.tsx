import { StyleSheet, View } from 'react-native';

import { type Ink, RADIUS, usePalette } from '@app/theme';

import Text from './Text';
import Touchable from './Touchable';

export interface Figure {
  label: string;
  /** Absent while it loads. */
  value: string | number | undefined;
  ink?: Ink;
  onPress?(): void;
}

/** A few large numbers side by side on one card. */
export default function Figures({ figures }: { figures: Figure[] }) {
  const { card } = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: card }]}>
      {figures.map(({ label, value = '–', ink, onPress }) => {
        const props = {
          'aria-label': `${label}: ${value}`,
          style: styles.figure,
          children: (
            <>
              <Text size="detail" ink="secondary">
                {label}
              </Text>
              <Text size="title" ink={ink}>
                {value}
              </Text>
            </>
          ),
        };
        return onPress ? (
          <Touchable key={label} onPress={onPress} {...props} />
        ) : (
          <View key={label} role="group" accessible {...props} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 6,
    borderRadius: RADIUS,
  },
  figure: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 8,
  },
});
