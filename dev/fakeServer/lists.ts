import { refuseFields } from '@unbolt/data/Problem';
import type { Page, Paging } from '@unbolt/data/route';
import { compareKeys } from '@unbolt/data/search/itemIndex';

/** The sort is stable, so sorting again by another key keeps this order among ties. */
export const sortBy = <Row>(
  rows: readonly Row[],
  keyOf: (row: Row) => unknown,
) => [...rows].sort((a, b) => compareKeys(keyOf(a), keyOf(b)));

export const oldestFirst = <Row extends { createdAt: string; id: string }>(
  rows: readonly Row[],
) => sortBy(rows, row => row.createdAt + row.id);

/** A cursor here is the number of rows already given. */
export function pageOf<Row>(
  rows: readonly Row[],
  { limit, cursor = '' }: Paging,
): Page<Row> {
  if (!/^\d*$/.test(cursor)) refuseFields({ field: 'cursor', code: 'invalid' });
  const end = Number(cursor) + limit;
  return {
    data: rows.slice(Number(cursor), end),
    nextCursor: end < rows.length ? String(end) : null,
  };
}
