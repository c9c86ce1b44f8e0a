import { percentOf } from '@unbolt/data/analytics/figures';
import type { analyticsRoutes } from '@unbolt/data/analytics/routes';
import { daysOf } from '@unbolt/data/cash/period';
import { cashMethods } from '@unbolt/data/cash/schema';
import { sum } from '@unbolt/data/money';
import { refuse } from '@unbolt/data/Problem';

import { pageOf } from '../../records/paging';
import type { ReadsFor } from '../../records/Reads';
import { deskName, during, memberName } from '../cash/rows';
import { totalOf } from './aggregates';
import { donorSales, paybackAmount, withStockLeft } from './payback';
import { stockByAge } from './stock';

const sums = <Field extends string>(
  rows: Record<NoInfer<Field>, number>[],
  ...fields: Field[]
) =>
  Object.fromEntries(
    fields.map(field => [field, sum(rows.map(row => row[field]))]),
  ) as Record<Field, number>;

export const analyticsReads: ReadsFor<typeof analyticsRoutes> = {
  async getSalesFigures({ data }, period) {
    const days = daysOf(period);
    const sales = data
      .from('revenueDays')
      .select([totalOf('revenue').as('revenue'), totalOf('parts').as('parts')])
      .where(during(period));
    const [tradingDays, clerks] = await Promise.all([
      sales.select('day').groupBy('day').execute(),
      sales
        .select(['clerkId', memberName(data, 'clerkId').as('name')])
        .groupBy('clerkId')
        .orderBy('revenue', 'desc')
        .orderBy('name')
        .execute(),
    ]);
    const byDay = new Map(tradingDays.map(row => [row.day, row]));
    return {
      ...sums(tradingDays, 'revenue', 'parts'),
      days: days.map(day => byDay.get(day) ?? { day, revenue: 0, parts: 0 }),
      clerks,
    };
  },

  async getStockFigures(context) {
    const ages = await stockByAge(context);
    return { ...sums(ages, 'count', 'value', 'cost'), ages };
  },

  async getCashFigures({ data }, period) {
    const all = await data
      .from('cashDays')
      .select(['method', 'deskId', deskName.as('name')])
      .select([
        totalOf('income').as('income'),
        totalOf('payments').as('payments'),
      ])
      .where(during(period))
      .groupBy(['method', 'deskId'])
      .orderBy('income', 'desc')
      .orderBy('name')
      .execute();
    const rows = all.filter(row => row.income !== 0 || row.payments !== 0);
    const whole = sums(rows, 'income', 'payments');
    const withShare = <Part extends { income: number }>(part: Part) => ({
      ...part,
      share: percentOf(part.income, whole.income),
    });
    return {
      ...whole,
      methods: cashMethods.map(method => {
        const desks = rows.flatMap(({ method: taken, ...desk }) =>
          taken === method ? withShare(desk) : [],
        );
        return withShare({
          method,
          ...sums(desks, 'income', 'payments'),
          desks,
        });
      }),
    };
  },

  async listPaybacks({ data }, { worstFirst, ...paging }) {
    const page = await pageOf(
      donorSales(data),
      { columns: [paybackAmount, 'id'], descending: !worstFirst },
      paging,
      donor => [donor.payback, donor.id],
    );
    return { ...page, data: await withStockLeft(data, page.data) };
  },

  async getDonorPayback({ data }, { id }) {
    const donors = await donorSales(data).where('id', '=', id).execute();
    const [payback] = await withStockLeft(data, donors);
    return payback ?? refuse('not_found');
  },
};
