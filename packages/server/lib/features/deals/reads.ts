import type { dealRoutes } from '@unbolt/data/deals/routes';

import { pageOf } from '../../records/paging';
import type { ReadsFor } from '../../records/Reads';
import { count } from '../analytics/aggregates';
import { matchingDeals } from './queries';

export const dealReads: ReadsFor<typeof dealRoutes> = {
  listDeals: (context, query) =>
    pageOf(
      matchingDeals(context, query),
      { columns: ['number'], descending: true },
      query,
    ),

  countOpenDeals: context =>
    matchingDeals(context, { open: true })
      .clearSelect()
      .select(count)
      .executeTakeFirstOrThrow(),

  getDeal: ({ data }, { id }) => data.get('deal', id),
};
