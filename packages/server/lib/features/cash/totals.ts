import { sql } from 'kysely';

import type { CashFilter, CashTotals } from '@unbolt/data/cash/routes';
import { sum } from '@unbolt/data/money';

import type { CompanyData } from '../../records/CompanyData';

export const netMoney = sql<number>`sum(income - expense)`;

export async function cashTotals(
  data: CompanyData,
  { from, to, deskId, method, direction }: CashFilter,
): Promise<CashTotals> {
  const inPeriod = <Column extends string>(column: Column) =>
    sql<number>`coalesce(sum(${sql.ref(column)}) filter (where day >= ${from}), 0)`.as(
      column,
    );
  const [desks, moved] = await Promise.all([
    data
      .records('desk')
      .where(where => where.and({ id: deskId }))
      .orderBy('createdAt')
      .orderBy('id')
      .execute(),
    data
      .from('cashDays')
      .select([
        'deskId',
        inPeriod('income'),
        inPeriod('expense'),
        netMoney.as('closing'),
      ])
      .where('day', '<=', to)
      .where(where => where.and({ deskId, method }))
      .groupBy('deskId')
      .execute(),
  ]);

  const income = direction === 'out' ? 0 : sum(moved.map(row => row.income));
  const expense = direction === 'in' ? 0 : sum(moved.map(row => row.expense));
  return {
    income,
    expense,
    balance: income - expense,
    desks: desks.flatMap(({ id, name, archived }) => {
      const row = moved.find(each => each.deskId === id) ?? {
        income: 0,
        expense: 0,
        closing: 0,
      };
      if (archived && !row.closing && !row.income && !row.expense) return [];
      const opening = row.closing - row.income + row.expense;
      return { deskId: id, name, opening, closing: row.closing };
    }),
  };
}
