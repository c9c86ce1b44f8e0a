import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiTrayArrowUp } from '@mdi/js';
import dayjs from 'dayjs';

import { daysOf } from '@unbolt/data/cash/period';
import { day } from '@unbolt/data/fields';
import { sum } from '@unbolt/data/money';

import Banner from '@app/components/Banner';
import Group from '@app/components/Group';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';
import Pending from '@app/components/Pending';
import Row from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import { useRead } from '@app/data/hooks/useRead';
import MonthBar from '@app/features/calendar/components/MonthBar';
import { useToday } from '@app/features/calendar/hooks/useToday';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { useServerFile } from '@app/hooks/useServerFile';

import TimesheetGrid from '../components/TimesheetGrid';
import { useAddShift } from '../hooks/useAddShift';
import { useTimeWords } from '../hooks/useTimeWords';

export default function TimesheetScreen({ month }: { month?: string }) {
  const { t } = useTranslation();
  const { navigate, dispatch } = useNavigation();
  const words = useTimeWords();
  const today = useToday();
  const isDesk = useIsDesk();
  const isOnline = useIsOnline();
  const addShift = useAddShift();
  const file = useServerFile('exportTimesheet');
  const from = day.safeParse(`${month}-01`).data ?? `${today.slice(0, 7)}-01`;
  const period = { from, to: dayjs(from).endOf('month').format('YYYY-MM-DD') };
  const read = useRead('getTimesheet', period);
  const rows = read.data?.rows;
  const toReview = sum(rows?.map(row => row.toReview) ?? []);

  const open = (userId: string, date?: string) =>
    navigate('MemberShifts', {
      userId,
      ...(date ? { from: date, to: date } : period),
    });

  return (
    <Page
      title={t('time.timesheet')}
      actions={[
        addShift,
        {
          label: t('time.export'),
          icon: mdiTrayArrowUp,
          isBusy: file.isFetching,
          isDisabled: !isOnline,
          onPress: () =>
            file.fetchAnd('save', period, `timesheet-${from.slice(0, 7)}.xlsx`),
        },
      ]}
    >
      <Columns>
        <Group>
          <MonthBar
            day={from}
            max={today}
            onChange={next => {
              const shown = (next < today ? next : today).slice(0, 7);
              dispatch(CommonActions.setParams({ month: shown }));
            }}
          />
        </Group>
        {toReview > 0 && (
          <Banner
            tone="waiting"
            text={t('time.unreviewed', { count: toReview })}
            onPress={() => navigate('TimeReview')}
          />
        )}
      </Columns>
      {!rows && <Pending read={read} />}
      {rows && isDesk && (
        <TimesheetGrid days={daysOf(period)} rows={rows} onOpen={open} />
      )}
      {rows && !isDesk && (
        <Group>
          {rows.map(row => (
            <Row
              key={row.id}
              label={row.name}
              detail={t('time.days', { count: row.daysWorked })}
              value={row.minutes > 0 ? words.duration(row.minutes) : '–'}
              onPress={() => open(row.id)}
            />
          ))}
        </Group>
      )}
    </Page>
  );
}
