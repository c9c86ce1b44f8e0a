import { useTranslation } from 'react-i18next';

import { mdiLanDisconnect } from '@mdi/js';

import Banner from '@app/components/Banner';

import { isLoopback } from '../serverAddress';

/** Beside an address that is meant for another device. */
export default function LoopbackBanner({ serverUrl }: { serverUrl: string }) {
  const { t } = useTranslation();
  return isLoopback(serverUrl) ? (
    <Banner tone="waiting" icon={mdiLanDisconnect} text={t('auth.loopback')} />
  ) : null;
}
