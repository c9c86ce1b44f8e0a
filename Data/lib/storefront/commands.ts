import * as z from 'zod';

import { parseOrRefuse, refuse, refuseFields } from '../Problem';
import type { CommandsFor } from '../route';
import { loadKitParts } from './parts';
import { acceptRequest, createRequest } from './requests';
import type { storefrontRoutes } from './routes';
import { blankOffer, offerFields } from './schema';

const wholeOffer = z.object({ ...offerFields, archived: z.boolean() });

export const storefrontCommands: CommandsFor<typeof storefrontRoutes> = {
  async saveKitOffer(work, { id, baseVersion, ...edit }) {
    const before = await work.loadForEdit('kitOffer', id, baseVersion);
    const offer = parseOrRefuse(wholeOffer, {
      ...(before ?? { ...blankOffer, archived: false }),
      ...edit,
    });
    offer.itemIds = [...new Set(offer.itemIds)];
    await work.load('donor', offer.donorId, 'none');
    if (before && before.donorId !== offer.donorId) {
      refuseFields({ field: 'donorId', code: 'read_only' });
    }
    // A part that has left may stay listed: its reserve can still be released.
    const added = offer.itemIds.filter(each => !before?.itemIds.includes(each));
    await loadKitParts(work, offer.donorId, added);
    return before
      ? work.update('kitOffer', before, offer)
      : work.create('kitOffer', { id, ...offer });
  },

  async addKitRequest(work, { offerId, id, ...fields }) {
    const offer = await work.load('kitOffer', offerId, 'refer');
    const before = await work.loadForEdit('kitRequest', id);
    if (before) {
      if (before.offerId !== offerId) refuse('not_found');
      return before.status === 'new'
        ? work.update('kitRequest', before, fields)
        : before;
    }
    if (offer.archived) {
      refuseFields({ field: 'offerId', code: 'archived', value: offer.title });
    }
    const takenByName = work.actor.name;
    return createRequest(work, offer, { id, ...fields, takenByName });
  },

  acceptKitRequest: (work, { id }) => acceptRequest(work, id),

  async declineKitRequest(work, { id }) {
    const request = await work.load('kitRequest', id);
    if (request.dealNumber !== null) {
      refuse('kit_request_accepted', { deal: request.dealNumber });
    }
    return work.update('kitRequest', request, { status: 'declined' });
  },
};
