import { useTranslation } from 'react-i18next';

import { beganShift } from '@unbolt/data/time/shifts';

import FormSheet from '@app/components/form/FormSheet';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import { useCommandForm } from '@app/hooks/useCommandForm';
import type { Routes } from '@app/routes';

import MarkOwnerRow from '../components/MarkOwnerRow';

export default function RejectMarkScreen({ mark }: Routes['RejectMark']) {
  const { t } = useTranslation();
  const { id, version } = mark;
  const form = useCommandForm(
    'rejectTimeMark',
    { id, version },
    { reason: '' },
  );
  const isWhole = beganShift(mark);
  return (
    <FormSheet
      form={form}
      title={t(`time.reject.${isWhole ? 'shift' : mark.type}`)}
      submitLabel={t('time.reject.action')}
      needsConnection
    >
      <Group
        footer={t(isWhole ? 'time.reject.shiftHint' : 'time.reject.markHint')}
      >
        <MarkOwnerRow mark={mark} />
        <TextField
          label={t('time.reason')}
          autoFocus
          multiline
          {...form.field('reason')}
        />
      </Group>
    </FormSheet>
  );
}
