import { useTranslation } from 'react-i18next';

import { mdiLockOpenVariantOutline, mdiServerOutline } from '@mdi/js';

import Banner from '@app/components/Banner';
import { useDevice } from '@app/device/Device';

import { isEncrypted } from '../serverAddress';

/** Says where a password is about to go. A browser's address bar does that itself. */
export default function ServerNotice({ serverUrl }: { serverUrl: string }) {
  const { t } = useTranslation();
  if (useDevice().connection.serverUrl) return null;
  return isEncrypted(serverUrl) ? (
    <Banner
      tone="accent"
      icon={mdiServerOutline}
      text={t('auth.goesTo', { serverUrl })}
    />
  ) : (
    <Banner
      tone="waiting"
      icon={mdiLockOpenVariantOutline}
      text={t('auth.goesPlainTo', { serverUrl })}
    />
  );
}
