import {
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
  sql,
} from 'kysely';
import pg from 'pg';

import { rowsAsObjects } from './rowsAsObjects';
import type { Tables } from './tables';

export type Sql = Kysely<Tables>;

export interface Statement {
  sql: string;
  parameters: readonly unknown[];
}

const REPLAN = '/* replan */';

/** Marks a statement whose best plan depends on its values, or whose shapes are endless. */
export const plannedEachTime = sql.raw(REPLAN);

const MAX_PREPARED = 1000;
const preparedNames = new Map<string, string>();

/** Naming a statement makes each connection parse and plan it once. */
function preparedName(text: string, values: readonly unknown[]) {
  if (values.length === 0) return undefined;
  const known = preparedNames.get(text);
  if (known || preparedNames.size >= MAX_PREPARED || text.includes(REPLAN)) {
    return known;
  }
  const name = `s${preparedNames.size}`;
  preparedNames.set(text, name);
  return name;
}

type Settle = (error: Error | undefined, result: pg.QueryResult) => void;

// With pg's own promise, V8 keeps every row until its next full collection.
const resultOf = (client: pg.ClientBase, make: (settle: Settle) => pg.Query) =>
  new Promise<pg.QueryResult>((resolve, reject) => {
    client.query(
      make((error, result) => (error ? reject(error) : resolve(result))),
    );
  });

export const runStatement = (
  client: pg.ClientBase,
  text: string,
  values: readonly unknown[],
) =>
  // Named afterwards: pg copies options slowly, and a command sends ten statements.
  resultOf(client, settle =>
    Object.assign(new pg.Query(text, [...values], settle), {
      name: preparedName(text, values),
    }),
  );

export const kyselyClient = (client: pg.ClientBase, release: () => void) =>
  ({
    async query(text: string, values: unknown[]) {
      const name = preparedName(text, values);
      const options: pg.QueryArrayConfig = { name, text, rowMode: 'array' };
      const result = await resultOf(
        client,
        settle => new pg.Query(options, values, settle),
      );
      // A script of several statements has no rows of its own.
      if (!Array.isArray(result)) result.rows = rowsAsObjects(result);
      return result;
    },
    release,
  }) as unknown as PostgresPoolClient;

export const kyselyOn = (pool: PostgresPool): Sql =>
  new Kysely({ dialect: new PostgresDialect({ pool }) });
