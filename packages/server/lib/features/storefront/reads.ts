import { carOf } from '@unbolt/data/donors/car';
import { refuse } from '@unbolt/data/Problem';
import { kitPartOf, pricedPartOf } from '@unbolt/data/storefront/parts';
import type { storefrontRoutes } from '@unbolt/data/storefront/routes';
import { type OfferRow, orderRowOf } from '@unbolt/data/storefront/schema';

import { newestFirst, pageOf } from '../../records/paging';
import type { ReadsFor } from '../../records/Reads';
import { count } from '../analytics/aggregates';
import {
  type AssembledKit,
  assembleKits,
  isComplete,
  matchingOffers,
} from './offers';
import { unsavedSite } from './shops';
import { isNew } from './store';

const offerRowOf = (kit: AssembledKit): OfferRow => ({
  ...kit.offer,
  car: carOf(kit.donor),
  cover: kit.photos[0] ?? null,
  parts: kit.parts.map(pricedPartOf),
  partsTotal: kit.partsTotal,
  isOrdered: kit.parts.every(
    ({ dealId }) => dealId !== null && dealId === kit.parts[0]?.dealId,
  ),
  missing: kit.missing.map(kitPartOf),
});

export const storefrontReads: ReadsFor<typeof storefrontRoutes> = {
  async getSite({ data, member, publicUrl }) {
    const site = await data
      .from('sites')
      .select(['slug', 'hasCatalogue', 'hasChat'])
      .executeTakeFirst();
    return {
      ...(site ?? unsavedSite(member)),
      origin: publicUrl(),
    };
  },

  async listKitOffers(
    { data },
    { q, donorId, archived = false, complete, ...paging },
  ) {
    const offers = matchingOffers(data, q)
      .where(where => where.and({ donorId, archived }))
      .$if(Boolean(complete), all => all.where(isComplete));
    const page = await pageOf(offers, newestFirst, paging);
    const kits = await assembleKits(data, page.data);
    return { ...page, data: kits.map(offerRowOf) };
  },

  async getKitOffer({ data }, { id }) {
    const [kit] = await assembleKits(data, [await data.get('kitOffer', id)]);
    return offerRowOf(kit ?? refuse('not_found'));
  },

  listKitRequests: ({ data }, { status, offerId, ...paging }) =>
    pageOf(
      data
        .records('kitRequest')
        .where(where =>
          where.and({ offerId, status, isNew: status && status === 'new' }),
        ),
      { columns: ['isNew', 'createdAt', 'id'], descending: true },
      paging,
      request => [isNew(request), request.createdAt, request.id],
    ),

  countNewKitRequests: ({ data }) =>
    data
      .from('kitRequests')
      .select(count)
      .where('isNew', '=', true)
      .executeTakeFirstOrThrow(),

  getKitRequest: ({ data }, { id }) => data.get('kitRequest', id),

  async listKitOrders({ data }, paging) {
    const page = await pageOf(
      data
        .records('kitOrder')
        .innerJoin('deals', 'deals.id', 'dealId')
        .select(['deals.status', 'archived', 'customerName', 'total']),
      { columns: ['dealNumber'], descending: true },
      paging,
    );
    return { ...page, data: page.data.map(orderRowOf) };
  },
};
