import { useTranslation } from 'react-i18next';

import {
  blankCustomer,
  type Customer,
  type CustomerFields,
  customerFields,
} from '@unbolt/data/customers/schema';

import FormSheet from '@app/components/form/FormSheet';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import { useEditor } from '@app/hooks/useEditor';

interface Props {
  title: string;
  customer: Customer | undefined;
  preset: Partial<CustomerFields>;
  onSaved(customer: Customer): void;
}

export default function CustomerForm({
  title,
  customer,
  preset,
  onSaved,
}: Props) {
  const { t } = useTranslation();
  const form = useEditor('saveCustomer', {
    fields: customerFields,
    record: customer,
    blank: blankCustomer,
    preset,
    onSaved,
  });
  const field = (name: keyof typeof customerFields) => ({
    label: t(`customers.fields.${name}`),
    ...form.field(name),
  });

  return (
    <FormSheet title={title} form={form} needsConnection>
      <Group>
        <TextField
          autoFocus={!customer}
          autoCapitalize="words"
          {...field('name')}
        />
        <TextField inputMode="tel" {...field('phone')} />
        <TextField
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...field('email')}
        />
      </Group>
      <Group>
        <TextField {...field('car')} />
        <TextField multiline {...field('note')} />
      </Group>
    </FormSheet>
  );
}
