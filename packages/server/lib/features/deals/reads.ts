import { sql } from 'kysely';

import type { dealRoutes } from '@unbolt/data/deals/routes';

import { pageOf } from '../../records/paging';
import type { ReadsFor } from '../../records/Reads';

export const dealReads: ReadsFor<typeof dealRoutes> = {
  listDeals: ({ data }, { status, ...paging }) =>
    pageOf(
      data
        .records('deal')
        .where(where => where.and({ status, archived: false })),
      { columns: ['number'], descending: true },
      paging,
    ),

  countOpenDeals: ({ data }) =>
    data
      .from('deals')
      .select(sql<number>`count(*)`.as('count'))
      .where('status', 'in', ['reserved', 'paid'])
      .executeTakeFirstOrThrow(),

  getDeal: ({ data }, { id }) => data.get('deal', id),
};
