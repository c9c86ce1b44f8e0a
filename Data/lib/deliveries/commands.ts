import { refuseFields } from '../Problem';
import type { Work } from '../records/Work';
import type { CommandsFor } from '../route';
import { numberKey } from '../search/folding';
import { startDelivery } from './parcels';
import type { deliveryRoutes } from './routes';
import type { DeliveryStatus, DeliveryStep } from './schema';
import { afterStep } from './steps';

const byHand = (work: Work, status: DeliveryStatus): DeliveryStep => ({
  status,
  at: work.now,
  byName: work.actor.name,
  note: '',
});

export const deliveryCommands: CommandsFor<typeof deliveryRoutes> = {
  async saveDelivery(work, { id, baseVersion, dealId, ...fields }) {
    const deal = dealId && (await work.load('deal', dealId, 'refer'));
    const before = await work.loadForEdit('delivery', id, baseVersion);
    if (!before) {
      if (!deal) return refuseFields({ field: 'dealId', code: 'required' });
      const step = byHand(work, 'preparing');
      return startDelivery(work, deal, { id, ...fields }, step);
    }
    if (deal && deal.id !== before.dealId) {
      refuseFields({ field: 'dealId', code: 'read_only' });
    }
    const trackingKey = numberKey(fields.tracking ?? before.tracking);
    return work.update('delivery', before, { ...fields, trackingKey });
  },

  // Any status, so that a mistake can be put right. The timeline keeps both.
  async setDeliveryStatus(work, { id, status }) {
    const delivery = await work.load('delivery', id);
    if (delivery.status === status) return delivery;
    const moved = afterStep(delivery, byHand(work, status));
    return work.update('delivery', delivery, moved);
  },
};
