import {
  type Cell,
  MAX_COLUMNS,
  MAX_IMPORT_ROWS,
  type TableRow,
} from '@unbolt/data/imports/table';
import { refuse } from '@unbolt/data/Problem';

import type { Archive } from './Archive';
import { columnOf } from './workbookParts';

export interface Merge {
  column: number;
  last: number;
}

const MERGE = /[<:]mergeCell ref="([A-Z]{1,3})(\d{1,7}):[A-Z]{1,3}(\d{1,7})"/g;
const LONGEST_MERGE = 40;

/**
 * The cells that span several rows, by their first. A sheet lists them after
 * its rows, so its text is searched, which is many times faster than parsing it.
 */
export async function readMerges(archive: Archive, path: string) {
  const merges = new Map<number, Merge[]>();
  let count = 0;
  let text = '';
  for await (const chunk of archive.texts(path)) {
    text = text.slice(-LONGEST_MERGE) + chunk;
    for (const [, letters = '', top, bottom] of text.matchAll(MERGE)) {
      const merge = { column: columnOf(letters), last: Number(bottom) };
      if (top === bottom || merge.column >= MAX_COLUMNS) continue;
      if (++count > MAX_IMPORT_ROWS * 2) refuse('import_broken_workbook');
      const ofRow = merges.get(Number(top)) ?? [];
      ofRow.push(merge);
      merges.set(Number(top), ofRow);
    }
  }
  return merges;
}

/** A shelf or a donor that is merged down several rows belongs to each. A merged header belongs to none. */
export async function* filledDown(
  rows: AsyncIterable<TableRow[]>,
  merges: Map<number, Merge[]>,
  headerRow: number,
) {
  const above = new Map<number, { last: number; cell: Cell }>();
  for await (const some of rows) {
    for (const { number, cells } of some) {
      if (number <= headerRow) continue;
      for (const [column, { last, cell }] of above) {
        if (number <= last) cells[column] = cell;
        else above.delete(column);
      }
      for (const { column, last } of merges.get(number) ?? []) {
        const cell = cells[column];
        if (cell) above.set(column, { last, cell });
      }
    }
    yield some;
  }
}
