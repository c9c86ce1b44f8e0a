import { sql, type SqlBool } from 'kysely';

import { ageBandStarts } from '@unbolt/data/analytics/figures';
import { addDays, dayOf } from '@unbolt/data/days';
import { stockStatuses } from '@unbolt/data/items/schema';

import type { CompanyData } from '../../records/CompanyData';
import type { ReadContext } from '../../records/Reads';
import { count, totalOf } from './aggregates';

// Literals, so that a prepared statement can use the partial index.
const isStock = sql<SqlBool>`not deleted and status in (${sql.join(
  stockStatuses.map(status => sql.lit(status)),
)})`;

export const stockTotals = (data: CompanyData) =>
  data
    .from('items')
    .select([count, totalOf('price').as('value'), totalOf('cost').as('cost')])
    .where(isStock);

export const startOfDay = (day: string, timeZone: string) =>
  sql<string>`(${day}::date::timestamp at time zone ${timeZone})`;

export async function stockByAge({
  data,
  member: { timeZone },
  now,
}: ReadContext) {
  const endOfDay = (daysAgo: number) =>
    startOfDay(addDays(dayOf(now, timeZone), 1 - daysAgo), timeZone);
  const bands = ageBandStarts.map((minDays, index) => {
    const older = ageBandStarts[index + 1];
    const band = stockTotals(data)
      .select([
        sql.lit<number>(minDays).as('minDays'),
        sql.lit(older ? older - 1 : null).as('maxDays'),
      ])
      .$if(minDays > 0, query =>
        query.where('createdAt', '<', endOfDay(minDays)),
      );
    return older ? band.where('createdAt', '>=', endOfDay(older)) : band;
  });
  return bands
    .reduce((all, band) => all.unionAll(band))
    .orderBy('minDays')
    .execute();
}
