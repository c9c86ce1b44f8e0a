import { refundOf } from '@unbolt/data/deals/amounts';

import type { Routes } from '@app/routes';

import PayBackForm from '../components/PayBackForm';

export default function RefundScreen({ deal }: Routes['Refund']) {
  return (
    <PayBackForm command="refundDeal" deal={deal} amount={refundOf(deal)} />
  );
}
