import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Delivery } from '@unbolt/data/deliveries/schema';
import { whatDealLacks } from '@unbolt/data/deliveries/steps';

import Banner from '@app/components/Banner';
import Group from '@app/components/Group';
import ListRow from '@app/components/list/ListRow';
import Row from '@app/components/Row';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';
import { useCustomer } from '@app/features/customers/hooks/useCustomer';
import DealSummary from '@app/features/deals/components/DealSummary';

import { deliveryTitle } from '../deliveryTitle';

/** What is in the parcel, and whom it is for. */
export default function DeliveryDeal({ delivery }: { delivery: Delivery }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const id = delivery.dealId;
  const deal = useRead('getDeal', useCan('deals.work') ? { id } : null).data;
  const customer = useCustomer(delivery.customerId);
  const lack = deal && whatDealLacks(delivery, deal);
  const openDeal = () => navigate('Deal', { id });
  return (
    <>
      {lack && (
        <Banner
          tone="waiting"
          text={t(`deliveries.${lack}`, { number: delivery.dealNumber })}
          onPress={openDeal}
        />
      )}
      <Group caption={t('deliveries.fields.deal')}>
        {deal ? (
          <ListRow row={deal} summary={DealSummary} onOpen={openDeal} />
        ) : (
          <Row label={deliveryTitle(delivery, t)} />
        )}
        {customer && (
          <Row
            label={t('deals.customer')}
            value={customer.phone || customer.name}
            onPress={() => navigate('Customer', { id: customer.id })}
          />
        )}
      </Group>
    </>
  );
}
