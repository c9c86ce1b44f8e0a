import { sql } from 'kysely';

import type { donorRoutes } from '@unbolt/data/donors/routes';
import { searchWords } from '@unbolt/data/search/folding';

import type { CompanyData } from '../../records/CompanyData';
import { containing } from '../../records/containing';
import { newestFirst, pageOf } from '../../records/paging';
import type { ReadsFor } from '../../records/Reads';

const matching = (data: CompanyData, q: string) =>
  data
    .records('donor')
    .where(where => where.and(searchWords(q).map(word => containing(word))));

export const donorReads: ReadsFor<typeof donorRoutes> = {
  listDonors({ data }, { q = '', ...paging }) {
    if (!q) return pageOf(data.records('donor'), newestFirst, paging);
    const number = q.toUpperCase();
    const columns = [sql`(number = ${number})`, ...newestFirst.columns];
    return pageOf(
      matching(data, q),
      { columns, descending: true },
      paging,
      donor => [donor.number === number, donor.createdAt, donor.id],
    );
  },

  countDonors: ({ data }, { q = '' }) =>
    matching(data, q)
      .clearSelect()
      .select(sql<number>`count(*)`.as('count'))
      .executeTakeFirstOrThrow(),

  getDonor: ({ data }, { id }) => data.get('donor', id),
};
