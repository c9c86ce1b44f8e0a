import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiMapMarkerQuestionOutline } from '@mdi/js';

import { workSites } from '@unbolt/data/time/whereabouts';

import Banner from '@app/components/Banner';
import { useCan } from '@app/data/session/member';
import { useWarehouses } from '@app/features/warehouses/hooks/useWarehouses';

/** Warns ahead that no arrival can be marked, and takes a manager to where that is mended. */
export default function NoWorkSite({ hasBlocked }: { hasBlocked: boolean }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { all, options } = useWarehouses();
  const canMend = useCan('stock.manage');
  const id = options[0]?.value;
  if (!id || workSites(all).length > 0) return null;
  return (
    <Banner
      tone={hasBlocked ? 'danger' : 'waiting'}
      icon={mdiMapMarkerQuestionOutline}
      text={t('problems.no_work_site')}
      onPress={canMend ? () => navigate('WarehouseEditor', { id }) : undefined}
    />
  );
}
