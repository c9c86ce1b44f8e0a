import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  blankCall,
  type Call,
  callDirections,
  type CallFields,
  callFields,
  outcomeFor,
} from '@unbolt/data/calls/schema';

import FormSheet from '@app/components/form/FormSheet';
import PickerField from '@app/components/form/PickerField';
import SegmentedField from '@app/components/form/SegmentedField';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import { optionsOf } from '@app/components/prompts/useChoiceMenu';
import { useMember } from '@app/data/session/member';
import { useCustomer } from '@app/features/customers/hooks/useCustomer';
import { useMemberNames } from '@app/features/members/hooks/useMemberNames';
import { useEditor } from '@app/hooks/useEditor';

import { useCallLinks } from '../hooks/useCallLinks';
import CallSubject from './CallSubject';
import CallTimeField from './CallTimeField';

interface Props {
  title: string;
  call: Call | undefined;
  preset?: Partial<CallFields>;
  onSaved(call: Call): void;
}

export default function CallForm({ title, call, preset, onSaved }: Props) {
  const { t } = useTranslation();
  const { userId } = useMember();
  const [at] = useState(() => new Date().toISOString());
  const form = useEditor<'saveCall', CallFields>('saveCall', {
    fields: callFields,
    record: call,
    blank: { ...blankCall, at, answeredBy: userId },
    preset,
    onSaved,
  });
  const { values } = form;
  const { direction, customerId, answeredBy } = values;
  const links = useCallLinks(values, form.change);
  const customer = useCustomer(customerId);
  const nameOf = useMemberNames();
  const outcome = outcomeFor(direction, values.outcome);

  return (
    <FormSheet title={title} form={form} needsConnection>
      {!call?.channelId && (
        <Group>
          <SegmentedField
            label={t('calls.fields.direction')}
            options={optionsOf(callDirections, way => t(`calls.marks.${way}`))}
            {...form.field('direction')}
          />
          <SegmentedField
            label={t('calls.fields.outcome')}
            options={optionsOf(
              ['answered', outcomeFor(direction, 'missed')] as const,
              each => t(`calls.marks.${each}`),
            )}
            {...form.field('outcome')}
            value={outcome}
          />
          <TextField
            label={t('calls.fields.phone')}
            inputMode="tel"
            autoFocus={!call && !preset}
            {...form.field('phone')}
          />
        </Group>
      )}
      <Group>
        <PickerField
          label={t('calls.fields.customerId')}
          value={customerId && (customer?.name ?? '')}
          onPress={links.pickCustomer}
        />
        {outcome !== 'missed' && (
          <PickerField
            label={t(`calls.by.${direction}`)}
            value={answeredBy && nameOf(answeredBy)}
            onPress={links.pickEmployee}
          />
        )}
      </Group>
      <CallSubject call={values} links={links} />
      <Group>
        <TextField
          multiline
          label={t('calls.fields.note')}
          {...form.field('note')}
        />
      </Group>
      {!call?.channelId && <CallTimeField {...form.field('at')} />}
    </FormSheet>
  );
}
