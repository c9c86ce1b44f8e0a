import { codeKey } from '@unbolt/data/search/folding';
import { sortKeys } from '@unbolt/data/search/itemIndex';
import { numberKeys, searchLines } from '@unbolt/data/search/itemText';

import type { Store } from '../../records/Store';

const numbers = ['article', 'sharedCode', 'oemNumber', 'crossNumbers'] as const;

export const itemStore: Store<'item'> = {
  table: 'items',
  columns: {
    searchText: {
      from: [...numbers, 'name', 'side', 'frontRear', 'car'],
      value: item => searchLines(item).join('\n'),
    },
    articleOrder: { from: ['article'], value: sortKeys.article },
    nameOrder: { from: ['name'], value: sortKeys.name },
    shelfOrder: { from: ['shelfCode'], value: sortKeys.shelf },
  },
  sideTables: [
    {
      table: 'codes',
      owner: 'recordId',
      from: ['article'],
      rows: item => [{ key: codeKey(item.article) }],
    },
    {
      table: 'itemNumbers',
      owner: 'itemId',
      from: numbers,
      rows: item => numberKeys(item).map(key => ({ key })),
    },
  ],
};
