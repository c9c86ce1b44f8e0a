import type { Encoding, TableRow } from '@unbolt/data/imports/table';

export interface TableOptions {
  encoding?: Encoding;
  sheet?: string;
  /** How many known headers these first rows hold. It settles the separator and the sheet. */
  score(head: TableRow[]): number;
}

export interface Table {
  /** Null for a workbook. */
  encoding: Encoding | null;
  sheets: string[];
  sheet: string | null;
  /** The first rows that are not empty. */
  head: TableRow[];
  /** All rows that are not empty, a few at a time. Each call starts from the top. */
  rows(headerRow: number): AsyncIterable<TableRow[]>;
}

export const HEAD_ROWS = 50;

/** Far more than a card can hold. */
export const MAX_ROW_LENGTH = 1_000_000;

export async function headOf(rows: AsyncIterable<TableRow[]>) {
  let head: TableRow[] = [];
  for await (const some of rows) {
    head = head.concat(some);
    if (head.length >= HEAD_ROWS) break;
  }
  return head.slice(0, HEAD_ROWS);
}
