import {
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
  sql,
} from 'kysely';
import pg from 'pg';

import type { Tables } from './tables';

export type Sql = Kysely<Tables>;

export interface Statement {
  sql: string;
  parameters: readonly unknown[];
}

const REPLAN = '/* replan */';

/** Marks a statement whose best plan depends on its values, or whose shapes are endless. */
export const plannedEachTime = sql.raw(REPLAN);

const MAX_PREPARED = 400;
const preparedNames = new Map<string, string>();

/** Naming a statement makes each connection parse and plan it once. */
function preparedName(text: string): string | undefined {
  const known = preparedNames.get(text);
  if (known || preparedNames.size >= MAX_PREPARED || text.includes(REPLAN)) {
    return known;
  }
  const name = `s${preparedNames.size}`;
  preparedNames.set(text, name);
  return name;
}

export function runStatement(
  client: pg.ClientBase,
  text: string,
  values: readonly unknown[],
) {
  const name = values.length > 0 ? preparedName(text) : undefined;
  // With pg's own promise, V8 keeps every row until its next full collection.
  return new Promise<pg.QueryResult>((resolve, reject) => {
    const config = { name, text, values: [...values] };
    client.query(
      new pg.Query(config, (error, result) =>
        error ? reject(error) : resolve(result),
      ),
    );
  });
}

export const kyselyClient = (client: pg.ClientBase, release: () => void) =>
  ({
    query: (text: string, values: unknown[]) =>
      runStatement(client, text, values),
    release,
  }) as unknown as PostgresPoolClient;

export const kyselyOn = (pool: PostgresPool): Sql =>
  new Kysely({ dialect: new PostgresDialect({ pool }) });
