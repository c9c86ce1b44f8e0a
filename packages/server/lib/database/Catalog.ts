import type pg from 'pg';

import type { Column, RowStatement } from './RowStatement';

export const namesOf = (columns: readonly Column[]) =>
  columns.map(({ name }) => `"${name}"`).join();

export class Table {
  private readonly statements = new Map<string, RowStatement>();

  constructor(
    readonly name: string,
    readonly columns: readonly Column[],
  ) {}

  /** Made once for each key. */
  statement(key: string, make: (table: Table) => RowStatement): RowStatement {
    let statement = this.statements.get(key);
    if (!statement) this.statements.set(key, (statement = make(this)));
    return statement;
  }
}

const allColumns = `
  select relname as name, json_agg(
    json_build_object('name', attname, 'type', format_type(atttypid, null)) order by attnum
  ) as columns
  from pg_class join pg_attribute on attrelid = pg_class.oid
  where relkind = 'r' and relnamespace = quote_ident(current_schema)::regnamespace
    and attnum > 0 and not attisdropped
  group by relname`;

/** The tables' columns as PostgreSQL has them, so that only migrations name their types. */
export class Catalog {
  private constructor(private readonly tables: Map<string, Table>) {}

  static async read(pool: pg.Pool): Promise<Catalog> {
    const { rows } = await pool.query<Table>(allColumns);
    return new Catalog(
      new Map(
        rows.map(({ name, columns }) => [name, new Table(name, columns)]),
      ),
    );
  }

  table(name: string): Table {
    const table = this.tables.get(name);
    if (!table) throw new Error(`The database has no table ${name}.`);
    return table;
  }
}
