import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { api } from '@unbolt/data/api';

import FormSheet from '@app/components/form/FormSheet';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import { useRuntime } from '@app/data/Runtime';
import { useMember } from '@app/data/session/member';
import { useForm } from '@app/hooks/useForm';

export default function ChangeNameScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client } = useRuntime();
  const form = useForm({
    schema: api.changeName.input,
    initial: { name: useMember().name },
    async onSubmit(values) {
      await client.request('changeName', values);
      await client.reloadAccount();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return (
    <FormSheet title={t('auth.yourName')} form={form} needsConnection>
      <Group footer={t('auth.nameHint')}>
        <TextField
          label={t('settings.name')}
          autoComplete="name"
          {...form.field('name')}
        />
      </Group>
    </FormSheet>
  );
}
