import { refuseFields } from '@unbolt/data/Problem';
import type { Page, Paging } from '@unbolt/data/route';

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
