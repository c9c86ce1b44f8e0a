import { StyleSheet, View } from 'react-native';

import { offered } from '@app/components/Action';
import ButtonRow from '@app/components/ButtonRow';
import { useCan } from '@app/data/session/member';
import CustomerCalls from '@app/features/calls/components/CustomerCalls';
import CustomerDeals from '@app/features/customers/components/CustomerDeals';
import CustomerDeliveries from '@app/features/deliveries/components/CustomerDeliveries';
import { GUTTER } from '@app/theme';

import type { Selling } from '../hooks/useSelling';
import PartGroup from './PartGroup';
import SenderGroup from './SenderGroup';

export default function Details(selling: Selling) {
  const { chat, customer, actions, openDeal } = selling;
  const hasStock = useCan('stock.read');
  const hasDeals = useCan('deals.work');
  return (
    <View style={styles.details}>
      <ButtonRow
        actions={offered(actions).map(action => ({
          ...action,
          icon: undefined,
        }))}
      />
      {hasStock && <PartGroup {...selling} />}
      <SenderGroup {...selling} />
      {customer && !chat.isUnproven && (
        <>
          {hasDeals && (
            <CustomerDeals customer={customer} onOpen={openDeal} isListOnly />
          )}
          <CustomerDeliveries customerId={customer.id} />
          <CustomerCalls customerId={customer.id} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 12, paddingHorizontal: GUTTER },
});
