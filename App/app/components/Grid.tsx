import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const GAP = 12;

interface Props {
  columns: number;
  children: ReactNode;
}

export default function Grid({ columns, children }: Props) {
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(cell => (
          <View
            key={cell.key}
            style={[styles.cell, { width: `${100 / columns}%` }]}
          >
            {cell}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { padding: GAP / 2, gap: GAP },
});
