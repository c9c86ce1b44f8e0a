import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiTruckPlusOutline } from '@mdi/js';

import type { Deal } from '@unbolt/data/deals/schema';
import { holdsParts } from '@unbolt/data/deals/steps';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import Touchable from '@app/components/Touchable';
import { useIsOnline } from '@app/data/connectivity';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';

import DeliverySummary from './DeliverySummary';

export default function DealDeliveries({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isOnline = useIsOnline();
  const isAllowed = useCan('deliveries.work');
  const dealId = deal.id;
  const rows = useRead('listDeliveries', isAllowed ? { dealId } : null).data
    ?.data;
  return (
    <Group caption={t('deliveries.one')}>
      {rows?.map(row => (
        <Touchable
          key={row.id}
          onPress={() => navigate('Delivery', { id: row.id })}
        >
          <DeliverySummary row={row} on="deal" />
        </Touchable>
      ))}
      {isAllowed && holdsParts(deal) && (
        <Row
          label={t(
            rows?.length ? 'deliveries.addParcel' : 'deliveries.arrange',
          )}
          icon={mdiTruckPlusOutline}
          ink="accent"
          isDisabled={!isOnline}
          onPress={() => navigate('DeliveryEditor', { dealId })}
        />
      )}
    </Group>
  );
}
