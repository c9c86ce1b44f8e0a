import { isDeepStrictEqual } from 'node:util';

import { CompiledQuery } from 'kysely';

import type { Kind, RecordOf } from '@unbolt/data/records/kinds';

import type { Transaction } from '../database/transaction';
import type { SideTable, Store } from '../records/Store';
import { stores } from '../records/stores';

type IsAffected = (derived: { from: readonly string[] }) => boolean;

/** Rows travel as one JSON value, so one statement serves any number of them. */
const rowsOf = (table: string) =>
  `json_populate_recordset(null::"${table}", $1)`;

/** The subquery hides how many ids there are, so that PostgreSQL keeps one plan. */
const anyIdOf = (parameter: string) =>
  `any((select ${parameter}::uuid[])::uuid[])`;

function withColumns<K extends Kind>(
  { columns = {} }: Store<K>,
  records: RecordOf<K>[],
  isAffected: IsAffected,
): object[] {
  const affected = Object.entries(columns).filter(([, column]) =>
    isAffected(column),
  );
  if (affected.length === 0) return records;
  return records.map(record => ({
    ...record,
    ...Object.fromEntries(
      affected.map(([name, column]) => [name, column.value(record)]),
    ),
  }));
}

/** Writes records, with their derived columns and side tables, without waiting. */
export class RowWriter {
  /** Records as the database holds them now, by kind and id. */
  private readonly stored = new Map<string, object>();

  constructor(
    private readonly transaction: Transaction,
    private readonly companyId: string,
  ) {}

  noteStored<K extends Kind>(kind: K, records: RecordOf<K>[]): void {
    for (const record of records) this.stored.set(kind + record.id, record);
  }

  insert<K extends Kind>(kind: K, records: RecordOf<K>[]): void {
    const store: Store<K> = stores[kind];
    const rows = withColumns(store, records, () => true);
    this.insertRows(store.table, rows);
    for (const side of store.sideTables ?? [])
      this.insertSideRows(side, records);
    this.noteStored(kind, records);
  }

  update<K extends Kind>(
    kind: K,
    records: RecordOf<K>[],
    changedFields: ReadonlySet<string>,
  ): void {
    const store: Store<K> = stores[kind];
    const isAffected: IsAffected = ({ from }) =>
      from.some(field => changedFields.has(field));
    const rows = withColumns(store, records, isAffected);
    // Setting every field keeps the number of distinct statements small.
    const assignments = Object.keys(rows[0] ?? {})
      .filter(column => column !== 'id' && column !== 'companyId')
      .sort()
      .map(column => `"${column}" = fresh."${column}"`);
    this.send(
      `update "${store.table}" as stored set ${assignments.join(', ')}
       from ${rowsOf(store.table)} as fresh
       where stored.id = fresh.id and stored.id = ${anyIdOf('$2')}`,
      [JSON.stringify(rows), records.map(record => record.id)],
    );
    for (const side of store.sideTables?.filter(isAffected) ?? []) {
      this.replaceSideRows(kind, side, records);
    }
    this.noteStored(kind, records);
  }

  remove(kind: Kind, ids: readonly string[]): void {
    const { table, sideTables = [] } = stores[kind];
    for (const side of sideTables) this.deleteRows(side.table, side.owner, ids);
    this.deleteRows(table, 'id', ids);
  }

  private replaceSideRows<K extends Kind>(
    kind: K,
    side: SideTable<K>,
    records: RecordOf<K>[],
  ): void {
    const changed = records.filter(record => {
      const before = this.stored.get(kind + record.id) as
        RecordOf<K> | undefined;
      return (
        !before || !isDeepStrictEqual(side.rows(before), side.rows(record))
      );
    });
    if (changed.length === 0) return;
    this.deleteRows(
      side.table,
      side.owner,
      changed.map(record => record.id),
    );
    this.insertSideRows(side, changed);
  }

  private insertSideRows<K extends Kind>(
    side: SideTable<K>,
    records: RecordOf<K>[],
  ): void {
    const rows = records.flatMap(record =>
      side.rows(record).map(row => ({
        ...row,
        companyId: this.companyId,
        [side.owner]: record.id,
      })),
    );
    if (rows.length > 0) this.insertRows(side.table, rows);
  }

  private insertRows(table: string, rows: object[]): void {
    this.send(`insert into "${table}" select * from ${rowsOf(table)}`, [
      JSON.stringify(rows),
    ]);
  }

  private deleteRows(table: string, column: string, ids: readonly string[]) {
    this.send(
      `delete from "${table}" where "${column}" = ${anyIdOf('$1')} and "companyId" = $2`,
      [ids, this.companyId],
    );
  }

  private send(text: string, values: unknown[]): void {
    this.transaction.send({ compile: () => CompiledQuery.raw(text, values) });
  }
}
