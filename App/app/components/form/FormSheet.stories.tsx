import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import * as z from 'zod';

import { requiredText } from '@unbolt/data/fields';

import { reachabilityChanged } from '@app/data/connectivity';
import { RequestError } from '@app/data/Failure';
import { useForm } from '@app/hooks/useForm';

import Group from '../Group';
import FormSheet from './FormSheet';
import TextField from './TextField';

export default { component: FormSheet, parameters: { isScreen: true } };

const schema = z.object({ name: requiredText(80) });

function Editor({ save }: { save(): Promise<unknown> }) {
  const { t } = useTranslation();
  const form = useForm({
    schema,
    initial: { name: 'Harbour Garage' },
    onSubmit: save,
  });
  return (
    <FormSheet needsConnection title={t('customers.edit')} form={form}>
      <Group>
        <TextField label={t('customers.fields.name')} {...form.field('name')} />
      </Group>
    </FormSheet>
  );
}

export function SlowToSave() {
  return <Editor save={() => new Promise(() => {})} />;
}

export function RefusedOnSaving() {
  return (
    <Editor
      save={() => Promise.reject(new RequestError({ code: 'forbidden' }))}
    />
  );
}

export function Offline() {
  const dispatch = useDispatch();
  useEffect(() => void dispatch(reachabilityChanged(false)), [dispatch]);
  return <SlowToSave />;
}
