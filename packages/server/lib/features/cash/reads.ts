import type { cashRoutes } from '@unbolt/data/cash/routes';
import { sum } from '@unbolt/data/money';
import { refuse } from '@unbolt/data/Problem';

import { oldestFirst, pageOf } from '../../records/paging';
import type { ReadsFor } from '../../records/Reads';
import { allCashRows, cashOrder, cashRows } from './rows';
import { cashTotals, netMoney } from './totals';

export const cashReads: ReadsFor<typeof cashRoutes> = {
  listDesks: ({ data }, paging) =>
    pageOf(data.records('desk'), oldestFirst, paging),

  async listDeskMoney({ data }, paging) {
    const [page, held] = await Promise.all([
      pageOf(data.records('desk'), oldestFirst, paging),
      data
        .from('cashDays')
        .select(['deskId', 'method', netMoney.as('money')])
        .groupBy(['deskId', 'method'])
        .execute(),
    ]);
    const desks = page.data.map(desk => {
      const byMethod = { cash: 0, bank: 0, acquiring: 0 };
      for (const { deskId, method, money } of held) {
        if (deskId === desk.id) byMethod[method] = money;
      }
      return { ...desk, byMethod, money: sum(Object.values(byMethod)) };
    });
    return { ...page, data: desks };
  },

  getCashEntry: async ({ data }, { id }) =>
    (await allCashRows(data).where('id', '=', id).executeTakeFirst()) ??
    refuse('not_found'),

  async listCash({ data }, query) {
    const [page, totals] = await Promise.all([
      pageOf(
        cashRows(data, query),
        { columns: cashOrder, descending: true },
        query,
      ),
      cashTotals(data, query),
    ]);
    return { ...page, ...totals };
  },
};
