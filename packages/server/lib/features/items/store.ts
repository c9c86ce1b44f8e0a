import type { Item } from '@unbolt/data/items/schema';
import { codeKey, naturalOrder } from '@unbolt/data/search/folding';
import { numberKeys, searchLines } from '@unbolt/data/search/itemText';

import type { Store } from '../../records/Store';

export const articleOrder = (item: Item) => naturalOrder(item.article);
export const nameOrder = (item: Item) => naturalOrder(item.name);
export const shelfOrder = (item: Item) => naturalOrder(item.shelfCode ?? '');

const numbers = ['article', 'oemNumber', 'crossNumbers'] as const;

export const itemStore: Store<'item'> = {
  table: 'items',
  columns: {
    searchText: {
      from: [...numbers, 'name', 'car'],
      value: item => searchLines(item).join('\n'),
    },
    articleOrder: { from: ['article'], value: articleOrder },
    nameOrder: { from: ['name'], value: nameOrder },
    shelfOrder: { from: ['shelfCode'], value: shelfOrder },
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
