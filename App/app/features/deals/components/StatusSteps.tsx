import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiCheckCircle, mdiCircleOutline, mdiRadioboxMarked } from '@mdi/js';

import { dayOf } from '@unbolt/data/days';
import { type Deal, dealStatuses } from '@unbolt/data/deals/schema';

import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import { useMember } from '@app/data/session/member';
import { useFormat } from '@app/hooks/useFormat';
import { useIsLargeText } from '@app/hooks/useIsLargeText';
import { RADIUS, usePalette } from '@app/theme';

const MARK_SIZE = 24;
const marks = {
  done: { path: mdiCheckCircle, ink: 'good' },
  current: { path: mdiRadioboxMarked, ink: 'accent' },
  ahead: { path: mdiCircleOutline, ink: 'secondary' },
} as const;

export default function StatusSteps({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const { card, good, hairline } = usePalette();
  const isLargeText = useIsLargeText();
  const { timeZone } = useMember();
  const format = useFormat();
  const statuses =
    deal.status === 'refunded'
      ? deal.history.map(step => step.status)
      : dealStatuses.filter(status => status !== 'refunded');

  // The timeline has the year, for which five steps leave no room.
  function when(at: string) {
    const day = dayOf(at, timeZone);
    return day === format.today()
      ? format.time(at)
      : format.dayAs(day, 'D MMM');
  }

  return (
    <View
      role="group"
      accessible
      aria-label={t('deals.statusIs', {
        status: t(`deals.status.${deal.status}`),
      })}
      style={[styles.steps, { backgroundColor: card }]}
    >
      {statuses.map((status, index) => {
        const taken = deal.history.find(step => step.status === status);
        const isLast = status === deal.status;
        const mark = isLast && status !== 'issued' ? 'current' : 'done';
        return (
          <View key={status} style={[styles.step, isLargeText && styles.half]}>
            {index > 0 && !isLargeText && (
              <View
                style={[
                  styles.link,
                  { backgroundColor: taken ? good : hairline },
                ]}
              />
            )}
            <Icon size={MARK_SIZE} {...marks[taken ? mark : 'ahead']} />
            <Text
              size="detail"
              ink={taken ? 'text' : 'secondary'}
              weight={isLast ? 'semibold' : undefined}
              style={styles.words}
            >
              {t(`deals.status.${status}`)}
            </Text>
            {taken && (
              <Text size="tiny" ink="secondary" style={styles.words}>
                {when(taken.at)}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 12,
    paddingHorizontal: 4,
    paddingVertical: 12,
    borderRadius: RADIUS,
  },
  step: { flex: 1, alignItems: 'center', gap: 1 },
  // From the mark before to this one.
  link: {
    position: 'absolute',
    top: MARK_SIZE / 2 - 1,
    left: '-50%',
    right: '50%',
    height: 2,
    marginHorizontal: MARK_SIZE / 2 + 2,
    borderRadius: 1,
  },
  half: { minWidth: '45%' },
  words: { textAlign: 'center' },
});
