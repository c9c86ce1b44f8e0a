import { mdiCheck } from '@mdi/js';

import type { Customer } from '@unbolt/data/customers/schema';

import Icon from '@app/components/Icon';
import Summary from '@app/components/list/Summary';
import { useFormat } from '@app/hooks/useFormat';

interface Props {
  row: Customer;
  isChecked?: boolean;
}

export default function CustomerSummary({ row: customer, isChecked }: Props) {
  const { money } = useFormat();
  return (
    <Summary
      title={customer.name}
      detail={[customer.phone, customer.car].filter(Boolean).join(' · ')}
      amount={customer.balance ? money(customer.balance) : undefined}
      isGreyed={customer.archived}
      badges={isChecked && <Icon path={mdiCheck} ink="accent" />}
    />
  );
}
