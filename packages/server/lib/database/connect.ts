import pg from 'pg';

import { SetupError } from '../SetupError';
import { kyselyClient, kyselyOn, type Sql } from './statements';
import { inTransaction, type Transaction } from './transaction';

export interface Database {
  url: string;
  sql: Sql;
  transaction<Result>(
    run: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

export const CONNECT_TIMEOUT_MS = 10_000;

const types = new pg.TypeOverrides();
const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, String);
types.setTypeParser(TIMESTAMPTZ, text => new Date(text).toISOString());

/** Connects, or says in one sentence what to set. */
export async function connectDatabase(url: string): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: 5 * 60_000,
    max: 10,
    pipeline: true,
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
    types,
  });
  // A cut connection fails its own queries and leaves the pool; unheard, it ends the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot use PostgreSQL (${message || code}): start it, or set DATABASE_URL to its address, such as postgres://user:password@localhost:5432/unbolt.`,
    );
  }

  return {
    url,
    sql: kyselyOn({
      async connect() {
        const client = await pool.connect();
        return kyselyClient(client, client.release);
      },
      end: () => pool.end(),
    }),
    transaction: run => inTransaction(pool, run),
    close: () => pool.end(),
  };
}
