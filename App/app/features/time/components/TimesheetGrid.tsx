import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { TimesheetRow } from '@unbolt/data/time/schema';

import Group from '@app/components/Group';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { useFormat } from '@app/hooks/useFormat';
import { GUTTER, usePalette } from '@app/theme';

import { useTimeWords } from '../hooks/useTimeWords';
import DayWorked from './DayWorked';

interface Props {
  days: string[];
  rows: TimesheetRow[];
  onOpen(userId: string, day?: string): void;
}

/** People down, days across. */
export default function TimesheetGrid({ days, rows, onOpen }: Props) {
  const { t } = useTranslation();
  const { hairline: borderColor } = usePalette();
  const { dayAs, today } = useFormat();
  const words = useTimeWords();
  return (
    <Group footer={t('time.legend')}>
      <ScrollView horizontal contentContainerStyle={styles.fill}>
        <View role="table" style={styles.fill}>
          <View role="row" style={styles.row}>
            <View role="columnheader" style={[styles.person, styles.padded]}>
              <Text size="detail" ink="secondary" weight="semibold">
                {t('time.member')}
              </Text>
            </View>
            {days.map(day => (
              <View
                key={day}
                role="columnheader"
                style={[styles.day, styles.date, { borderColor }]}
              >
                <Text
                  size="detail"
                  weight="semibold"
                  ink={day === today() ? 'accent' : 'text'}
                >
                  {dayAs(day, 'D')}
                </Text>
                <Text size="tiny" ink="secondary">
                  {dayAs(day, 'dd')}
                </Text>
              </View>
            ))}
          </View>
          {rows.map(row => (
            <View
              key={row.id}
              role="row"
              style={[styles.row, styles.ruled, { borderColor }]}
            >
              <View role="rowheader" style={styles.person}>
                <Touchable style={styles.padded} onPress={() => onOpen(row.id)}>
                  <Text numberOfLines={1}>{row.name}</Text>
                  <Text size="detail" ink="secondary" numberOfLines={1}>
                    {row.minutes > 0 && (
                      <Text size="detail" weight="semibold">
                        {`${words.duration(row.minutes)} · `}
                      </Text>
                    )}
                    {t('time.days', { count: row.daysWorked })}
                  </Text>
                </Touchable>
              </View>
              {days.map(day => {
                const worked = row.days.find(each => each.day === day);
                return (
                  <View
                    key={day}
                    role="cell"
                    style={[styles.day, { borderColor }]}
                  >
                    {worked && (
                      <DayWorked
                        {...worked}
                        onPress={() => onOpen(row.id, day)}
                      />
                    )}
                  </View>
                );
              })}
            </View>
          ))}
        </View>
      </ScrollView>
    </Group>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  person: { width: 196, justifyContent: 'center' },
  padded: { paddingLeft: GUTTER, paddingRight: 6, paddingVertical: 8 },
  day: { flexGrow: 1, width: 30, borderLeftWidth: StyleSheet.hairlineWidth },
  date: { alignItems: 'center', paddingVertical: 6 },
});
