import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { api } from '@unbolt/data/api';

import FormSheet from '@app/components/form/FormSheet';
import Group from '@app/components/Group';
import { useNotices } from '@app/data/hooks/useNotices';
import { useRuntime } from '@app/data/Runtime';
import { useForm } from '@app/hooks/useForm';

import PasswordField from '../components/PasswordField';

export default function ChangePasswordScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client } = useRuntime();
  const { tell } = useNotices();
  const form = useForm({
    schema: api.changePassword.input,
    initial: { currentPassword: '', newPassword: '' },
    async onSubmit(values) {
      await client.request('changePassword', values);
      if (navigation.isFocused()) navigation.goBack();
      tell(t('auth.change.done'));
    },
  });
  return (
    <FormSheet
      title={t('auth.change.title')}
      form={form}
      needsConnection
      isThrowaway
    >
      <Group footer={t('auth.change.hint')}>
        <PasswordField
          label={t('auth.currentPassword')}
          {...form.field('currentPassword')}
        />
        <PasswordField
          isNew
          label={t('auth.newPassword')}
          {...form.field('newPassword')}
        />
      </Group>
    </FormSheet>
  );
}
