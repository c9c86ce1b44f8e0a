import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { mdiUpdate } from '@mdi/js';

import Banner from '@app/components/Banner';
import type { DataState } from '@app/data/DataStore';
import { useDevice } from '@app/device/Device';

/** What the device itself needs: free space, or a reload into a new release. */
export default function DeviceBanners() {
  const { t } = useTranslation();
  const { releases } = useDevice().connection;
  const isStorageFailing = useSelector(
    ({ sync }: DataState) => sync.isStorageFailing,
  );
  const [hasNewer, setHasNewer] = useState(false);
  useEffect(
    () => void releases?.newer.then(() => setHasNewer(true)),
    [releases],
  );
  return (
    <>
      {isStorageFailing && (
        <Banner tone="danger" text={t('sync.storageFailing')} />
      )}
      {hasNewer && (
        <Banner
          tone="accent"
          icon={mdiUpdate}
          title={t('sync.newRelease')}
          text={t('sync.reload')}
          onPress={releases?.reload}
        />
      )}
    </>
  );
}
