import { api } from '@unbolt/data/api';

import { type Question, recordIdOf } from '../cache/Question';
import { isStockRead } from '../stock/stockReads';
import { type Entry, type Versioned, withUnsent } from './entries';

type Listed = Versioned & { donorId?: string | null };

/** A reply that is one record, as the device's unsent writes leave it. */
export function overlayRecord(
  entries: readonly Entry[],
  question: Question,
  reply: unknown,
): unknown {
  const id = recordIdOf(question);
  return id && api[question.name].kind
    ? withUnsent(entries, id, reply as Versioned | undefined)
    : reply;
}

/** A record belongs in a list when it agrees with each filter that is named after a field. */
const belongsIn = ({ input }: Question, record: object) =>
  Object.entries(input).every(
    ([field, wanted]) =>
      wanted === undefined ||
      !(field in record) ||
      record[field as keyof object] === wanted,
  );

/** A list's rows likewise, headed by the records that are still to be made. */
export function overlayRows(
  entries: readonly Entry[],
  question: Question,
  rows: unknown[] | undefined,
): unknown[] | undefined {
  if (entries.length === 0) return rows;
  const { kind } = api[question.name];
  const known = rows as (Listed & { item?: Listed })[] | undefined;
  const touched = new Set(entries.map(entry => entry.record.id));
  const isTouched = ({ id, donorId }: Listed) =>
    touched.has(id) || touched.has(donorId ?? '');
  const shown = known?.map(row => {
    if (isTouched(row)) return withUnsent(entries, row.id, row);
    return row.item && isTouched(row.item)
      ? { ...row, item: withUnsent(entries, row.item.id, row.item) }
      : row;
  });
  // The stock's own search puts new records in their places.
  if (isStockRead(question.name)) return shown;

  const added = entries
    .filter(({ isNew, name }) => isNew && api[name].kind === kind)
    .filter(({ record }) => !known?.some(row => row.id === record.id))
    .flatMap(({ record }) => withUnsent(entries, record.id, undefined) ?? [])
    .filter(record => belongsIn(question, record))
    .reverse();
  return added.length > 0 ? [...added, ...(shown ?? [])] : shown;
}
