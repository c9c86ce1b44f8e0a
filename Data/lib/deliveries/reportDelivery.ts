import { refuse, refuseFields } from '../Problem';
import { newId } from '../records/record';
import type { Work } from '../records/Work';
import { happenedAt } from '../reported';
import { numberKey } from '../search/folding';
import { startDelivery } from './parcels';
import type { Delivery, DeliveryEvent } from './schema';
import { afterStep, isNews, isOpen } from './steps';

/**
 * Takes a carrier's report. A tracking number moves every delivery that has it,
 * since deals can share a parcel. A deal that has no such delivery gets one.
 */
export async function reportDelivery(
  work: Work,
  event: DeliveryEvent,
): Promise<Delivery[]> {
  const { status, dealNumber, tracking = '', carrier = '', note = '' } = event;
  const trackingKey = numberKey(tracking);
  if (!trackingKey && !dealNumber) {
    refuseFields({ field: 'tracking', code: 'required' });
  }
  const step = { status, at: happenedAt(work, event.at), byName: null, note };
  const advance = (deliveries: Delivery[]) =>
    work.updateMany(
      'delivery',
      deliveries,
      delivery => ({
        carrier: delivery.carrier || carrier,
        ...(trackingKey && !delivery.trackingKey && { tracking, trackingKey }),
        ...(isNews(delivery, step) && afterStep(delivery, step)),
      }),
      'derived',
    );

  // Locked first, so that two reports cannot each start a delivery.
  const [deal] = await work.findAll('deal', { number: dealNumber ?? [] });
  if (!deal) {
    const match = { trackingKey: trackingKey || [] };
    const tracked = await work.findAll('delivery', match);
    return tracked.length > 0 ? advance(tracked) : refuse('not_found');
  }

  const ofDeal = await work.findAll('delivery', { dealId: deal.id });
  if (trackingKey && ofDeal.some(each => each.trackingKey === trackingKey)) {
    return advance(await work.findAll('delivery', { trackingKey }));
  }
  const latest = ofDeal
    .filter(each => !trackingKey || (!each.trackingKey && isOpen(each)))
    .at(-1);
  return latest
    ? advance([latest])
    : [startDelivery(work, deal, { id: newId(), carrier, tracking }, step)];
}
