import { sql, type SqlBool } from 'kysely';

import { type Period, requireForwards } from '@unbolt/data/cash/period';
import type { CashFilter } from '@unbolt/data/cash/routes';

import type { CompanyData } from '../../records/CompanyData';

export function during(period: Period) {
  requireForwards(period);
  return sql<SqlBool>`day between ${period.from} and ${period.to}`;
}

// As a scalar lookup: for EXISTS the planner may hash every reversal first.
export const isReversed = (ledger: 'cashEntries' | 'balanceEntries') =>
  sql<boolean>`(
    select true from ${sql.table(ledger)} as reversal
    where reversal."reversesId" = ${sql.id(ledger, 'id')}
  ) is not null`.as('isReversed');

/** Members who have left keep their names on what they did. */
export const memberName = (data: CompanyData, userIdColumn: string) =>
  sql<string>`${data.from('members').select('name').where('userId', '=', sql.ref<string>(userIdColumn))}`;

export const deskName = sql<string>`(select name from desks where id = "deskId")`;

export const cashOrder = ['day', 'at', 'id'];

export const allCashRows = (data: CompanyData) =>
  data
    .records('cashEntry')
    .select([
      deskName.as('deskName'),
      sql<number | null>`(select number from deals where id = "dealId")`.as(
        'dealNumber',
      ),
      sql<
        string | null
      >`(select name from customers where id = "customerId")`.as(
        'customerName',
      ),
      memberName(data, 'authorId').as('authorName'),
      isReversed('cashEntries'),
    ]);

export function cashRows(data: CompanyData, filter: CashFilter) {
  const { deskId, method, direction } = filter;
  return allCashRows(data)
    .where(during(filter))
    .where(where => where.and({ deskId, method, direction }));
}
