import { sql } from 'kysely';

import { refuse } from '@unbolt/data/Problem';

import type { Sql } from '../database/statements';

export interface Allowance {
  key: string;
  limit: number;
  windowMs: number;
}

/** Or the table would keep a row for every address that ever visited. */
const forgetExpired = (database: Sql, now: Date) =>
  sql`
    delete from "rateLimits" where key = any(array(
      select key from "rateLimits" where "resetsAt" <= ${now.toISOString()}
      limit 100 for update skip locked
    ))`.execute(database);

/** Counts one use, and refuses it past the limit. The count is in PostgreSQL, so all servers share it. */
export async function spend(
  database: Sql,
  { key, limit, windowMs }: Allowance,
  now: Date,
): Promise<void> {
  const windowEnd = new Date(now.getTime() + windowMs).toISOString();
  const isOver = sql`"rateLimits"."resetsAt" <= ${now.toISOString()}`;
  const { count, resetsAt } = await database
    .insertInto('rateLimits')
    .values({ key, count: 1, resetsAt: windowEnd })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isOver} then 1 else "rateLimits".count + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded."resetsAt" else "rateLimits"."resetsAt" end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (count === 1) await forgetExpired(database, now);
  if (count > limit) {
    const minutes = Math.ceil((Date.parse(resetsAt) - now.getTime()) / 60_000);
    refuse('too_many_attempts', { minutes });
  }
}
