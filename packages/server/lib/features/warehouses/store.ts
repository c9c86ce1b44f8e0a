import { codeKey, foldWords, naturalOrder } from '@unbolt/data/search/folding';

import type { Store } from '../../records/Store';

export const shelfStore: Store<'shelf'> = {
  table: 'shelves',
  columns: {
    codeOrder: { from: ['code'], value: shelf => naturalOrder(shelf.code) },
    searchText: { from: ['code'], value: shelf => foldWords(shelf.code) },
  },
  sideTables: [
    {
      table: 'codes',
      owner: 'recordId',
      from: ['code'],
      rows: shelf => [{ key: codeKey(shelf.code) }],
    },
  ],
};
