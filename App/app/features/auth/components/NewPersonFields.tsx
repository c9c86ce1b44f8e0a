import { useTranslation } from 'react-i18next';

import type * as z from 'zod';

import type { newPersonSchema } from '@unbolt/data/auth/schema';

import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import type { Form } from '@app/hooks/useForm';

import LoginField from './LoginField';
import PasswordField from './PasswordField';

export default function NewPersonFields({
  form,
}: {
  form: Form<z.input<typeof newPersonSchema>>;
}) {
  const { t } = useTranslation();
  return (
    <Group>
      <TextField
        label={t('auth.yourName')}
        autoComplete="name"
        {...form.field('name')}
      />
      <LoginField
        placeholder={t('auth.loginExample')}
        {...form.field('login')}
      />
      <PasswordField
        isNew
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
    </Group>
  );
}
