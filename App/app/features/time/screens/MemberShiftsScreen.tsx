import { useTranslation } from 'react-i18next';

import { mdiClockOutline } from '@mdi/js';

import { useList } from '@app/data/hooks/useList';
import { useMemberNames } from '@app/features/members/hooks/useMemberNames';
import { useFormat } from '@app/hooks/useFormat';
import type { Routes } from '@app/routes';

import ShiftsPage from '../components/ShiftsPage';
import { useAddShift } from '../hooks/useAddShift';

export default function MemberShiftsScreen({
  userId,
  from,
  to,
  open,
}: Routes['MemberShifts']) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useMemberNames();
  const addShift = useAddShift(userId);
  return (
    <ShiftsPage
      bar={{
        title: nameOf(userId),
        subtitle: format.period({ from, to }),
        actions: [addShift],
      }}
      list={useList('listShifts', { userId, from, to })}
      open={open}
      empty={{ icon: mdiClockOutline, title: t('time.noShiftsThen') }}
    />
  );
}
