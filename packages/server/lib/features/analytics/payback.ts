import { sql } from 'kysely';

import { percentOf } from '@unbolt/data/analytics/figures';
import type { Payback } from '@unbolt/data/analytics/routes';
import { carSchema } from '@unbolt/data/donors/schema';

import { type CompanyData, isAnyOf } from '../../records/CompanyData';
import { inYard } from '../items/queries';
import { itemSums } from '../items/totals';

export const paybackAmount = sql<number>`(coalesce(revenue, 0) - "purchaseCost")`;

export const donorSales = (data: CompanyData) =>
  data
    .from('donors')
    .leftJoin('donorSales', 'donorId', 'id')
    .select(['id', 'number', ...carSchema.keyof().options])
    .select([
      sql<number>`"purchaseCost"`.as('purchaseCost'),
      sql<number>`coalesce(revenue, 0)`.as('revenue'),
      sql<number>`coalesce(parts, 0)`.as('soldCount'),
      paybackAmount.as('payback'),
    ]);

export async function withStockLeft(
  data: CompanyData,
  donors: Omit<Payback, 'percent' | 'stockCount' | 'stockValue'>[],
): Promise<Payback[]> {
  const ids = donors.map(donor => donor.id);
  const stocks = await data
    .from('items')
    .select(itemSums)
    .where(inYard)
    .select('donorId')
    .where(isAnyOf('donorId', ids))
    .groupBy('donorId')
    .execute();
  return donors.map(donor => {
    const stock = stocks.find(({ donorId }) => donorId === donor.id);
    return {
      ...donor,
      percent: percentOf(donor.payback, donor.purchaseCost),
      stockCount: stock?.count ?? 0,
      stockValue: stock?.value ?? 0,
    };
  });
}
