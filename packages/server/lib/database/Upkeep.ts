import { setTimeout } from 'node:timers/promises';

import type pg from 'pg';

const DELAY_MS = 500;
/** About a hundred edits. */
const ROWS_PER_MERGE = 300;

const IS_OURS = 'relnamespace = quote_ident(current_schema)::regnamespace';

const outgrownTables = `
  select string_agg(oid::regclass::text, ', ') as names from pg_class
  where relkind = 'r' and ${IS_OURS}
    and pg_stat_get_live_tuples(oid) > 2 * reltuples + 100`;

const mergePendingLists = `
  select gin_clean_pending_list(pg_class.oid)
  from pg_class join pg_am on pg_am.oid = relam
  where amname = 'gin' and ${IS_OURS}`;

const clearFoldedRows =
  'vacuum (skip_locked, truncate off) "stockTotals", "stockDays"';

/** What autovacuum would do too late, done shortly after writes and on no request's time. */
export class Upkeep {
  private pending?: Promise<void>;
  private unmergedRows = 0;

  constructor(private readonly pool: pg.Pool) {}

  noteCommit(writtenRows: number): void {
    this.unmergedRows += writtenRows;
    this.pending ??= this.catchUp()
      // No answer depends on it, and the next commit tries again.
      .catch(() => {})
      .finally(() => (this.pending = undefined));
  }

  /** An import closes its connections right after its last rows. */
  finish(): Promise<void> {
    return this.mergeNewRows().catch(() => {});
  }

  private async catchUp(): Promise<void> {
    do {
      await setTimeout(DELAY_MS, undefined, { ref: false });
      await this.analyseOutgrown();
      await this.mergeNewRows();
    } while (this.unmergedRows >= ROWS_PER_MERGE);
  }

  /**
   * A plan made for a near-empty table may read all of a company's rows for each
   * look-up, foreign key checks included, and it stays until the table is analysed.
   */
  private async analyseOutgrown(): Promise<void> {
    const { rows } = await this.pool.query<{ names: string | null }>(
      outgrownTables,
    );
    const names = rows[0]?.names;
    if (names) await this.pool.query(`analyze (skip_locked) ${names}`);
  }

  /** Trigram indexes and the stock totals keep new rows apart, and every reader reads them all. */
  private async mergeNewRows(): Promise<void> {
    if (this.unmergedRows < ROWS_PER_MERGE) return;
    this.unmergedRows = 0;
    await this.pool.query(mergePendingLists);
    await this.pool.query('select fold_stock_totals()');
    await this.pool.query(clearFoldedRows);
  }
}
