import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  mdiAccountOutline,
  mdiAccountPlusOutline,
  mdiAccountSwitchOutline,
  mdiLinkVariant,
} from '@mdi/js';

import type { Call } from '@unbolt/data/calls/schema';
import type { Customer } from '@unbolt/data/customers/schema';

import Group from '@app/components/Group';
import { useChoiceMenu } from '@app/components/prompts/useChoiceMenu';
import Row from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import { useFormat } from '@app/hooks/useFormat';

import type { CallLinks } from '../hooks/useCallLinks';

interface Props {
  call: Call;
  customer: Customer | undefined;
  links: CallLinks;
}

export default function CallCustomer({ call, customer, links }: Props) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money } = useFormat();
  const { oneOf } = useChoiceMenu();
  const isOnline = useIsOnline();
  const id = call.customerId;

  if (!id) {
    return (
      <Group caption={t('calls.fields.customerId')}>
        <Row
          label={t('customers.new')}
          icon={mdiAccountPlusOutline}
          ink="accent"
          isDisabled={!isOnline}
          onPress={links.addCustomer}
        />
        <Row
          label={t('calls.link')}
          icon={mdiLinkVariant}
          ink="accent"
          isDisabled={!isOnline}
          onPress={links.pickCustomer}
        />
      </Group>
    );
  }
  return (
    <Group caption={t('calls.fields.customerId')}>
      <Row
        label={call.customerName ?? ''}
        detail={
          customer?.balance
            ? t('deals.balanceIs', { amount: money(customer.balance) })
            : undefined
        }
        onPress={oneOf([
          {
            label: t('deals.openCustomer'),
            icon: mdiAccountOutline,
            onPress: () => navigate('Customer', { id }),
          },
          isOnline && {
            label: t('deals.changeCustomer'),
            icon: mdiAccountSwitchOutline,
            onPress: links.pickCustomer,
          },
        ])}
      />
      {customer?.car ? (
        <Row label={t('customers.fields.car')} value={customer.car} />
      ) : null}
    </Group>
  );
}
