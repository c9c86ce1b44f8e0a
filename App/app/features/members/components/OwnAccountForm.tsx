import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiShieldKeyOutline } from '@mdi/js';

import { api, type Input } from '@unbolt/data/api';

import Banner from '@app/components/Banner';
import Group from '@app/components/Group';
import DoorwayButtons from '@app/features/auth/components/DoorwayButtons';
import LoginField from '@app/features/auth/components/LoginField';
import PasswordField from '@app/features/auth/components/PasswordField';
import type { Door } from '@app/features/auth/Door';
import { useDoor } from '@app/features/auth/hooks/useDoor';
import { useForm } from '@app/hooks/useForm';

const schema = api.joinWithAccount.input.omit({ secret: true });

export default function OwnAccountForm({
  door,
  login,
}: {
  door: Door;
  login: string;
}) {
  const { t } = useTranslation();
  const { knock, enter } = useDoor(door);
  const [needsNewPassword, setNeedsNewPassword] = useState(false);
  const form = useForm<Omit<Input<'joinWithAccount'>, 'secret'>>({
    schema: needsNewPassword ? schema.required() : schema,
    initial: { login, password: '' },
    onSubmit: values =>
      enter(async () => ({
        ...(await knock('joinWithAccount', values)),
        login: values.login,
        password: values.newPassword ?? values.password,
      })),
  });
  // That refusal is a further step, and no mistake.
  const isAskedForOne = form.failure?.code === 'new_password_needed';
  if (isAskedForOne && !needsNewPassword) setNeedsNewPassword(true);

  return (
    <>
      <Group footer={needsNewPassword ? undefined : t('members.join.forgot')}>
        <LoginField {...form.field('login')} />
        <PasswordField
          onSubmitEditing={form.submit}
          {...form.field('password')}
        />
      </Group>
      {needsNewPassword && (
        <>
          <Banner
            tone="accent"
            icon={mdiShieldKeyOutline}
            text={t('problems.new_password_needed')}
          />
          <Group>
            <PasswordField
              isNew
              label={t('auth.newPassword')}
              onSubmitEditing={form.submit}
              {...form.field('newPassword')}
              value={form.values.newPassword ?? ''}
              {...(isAskedForOne &&
                !form.values.newPassword && { error: undefined })}
            />
          </Group>
        </>
      )}
      <DoorwayButtons
        form={isAskedForOne ? { ...form, failure: undefined } : form}
        label={t('members.join.action')}
        other={{ label: t('common.cancel'), onPress: door.leave }}
      />
    </>
  );
}
