import { check } from '../faults';
import type { Column } from './Column';
import { columnsOf, type stockColumns } from './columns';
import { isStockField, warehouseIn } from './headers';
import { Unreadable } from './notes';
import type { Report } from './Report';
import type { Layout } from './schema';
import { type Cell, type TableRow, textOf, unshield } from './table';

/** One of a row's counts by warehouse. An empty cell counts as none. */
export interface StockCount {
  field: keyof typeof stockColumns;
  warehouse?: string;
  count: number;
}

const FORMULA_ERROR =
  /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|Н\/Д|ССЫЛКА!|ЗНАЧ!|ИМЯ\?|ДЕЛ\/0!|#{3,})$/;
/** "Citroлn": what the accents of a Western file look like in Windows-1251. */
const MISREAD_ACCENT = /[A-Za-z][бвгджзийклмнптфц-яЯ]|[БДЖЗЙЦЬЉЋ][a-z]/;
const TOTAL = /^(итого|всего|total|grand total):?$/i;

/** `="00731"` is how some programs keep a spreadsheet from dropping zeros. */
const unwrapped = (text: string) =>
  text.startsWith('=')
    ? (/^="([^"]*)"$/.exec(text)?.[1] ?? text).trim()
    : unshield(text);

function readCell({ read }: Column, cell: Cell, currency: string) {
  const text = unwrapped(textOf(cell));
  if (!text) return undefined;
  const typed = typeof cell === 'string' ? undefined : cell;
  if (text.includes('\ufffd')) return new Unreadable('wrong_encoding');
  return typed?.type === 'error' || FORMULA_ERROR.test(text)
    ? new Unreadable('formula_error')
    : read(text, { typed, currency });
}

function checked({ schema }: Column, value: unknown) {
  if (!schema || value instanceof Unreadable) return value;
  const result = check(schema, value);
  if (!result.faults) return result.value;
  return new Unreadable(
    result.faults[0]?.code ?? 'invalid',
    result.faults[0]?.limit,
  );
}

/** Reads a row's filled cells by their fields, or reports why it gives nothing. */
export function rowReader(
  { subject, columns, width, encoding }: Layout,
  currency: string,
) {
  // In the table's order, so that moving a column does not make a row look changed.
  const used = Object.entries(columnsOf[subject]).flatMap(([field, column]) =>
    columns.flatMap(({ header, field: chosen }, index) =>
      chosen === field
        ? {
            field,
            column,
            index,
            stock: isStockField(field) && {
              field,
              warehouse: warehouseIn(header),
            },
          }
        : [],
    ),
  );

  const mayBeWestern =
    encoding === 'windows-1251' &&
    !columns.some(({ header }) => /[а-я]{2}/i.test(header));
  const isHeader = ({ cells }: TableRow) =>
    used.every(({ index }) => textOf(cells[index]) === columns[index]?.header);
  // A maker can be called Total too, so the rest must be figures.
  function isTotal({ cells }: TableRow) {
    const first = cells.findIndex(cell => textOf(cell));
    return (
      TOTAL.test(textOf(cells[first])) &&
      cells.slice(first + 1).every(cell => !/[a-zа-я]{4}/i.test(textOf(cell)))
    );
  }
  const isTooWide = ({ cells }: TableRow) =>
    encoding !== null &&
    (cells.length > width ||
      cells.slice(columns.length).some(cell => textOf(cell)));

  return (row: TableRow, report: Report): object | undefined => {
    if (isHeader(row) || isTotal(row))
      return report.skip(row, { cause: 'not_data' });
    if (isTooWide(row)) return report.refuse(row, { cause: 'extra_cells' });

    const values: Record<string, unknown> & { stock?: StockCount[] } = {};
    for (const { field, column, index, stock } of used) {
      const cell = row.cells[index] ?? '';
      let value: unknown =
        mayBeWestern && MISREAD_ACCENT.test(textOf(cell))
          ? new Unreadable('wrong_encoding')
          : readCell(column, cell, currency);
      const earlier = values[field];
      if (Array.isArray(earlier) && Array.isArray(value)) {
        value = [...new Set<unknown>([...earlier, ...value])];
      }
      if (value !== undefined) value = checked(column, value);
      if (value instanceof Unreadable)
        return report.refuse(row, { ...value, field, index });
      if (stock)
        (values.stock ??= []).push({ ...stock, count: Number(value ?? 0) });
      else if (value !== undefined) values[field] = value;
    }
    return values;
  };
}
