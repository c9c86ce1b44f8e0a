import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  mdiChevronDoubleLeft,
  mdiChevronDoubleRight,
  mdiChevronLeft,
  mdiChevronRight,
} from '@mdi/js';
import dayjs from 'dayjs';

import IconButton from '@app/components/IconButton';
import Text from '@app/components/Text';
import { useFormat } from '@app/hooks/useFormat';

import type { DayLimits } from '../DayLimits';

interface Props extends DayLimits {
  /** Any day of the month that is shown. */
  day: string;
  onChange(day: string): void;
}

export default function MonthBar({ day, min, max, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();

  function arrow(months: number, icon: string, label: string) {
    const limit = months < 0 ? min : max;
    return (
      <IconButton
        icon={icon}
        label={label}
        isDisabled={limit !== undefined && dayjs(day).isSame(limit, 'month')}
        onPress={() =>
          onChange(dayjs(day).add(months, 'month').format('YYYY-MM-DD'))
        }
      />
    );
  }

  return (
    <View style={styles.bar}>
      {arrow(-12, mdiChevronDoubleLeft, t('calendar.previousYear'))}
      {arrow(-1, mdiChevronLeft, t('calendar.previousMonth'))}
      <Text weight="semibold" aria-live="polite" style={styles.month}>
        {format.month(day)}
      </Text>
      {arrow(1, mdiChevronRight, t('calendar.nextMonth'))}
      {arrow(12, mdiChevronDoubleRight, t('calendar.nextYear'))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, textAlign: 'center' },
});
