import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListGroup from '@app/components/list/ListGroup';
import Touchable from '@app/components/Touchable';
import { useList } from '@app/data/hooks/useList';
import { useCan } from '@app/data/session/member';

import DeliverySummary from './DeliverySummary';

/** A customer's latest deliveries. With none, or without the right, it shows nothing. */
export default function CustomerDeliveries({
  customerId,
}: {
  customerId: string;
}) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const query = useCan('deliveries.work') ? { customerId, limit: 5 } : null;
  return (
    <ListGroup
      caption={t('deliveries.title')}
      list={useList('listDeliveries', query)}
      renderRow={row => (
        <Touchable
          key={row.id}
          onPress={() => navigate('Delivery', { id: row.id })}
        >
          <DeliverySummary row={row} on="customer" />
        </Touchable>
      )}
    />
  );
}
