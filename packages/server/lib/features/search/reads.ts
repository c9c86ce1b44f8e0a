import { sql, type SqlBool } from 'kysely';

import type { searchRoutes } from '@unbolt/data/search/routes';
import { search, type StockIndex } from '@unbolt/data/search/search';

import { type CompanyData, isAnyOf } from '../../records/CompanyData';
import type { ReadsFor } from '../../records/Reads';
import { findItems } from '../items/queries';

function stockIndex(data: CompanyData): StockIndex {
  function holdsCode(keys: string[]) {
    const holders = data
      .from('codes')
      .select('recordId')
      .where(isAnyOf('key', keys));
    return sql<SqlBool>`id = any(array${holders})`;
  }
  return {
    itemsByCode: keys => data.records('item').where(holdsCode(keys)).execute(),
    shelvesByCode: keys =>
      data.records('shelf').where(holdsCode(keys)).execute(),
    items: query => findItems(data, query),
  };
}

export const searchReads: ReadsFor<typeof searchRoutes> = {
  search: ({ data }, question) => search(stockIndex(data), question),
};
