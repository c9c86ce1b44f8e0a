import type { Compilable } from 'kysely';
import type pg from 'pg';

import type { Catalog } from './Catalog';
import {
  kyselyClient,
  kyselyOn,
  runStatement,
  type Sql,
  type Statement,
} from './statements';

export interface Transaction {
  sql: Sql;
  catalog: Catalog;
  /** Sends a write without waiting for it. If it fails, so does the transaction. */
  send(statement: Compilable | Statement): void;
  rowsOf(statement: Statement): Promise<unknown[]>;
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
  if (stream.writableCorked) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}

/**
 * Connections are pipelined: BEGIN travels with the first read, and the writes
 * with COMMIT, so the locks that they take are not held across a round trip.
 */
export async function inTransaction<Result>(
  pool: pg.Pool,
  catalog: Catalog,
  run: (transaction: Transaction) => Promise<Result>,
): Promise<{ result: Result; writtenRows: number }> {
  const client = await pool.connect();
  const failures: unknown[] = [];
  let writtenRows = 0;
  function sendText(text: string, values: readonly unknown[] = []) {
    gatherWrites(client);
    return runStatement(client, text, values).then(
      ({ rowCount }) => {
        writtenRows += rowCount ?? 0;
        return true;
      },
      (error: unknown) => {
        failures.push(error);
        return false;
      },
    );
  }

  let isBroken = false;
  try {
    void sendText('begin');
    const result = await run({
      sql: sqlOn(client),
      catalog,
      send(statement) {
        const { sql, parameters } =
          'compile' in statement ? statement.compile() : statement;
        void sendText(sql, parameters);
      },
      async rowsOf({ sql, parameters }) {
        gatherWrites(client);
        try {
          return (await runStatement(client, sql, parameters))
            .rows as unknown[];
        } catch (error) {
          // Those asked with it fail too, and only the first says why.
          failures.push(error);
          throw error;
        }
      },
    });
    // After a failed statement PostgreSQL turns this into a rollback.
    await sendText('commit');
    if (failures.length === 0) return { result, writtenRows };
  } catch (error) {
    failures.push(error);
    isBroken = !(await sendText('rollback'));
  } finally {
    client.release(isBroken);
  }
  throw failures[0];
}
