import { sql, type SqlBool } from 'kysely';

import type { labelRoutes } from '@unbolt/data/labels/routes';

import type { ReadsFor } from '../../records/Reads';
import { totalOf } from '../analytics/aggregates';
import { inYard } from '../items/queries';

export const labelReads: ReadsFor<typeof labelRoutes> = {
  countUnprinted: ({ data }) =>
    data
      .from('stockTotals')
      .select(totalOf('count').as('count'))
      .where(sql<SqlBool>`not "labelPrinted" and ${inYard}`)
      .executeTakeFirstOrThrow(),

  getLabelBatch: ({ data }, { id }) => data.get('labelBatch', id),
};
