import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Banner from '@app/components/Banner';
import type { DataState } from '@app/data/DataStore';

function selectLack({ connectivity, sync }: DataState) {
  if (connectivity.isOnline || sync.isCopyComplete !== false) return undefined;
  return sync.isStockTooLarge ? 'onlyViewed' : 'partial';
}

/** Keeps half a copy from passing for the whole stock. */
export default function PartialCopyBanner() {
  const { t } = useTranslation();
  const lack = useSelector(selectLack);
  return lack && <Banner tone="waiting" text={t(`sync.copy.${lack}`)} />;
}
