import type { searchRoutes } from '@unbolt/data/search/routes';
import { search, type StockIndex } from '@unbolt/data/search/search';

import type { CompanyData } from '../../records/CompanyData';
import type { ReadsFor } from '../../records/Reads';
import { findItems } from '../items/queries';

function stockIndex(data: CompanyData): StockIndex {
  function byCode<K extends 'item' | 'shelf'>(kind: K, keys: string[]) {
    const isOne = keys.length === 1;
    const holders = `select "recordId" from codes where "companyId" = $1 and key = ${isOne ? '$2' : 'any($2)'}`;
    return data.lookUp(
      kind,
      `id = any(array(${holders}))`,
      isOne ? keys[0] : keys,
    );
  }
  return {
    itemsByCode: keys => byCode('item', keys),
    shelvesByCode: keys => byCode('shelf', keys),
    items: query => findItems(data, query),
  };
}

export const searchReads: ReadsFor<typeof searchRoutes> = {
  search: ({ data }, question) => search(stockIndex(data), question),
};
