import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  mdiEyeOffOutline,
  mdiEyeOutline,
  mdiInformationOutline,
} from '@mdi/js';
import * as z from 'zod';

import { credentialFields } from '@unbolt/data/auth/schema';

import Banner from '@app/components/Banner';
import Button from '@app/components/Button';
import FailureBanner from '@app/components/FailureBanner';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import IconButton from '@app/components/IconButton';
import type { ApiClient } from '@app/data/ApiClient';
import { useRuntime } from '@app/data/Runtime';
import { selectSession } from '@app/data/session/slice';
import { useForm } from '@app/hooks/useForm';

import Doorway from '../components/Doorway';
import { serverOrigin } from '../serverAddress';

const schema = z.object({
  server: z.string().min(1).refine(serverOrigin),
  ...credentialFields,
});

export default function SignInScreen({ signIn }: Pick<ApiClient, 'signIn'>) {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const { serverUrl: lastServer, expiredLogin } = useSelector(selectSession);
  const fixedServer = device.connection.serverUrl;
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const form = useForm({
    schema,
    initial: {
      server: fixedServer ?? lastServer,
      login: expiredLogin ?? '',
      password: '',
    },
    onSubmit: ({ server, login, password }) =>
      signIn(serverOrigin(server) ?? server, login, password),
  });
  const typedAsIs = {
    autoCapitalize: 'none',
    autoCorrect: false,
    onSubmitEditing: form.submit,
  } as const;

  return (
    <Doorway title="Unbolt" subtitle={t('auth.tagline')}>
      {expiredLogin && !form.failure ? (
        <Banner
          tone="accent"
          icon={mdiInformationOutline}
          text={t('auth.expired')}
        />
      ) : null}
      <Group>
        {!fixedServer && (
          <TextField
            label={t('auth.server')}
            placeholder="yard.example.com"
            inputMode="url"
            {...typedAsIs}
            {...form.field('server')}
          />
        )}
        <TextField
          label={t('auth.login')}
          autoComplete="username"
          {...typedAsIs}
          {...form.field('login')}
        />
        <TextField
          label={t('auth.password')}
          autoComplete="current-password"
          secureTextEntry={!isPasswordShown}
          enterKeyHint="go"
          trailing={
            <View style={styles.eye}>
              <IconButton
                icon={isPasswordShown ? mdiEyeOffOutline : mdiEyeOutline}
                ink="secondary"
                label={t(isPasswordShown ? 'auth.hide' : 'auth.show')}
                onPress={() => setIsPasswordShown(!isPasswordShown)}
              />
            </View>
          }
          {...typedAsIs}
          {...form.field('password')}
        />
      </Group>
      <FailureBanner failure={form.failure} />
      <Button
        isPrimary
        label={t('auth.signIn')}
        isBusy={form.isSubmitting}
        onPress={form.submit}
        style={styles.submit}
      />
    </Doorway>
  );
}

const styles = StyleSheet.create({
  eye: { marginTop: -22, marginRight: -10 },
  submit: { minHeight: 50 },
});
