import { sql } from 'kysely';

import type { Sql } from './statements';
import type { Transaction } from './transaction';

type LockName = 'migration' | 'backup';

const keyOf = (name: LockName) => sql`hashtextextended(${name}, 0)`;

/** One process at a time. The lock ends with its connection, and then this throws. */
export const withLock = <Result>(
  database: Sql,
  name: LockName,
  run: () => Promise<Result>,
) =>
  database.connection().execute(async connection => {
    await sql`select pg_advisory_lock(${keyOf(name)})`.execute(connection);
    try {
      return await run();
    } finally {
      await sql`select pg_advisory_unlock(${keyOf(name)})`.execute(connection);
    }
  });

/** Ask before removing a stored file: a backup under way may name it. None begins until the transaction ends. */
export async function mayRemoveFiles(
  transaction: Transaction,
): Promise<boolean> {
  const { rows } = await sql<{ may: boolean }>`
    select pg_try_advisory_xact_lock_shared(${keyOf('backup')}) as may`.execute(
    transaction.sql,
  );
  return rows[0]?.may ?? false;
}
