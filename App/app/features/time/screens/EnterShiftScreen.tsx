import { useTranslation } from 'react-i18next';

import { newId } from '@unbolt/data/records/record';
import { enteredEnds } from '@unbolt/data/time/missingEnd';
import { shiftTimesSchema } from '@unbolt/data/time/schema';
import { minutesBetween } from '@unbolt/data/time/shifts';

import Facts from '@app/components/Facts';
import FormSheet from '@app/components/form/FormSheet';
import PickerField from '@app/components/form/PickerField';
import Group from '@app/components/Group';
import { useMember } from '@app/data/session/member';
import { useMemberNames } from '@app/features/members/hooks/useMemberNames';
import { useAsk } from '@app/hooks/useAsk';
import { useCommandForm } from '@app/hooks/useCommandForm';
import { useFormat } from '@app/hooks/useFormat';
import type { Routes } from '@app/routes';

import ClockField from '../components/ClockField';
import { useTimeWords } from '../hooks/useTimeWords';

export default function EnterShiftScreen(preset: Routes['EnterShift']) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const format = useFormat();
  const words = useTimeWords();
  const nameOf = useMemberNames();
  const ask = useAsk();
  const form = useCommandForm(
    'enterShift',
    { id: newId() },
    { userId: preset.userId, day: format.today(), arrival: '', leave: '' },
  );
  const { userId, day } = form.values;
  const times = shiftTimesSchema.safeParse(form.values).data;
  const ends = times && enteredEnds(times, timeZone);

  async function pickMember() {
    const member = await ask('MemberPicker', { chosenUserId: userId });
    if (member) form.change({ userId: member.userId });
  }

  async function pickDay() {
    const title = t('time.day');
    const picked = await ask('DayPicker', { title, day, max: format.today() });
    if (picked) form.change({ day: picked });
  }

  return (
    <FormSheet form={form} title={t('time.addShift')} needsConnection>
      <Group>
        <PickerField
          label={t('time.member')}
          value={userId && nameOf(userId)}
          error={form.field('userId').error}
          onPress={pickMember}
        />
        <PickerField
          label={t('time.day')}
          value={words.day(day)}
          onPress={pickDay}
        />
        <ClockField type="in" {...form.field('arrival')} />
        <ClockField type="out" {...form.field('leave')} />
      </Group>
      {ends && (
        <Facts
          facts={[
            { label: t('time.types.out'), value: format.moment(ends.out) },
            {
              label: t('time.worked'),
              value: words.duration(minutesBetween(ends.in, ends.out)),
            },
          ]}
        />
      )}
    </FormSheet>
  );
}
