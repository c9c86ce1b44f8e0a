import { useTranslation } from 'react-i18next';

import TextField, { type FieldLook } from '@app/components/form/TextField';
import type { Binding } from '@app/hooks/useForm';

export default function LoginField(
  field: Partial<FieldLook> & Binding<string>,
) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.login')}
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
}
