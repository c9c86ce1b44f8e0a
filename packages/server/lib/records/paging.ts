import {
  type Expression,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';

import { refuseFields } from '@unbolt/data/Problem';
import { type Page, type Paging, paging } from '@unbolt/data/route';

import { isBadValue } from '../database/errors';

export interface Order {
  /** Together these are unique and never null. */
  columns: readonly (string | Expression<unknown>)[];
  descending?: boolean;
}

export const oldestFirst: Order = { columns: ['createdAt', 'id'] };
export const newestFirst: Order = { ...oldestFirst, descending: true };

const USUAL_LIMIT = paging.limit.parse(undefined);

const refuseCursor = () => refuseFields({ field: 'cursor', code: 'invalid' });

function readCursor(cursor: string, { columns }: Order): unknown[] {
  try {
    const values: unknown = JSON.parse(
      Buffer.from(cursor, 'base64url').toString(),
    );
    if (Array.isArray(values) && values.length === columns.length)
      return values;
  } catch {
    // Refused below, like any other cursor that is not ours.
  }
  return refuseCursor();
}

/** The row after the page tells that there is another. */
export function pageAndOneMore<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  order: Order,
  { limit, cursor }: Paging,
) {
  const columns = order.columns.map(column =>
    typeof column === 'string' ? sql.ref(column) : column,
  );
  // PostgreSQL keeps a page's plan only if its length is in the text.
  let paged = query.limit(
    limit === USUAL_LIMIT ? sql.lit(limit + 1) : limit + 1,
  );
  for (const column of columns) {
    paged = paged.orderBy(column, order.descending ? 'desc' : 'asc');
  }
  if (cursor) {
    const beyond = sql.raw(order.descending ? '<' : '>');
    const values = sql.join(readCursor(cursor, order));
    paged = paged.where(
      sql<SqlBool>`(${sql.join(columns)}) ${beyond} (${values})`,
    );
  }
  return paged;
}

/**
 * One page by keyset, so a deep page costs what the first does. `keyOf` gives
 * a row's values for the order's columns, where the row does not hold them all.
 */
export async function pageOf<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  order: Order,
  { limit, cursor }: Paging,
  keyOf = (row: Row): unknown[] =>
    order.columns.map(column => row[column as keyof Row]),
): Promise<Page<Row>> {
  const paged = pageAndOneMore(query, order, { limit, cursor });
  const rows = (await paged.execute().catch((error: unknown) => {
    if (cursor && isBadValue(error)) refuseCursor();
    throw error;
  })) as Row[];
  // Moved out, since the driver's list lingers and would carry them into the old heap.
  const data = rows.splice(0, limit);
  const last = rows.length > 0 ? data.at(-1) : undefined;
  return {
    data,
    nextCursor: last
      ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url')
      : null,
  };
}
