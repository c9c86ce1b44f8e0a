import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Banner from '@app/components/Banner';
import { useIsOnline } from '@app/data/connectivity';
import { selectSync } from '@app/data/syncStatus';

/** Keeps half a copy from passing for the whole stock. */
export default function PartialCopyBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isCopyComplete } = useSelector(selectSync);
  return (
    !isOnline &&
    isCopyComplete === false && (
      <Banner tone="waiting" text={t('sync.copy.partial')} />
    )
  );
}
