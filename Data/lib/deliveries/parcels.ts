import type { Deal } from '../deals/schema';
import { refuse } from '../Problem';
import type { Match } from '../records/Storage';
import type { Work } from '../records/Work';
import { numberKey } from '../search/folding';
import {
  blankDelivery,
  type DeliveryFields,
  type DeliveryStep,
} from './schema';
import { afterStep } from './steps';

export function startDelivery(
  work: Work,
  deal: Deal,
  fields: { id: string } & Partial<DeliveryFields>,
  firstStep: DeliveryStep,
) {
  if (deal.archived) refuse('deal_archived', { deal: deal.number });
  return work.create('delivery', {
    ...blankDelivery,
    ...fields,
    trackingKey: numberKey(fields.tracking ?? ''),
    dealId: deal.id,
    dealNumber: deal.number,
    customerId: deal.customerId,
    customerName: deal.customerName,
    ...afterStep({ history: [] }, firstStep),
  });
}

/** A delivery is for its deal's customer, under that customer's present name. */
export async function readdress(
  work: Work,
  match: Match<'delivery'>,
  buyer: Partial<Pick<Deal, 'customerId' | 'customerName'>>,
) {
  const deliveries = await work.findAll('delivery', match);
  work.updateMany('delivery', deliveries, () => buyer, 'derived');
}
