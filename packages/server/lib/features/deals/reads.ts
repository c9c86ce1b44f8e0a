import type { dealRoutes } from '@unbolt/data/deals/routes';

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

  getDeal: ({ data }, { id }) => data.get('deal', id),
};
