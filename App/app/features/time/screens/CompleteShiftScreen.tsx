import { useTranslation } from 'react-i18next';

import { missingEnd } from '@unbolt/data/time/missingEnd';
import { clockTime } from '@unbolt/data/time/schema';
import { minutesBetween } from '@unbolt/data/time/shifts';

import Facts from '@app/components/Facts';
import FormSheet from '@app/components/form/FormSheet';
import Group from '@app/components/Group';
import { useMember } from '@app/data/session/member';
import { useCommandForm } from '@app/hooks/useCommandForm';
import { useFormat } from '@app/hooks/useFormat';
import type { Routes } from '@app/routes';

import ClockField from '../components/ClockField';
import MarkOwnerRow from '../components/MarkOwnerRow';
import { useTimeWords } from '../hooks/useTimeWords';

export default function CompleteShiftScreen({ mark }: Routes['CompleteShift']) {
  const { t } = useTranslation();
  const { timeZone } = useMember();
  const format = useFormat();
  const words = useTimeWords();
  const { id, version } = mark;
  const form = useCommandForm('completeShift', { id, version }, { time: '' });
  const missing = mark.type === 'in' ? 'out' : 'in';
  const time = clockTime.safeParse(form.values.time).data;
  const at = time && missingEnd(mark, time, timeZone);

  return (
    <FormSheet form={form} title={t(`time.timeOf.${missing}`)} needsConnection>
      <Group>
        <MarkOwnerRow mark={mark} />
        <ClockField type={missing} autoFocus {...form.field('time')} />
      </Group>
      {at ? (
        <Facts
          facts={[
            { label: t(`time.types.${missing}`), value: format.moment(at) },
            {
              label: t('time.worked'),
              value: words.duration(Math.abs(minutesBetween(mark.at, at))),
            },
          ]}
        />
      ) : null}
    </FormSheet>
  );
}
