import type { Routes } from '@app/routes';

import PayBackForm from '../components/PayBackForm';

export default function PayOutScreen({ deal, only }: Routes['PayOut']) {
  return (
    <PayBackForm
      command="payOutDeal"
      deal={deal}
      amount={only?.amount ?? deal.refundDue}
      documentId={only?.documentId}
    />
  );
}
