import { returnOf } from '@unbolt/data/deals/amounts';
import type { Deal } from '@unbolt/data/deals/schema';
import { holdsParts } from '@unbolt/data/deals/steps';
import { foldWords, numberKey } from '@unbolt/data/search/folding';

import type { Store } from '../../records/Store';

/** Spaces at both ends let a search ask for a whole word. */
function searchText({ lines, customerName }: Deal): string {
  const parts = lines.flatMap(({ article, name }) => [
    foldWords(article),
    numberKey(article),
    foldWords(name),
  ]);
  return ` ${[...new Set(parts), foldWords(customerName ?? '')].join(' ')} `;
}

export const dealStore: Store<'deal'> = {
  table: 'deals',
  columns: {
    searchText: { from: ['lines', 'customerName'], value: searchText },
  },
  sideTables: [
    {
      table: 'dealLines',
      owner: 'dealId',
      from: ['lines', 'status', 'returns'],
      rows: deal =>
        deal.lines.map(({ itemId, price }) => ({
          itemId,
          price,
          isLive: holdsParts(deal) && !returnOf(deal, itemId),
        })),
    },
  ],
};
