import { useTranslation } from 'react-i18next';

import { mdiMapMarkerOffOutline } from '@mdi/js';

import Banner from '@app/components/Banner';
import Button from '@app/components/Button';
import { useNotices } from '@app/data/hooks/useNotices';
import { useDevice } from '@app/device/Device';
import type { LocationBarrier } from '@app/device/Location';

export default function NoLocation({ why }: { why?: LocationBarrier }) {
  const { t } = useTranslation();
  const { openSettings } = useDevice().location;
  const { tellFailure } = useNotices();
  if (!why) return null;
  const reason = why === 'denied' && !openSettings ? 'deniedToSite' : why;
  return (
    <>
      <Banner
        tone="danger"
        icon={mdiMapMarkerOffOutline}
        title={t(`time.noLocation.${reason}.title`)}
        text={t(`time.noLocation.${reason}.hint`)}
      />
      {openSettings && (
        <Button
          label={t('scan.openSettings')}
          onPress={() => openSettings().catch(tellFailure)}
        />
      )}
    </>
  );
}
