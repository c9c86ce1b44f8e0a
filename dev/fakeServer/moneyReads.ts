import { sum } from '@unbolt/data/money';

import { pageOf, sortBy } from './lists';
import type { Reads } from './Reads';

export const moneyReads: Reads = {
  getDeal: (storage, { id }) => storage.get('deal', id),
  listDeals(storage, { status, ...paging }) {
    const deals = storage.all('deal', { status, archived: false });
    const newest = sortBy(deals, deal => -deal.number);
    return pageOf(newest, paging);
  },
  countOpenDeals: storage => ({
    count: storage.all('deal', { status: ['reserved', 'paid'] }).length,
  }),

  listDesks: (storage, paging) => pageOf(storage.all('desk'), paging),
  listCash(storage, { from, to, ...paging }) {
    const entries = storage
      .all('cashEntry')
      .filter(({ day }) => day >= from && day <= to);
    const total = (direction: string) =>
      sum(entries.map(row => (row.direction === direction ? row.amount : 0)));
    return {
      ...pageOf(entries.reverse(), paging),
      income: total('in'),
      expense: total('out'),
      balance: total('in') - total('out'),
    };
  },
};
