import { whoseCurrency, wordKey } from './cells';
import type { Columns } from './Column';
import { columnsOf, stockColumns } from './columns';
import type { ImportSubject } from './schema';

export interface HeaderMatch {
  field: string;
  /** Lower is surer. */
  rank: number;
}

const indexOf = (columns: Columns) =>
  new Map(
    Object.entries(columns).flatMap(([field, { names }]) =>
      names.map((name, rank) => [wordKey(name), { field, rank }] as const),
    ),
  );

const indexes = {
  items: indexOf(columnsOf.items),
  donors: indexOf(columnsOf.donors),
  customers: indexOf(columnsOf.customers),
};

export const isStockField = (
  field: string | null,
): field is keyof typeof stockColumns =>
  Object.keys(stockColumns).some(name => name === field);

/** Several columns can feed these, as "Фото 1" and "Фото 2" do. */
export const isListField = (field: string | null) =>
  field === 'photos' || field === 'crossNumbers';

/** "Цена, руб." and "Руль (L/R)" are a name and a remark. */
function partsOf(header: string) {
  const [, name = header, remark = ''] =
    /^(.+)[(,]([^(),]+)\)?$/s.exec(header) ?? [];
  return { name: name.trim(), remark: remark.trim() };
}

/** "Ангар" of "Ангар (свободно)". Nothing for a count that is not one warehouse's. */
export function warehouseIn(header: string): string | undefined {
  const { name, remark } = partsOf(header);
  const isCount = isStockField(
    indexes.items.get(wordKey(remark))?.field ?? null,
  );
  return isCount && !/^(всего|итого|total)$/i.test(name)
    ? name.replace(/\s+/g, ' ')
    : undefined;
}

export function matchHeader(
  subject: ImportSubject,
  header: string,
  currency: string,
): HeaderMatch | undefined {
  const find = (text: string) => indexes[subject].get(wordKey(text));
  const { name, remark } = partsOf(header);
  const [, beforeSign = '', sign = ''] =
    /^(.+)[\s(,]([^\s(),]+)\)?$/s.exec(header) ?? [];
  const whose = whoseCurrency(sign, currency);
  if (whose === 'other') return undefined;

  const whole = find(header) ?? (whose && find(beforeSign));
  if (whole) return whole;
  if (warehouseIn(header)) {
    const count = find(remark);
    return count && { ...count, rank: -1 };
  }
  // Any other remark, as in "Цена (опт)", may change the meaning.
  if (/\/|^(км|km|шт|pcs)\.?$/i.test(remark)) return find(name);
  const numbered = find(header.replace(/\d+$/, ''));
  return numbered && isListField(numbered.field) ? numbered : undefined;
}
