import { Readable } from 'node:stream';

import Papa from 'papaparse';

import type { ExportCell, ExportColumn } from '@unbolt/data/exports/stockTable';
import { shield } from '@unbolt/data/imports/table';
import { formatMoney } from '@unbolt/data/money';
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

/** A whole file, made as fast as it is read. */
export function csvStream(
  columns: ExportColumn[],
  slices: AsyncIterable<ExportCell[][]>,
  language: FileLanguage,
): Readable {
  const point = language === 'ru' ? ',' : '.';
  const textOf = (cell: ExportCell) =>
    typeof cell === 'number' ? formatMoney(cell).replace('.', point) : cell;
  const headers = columns.map(({ header }) => header);
  async function* chunks() {
    yield csvHead(headers, language);
    for await (const rows of slices) {
      const texts = rows.map(cells => cells.map(textOf));
      yield csvLines(texts, language);
    }
  }
  return Readable.from(chunks(), { objectMode: false });
}
