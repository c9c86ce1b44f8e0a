import SSF from 'ssf';

import {
  type Cell,
  MAX_COLUMNS,
  type TableRow,
  textOf,
} from '@unbolt/data/imports/table';
import { refuse } from '@unbolt/data/Problem';

import { Archive } from './Archive';
import { filledDown, readMerges } from './mergedCells';
import { headOf, type Table, type TableOptions } from './Table';
import {
  CellText,
  columnOf,
  type NumberFormat,
  readFormats,
  readSheets,
  readStrings,
} from './workbookParts';

interface Workbook {
  archive: Archive;
  strings: string[];
  formats: (NumberFormat | undefined)[];
}

function shown(value: number, { pattern }: NumberFormat): string {
  try {
    return SSF.format(pattern, value);
  } catch {
    // A pattern in a local dialect, such as "ДД.ММ.ГГГГ".
    return String(value);
  }
}

/** Patterns that spell out every digit, as "000000" and "0000.00" do, belong to a code. */
const SPELLS_DIGITS = /^[0.\\" -]+$/;

function numberCell(raw: string, format?: NumberFormat): Cell {
  // A spreadsheet counts with 15 digits; any beyond are noise of the binary form.
  const value = Number(Number(raw).toPrecision(15));
  if (!Number.isFinite(value)) return { type: 'error', text: raw };
  if (format?.isDate) return { type: 'date', text: shown(value, format) };
  const hasFormat = !!format && SPELLS_DIGITS.test(format.pattern);
  const text = hasFormat ? shown(value, format) : String(value);
  return { type: 'number', value, text, hasFormat };
}

function cellOf(
  { strings, formats }: Workbook,
  { t: type = 'n', s: style }: Record<string, string | undefined>,
  raw: string,
): Cell {
  if (raw === '') return '';
  switch (type) {
    case 'n':
      return numberCell(raw, formats[Number(style)]);
    case 's':
      return strings[Number(raw)] ?? refuse('import_broken_workbook');
    case 'b':
      return raw === '1' ? 'yes' : 'no';
    case 'd':
      return { type: 'date', text: raw };
    case 'e':
      return { type: 'error', text: raw };
    default:
      return raw;
  }
}

async function* readRows(workbook: Workbook, path: string) {
  const content = new CellText();
  const rows: TableRow[] = [];
  let row: TableRow = { number: 0, cells: [] };
  let column = -1;
  let cell: Record<string, string | undefined> = {};
  let isFormula = false;

  function closeCell() {
    const raw = content.take();
    const isUncalculated = isFormula && raw === '' && cell.t !== 'str';
    const value: Cell = isUncalculated
      ? { type: 'error', text: '=' }
      : cellOf(workbook, cell, raw);
    if (!textOf(value)) return;
    if (column >= MAX_COLUMNS)
      refuse('import_too_wide', { limit: MAX_COLUMNS });
    row.cells[column] = value;
  }

  const chunks = workbook.archive.stream(path, {
    open(tag, attributes) {
      content.open(tag);
      if (tag === 'row') {
        row = { number: Number(attributes.r) || row.number + 1, cells: [] };
        column = -1;
      } else if (tag === 'c') {
        cell = attributes;
        column = cell.r ? columnOf(cell.r) : column + 1;
        isFormula = false;
      } else if (tag === 'f') isFormula = true;
    },
    text: text => content.text(text),
    close(tag) {
      content.close(tag);
      if (tag === 'c') closeCell();
      if (tag === 'row' && row.cells.length > 0) rows.push(row);
    },
  });
  try {
    while (!(await chunks.next()).done) yield rows.splice(0);
  } finally {
    await chunks.return(undefined);
  }
}

/**
 * exceljs is not used for reading: its streaming reader breaks letters that lie
 * across two chunks, and unpacks to disk without a limit.
 */
export async function openXlsx(
  file: string,
  options: TableOptions,
): Promise<Table> {
  const archive = await Archive.open(file);
  const sheets = await readSheets(archive);
  const workbook = {
    archive,
    strings: await readStrings(archive),
    formats: await readFormats(archive),
  };
  const names = sheets.map(({ name }) => name);
  if (options.sheet && !names.includes(options.sheet)) {
    refuse('import_no_sheet', { sheet: options.sheet });
  }

  let best: { table: Table; score: number } | undefined;
  for (const { name, path } of sheets) {
    if (options.sheet && name !== options.sheet) continue;
    let merges: ReturnType<typeof readMerges> | undefined;
    async function* rows(headerRow: number) {
      merges ??= readMerges(archive, path);
      yield* filledDown(readRows(workbook, path), await merges, headerRow);
    }
    const head = await headOf(readRows(workbook, path));
    const score = options.score(head);
    if (head.length === 0 || (best && best.score >= score)) continue;
    best = {
      score,
      table: { encoding: null, sheets: names, sheet: name, head, rows },
    };
  }
  return best?.table ?? refuse('import_empty');
}
