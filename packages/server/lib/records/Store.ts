import type { Kind, RecordOf } from '@unbolt/data/records/kinds';

import type { CompanyTables } from '../database/tables';

interface Derived<K extends Kind> {
  /** It is written again when one of these fields changes. */
  from: readonly (keyof RecordOf<K> & string)[];
}

export interface SideTable<K extends Kind> extends Derived<K> {
  table: keyof CompanyTables;
  /** The column that holds the record's id. */
  owner: string;
  /** The record's rows, without that column and the company. */
  rows(record: RecordOf<K>): object[];
}

/** How a kind of record is kept. Its fields are its table's columns. */
export interface Store<K extends Kind> {
  table: keyof CompanyTables;
  /** Further columns, for searching and sorting. */
  columns?: Record<
    string,
    Derived<K> & { value(record: RecordOf<K>): unknown }
  >;
  sideTables?: SideTable<K>[];
}
