import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiCalendarMonthOutline, mdiClipboardCheckOutline } from '@mdi/js';

import { addDays } from '@unbolt/data/days';
import { MAX_PAGE } from '@unbolt/data/route';
import { endsOf, isOpenArrival } from '@unbolt/data/time/shifts';

import CountBadge from '@app/components/CountBadge';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useList } from '@app/data/hooks/useList';
import { useRead } from '@app/data/hooks/useRead';
import { useMember } from '@app/data/session/member';
import Avatar from '@app/features/members/components/Avatar';
import { useFormat } from '@app/hooks/useFormat';

import { useTimeWords } from '../hooks/useTimeWords';

/** For a manager: the way to others' shifts, and who is on one now. */
export default function TeamAtWork({ now }: { now: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { userId } = useMember();
  const words = useTimeWords();
  const toReview = useRead('countShiftsToReview', {}).data;
  // A night shift began yesterday.
  const from = addDays(useFormat().today(), -1);
  const shifts = useList('listShifts', { from, limit: MAX_PAGE }).data;

  return (
    <>
      <Group caption={t('common.groups.team')}>
        <Row
          icon={mdiClipboardCheckOutline}
          label={t('time.review')}
          mark={<CountBadge count={toReview?.count} />}
          onPress={() => navigate('TimeReview')}
        />
        <Row
          icon={mdiCalendarMonthOutline}
          label={t('time.timesheet')}
          onPress={() => navigate('Timesheet')}
        />
      </Group>
      <Group caption={t('time.atWork')}>
        {shifts?.map(({ id, status, marks, userName }) => {
          const { arrival } = endsOf(marks);
          return (
            status === 'open' &&
            arrival &&
            arrival.userId !== userId &&
            isOpenArrival(arrival, now) && (
              <Row
                key={id}
                leading={<Avatar name={userName} />}
                label={userName}
                detail={words.since(arrival, now)}
                onPress={() => navigate('Shift', { id })}
              />
            )
          );
        })}
      </Group>
    </>
  );
}
