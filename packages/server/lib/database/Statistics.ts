import { setTimeout } from 'node:timers/promises';

import type pg from 'pg';

const DELAY_MS = 500;

const outgrownTables = `
  select string_agg(oid::regclass::text, ', ') as names from pg_class
  where relkind = 'r' and relnamespace = quote_ident(current_schema)::regnamespace
    and pg_stat_get_live_tuples(oid) > 2 * reltuples + 100`;

/**
 * A plan made for a near-empty table may read all of a company's rows for each
 * look-up, foreign key checks included, and it stays until the table is analysed.
 * Autovacuum comes too late for an import, so a table is analysed as it doubles.
 */
export class Statistics {
  private pending?: Promise<void>;

  constructor(private readonly pool: pg.Pool) {}

  noteCommit(): void {
    this.pending ??= setTimeout(DELAY_MS, undefined, { ref: false })
      .then(() => this.refresh())
      // No answer depends on it, and the next commit tries again.
      .catch(() => {})
      .finally(() => (this.pending = undefined));
  }

  private async refresh(): Promise<void> {
    const { rows } = await this.pool.query<{ names: string | null }>(
      outgrownTables,
    );
    const names = rows[0]?.names;
    if (names) await this.pool.query(`analyze (skip_locked) ${names}`);
  }
}
