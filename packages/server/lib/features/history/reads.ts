import { sql, type SqlBool } from 'kysely';

import type { historyRoutes } from '@unbolt/data/history/routes';
import type { Kind } from '@unbolt/data/records/kinds';
import { hiddenFields } from '@unbolt/data/rights';
import type { Paging } from '@unbolt/data/route';

import { pageOf } from '../../records/paging';
import type { ReadContext, ReadsFor } from '../../records/Reads';

const historyOf =
  (kind: Kind) =>
  async (
    { data, member }: ReadContext,
    { id, ...paging }: Paging & { id: string },
  ) => {
    await data.get(kind, id);
    const hidden = sql.val(hiddenFields(member));
    const entries = data
      .from('history')
      .innerJoin('members', join =>
        join
          .onRef('members.userId', '=', 'history.userId')
          .onRef('members.companyId', '=', 'history.companyId'),
      )
      .select([
        'history.version',
        'action',
        'changes',
        'at',
        'name as authorName',
      ])
      .where('recordId', '=', id)
      .where('kind', '=', kind)
      // That a hidden field was edited is hidden too.
      .where(
        sql<SqlBool>`(action <> 'edited' or changes - ${hidden}::text[] <> '{}')`,
      );
    return pageOf(
      entries,
      { columns: ['history.version'], descending: true },
      paging,
      entry => [entry.version],
    );
  };

export const historyReads: ReadsFor<typeof historyRoutes> = {
  listItemHistory: historyOf('item'),
  listDonorHistory: historyOf('donor'),
};
