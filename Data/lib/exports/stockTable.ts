import { dequal } from 'dequal';

import { choiceWords } from '../imports/choices';
import { columnReader } from '../imports/columnReader';
import { itemColumns, nameIn } from '../imports/columns';
import { asExact } from '../imports/exact';
import { shield } from '../imports/table';
import type { Item } from '../items/schema';
import type { FileLanguage } from '../route';

/** Text, or an amount in minor units. */
export type ExportCell = string | number;

export interface ExportColumn {
  header: string;
  /** In characters. */
  width: number;
}

type Part = Item & { warehouse?: string; donorNumber?: string };
type Value = ExportCell | string[] | null | undefined;
type Field = keyof typeof itemColumns;

const columns: [Field, width: number, valueOf: (part: Part) => Value][] = [
  ['article', 12, part => part.article],
  ['name', 32, part => part.name],
  ['status', 12, part => (part.deleted ? 'deleted' : part.status)],
  ['price', 12, part => part.price],
  ['warehouse', 16, part => part.warehouse],
  ['shelf', 10, part => part.shelfCode],
  ['oemNumber', 22, part => part.oemNumber],
  ['crossNumbers', 28, part => part.crossNumbers],
  ['maker', 16, part => part.maker],
  ['marking', 14, part => part.marking],
  ['condition', 12, part => part.condition],
  ['side', 10, part => part.side],
  ['frontRear', 12, part => part.frontRear],
  ['donor', 8, part => part.donorNumber],
  ['make', 12, part => part.car?.make],
  ['model', 14, part => part.car?.model],
  ['generation', 12, part => part.car?.generation],
  ['body', 10, part => part.car?.body],
  ['engine', 12, part => part.car?.engine],
  ['year', 6, part => part.car?.year?.toString()],
  ['applicability', 32, part => part.applicability],
  ['cost', 16, part => part.cost],
  ['installPrice', 17, part => part.installPrice],
  ['dromPrice', 17, part => part.marketplacePrices.drom],
  ['avitoPrice', 17, part => part.marketplacePrices.avito],
  ['yandexPrice', 17, part => part.marketplacePrices.yandex],
  ['exportGroup', 18, part => part.exportGroup],
  ['textBlock', 48, part => part.textBlock],
];

export const stockColumnsIn = (language: FileLanguage): ExportColumn[] =>
  columns.map(([field, width]) => ({
    header: nameIn(language, itemColumns[field].names),
    width,
  }));

function cellWriter(field: Field, language: FileLanguage) {
  const read = columnReader(itemColumns[field], '', false);
  const separator = field === 'applicability' ? '\n' : ', ';
  return (value: Value): ExportCell => {
    if (typeof value === 'number') return value;
    if (!value?.length) return '';
    const text = Array.isArray(value) ? value.join(separator) : value;
    const words = choiceWords[field]?.[text];
    if (words) return nameIn(language, words);
    const readsBack = !text.includes('\r') && dequal(read(shield(text)), value);
    return readsBack ? text : asExact(value);
  };
}

/** Turns parts into rows that an import reads back as they were. */
export function stockRowWriter(language: FileLanguage) {
  const writers = columns.map(([field, , valueOf]) => {
    const write = cellWriter(field, language);
    return (part: Part) => write(valueOf(part));
  });
  return (part: Part) => writers.map(write => write(part));
}
