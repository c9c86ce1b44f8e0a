import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useCalendar } from '@marceloterreiro/flash-calendar';
import dayjs from 'dayjs';

import Text from '@app/components/Text';
import { useFormat } from '@app/hooks/useFormat';
import { RADIUS, usePalette } from '@app/theme';

import type { DayLimits } from '../DayLimits';
import DayCell, { CELL_HEIGHT } from './DayCell';
import MonthBar from './MonthBar';

interface Props extends DayLimits {
  from: string | undefined;
  to?: string;
  onPick(day: string): void;
}

export default function Calendar({ from, to, min, max, onPick }: Props) {
  const { i18n } = useTranslation();
  const { card } = usePalette();
  const today = useFormat().today();
  const [wanted, setWanted] = useState(to ?? from ?? today);
  const shown = min && wanted < min ? min : max && wanted > max ? max : wanted;
  const { weeksList, weekDaysList } = useCalendar({
    calendarMonthId: shown,
    calendarMinDateId: min,
    calendarMaxDateId: max,
    calendarActiveDateRanges: [{ startId: from, endId: to }],
    calendarFirstDayOfWeek: 'monday',
    getCalendarDayFormat: date => String(date.getDate()),
    getCalendarWeekDayFormat: date =>
      dayjs(date).locale(i18n.language).format('dd'),
  });

  return (
    <View style={[styles.card, { backgroundColor: card }]}>
      <MonthBar day={shown} min={min} max={max} onChange={setWanted} />
      <View aria-hidden style={styles.week}>
        {weekDaysList.map(name => (
          <Text key={name} size="caption" ink="secondary" style={styles.name}>
            {name}
          </Text>
        ))}
      </View>
      <View style={styles.weeks}>
        {weeksList.map((week, index) => (
          <View key={index} style={styles.week}>
            {week.map(day => (
              <DayCell
                key={day.id}
                day={day}
                isToday={day.id === today}
                onPick={onPick}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6, borderRadius: RADIUS },
  // Room for the longest month, so that the arrows stay under the finger.
  weeks: { minHeight: 6 * CELL_HEIGHT },
  week: { flexDirection: 'row' },
  name: { flex: 1, paddingVertical: 6, textAlign: 'center' },
});
