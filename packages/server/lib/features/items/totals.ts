import { sql } from 'kysely';

import type { ItemFilter } from '@unbolt/data/items/filters';
import { sum } from '@unbolt/data/money';

import type { CompanyData } from '../../records/CompanyData';
import { count, totalOf } from '../analytics/aggregates';
import { inYard, matchingItems } from './queries';

type Totals = Record<'count' | 'value' | 'cost', number>;
type Span = Pick<ItemFilter, 'addedFrom' | 'addedBefore'>;

const figures = ['count', 'value', 'cost'] as const;
const keptSums = figures.map(figure => totalOf(figure).as(figure));

export const itemSums = [
  count,
  totalOf('price').as('value'),
  totalOf('cost').as('cost'),
];

/** Filtered and grouped as items are, at a cost that does not depend on their number. */
const keptTotals = (data: CompanyData) =>
  data.from('stockTotals').select(keptSums);

/** Whole days come from their totals, and the last one from its parts. */
function inYardBefore(data: CompanyData, moment?: string) {
  const days = data.from('stockDays').select(keptSums);
  if (!moment) return sql`${days}`;
  const day = moment.slice(0, 10);
  const lastDay = data
    .from('items')
    .select(itemSums)
    .where(inYard)
    .where('createdAt', '>=', day)
    .where('createdAt', '<', moment);
  return sql`(${days.where('day', '<', day)} union all ${lastDay})`;
}

/** What is in the yard of the parts that were added in each span, all at one moment. */
export async function inYardByAge<Asked extends Span>(
  data: CompanyData,
  spans: Asked[],
) {
  const sums = spans.map(({ addedFrom, addedBefore }) => {
    // A span that ends before it begins is empty.
    const start =
      addedFrom && addedBefore && addedBefore < addedFrom
        ? addedBefore
        : addedFrom;
    const earlier = start
      ? sql`union all select -count, -value, -cost from ${inYardBefore(data, start)} as earlier`
      : sql``;
    return sql`(
      select json_build_object('count', sum(count), 'value', sum(value), 'cost', sum(cost))
      from (${inYardBefore(data, addedBefore)} ${earlier}) as parts)`;
  });
  const { totals } = await data
    .from('companies')
    .select(sql<Totals[]>`json_build_array(${sql.join(sums)})`.as('totals'))
    .executeTakeFirstOrThrow();
  return spans.map((span, index) => ({
    ...span,
    ...(totals[index] as Totals),
  }));
}

const deletedFlags = { hidden: [false], last: [false, true], only: [true] };

function sumsOf(
  data: CompanyData,
  filter: ItemFilter,
): Promise<Omit<Totals, 'cost'>[]> {
  const { warehouseId, status, condition, side, frontRear, ...rest } = filter;
  const { deleted = 'hidden', inYard: isInYard, ...unkept } = rest;
  const { addedFrom, addedBefore, ...undated } = unkept;
  const kind = { warehouseId, status, condition, side, frontRear };
  const isUnset = (fields: object) => !Object.values(fields).some(Boolean);

  if (isUnset(unkept)) {
    return keptTotals(data)
      .where(where => where.and(kind))
      .where('deleted', 'in', deletedFlags[deleted])
      .$if(isInYard === true, totals => totals.where(inYard))
      .execute();
  }
  if (isInYard && deleted !== 'only' && isUnset({ ...kind, ...undated }))
    return inYardByAge(data, [{ addedFrom, addedBefore }]);
  return Promise.all(
    deletedFlags[deleted].map(isDeleted =>
      matchingItems(data, filter, isDeleted)
        .clearSelect()
        .select([count, totalOf('price').as('value')])
        .executeTakeFirstOrThrow(),
    ),
  );
}

export async function countItems(data: CompanyData, filter: ItemFilter) {
  const parts = await sumsOf(data, filter);
  return {
    count: sum(parts.map(part => part.count)),
    value: sum(parts.map(part => part.value)),
  };
}
