import { checked, columnReader } from './columnReader';
import { columnsOf, type stockColumns } from './columns';
import { isStockField, warehouseIn } from './headers';
import { Unreadable } from './notes';
import type { Report } from './Report';
import type { Layout } from './schema';
import { type TableRow, textOf } from './table';

/** One of a row's counts by warehouse. Zeros and empty cells are left out. */
export interface StockCount {
  field: keyof typeof stockColumns;
  warehouse?: string;
  count: number;
}

const TOTAL = /^(итого|всего|total|grand total):?$/i;

/** Reads a row's filled cells by their fields, or reports why it gives nothing. */
export function rowReader(
  { subject, columns, width, encoding }: Layout,
  currency: string,
) {
  const mayBeWestern =
    encoding === 'windows-1251' &&
    !columns.some(({ header }) => /[а-я]{2}/i.test(header));
  // In the table's order, so that moving a column does not make a row look changed.
  const used = Object.entries(columnsOf[subject]).flatMap(([field, column]) =>
    columns.flatMap(({ header, field: chosen }, index) =>
      chosen === field
        ? {
            field,
            column,
            index,
            read: columnReader(column, currency, mayBeWestern),
            stock: isStockField(field) && {
              field,
              warehouse: warehouseIn(header),
            },
          }
        : [],
    ),
  );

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
    for (const { field, column, index, read, stock } of used) {
      let value = read(row.cells[index]);
      if (Array.isArray(value) && field in values) {
        value = checked(column, [...new Set([values[field], value].flat())]);
      }
      if (value instanceof Unreadable)
        return report.refuse(row, { ...value, field, index });
      if (field === 'free') values.hasFreeCount = true;
      if (value === undefined || (stock && value === 0)) continue;
      if (stock) (values.stock ??= []).push({ count: Number(value), ...stock });
      else values[field] = value;
    }
    return values;
  };
}
