import { sql } from 'kysely';

import { naturalOrder, searchWords } from '@unbolt/data/search/folding';
import type { warehouseRoutes } from '@unbolt/data/warehouses/routes';

import { containing } from '../../records/containing';
import { oldestFirst, pageOf } from '../../records/paging';
import type { ReadsFor } from '../../records/Reads';

const itemCount = sql<number>`(select count(*) from items where "shelfId" = shelves.id)`;

export const warehouseReads: ReadsFor<typeof warehouseRoutes> = {
  listWarehouses: ({ data }, paging) =>
    pageOf(data.records('warehouse'), oldestFirst, paging),

  getWarehouse: ({ data }, { id }) => data.get('warehouse', id),

  listShelves({ data }, { warehouseId, q = '', ...paging }) {
    const shelves = data
      .records('shelf')
      .select(itemCount.as('itemCount'))
      .where(where => where.and({ warehouseId, archived: false }))
      .where(where => where.and(searchWords(q).map(word => containing(word))));
    return pageOf(shelves, { columns: ['codeOrder', 'id'] }, paging, shelf => [
      naturalOrder(shelf.code),
      shelf.id,
    ]);
  },

  getShelf: ({ data }, { id }) => data.get('shelf', id),
};
