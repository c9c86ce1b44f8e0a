import { useTranslation } from 'react-i18next';

import { api } from '@unbolt/data/api';

import Group from '@app/components/Group';
import { useUncached } from '@app/data/hooks/useUncached';
import { useForm } from '@app/hooks/useForm';

import Doorway from '../components/Doorway';
import DoorwayButtons from '../components/DoorwayButtons';
import PasswordField from '../components/PasswordField';
import ServerNotice from '../components/ServerNotice';
import ShutDoor from '../components/ShutDoor';
import type { Door } from '../Door';
import { useDoor } from '../hooks/useDoor';

const schema = api.resetPassword.input.omit({ secret: true });

export default function ResetPasswordScreen(door: Door) {
  const { t } = useTranslation();
  const { knock, enter } = useDoor(door);
  const read = useUncached(() => knock('openPasswordReset', {}));
  const login = read.data?.login ?? '';
  const form = useForm({
    schema,
    initial: { newPassword: '' },
    onSubmit: values =>
      enter(async () => {
        await knock('resetPassword', values);
        return { login, password: values.newPassword };
      }),
  });
  if (!read.data)
    return <ShutDoor purpose="reset" read={read} onLeave={door.leave} />;

  return (
    <Doorway
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.hint', { login })}
    >
      <Group>
        <PasswordField
          isNew
          label={t('auth.newPassword')}
          onSubmitEditing={form.submit}
          {...form.field('newPassword')}
        />
      </Group>
      <ServerNotice serverUrl={door.serverUrl} />
      <DoorwayButtons
        form={form}
        label={t('auth.reset.action')}
        other={{ label: t('common.cancel'), onPress: door.leave }}
      />
    </Doorway>
  );
}
