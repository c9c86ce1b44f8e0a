import type { dealRoutes } from '@unbolt/data/deals/routes';

import { isAnyOf } from '../../records/CompanyData';
import type { ReadsFor } from '../../records/Reads';
import { count } from '../analytics/aggregates';
import { findDeals, matchingDeals } from './queries';

export const dealReads: ReadsFor<typeof dealRoutes> = {
  listDeals: findDeals,

  countOpenDeals: context =>
    matchingDeals(context, { open: true })
      .clearSelect()
      .select(count)
      .executeTakeFirstOrThrow(),

  listLineParts: async ({ data }, { itemIds }) => ({
    data: itemIds
      ? await data.records('item').where(isAnyOf('id', itemIds)).execute()
      : [],
    nextCursor: null,
  }),

  getDeal: ({ data }, { id }) => data.get('deal', id),
};
