import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { mdiInformationOutline, mdiLockReset, mdiQrcodeScan } from '@mdi/js';
import * as z from 'zod';

import { credentialFields } from '@unbolt/data/auth/schema';

import Banner from '@app/components/Banner';
import Button from '@app/components/Button';
import TextField from '@app/components/form/TextField';
import Group from '@app/components/Group';
import Spinner from '@app/components/Spinner';
import { selectSession } from '@app/data/session/slice';
import { useDevice } from '@app/device/Device';
import { useBackButton } from '@app/hooks/useBackButton';
import { useForm } from '@app/hooks/useForm';

import type { Arrival } from '../arrival';
import Doorway from '../components/Doorway';
import DoorwayButtons from '../components/DoorwayButtons';
import LoginField from '../components/LoginField';
import PasswordField from '../components/PasswordField';
import ServerNotice from '../components/ServerNotice';
import type { SignIn } from '../Door';
import { isEncrypted, mayCarryPasswords, serverOrigin } from '../serverAddress';

const AddressScanner = lazy(() => import('../components/AddressScanner'));

const credentials = z.object(credentialFields);
const withServer = credentials.extend({
  server: z
    .string()
    .min(1)
    .refine(serverOrigin)
    .refine(
      typed => mayCarryPasswords(serverOrigin(typed) ?? ''),
      'needs_https',
    ),
});

interface Props {
  /** The address that a link or a QR code has brought. */
  offeredServer?: string;
  signIn: SignIn;
  onScan(arrival: Arrival): void;
}

export default function SignInScreen({ offeredServer, signIn, onScan }: Props) {
  const { t } = useTranslation();
  const fixedServer = useDevice().connection.serverUrl;
  const session = useSelector(selectSession);
  const expiredLogin = offeredServer ? null : session.expiredLogin;
  const [aside, setAside] = useState<'camera' | 'forgotten'>();
  useBackButton(aside && (() => setAside(undefined)));
  const form = useForm({
    schema: fixedServer ? credentials : withServer,
    initial: {
      server: fixedServer ?? offeredServer ?? session.serverUrl,
      login: expiredLogin ?? '',
      password: '',
    },
    onSubmit: ({ server, ...who }) =>
      signIn(serverOrigin(server) ?? server, who),
  });
  const origin = serverOrigin(form.values.server) ?? '';
  const needsNotice =
    mayCarryPasswords(origin) &&
    (origin === offeredServer || !isEncrypted(origin));

  if (aside === 'camera') {
    return (
      <Doorway title={t('auth.scan.title')} subtitle={t('auth.scan.hint')}>
        <Suspense fallback={<Spinner />}>
          <AddressScanner
            onRead={arrival => {
              setAside(undefined);
              form.change({ server: arrival.serverUrl, password: '' });
              onScan(arrival);
            }}
          />
        </Suspense>
        <Button
          isPlain
          label={t('common.cancel')}
          onPress={() => setAside(undefined)}
        />
      </Doorway>
    );
  }

  return (
    <Doorway title="Unbolt" subtitle={t('auth.tagline')}>
      {expiredLogin && !form.failure ? (
        <Banner
          tone="accent"
          icon={mdiInformationOutline}
          text={t('auth.expired')}
        />
      ) : null}
      {!fixedServer && (
        <Button
          label={t('auth.scan.title')}
          icon={mdiQrcodeScan}
          onPress={() => setAside('camera')}
        />
      )}
      <Group>
        {!fixedServer && (
          <TextField
            label={t('auth.server')}
            placeholder="yard.example.com"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            {...form.field('server')}
          />
        )}
        <LoginField onSubmitEditing={form.submit} {...form.field('login')} />
        <PasswordField
          enterKeyHint="go"
          onSubmitEditing={form.submit}
          {...form.field('password')}
        />
      </Group>
      {needsNotice && <ServerNotice serverUrl={origin} />}
      <DoorwayButtons
        form={form}
        label={t('auth.signIn')}
        other={{
          label: t('auth.forgot'),
          onPress: () => setAside(aside ? undefined : 'forgotten'),
        }}
      />
      {aside && (
        <Banner tone="accent" icon={mdiLockReset} text={t('auth.forgotHint')} />
      )}
    </Doorway>
  );
}
