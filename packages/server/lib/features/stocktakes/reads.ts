import type { stocktakeRoutes } from '@unbolt/data/stocktakes/routes';

import { newestFirst, pageOf } from '../../records/paging';
import type { ReadsFor } from '../../records/Reads';

export const stocktakeReads: ReadsFor<typeof stocktakeRoutes> = {
  listStocktakes: ({ data }, { limit, cursor, ...filter }) =>
    pageOf(
      data.records('stocktake').where(where => where.and(filter)),
      newestFirst,
      { limit, cursor },
    ),

  getStocktake: ({ data }, { id }) => data.get('stocktake', id),

  async getShelfStocktake({ data }, { id }) {
    const { stocktakeId } = await data.get('shelf', id);
    if (!stocktakeId) return { stocktake: null, scans: [] };
    const [stocktake, scans] = await Promise.all([
      data.get('stocktake', stocktakeId),
      data
        .records('scan')
        .where(where => where.and({ stocktakeId, undone: false }))
        .orderBy('createdAt')
        .orderBy('id')
        .execute(),
    ]);
    return { stocktake, scans };
  },
};
