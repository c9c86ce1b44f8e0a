import { useEffect, useEffectEvent } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiClockOutline } from '@mdi/js';

import { dayOf } from '@unbolt/data/days';
import { endsOf, isOpenArrival } from '@unbolt/data/time/shifts';

import EmptyState from '@app/components/EmptyState';
import Group from '@app/components/Group';
import ListGroup from '@app/components/list/ListGroup';
import ListRow from '@app/components/list/ListRow';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';
import Pending from '@app/components/Pending';
import { useList } from '@app/data/hooks/useList';
import { useCan, useMember } from '@app/data/session/member';
import { useMinute } from '@app/features/calendar/hooks/useToday';

import MarkRow from '../components/MarkRow';
import ShiftPanel from '../components/ShiftPanel';
import ShiftSummary from '../components/ShiftSummary';
import TeamAtWork from '../components/TeamAtWork';

const HISTORY_PAGE = 12;

export default function TimeScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { userId, timeZone } = useMember();
  const now = useMinute();
  const isManager = useCan('time.manage');
  const shifts = useList('listShifts', { userId, limit: HISTORY_PAGE });

  const open = shifts.data?.find(({ status }) => status === 'open');
  const { arrival } = endsOf(open?.marks ?? []);
  // A shift runs out without any change being announced.
  const ranOutBy = arrival && !isOpenArrival(arrival, now) && now;
  const askAgain = useEffectEvent(shifts.retry);
  useEffect(() => {
    if (ranOutBy) askAgain();
  }, [ranOutBy]);

  const today = dayOf(now, timeZone);
  const todaysMarks = [...(shifts.data ?? [])]
    .reverse()
    .flatMap(shift =>
      shift.marks
        .filter(({ at }) => dayOf(at, timeZone) === today)
        .map(mark => <MarkRow key={mark.id} mark={mark} shift={shift} />),
    );

  return (
    <Page title={t('time.title')}>
      {shifts.data ? (
        <Columns>
          <>
            <ShiftPanel arrival={arrival} now={now} />
            <Group caption={t('common.today')}>{todaysMarks}</Group>
            {isManager && <TeamAtWork now={now} />}
          </>
          {shifts.data.length === 0 ? (
            <EmptyState
              icon={mdiClockOutline}
              title={t('time.noShifts')}
              hint={t('time.noShiftsHint')}
            />
          ) : (
            <ListGroup
              caption={t('time.history')}
              list={shifts}
              renderRow={shift => (
                <ListRow
                  key={shift.id}
                  row={shift}
                  summary={ShiftSummary}
                  onOpen={({ id }) => navigate('Shift', { id })}
                />
              )}
            />
          )}
        </Columns>
      ) : (
        <Pending read={shifts} />
      )}
    </Page>
  );
}
