import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { TimesheetRow } from '@unbolt/data/time/schema';

import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { usePalette } from '@app/theme';

import { useTimeWords } from '../hooks/useTimeWords';
import { shiftTones } from '../shiftTones';

type Props = TimesheetRow['days'][number] & { onPress(): void };

/** `time.legend` explains these. */
const signs = {
  open: '•',
  awaiting: '?',
  flagged: '!',
  rejected: '×',
  closed: '',
};

/** A cell of the timesheet. */
export default function DayWorked({ day, minutes, status, onPress }: Props) {
  const { t, i18n } = useTranslation();
  const { wash } = usePalette();
  const words = useTimeWords();
  const tone = status === 'closed' ? undefined : shiftTones[status];
  const hours = (minutes / 60).toLocaleString(i18n.language, {
    maximumFractionDigits: 1,
  });
  return (
    <Touchable
      aria-label={`${words.day(day)}: ${t('time.hours', { hours })}, ${t(`time.statuses.${status}`)}`}
      style={[styles.cell, tone && { backgroundColor: wash[tone] }]}
      onPress={onPress}
    >
      {minutes > 0 && (
        <Text size="tiny" ink={tone}>
          {hours}
        </Text>
      )}
      {tone && (
        <Text size="detail" weight="bold" ink={tone}>
          {signs[status]}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
