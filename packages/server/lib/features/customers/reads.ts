import { sql, type SqlBool } from 'kysely';

import type {
  CustomerFilter,
  customerRoutes,
} from '@unbolt/data/customers/routes';
import { searchWords } from '@unbolt/data/search/folding';

import type { CompanyData } from '../../records/CompanyData';
import { containing } from '../../records/containing';
import { pageOf } from '../../records/paging';
import type { ReadsFor } from '../../records/Reads';
import { count, totalOf } from '../analytics/aggregates';
import { isReversed } from '../cash/rows';
import { hasPhone } from './phones';
import { nameOrder } from './store';

function matching(
  data: CompanyData,
  { q = '', archived = false, hasBalance }: CustomerFilter,
) {
  const words = searchWords(q).map(word => containing(word));
  return data
    .records('customer')
    .where('archived', '=', sql.lit(archived))
    .$if(hasBalance === true, query => query.where('balance', '>', 0))
    .where(where =>
      where.or([where.and(words), hasPhone(q) ?? sql<SqlBool>`false`]),
    );
}

export const customerReads: ReadsFor<typeof customerRoutes> = {
  listCustomers: ({ data }, query) =>
    pageOf(
      matching(data, query),
      { columns: ['nameOrder', 'id'] },
      query,
      customer => [nameOrder(customer), customer.id],
    ),

  countCustomers: ({ data }, filter) =>
    matching(data, filter)
      .clearSelect()
      .select([count, totalOf('balance').as('balance')])
      .executeTakeFirstOrThrow(),

  getCustomer: ({ data }, { id }) => data.get('customer', id),

  async listBalanceEntries({ data }, { id, ...paging }) {
    await data.get('customer', id);
    return pageOf(
      data
        .records('balanceEntry')
        .select(isReversed('balanceEntries'))
        .where('customerId', '=', id),
      { columns: ['customerVersion'], descending: true },
      paging,
    );
  },
};
