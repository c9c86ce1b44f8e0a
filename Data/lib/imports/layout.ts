import { refuse } from '../Problem';
import { wordKey } from './cells';
import { columnsOf } from './columns';
import { isListField, isStockField, matchHeader, warehouseIn } from './headers';
import {
  type Choices,
  type ImportSubject,
  importSubjects,
  type Layout,
} from './schema';
import { excerptOf, MAX_COLUMNS, type TableRow, textOf } from './table';

/** A file needs one of these to tell its rows apart. */
const keyFields: Record<ImportSubject, string[]> = {
  items: ['name', 'article'],
  donors: ['make', 'number'],
  customers: ['name', 'phone'],
};

function fieldsOf(subject: ImportSubject, headers: string[], currency: string) {
  const matches = headers.map(header => matchHeader(subject, header, currency));
  const hasArticle = matches.some(match => match?.field === 'article');
  return matches.map((match, index) => {
    if (!match) return null;
    const isOutranked = matches.some(
      other => other?.field === match.field && other.rank < match.rank,
    );
    // Beside an article it is Drom's OEM number. Alone it could be anything.
    const isVague =
      subject === 'items' &&
      !hasArticle &&
      wordKey(headers[index] ?? '') === 'номер';
    return isOutranked || isVague ? null : match.field;
  });
}

const headersOf = ({ cells }: TableRow) =>
  Array.from(cells.slice(0, MAX_COLUMNS), excerptOf);

/** How a row would read as the header row of its likeliest subject. */
function readingOf(row: TableRow, { subject }: Choices, currency: string) {
  const readings = (subject ? [subject] : importSubjects).map(each => {
    const fields = fieldsOf(each, headersOf(row), currency);
    return { row, subject: each, fields, score: fields.filter(Boolean).length };
  });
  // A list of parts can have more columns about the car than about the part.
  const namesParts = readings.some(
    each => each.subject === 'items' && each.fields.includes('name'),
  );
  return best(
    readings.filter(each => !namesParts || each.subject !== 'donors'),
  );
}

const best = <Reading extends { score: number }>(readings: Reading[]) =>
  readings.reduce((a, b) => (b.score > a.score ? b : a));

/** The most known headers that one of these rows holds. */
export const headerScore = (
  head: TableRow[],
  choices: Choices,
  currency: string,
) => Math.max(0, ...head.map(row => readingOf(row, choices, currency).score));

const filled = ({ cells }: TableRow) =>
  cells.filter(cell => textOf(cell)).length;

const median = (numbers: number[]) =>
  numbers.sort((a, b) => a - b)[(numbers.length - 1) >> 1] ?? 0;

/** Finds the header row among a file's first rows, and matches its columns. */
export function findColumns(
  head: TableRow[],
  choices: Choices,
  currency: string,
) {
  if (head.length === 0) refuse('import_empty');
  // A title fills fewer cells than the table under it.
  const least = Math.ceil(Math.max(...head.map(filled)) / 2);
  const { row, subject, fields } = best(
    head
      .map(each => readingOf(each, choices, currency))
      .filter(each => each.score > 1 || filled(each.row) >= least),
  );
  if (filled({ ...row, cells: row.cells.slice(MAX_COLUMNS) }) > 0) {
    refuse('import_too_wide', { limit: MAX_COLUMNS });
  }

  const below = head.filter(({ number }) => number > row.number);
  const known = Object.keys(columnsOf[subject]);
  const columns = headersOf(row).map((header, index) => ({
    header,
    sample:
      below.map(({ cells }) => excerptOf(cells[index])).find(Boolean) ?? '',
    field:
      known.find(field => field === (choices.fields ?? fields)[index]) ?? null,
  }));
  const width = Math.max(
    row.cells.length,
    median(below.map(({ cells }) => cells.length)),
  );
  return { subject, headerRow: row.number, width, columns };
}

export function requireUsable({ subject, columns }: Layout): void {
  if (!columns.some(({ field }) => keyFields[subject].includes(field ?? ''))) {
    refuse('import_no_key_column');
  }
  const taken = new Map<string, string>();
  for (const { field, header } of columns) {
    if (!field || isListField(field)) continue;
    const key = isStockField(field) ? `${field} ${warehouseIn(header)}` : field;
    const first = taken.get(key);
    if (first !== undefined)
      refuse('import_same_field', { first, second: header });
    taken.set(key, header);
  }
}

/** The columns that hold something and are left out. */
export const unusedColumns = ({ columns }: Layout) =>
  columns.filter(({ field, header, sample }) => !field && (header || sample));

/** Gives a column a field, which it takes from the column that had it unless they can share it. */
export const withField = (
  fields: (string | null)[],
  index: number,
  field: string | null,
) =>
  fields.map((other, at) => {
    if (at === index) return field;
    return other === field && !isListField(field) && !isStockField(field)
      ? null
      : other;
  });
