import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiPlusCircleOutline } from '@mdi/js';

import type { Customer } from '@unbolt/data/customers/schema';

import Group from '@app/components/Group';
import Pending from '@app/components/Pending';
import Row from '@app/components/Row';
import Touchable from '@app/components/Touchable';
import { useRead } from '@app/data/hooks/useRead';
import DealSummary from '@app/features/deals/components/DealSummary';
import { useNewDeal } from '@app/features/deals/hooks/useNewDeal';

const SHOWN = 5;

interface Props {
  customer: Customer;
  /** Without the row that starts a deal. */
  isListOnly?: boolean;
  /** In place of opening the deal's own screen. */
  onOpen?(id: string): void;
}

export default function CustomerDeals({ customer, isListOnly, onOpen }: Props) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const customerId = customer.id;
  const latest = useRead('listDeals', { customerId, limit: SHOWN });
  const open = onOpen ?? ((id: string) => navigate('Deal', { id }));
  const [{ label, isDisabled, onPress }] = useNewDeal(open, customerId);

  return (
    <Group caption={t('deals.title')}>
      {!customer.archived && !isListOnly && (
        <Row
          label={label}
          icon={mdiPlusCircleOutline}
          ink="accent"
          isDisabled={isDisabled}
          onPress={onPress}
        />
      )}
      {!latest.data && <Pending read={latest} />}
      {isListOnly && latest.data?.data.length === 0 && (
        <Row label={t('deals.empty')} ink="secondary" />
      )}
      {latest.data?.data.map(deal => (
        <Touchable key={deal.id} onPress={() => open(deal.id)}>
          <DealSummary row={deal} isCustomerKnown />
        </Touchable>
      ))}
      {Boolean(latest.data?.nextCursor) && (
        <Row
          label={t('customers.allDeals')}
          onPress={() => navigate('Deals', { customerId })}
        />
      )}
    </Group>
  );
}
