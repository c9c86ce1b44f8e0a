import type { Compilable } from 'kysely';
import type pg from 'pg';

import { kyselyClient, kyselyOn, runStatement, type Sql } from './statements';

export interface Transaction {
  sql: Sql;
  /** Sends a write without waiting for it. If it fails, so does the transaction. */
  send(statement: Compilable): void;
}

const boundSql = new WeakMap<pg.PoolClient, Sql>();

function sqlOn(client: pg.PoolClient): Sql {
  let sql = boundSql.get(client);
  if (!sql) {
    const held = kyselyClient(client, () => {});
    sql = kyselyOn({ connect: async () => held, end: async () => {} });
    boundSql.set(client, sql);
  }
  return sql;
}

/** Statements that are sent together leave in one system call. */
function gatherWrites({ connection: { stream } }: pg.PoolClient): void {
  stream.cork();
  process.nextTick(() => stream.uncork());
}

/**
 * Connections are pipelined: BEGIN travels with the first read, and the writes
 * with COMMIT, so the locks that they take are not held across a round trip.
 */
export async function inTransaction<Result>(
  pool: pg.Pool,
  run: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const failures: unknown[] = [];
  function sendText(text: string, values: readonly unknown[] = []) {
    gatherWrites(client);
    return runStatement(client, text, values).catch((error: unknown) => {
      failures.push(error);
    });
  }

  let isBroken = false;
  try {
    void sendText('begin');
    const result = await run({
      sql: sqlOn(client),
      send(statement) {
        const { sql, parameters } = statement.compile();
        void sendText(sql, parameters);
      },
    });
    // After a failed statement PostgreSQL turns this into a rollback.
    await sendText('commit');
    if (failures.length === 0) return result;
  } catch (error) {
    failures.push(error);
    isBroken = !(await sendText('rollback'));
  } finally {
    client.release(isBroken);
  }
  throw failures[0];
}
