import Papa from 'papaparse';

import { shield } from '@unbolt/data/imports/table';
import type { FileLanguage } from '@unbolt/data/route';

/** Lines that a spreadsheet of that language splits rightly, and never runs as formulas. */
export function csvLines(rows: string[][], language: FileLanguage): Buffer {
  const lines = Papa.unparse(
    rows.map(cells => cells.map(shield)),
    { delimiter: language === 'ru' ? ';' : ',', quotes: true },
  );
  return Buffer.from(lines && `${lines}\r\n`);
}

/** Excel takes a file for UTF-8 only by its byte order mark. */
export const csvHead = (headers: string[], language: FileLanguage) =>
  Buffer.concat([Buffer.from('\ufeff'), csvLines([headers], language)]);
