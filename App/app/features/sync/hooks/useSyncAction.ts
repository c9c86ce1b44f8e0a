import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  mdiCloudAlertOutline,
  mdiCloudCheckOutline,
  mdiCloudDownloadOutline,
  mdiCloudOffOutline,
  mdiCloudUploadOutline,
} from '@mdi/js';

import type { Action } from '@app/components/Action';
import type { DataState } from '@app/data/DataStore';
import { selectAllUnsent } from '@app/data/syncStatus';

function selectIcon({ sync, connectivity }: DataState): string {
  const unsent = selectAllUnsent({ sync });
  if (sync.isStorageFailing || unsent.some(entry => entry.refusal)) {
    return mdiCloudAlertOutline;
  }
  if (!connectivity.isOnline) return mdiCloudOffOutline;
  if (unsent.length > 0) return mdiCloudUploadOutline;
  return sync.totalItems ? mdiCloudDownloadOutline : mdiCloudCheckOutline;
}

/** Opens the Sync screen. Its icon says how things stand. */
export function useSyncAction(): Action {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('sync.title'),
    icon: useSelector(selectIcon),
    onPress: () => navigation.navigate('Sync'),
  };
}
