import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Company, companySchema } from '@unbolt/data/companies/schema';
import { changedFields } from '@unbolt/data/records/record';

import FormSheet from '@app/components/form/FormSheet';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import { useCommand } from '@app/data/hooks/useCommand';
import { useAnswer } from '@app/hooks/useAsk';
import { useForm } from '@app/hooks/useForm';
import type { settings } from '@app/locales/en/settings';

export default function CompanyForm({ company }: { company: Company }) {
  const { t } = useTranslation();
  const save = useCommand('saveCompany');
  const answer = useAnswer('CompanyDetails');
  const [initial] = useState(company);
  const form = useForm({
    schema: companySchema,
    initial,
    onSubmit: values => save.run(changedFields(initial, values)).then(answer),
  });
  const field = (name: keyof typeof settings.fields) => ({
    label: t(`settings.fields.${name}`),
    ...form.field(name),
  });

  return (
    <FormSheet title={t('settings.details')} form={form} needsConnection>
      <Group>
        <TextField {...field('name')} />
      </Group>
      <Group caption={t('settings.onPapers')}>
        <TextField {...field('legalName')} />
        <TextField {...field('taxId')} />
        <TextField {...field('address')} />
        <TextField inputMode="tel" {...field('phone')} />
        <TextField multiline {...field('bankDetails')} />
        <TextField multiline numberOfLines={6} {...field('warrantyText')} />
      </Group>
    </FormSheet>
  );
}
