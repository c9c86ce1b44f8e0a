import { Readable } from 'node:stream';

import { ZipFile } from 'yazl';

import { shield } from '@unbolt/data/imports/table';

import { type Cell, headingCell } from './xlsxCells';
import {
  type Frozen,
  partsAround,
  rowXml,
  SHEET_END,
  sheetPath,
  sheetStart,
} from './xlsxMarkup';

export interface Sheet {
  name: string;
  /** Widths are in characters. Headers, if there are any, make the first row. */
  columns: { header?: string; width: number }[];
  frozen: Frozen;
  /** The rows, some at a time. */
  slices: AsyncIterable<Cell[][]> | Iterable<Cell[][]>;
  /** An import must read the same text back from it. */
  isImportable?: boolean;
}

/** A text cell never runs, so it needs a shield only where an import would take one off. */
const keepingApostrophe = (cell: Cell) =>
  typeof cell === 'string' && /^('|=")/.test(cell) ? shield(cell) : cell;

async function* sheetXml({ columns, frozen, slices, isImportable }: Sheet) {
  let number = 0;
  const nextRow = (cells: Cell[]) =>
    rowXml(isImportable ? cells.map(keepingApostrophe) : cells, ++number);

  yield sheetStart(
    columns.map(({ width }) => width),
    frozen,
  );
  if (columns.some(({ header }) => header)) {
    yield nextRow(columns.map(({ header }) => header && headingCell(header)));
  }
  for await (const rows of slices) yield rows.map(nextRow).join('');
  yield SHEET_END;
}

/**
 * A workbook, made as fast as it is read. exceljs is not used: its streaming
 * writer keeps every string, and does not wait for a slow reader.
 */
export function xlsxStream(sheets: Sheet[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const fail = (error: Error) => output.destroy(error);
  zip.on('error', fail);
  const parts = partsAround(sheets.map(({ name }) => name));
  for (const [path, xml] of Object.entries(parts)) {
    zip.addBuffer(Buffer.from(xml), path);
  }
  for (const [at, sheet] of sheets.entries()) {
    const xml = Readable.from(sheetXml(sheet), { objectMode: false });
    xml.on('error', fail);
    output.on('close', () => xml.destroy());
    zip.addReadStream(xml, `xl/${sheetPath(at)}`, { compressionLevel: 3 });
  }
  zip.end();
  return output;
}
