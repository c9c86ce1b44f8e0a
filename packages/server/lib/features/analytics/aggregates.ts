import { sql } from 'kysely';

export const count = sql<number>`count(*)`.as('count');

/** A column's sum, which is 0 over no rows. */
export const totalOf = (column: string) =>
  sql<number>`coalesce(sum(${sql.ref(column)}), 0)`;
