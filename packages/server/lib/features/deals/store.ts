import { holdsParts } from '@unbolt/data/deals/steps';

import type { Store } from '../../records/Store';

export const dealStore: Store<'deal'> = {
  table: 'deals',
  sideTables: [
    {
      table: 'dealLines',
      owner: 'dealId',
      from: ['lines', 'status'],
      rows: deal =>
        deal.lines.map(({ itemId, price }) => ({
          itemId,
          price,
          isLive: holdsParts(deal),
        })),
    },
  ],
};
