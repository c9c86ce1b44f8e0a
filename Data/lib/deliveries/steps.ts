import type { Deal } from '../deals/schema';
import {
  type Delivery,
  type DeliveryStatus,
  deliveryStatuses,
  type DeliveryStep,
  openStatuses,
} from './schema';

const placeOf = (status: DeliveryStatus) => deliveryStatuses.indexOf(status);

export const isOpen = ({ status }: Pick<Delivery, 'status'>) =>
  placeOf(status) < openStatuses.length;

/** What a clerk usually marks next. The statuses in between are the carrier's. */
export function nextStatus(delivery: Pick<Delivery, 'status'>) {
  if (!isOpen(delivery)) return undefined;
  return delivery.status === 'preparing' ? 'shipped' : 'delivered';
}

/** Carriers repeat their reports, and send them out of order. */
export function isNews(delivery: Delivery, step: DeliveryStep): boolean {
  const isOutdated = delivery.history.some(
    ({ byName, status, at }) =>
      byName === null &&
      (status === step.status || (status === 'delivered' && at > step.at)),
  );
  if (isOutdated) return false;
  return isOpen(delivery)
    ? placeOf(step.status) > placeOf(delivery.status)
    : delivery.status === 'delivered' && step.status === 'returned';
}

export const afterStep = (
  { history }: Pick<Delivery, 'history'>,
  step: DeliveryStep,
) => ({ status: step.status, history: [...history, step] });

/** A delivery never moves its deal, so a clerk is told when the deal lags behind. */
export function whatDealLacks({ status }: Delivery, deal: Deal) {
  if (status === 'returned' || status === 'cancelled') return undefined;
  if (deal.status === 'draft' || deal.status === 'reserved') return 'unpaid';
  return deal.status === 'paid' && status !== 'preparing'
    ? 'notIssued'
    : undefined;
}
