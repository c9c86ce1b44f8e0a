import { StyleSheet, View } from 'react-native';

import type { CalendarDayMetadata } from '@marceloterreiro/flash-calendar';

import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { useFormat } from '@app/hooks/useFormat';
import { TARGET, usePalette } from '@app/theme';

interface Props {
  day: CalendarDayMetadata;
  /** By the company's clock. The library knows only the device's. */
  isToday: boolean;
  onPick(day: string): void;
}

export const CELL_HEIGHT = TARGET + 2;

export default function DayCell({ day, isToday, onPick }: Props) {
  const { accent, wash } = usePalette();
  const format = useFormat();
  if (day.isDifferentMonth) return <View style={styles.cell} />;

  const isChosen = day.state === 'active';
  const isEnd = day.isStartOfRange || day.isEndOfRange;
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={format.fullDay(day.id)}
        aria-pressed={isChosen}
        isDisabled={day.isDisabled}
        onPress={() => onPick(day.id)}
        style={[
          styles.day,
          isToday && { borderColor: accent },
          isChosen && { backgroundColor: isEnd ? accent : wash.accent },
          day.isDisabled && styles.disabled,
        ]}
      >
        <Text
          ink={isEnd ? 'onAccent' : 'text'}
          weight={isEnd || isToday ? 'bold' : undefined}
        >
          {day.displayLabel}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, padding: 1 },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TARGET,
    borderRadius: 10,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  disabled: { opacity: 0.3 },
});
