import { sql } from 'kysely';

import type { cashRoutes } from '@unbolt/data/cash/routes';

import { oldestFirst, pageOf } from '../../records/paging';
import type { ReadsFor } from '../../records/Reads';

const total = (direction: 'in' | 'out') =>
  sql<number>`coalesce(sum(amount) filter (where direction = ${sql.lit(direction)}), 0)`;

export const cashReads: ReadsFor<typeof cashRoutes> = {
  listDesks: ({ data }, paging) =>
    pageOf(data.records('desk'), oldestFirst, paging),

  async listCash({ data }, { from, to, ...paging }) {
    const entries = data
      .records('cashEntry')
      .where('day', '>=', from)
      .where('day', '<=', to);
    const [page, { income, expense }] = await Promise.all([
      pageOf(
        entries,
        { columns: ['day', 'at', 'id'], descending: true },
        paging,
      ),
      entries
        .clearSelect()
        .select([total('in').as('income'), total('out').as('expense')])
        .executeTakeFirstOrThrow(),
    ]);
    return { ...page, income, expense, balance: income - expense };
  },
};
