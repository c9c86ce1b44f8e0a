import { useNavigation } from '@react-navigation/native';

import type { CashRow } from '@unbolt/data/cash/schema';

import { useCan } from '@app/data/session/member';

/** An entry leads to its deal, else to its customer, else to its own details. */
export function useOpenEntry(openDeal: (id: string) => void) {
  const { navigate } = useNavigation();
  const hasDeals = useCan('deals.work');
  const hasCustomers = useCan('customers.work');
  return (entry: CashRow) => {
    const { dealId, customerId } = entry;
    if (dealId && hasDeals) return openDeal(dealId);
    return customerId && hasCustomers
      ? navigate('Customer', { id: customerId })
      : navigate('CashEntry', { id: entry.id });
  };
}
