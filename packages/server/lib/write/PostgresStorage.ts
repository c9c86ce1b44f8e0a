import { CompiledQuery, sql, type SqlBool } from 'kysely';

import { ARTICLE_PREFIX, FIRST_ARTICLE } from '@unbolt/data/codes';
import type { Kind, RecordOf } from '@unbolt/data/records/kinds';
import type {
  Counter,
  Lock,
  Match,
  Storage,
} from '@unbolt/data/records/Storage';
import { codeKey } from '@unbolt/data/search/folding';

import type { Transaction } from '../database/transaction';
import { CompanyData, isAnyOf } from '../records/CompanyData';
import type { Store } from '../records/Store';
import { stores } from '../records/stores';

type IsAffected = (derived: { from: readonly string[] }) => boolean;

/** Rows travel as one JSON value, so one statement serves any number of them. */
const rowsOf = (table: string) =>
  `json_populate_recordset(null::"${table}", $1)`;

export class PostgresStorage implements Storage {
  private readonly data: CompanyData;

  constructor(
    private readonly transaction: Transaction,
    private readonly companyId: string,
  ) {
    this.data = new CompanyData(transaction.sql, companyId);
  }

  async select<K extends Kind>(
    kind: K,
    match: Match<K>,
    { lock, limit }: { lock: Lock; limit?: number },
  ): Promise<RecordOf<K>[]> {
    let query = this.data.records(kind);
    for (const [field, wanted] of Object.entries<unknown>(match)) {
      const values: unknown[] = Array.isArray(wanted) ? wanted : [wanted];
      if (values.length === 0) return [];
      query =
        values.length > 1
          ? query.where(isAnyOf(field, values))
          : query.where(
              sql.ref(field),
              wanted === null ? 'is' : '=',
              values[0],
            );
    }
    // One order for all, so that two commands lock the same rows in turn.
    query = limit ? query.limit(limit) : query.orderBy(sql`"createdAt", id`);
    if (lock === 'change') query = query.forNoKeyUpdate();
    if (lock === 'refer') query = query.forShare();
    return (await query.execute()) as RecordOf<K>[];
  }

  insert<K extends Kind>(kind: K, records: RecordOf<K>[]): void {
    const store: Store<K> = stores[kind];
    const rows = this.withColumns(store, records, () => true);
    this.insertRows(store.table, rows);
    this.writeSideTables(store, records);
    for (const more of store.afterInsert?.(this.transaction.sql, records) ??
      []) {
      this.transaction.send(more);
    }
  }

  update<K extends Kind>(
    kind: K,
    records: RecordOf<K>[],
    changedFields: ReadonlySet<string>,
  ): void {
    const store: Store<K> = stores[kind];
    const isAffected: IsAffected = ({ from }) =>
      from.some(field => changedFields.has(field));
    const rows = this.withColumns(store, records, isAffected);
    // Setting every field keeps the number of distinct statements small.
    const assignments = Object.keys(rows[0] ?? {})
      .filter(column => column !== 'id' && column !== 'companyId')
      .sort()
      .map(column => `"${column}" = fresh."${column}"`);
    this.send(
      `update "${store.table}" as stored set ${assignments.join(', ')}
       from ${rowsOf(store.table)} as fresh
       where stored.id = fresh.id and stored.id = any($2)`,
      [JSON.stringify(rows), records.map(record => record.id)],
    );
    this.writeSideTables(store, records, isAffected);
  }

  nextNumber(counter: Counter): Promise<number> {
    return this.advance(counter, 1);
  }

  async nextArticles(count: number): Promise<string[]> {
    const first = FIRST_ARTICLE + (await this.advance('article', 0));
    const { rows } = await sql<{ number: number }>`
      select number
      from (select generate_series(${first}::integer, 2000000000) as number) as series
      where (
        select true from codes
        where "companyId" = ${this.companyId}
          and key = ${codeKey(ARTICLE_PREFIX)}::text || number
      ) is null
      limit ${count}`.execute(this.transaction.sql);
    await this.advance('article', (rows.at(-1)?.number ?? first) + 1 - first);
    return rows.map(({ number }) => `${ARTICLE_PREFIX}${number}`);
  }

  async codeHolders(keys: string[]) {
    const rows = await this.data
      .from('codes')
      .select(['key', 'recordId'])
      .where(isAnyOf('key', keys))
      .execute();
    return new Map(rows.map(({ key, recordId }) => [key, recordId]));
  }

  async isAnotherCompanys(kind: Kind, id: string): Promise<boolean> {
    const { rows } = await sql`
      select id from ${sql.table(stores[kind].table)}
      where id = ${id} and "companyId" <> ${this.companyId}`.execute(
      this.transaction.sql,
    );
    return rows.length > 0;
  }

  async changedElsewhere(id: string, afterVersion: number, deviceId: string) {
    const change = await this.data
      .from('history')
      .select('version')
      .where('recordId', '=', id)
      .where('version', '>', afterVersion)
      .where(sql<SqlBool>`"deviceId" is distinct from ${deviceId}`)
      .limit(1)
      .executeTakeFirst();
    return change !== undefined;
  }

  private async advance(name: Counter | 'article', by: number) {
    const { value } = await this.transaction.sql
      .insertInto('counters')
      .values({ companyId: this.companyId, name, value: by })
      .onConflict(conflict =>
        conflict
          .columns(['companyId', 'name'])
          .doUpdateSet({ value: sql`counters.value + excluded.value` }),
      )
      .returning('value')
      .executeTakeFirstOrThrow();
    return value;
  }

  private withColumns<K extends Kind>(
    { columns = {} }: Store<K>,
    records: RecordOf<K>[],
    isAffected: IsAffected,
  ): object[] {
    const affected = Object.entries(columns).filter(([, column]) =>
      isAffected(column),
    );
    return records.map(record => ({
      ...record,
      ...Object.fromEntries(
        affected.map(([name, column]) => [name, column.value(record)]),
      ),
    }));
  }

  /** With `isAffected` the records are not new, and their old rows go first. */
  private writeSideTables<K extends Kind>(
    { sideTables = [] }: Store<K>,
    records: RecordOf<K>[],
    isAffected?: IsAffected,
  ): void {
    for (const side of isAffected
      ? sideTables.filter(isAffected)
      : sideTables) {
      if (isAffected) {
        this.send(
          `delete from "${side.table}" where "${side.owner}" = any($1)`,
          [records.map(record => record.id)],
        );
      }
      const rows = records.flatMap(record =>
        side.rows(record).map(row => ({
          ...row,
          companyId: this.companyId,
          [side.owner]: record.id,
        })),
      );
      if (rows.length > 0) this.insertRows(side.table, rows);
    }
  }

  private insertRows(table: string, rows: object[]): void {
    this.send(`insert into "${table}" select * from ${rowsOf(table)}`, [
      JSON.stringify(rows),
    ]);
  }

  private send(text: string, values: unknown[]): void {
    this.transaction.send({ compile: () => CompiledQuery.raw(text, values) });
  }
}
