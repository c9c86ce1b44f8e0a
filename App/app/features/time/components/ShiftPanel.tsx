import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiCrosshairsGps, mdiLogin, mdiLogout } from '@mdi/js';

import type { MarkType, TimeMark } from '@unbolt/data/time/schema';

import Badge from '@app/components/Badge';
import Button from '@app/components/Button';
import FailureBanner from '@app/components/FailureBanner';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import Text from '@app/components/Text';
import { useIsOnline } from '@app/data/connectivity';
import { useIsNew } from '@app/hooks/doubleTap';
import { useFormat } from '@app/hooks/useFormat';
import { GUTTER } from '@app/theme';

import { useMarking } from '../hooks/useMarking';
import { useTimeWords } from '../hooks/useTimeWords';
import NoLocation from './NoLocation';
import NoWorkSite from './NoWorkSite';

interface Props {
  /** Of the shift that is open. */
  arrival: TimeMark | undefined;
  now: string;
}

export default function ShiftPanel({ arrival, now }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useTimeWords();
  const isOnline = useIsOnline();
  const isHeld = useIsNew(arrival?.id);
  const { run, running, whereabouts, barrier, failure } = useMarking();
  const { nearest, doubt } = whereabouts ?? {};
  const [next, other] = arrival
    ? (['out', 'in'] as const)
    : (['in', 'out'] as const);

  const marking = (type: MarkType) => ({
    isBusy: running === type,
    isHeld: isHeld || Boolean(running),
    isDisabled: !isOnline,
    onPress: () => run(type),
  });
  const hint = arrival ? words.since(arrival, now) : t('time.offShiftHint');

  return (
    <>
      <Group footer={isOnline ? undefined : t('time.needsConnection')}>
        <View style={styles.status}>
          <View>
            <Text
              role="heading"
              aria-level={2}
              size="title"
              ink={arrival ? 'good' : 'text'}
            >
              {t(arrival ? 'time.statuses.open' : 'time.offShift')}
            </Text>
            <Text ink="secondary">{hint}</Text>
          </View>
          <Button
            isPrimary
            label={t(`time.mark.${next}`)}
            icon={next === 'in' ? mdiLogin : mdiLogout}
            style={styles.button}
            {...marking(next)}
          />
          {arrival?.day !== format.today() && (
            <Button
              isPlain
              label={t(`time.markAnyway.${other}`)}
              style={styles.other}
              {...marking(other)}
            />
          )}
        </View>
        <Row
          icon={mdiCrosshairsGps}
          ink={nearest ? 'text' : 'accent'}
          label={
            nearest
              ? words.distanceFrom(nearest.name, nearest.distanceM)
              : t(running ? 'time.locating' : 'time.checkDistance')
          }
          mark={
            nearest && (
              <Badge
                tone={doubt ? 'waiting' : 'good'}
                label={t(doubt ? 'time.offsite' : 'time.onSite')}
              />
            )
          }
          isDisabled={running === 'check'}
          onPress={() => run('check')}
        />
      </Group>
      <NoLocation why={barrier} />
      <NoWorkSite hasBlocked={failure?.code === 'no_work_site'} />
      {failure?.code !== 'no_work_site' && <FailureBanner failure={failure} />}
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: 14, padding: GUTTER },
  button: { minHeight: 56 },
  other: { marginVertical: -10 },
});
