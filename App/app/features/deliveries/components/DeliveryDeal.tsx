import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Deal } from '@unbolt/data/deals/schema';
import type { Delivery } from '@unbolt/data/deliveries/schema';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import Touchable from '@app/components/Touchable';
import ContactRow from '@app/features/customers/components/ContactRow';
import { useCustomer } from '@app/features/customers/hooks/useCustomer';
import DealSummary from '@app/features/deals/components/DealSummary';

import { deliveryTitle } from '../deliveryTitle';

interface Props {
  delivery: Delivery;
  deal: Deal | undefined;
}

/** What is in the parcel, and whom it is for. */
export default function DeliveryDeal({ delivery, deal }: Props) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const id = delivery.dealId;
  const customer = useCustomer(delivery.customerId);
  const openDeal = () => navigate('Deal', { id });
  return (
    <Group caption={t('deliveries.fields.deal')}>
      {deal ? (
        <Touchable onPress={openDeal}>
          <DealSummary row={deal} isCustomerKnown={Boolean(customer)} />
        </Touchable>
      ) : (
        <Row label={deliveryTitle(delivery, t)} />
      )}
      {customer && (
        <Row
          label={t('deals.customer')}
          value={customer.name}
          onPress={() => navigate('Customer', { id: customer.id })}
        />
      )}
      {customer?.phone ? <ContactRow contact={customer.phone} /> : null}
    </Group>
  );
}
