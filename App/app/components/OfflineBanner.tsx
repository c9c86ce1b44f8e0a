import { useTranslation } from 'react-i18next';

import { mdiCloudOffOutline } from '@mdi/js';

import { useIsOnline } from '@app/data/connectivity';

import Banner from './Banner';

export default function OfflineBanner() {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Banner
      tone="waiting"
      icon={mdiCloudOffOutline}
      title={t('sync.noConnection')}
    />
  );
}
