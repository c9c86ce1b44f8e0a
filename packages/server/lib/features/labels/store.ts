import { codeKey } from '@unbolt/data/search/folding';

import type { Store } from '../../records/Store';

export const labelBatchStore: Store<'labelBatch'> = {
  table: 'labelBatches',
  sideTables: [
    {
      table: 'codes',
      owner: 'labelBatchId',
      from: ['tags'],
      rows: ({ tags }) => tags.map(tag => ({ key: codeKey(tag) })),
    },
  ],
};
