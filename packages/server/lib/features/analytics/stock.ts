import { sql } from 'kysely';

import { ageBandStarts } from '@unbolt/data/analytics/figures';
import { addDays, dayOf, firstMomentOf } from '@unbolt/data/days';

import type { CompanyData } from '../../records/CompanyData';
import type { ReadContext } from '../../records/Reads';
import { inYard } from '../items/queries';
import { count, totalOf } from './aggregates';

export const stockTotals = (data: CompanyData) =>
  data
    .from('items')
    .select([count, totalOf('price').as('value'), totalOf('cost').as('cost')])
    .where(inYard);

export async function stockByAge({
  data,
  member: { timeZone },
  now,
}: ReadContext) {
  const startOf = (daysAgo: number) =>
    firstMomentOf(addDays(dayOf(now, timeZone), -daysAgo), timeZone);
  const edgesOf = (minDays: number, maxDays: number | null) => ({
    addedFrom: maxDays === null ? undefined : startOf(maxDays),
    addedBefore: minDays === 0 ? undefined : startOf(minDays - 1),
  });

  const queries = ageBandStarts.map((minDays, index) => {
    const older = ageBandStarts[index + 1];
    const maxDays = older ? older - 1 : null;
    const { addedFrom, addedBefore } = edgesOf(minDays, maxDays);
    let band = stockTotals(data).select([
      sql.lit<number>(minDays).as('minDays'),
      sql.lit(maxDays).as('maxDays'),
    ]);
    if (addedFrom) band = band.where('createdAt', '>=', addedFrom);
    if (addedBefore) band = band.where('createdAt', '<', addedBefore);
    return band;
  });
  const bands = await queries
    .reduce((all, band) => all.unionAll(band))
    .orderBy('minDays')
    .execute();
  return bands.map(band => ({
    ...band,
    ...edgesOf(band.minDays, band.maxDays),
  }));
}
