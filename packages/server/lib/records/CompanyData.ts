import {
  type AliasedRawBuilder,
  CompiledQuery,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';

import { refuse } from '@unbolt/data/Problem';
import {
  type Kind,
  kindNames,
  kinds,
  type RecordOf,
} from '@unbolt/data/records/kinds';

import type { Sql } from '../database/statements';
import type { CompanyTables, Tables } from '../database/tables';
import { stores } from './stores';

type TableOf<K extends Kind> = {
  [Table in keyof CompanyTables]: CompanyTables[Table] extends RecordOf<K>
    ? Table
    : never;
}[keyof CompanyTables];

export type RecordQuery<K extends Kind> = SelectQueryBuilder<
  Tables,
  TableOf<K>,
  RecordOf<K>
>;

/** A kind's columns, with the id last. */
export const columnListOf = (kind: Kind) =>
  Object.keys(kinds[kind].schema.shape)
    .filter(field => field !== 'id')
    .concat('id')
    .map(field => `"${stores[kind].table}"."${field}"`)
    .join(', ');

// Built once: compiling forty column references for each query costs more than running it.
const columnLists = Object.fromEntries(
  kindNames.map(kind => [kind, sql.raw(columnListOf(kind)).as('id')]),
) as Record<Kind, AliasedRawBuilder<unknown, 'id'>>;

const selections = new Map(
  kindNames.map(kind => [
    kind,
    `select ${columnListOf(kind)} from "${stores[kind].table}" where "companyId" = $1`,
  ]),
);

/**
 * Unlike IN, one statement serves a list of any length. A single value has its
 * own, because PostgreSQL would plan the general one anew for each.
 */
export const isAnyOf = (column: string, values: readonly unknown[]) =>
  values.length === 1
    ? sql<SqlBool>`${sql.ref(column)} = ${values[0]}`
    : sql<SqlBool>`${sql.ref(column)} = any(${sql.val(values)})`;

/** The one path to a company's rows. Features never see an unscoped table. */
export class CompanyData {
  constructor(
    private readonly database: Sql,
    readonly companyId: string,
  ) {}

  from<Table extends keyof CompanyTables>(table: Table) {
    return this.scoped(table, this.database.selectFrom(table));
  }

  /** Its rows on about this many of the table's pages, chosen at random. */
  fromSample<Table extends keyof CompanyTables>(table: Table, pages: number) {
    const allPages = sql`pg_relation_size(quote_ident(${table})) / 8192 + 1`;
    const sample = sql`(
      select * from ${sql.id(table)} tablesample system (least(100, 100.0 * ${pages} / (${allPages})))
    )`;
    return this.scoped(table, this.database.selectFrom(sample.as(table)));
  }

  records<K extends Kind>(kind: K) {
    return this.from(stores[kind].table).select(
      columnLists[kind],
    ) as unknown as RecordQuery<K>;
  }

  /** For the busiest look-ups, where building a query would be a fifth of the work. `value` is `$2`. */
  async lookUp<K extends Kind>(kind: K, test: string, value: unknown) {
    const { rows } = await this.database.executeQuery<RecordOf<K>>(
      CompiledQuery.raw(`${selections.get(kind)} and (${test})`, [
        this.companyId,
        value,
      ]),
    );
    return rows;
  }

  async get<K extends Kind>(kind: K, id: string): Promise<RecordOf<K>> {
    const [record] = await this.lookUp(kind, 'id = $2', id);
    return record ?? refuse('not_found');
  }

  async getMany<K extends Kind>(kind: K, ids: readonly string[]) {
    const records = await this.records(kind)
      .where(isAnyOf('id', ids))
      .execute();
    return records as RecordOf<K>[];
  }

  private scoped<Table extends keyof CompanyTables>(table: Table, all: object) {
    return (all as SelectQueryBuilder<Tables, Table, object>).where(
      sql<SqlBool>`${sql.id(table, 'companyId')} = ${this.companyId}`,
    );
  }
}
