import { sql, type SqlBool } from 'kysely';

import type {
  DeliveryFilter,
  deliveryRoutes,
} from '@unbolt/data/deliveries/routes';
import { openStatuses } from '@unbolt/data/deliveries/schema';
import { foldWords, searchWords } from '@unbolt/data/search/folding';

import { type CompanyData, isAnyOf } from '../../records/CompanyData';
import { containing } from '../../records/containing';
import { newestFirst, pageOf } from '../../records/paging';
import type { ReadsFor } from '../../records/Reads';
import { count } from '../analytics/aggregates';
import { DEAL_NUMBER } from '../deals/queries';

const RECENT_DELIVERIES = 300;

function answering(q: string) {
  const [, sign, number] = DEAL_NUMBER.exec(q) ?? [];
  const words = searchWords(q).map(word => containing(word));
  const tests = [
    number && sql`"dealNumber" = ${number}`,
    !sign && sql.join([sql`true`, ...words], sql` and `),
  ];
  return sql<SqlBool>`(${sql.join(tests.filter(Boolean), sql` or `)})`;
}

function matching(data: CompanyData, filter: DeliveryFilter) {
  const { q = '', open = false, status, dealId, customerId } = filter;
  return data
    .records('delivery')
    .where(where => where.and({ status, dealId, customerId }))
    .$if(open, query => query.where(isAnyOf('status', openStatuses)))
    .where(answering(q));
}

export const deliveryReads: ReadsFor<typeof deliveryRoutes> = {
  listDeliveries: ({ data }, query) =>
    pageOf(matching(data, query), newestFirst, query),

  countOpenDeliveries: ({ data }) =>
    matching(data, { open: true })
      .clearSelect()
      .select(count)
      .executeTakeFirstOrThrow(),

  async listCarriers({ data }) {
    const recent = await data
      .from('deliveries')
      .select('carrier')
      .where('carrier', '<>', '')
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .limit(RECENT_DELIVERIES)
      .execute();
    const tally = new Map<string, { carrier: string; uses: number }>();
    for (const { carrier } of recent) {
      const known = tally.get(foldWords(carrier)) ?? { carrier, uses: 0 };
      tally.set(foldWords(carrier), { ...known, uses: known.uses + 1 });
    }
    const ranked = [...tally.values()].sort((a, b) => b.uses - a.uses);
    return { data: ranked.map(({ carrier }) => carrier) };
  },

  getDelivery: ({ data }, { id }) => data.get('delivery', id),
};
