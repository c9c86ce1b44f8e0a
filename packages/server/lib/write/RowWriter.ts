import { isDeepStrictEqual } from 'node:util';

import { type Kind, kinds, type RecordOf } from '@unbolt/data/records/kinds';

import { namesOf, type Table } from '../database/Catalog';
import { RowStatement } from '../database/RowStatement';
import type { Transaction } from '../database/transaction';
import type { SideTable, Store } from '../records/Store';
import { stores } from '../records/stores';

type Row = Record<string, unknown>;

/** The subquery hides how many ids there are, so that PostgreSQL keeps one plan. */
const ANY_ID = 'any((select $1::uuid[])::uuid[])';

const insertInto = (table: Table) =>
  table.statement(
    'insert',
    ({ name, columns }) =>
      new RowStatement(
        columns,
        rows => `insert into "${name}" (${namesOf(columns)}) ${rows}`,
      ),
  );

const updateOf = (table: Table, fields: string[]) =>
  table.statement(`update ${fields.join()}`, ({ name, columns }) => {
    const sent = columns.filter(
      column => column.name === 'id' || fields.includes(column.name),
    );
    const assignments = sent.flatMap(column =>
      column.name === 'id' ? [] : `"${column.name}" = fresh."${column.name}"`,
    );
    return new RowStatement(
      sent,
      rows => `
        update "${name}" as stored set ${assignments.join()} from (${rows}) as fresh
        where stored.id = fresh.id and stored.id = ${ANY_ID}`,
      1,
    );
  });

/** Edits change fields in endless combinations. Past this many, they set them all. */
const MAX_COMBINATIONS = 40;
const combinations = new Map<Kind, Set<string>>();

function fieldsToSet(kind: Kind, changed: ReadonlySet<string>): string[] {
  // Sorted, so that the same fields changed in any order are one combination.
  const fields = [...changed, 'version', 'updatedAt'].sort();
  const known = combinations.get(kind) ?? new Set();
  const combination = fields.join();
  if (known.size < MAX_COMBINATIONS) {
    combinations.set(kind, known.add(combination));
  }
  return known.has(combination)
    ? fields
    : Object.keys(kinds[kind].schema.shape).filter(
        field => field !== 'companyId',
      );
}

function valuesOf<K extends Kind>(
  { columns }: RowStatement,
  store: Store<K>,
  records: RecordOf<K>[],
): unknown[][] {
  const derived = columns.map(({ name }) => store.columns?.[name]);
  return records.map(record =>
    columns.map(({ name }, index) =>
      derived[index] ? derived[index].value(record) : (record as Row)[name],
    ),
  );
}

/** Writes records, with their derived columns and side tables, without waiting. */
export class RowWriter {
  /** Records with side tables as the database holds them now, by kind and id. */
  private readonly stored = new Map<string, object>();

  constructor(
    private readonly transaction: Transaction,
    private readonly companyId: string,
  ) {}

  noteStored<K extends Kind>(kind: K, records: RecordOf<K>[]): void {
    if (!stores[kind].sideTables) return;
    for (const record of records) this.stored.set(kind + record.id, record);
  }

  insert<K extends Kind>(kind: K, records: RecordOf<K>[]): void {
    const store: Store<K> = stores[kind];
    const insert = insertInto(this.transaction.catalog.table(store.table));
    this.transaction.send(insert.of(valuesOf(insert, store, records)));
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
    const isAffected = ({ from }: { from: readonly string[] }) =>
      from.some(field => changedFields.has(field));
    const derived = Object.entries(store.columns ?? {}).flatMap(
      ([name, column]) => (isAffected(column) ? name : []),
    );
    const table = this.transaction.catalog.table(store.table);
    const update = updateOf(table, [
      ...fieldsToSet(kind, changedFields),
      ...derived,
    ]);
    const ids = records.map(record => record.id);
    this.transaction.send(update.of(valuesOf(update, store, records), [ids]));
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
    const insert = insertInto(this.transaction.catalog.table(side.table));
    const rows: unknown[][] = [];
    for (const record of records) {
      for (const row of side.rows(record) as Row[]) {
        rows.push(
          insert.columns.map(({ name }) => {
            if (name === side.owner) return record.id;
            return name === 'companyId' ? this.companyId : row[name];
          }),
        );
      }
    }
    if (rows.length > 0) this.transaction.send(insert.of(rows));
  }

  private deleteRows(table: string, column: string, ids: readonly string[]) {
    this.transaction.send({
      sql: `delete from "${table}" where "${column}" = ${ANY_ID} and "companyId" = $2`,
      parameters: [ids, this.companyId],
    });
  }
}
