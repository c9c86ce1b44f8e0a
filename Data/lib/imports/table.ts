import { refuse } from '../Problem';

/** A workbook's cell that holds something other than text. `text` is how it is shown. */
export type TypedCell =
  | { type: 'number'; text: string; value: number; hasFormat: boolean }
  | { type: 'date' | 'error'; text: string };

export type Cell = string | TypedCell;

export interface TableRow {
  /** As a spreadsheet numbers it: from 1, with title and empty rows. */
  number: number;
  cells: (Cell | undefined)[];
}

export const encodings = [
  'utf-8',
  'windows-1251',
  'utf-16',
  'windows-1252',
  'koi8-r',
  'cp866',
] as const;
export type Encoding = (typeof encodings)[number];

export const MAX_IMPORT_MB = 300;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MB * 1024 * 1024;
export const MAX_IMPORT_ROWS = 500_000;
export const MAX_IMPORT_CARDS = 1_000_000;
export const MAX_COLUMNS = 500;

export function requireImportBytes(count: number): void {
  if (count > MAX_IMPORT_BYTES)
    refuse('import_too_large', { limit: MAX_IMPORT_MB });
}

export const textOf = (cell: Cell = '') =>
  (typeof cell === 'string' ? cell : cell.text).trim();

/** A copy to keep. A cell is a slice, which would keep its whole chunk of the file in memory. */
export const detached = <Value>(value: Value) =>
  JSON.parse(JSON.stringify(value)) as Value;

/** Short and storable, for showing a cell back to its author. */
export const excerptOf = (cell?: Cell) =>
  textOf(cell)
    .slice(0, 200)
    .replace(/[\0\ud800-\udfff]/gu, '\ufffd');

/**
 * Keeps a spreadsheet from running text as a formula. Text that only looks
 * shielded gets an apostrophe too, so `unshield` always gives back the original.
 */
export const shield = (text: string) =>
  /^'*[=+\-@\t\r]/.test(text) ? `'${text}` : text;

export const unshield = (text: string) =>
  /^'+[=+\-@\t\r]/.test(text) ? text.slice(1) : text;
