import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiAccountOutline, mdiAccountSwitchOutline } from '@mdi/js';

import { dayOf } from '@unbolt/data/days';
import type { Deal } from '@unbolt/data/deals/schema';
import {
  canChooseCustomer,
  deadlineOn,
  isOverdue,
} from '@unbolt/data/deals/steps';

import Group from '@app/components/Group';
import { useChoiceMenu } from '@app/components/prompts/useChoiceMenu';
import Row from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import { useCan } from '@app/data/session/member';
import { useCustomer } from '@app/features/customers/hooks/useCustomer';
import { useAsk } from '@app/hooks/useAsk';
import { useAsker } from '@app/hooks/useAsker';
import { useFormat } from '@app/hooks/useFormat';

import type { EditDeal } from '../hooks/useDealEdit';
import DealBadge from './DealBadge';

/** Who buys, and how long the parts are kept for them. */
export default function DealTerms({
  deal,
  edit,
}: {
  deal: Deal;
  edit: EditDeal;
}) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { oneOf } = useChoiceMenu();
  const {
    actor: { timeZone },
    now,
  } = useAsker();
  const ask = useAsk();
  const format = useFormat();
  const isOnline = useIsOnline();
  const hasCustomers = useCan('customers.work');
  const { customerId, reservedUntil } = deal;
  const customer = useCustomer(customerId);

  async function chooseCustomer() {
    const picked = await ask('CustomerPicker', { chosenId: customerId });
    if (picked !== undefined)
      await edit(() => ({ customerId: picked?.id ?? null }));
  }

  async function chooseDeadline(current: string) {
    const day = await ask('DayPicker', {
      title: t('deals.reservedUntil'),
      day: dayOf(current, timeZone),
      min: format.today(),
    });
    if (day) await edit(() => ({ reservedUntil: deadlineOn(day, timeZone) }));
  }

  const onCustomerPress = oneOf([
    hasCustomers &&
      customerId !== null && {
        label: t('deals.openCustomer'),
        icon: mdiAccountOutline,
        onPress: () => navigate('Customer', { id: customerId }),
      },
    hasCustomers &&
      isOnline &&
      canChooseCustomer(deal) && {
        label: t('deals.changeCustomer'),
        icon: mdiAccountSwitchOutline,
        onPress: chooseCustomer,
      },
  ]);
  const invitation =
    !customerId && onCustomerPress ? t('deals.choose') : undefined;

  return (
    <Group caption={t('deals.customer')}>
      <Row
        label={deal.customerName ?? t('deals.walkIn')}
        detail={
          customer &&
          [
            customer.phone,
            t('deals.balanceIs', { amount: format.money(customer.balance) }),
          ]
            .filter(Boolean)
            .join(' · ')
        }
        value={invitation}
        onPress={onCustomerPress}
      />
      {deal.status === 'reserved' && reservedUntil !== null && (
        <Row
          label={t('deals.reservedUntil')}
          value={format.moment(reservedUntil)}
          trailing={isOverdue(deal, now) && <DealBadge deal={deal} />}
          onPress={isOnline ? () => chooseDeadline(reservedUntil) : undefined}
        />
      )}
    </Group>
  );
}
