import { useContext } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { mdiCloudAlertOutline, mdiCloudOffOutline } from '@mdi/js';

import { useIsOnline } from '@app/data/connectivity';
import { selectAllUnsent, selectRemarks } from '@app/data/syncStatus';

import Banner from './Banner';
import { ExitContext } from './page/exit';

/** Says that the server is away, or has refused an edit or changed it, and leads to the details. */
export default function OfflineBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isBesideList = useContext(ExitContext)?.kind === 'close';
  const isOnline = useIsOnline();
  const unsent = useSelector(selectAllUnsent);
  const remarks = useSelector(selectRemarks);
  const refused = unsent.filter(entry => entry.refusal).length;
  const remarked = isOnline ? remarks.length : 0;
  const isQuiet = isOnline && !refused && !remarked;
  if (isQuiet || isBesideList || route.name === 'Sync') return null;

  const count = refused || remarked || unsent.length;
  const news = refused ? 'refused' : remarked ? 'remarked' : 'queued';
  return (
    <Banner
      tone={refused ? 'danger' : 'waiting'}
      icon={isOnline ? mdiCloudAlertOutline : mdiCloudOffOutline}
      title={isOnline ? undefined : t('sync.noConnection')}
      text={count ? t(`sync.${news}`, { count }) : undefined}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
