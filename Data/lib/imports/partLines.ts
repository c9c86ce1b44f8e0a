import { carSchema } from '../donors/schema';
import { check } from '../faults';
import { code } from '../fields';
import {
  type Item,
  type ItemFields,
  itemFields,
  marketplaces,
} from '../items/schema';
import { sum } from '../money';
import { codeKey } from '../search/folding';
import type { ValuesOf } from './Column';
import { itemColumns, MAX_QUANTITY } from './columns';
import { FirstRows, idsByDescription, type Line } from './Importer';
import type { Remark } from './notes';
import type { Report } from './Report';
import type { StockCount } from './rowReader';
import type { TableRow } from './table';

export type PartValues = ValuesOf<typeof itemColumns> & {
  stock?: StockCount[];
  /** The file counts by `stock`, and not by `quantity`. */
  hasFreeCount?: true;
};

/** One physical part of a row. It is known by its article, or else by its id. */
export interface Copy {
  article?: string;
  id?: string;
  warehouse?: string;
}

export interface PartLine extends Line<PartValues> {
  copies: Copy[];
}

const counted = ({ stock = [] }: PartValues, field: StockCount['field']) =>
  sum(stock.map(each => (each.field === field ? each.count : 0)));

/** The parts that are in the yard. A reserve of the old system has no deal here, so it is stock. */
function heapsOf({
  stock = [],
  quantity = 1,
  hasFreeCount,
  status,
}: PartValues): Omit<StockCount, 'field'>[] {
  if (status && status !== 'in_stock' && status !== 'reserved') return [];
  return hasFreeCount
    ? stock.filter(({ field }) => field !== 'expected')
    : [{ count: quantity }];
}

const carWords = ({
  make,
  model,
  generation,
  body,
  engine,
  year,
}: PartValues) =>
  [make, model, generation, body, engine, year].filter(Boolean).join(' ');

/** The row's car as a donor's, if it says enough for one. A span of years is no donor's year. */
export function donorCar({
  make,
  model,
  generation = '',
  body = '',
  engine = '',
  year,
}: PartValues) {
  if (!make || !model) return undefined;
  const { data = null } = carSchema.shape.year.safeParse(Number(year));
  return { make, model, generation, body, engine, year: data };
}

/** Without a donor, the row's car is what the part fits. */
function applicabilityOf(values: PartValues, before: readonly string[] = []) {
  const car = values.donor ? '' : carWords(values);
  return car
    ? [...new Set([...(values.applicability ?? before), car])]
    : values.applicability;
}

const plainFields = Object.keys(itemFields).filter(
  (field): field is keyof typeof itemColumns => field in itemColumns,
);
const priceFields = marketplaces.map(each => [each, `${each}Price`] as const);

/** What a row says of a card's own fields. An empty cell says nothing. */
export function fieldsOf(values: PartValues, card?: Item): Partial<ItemFields> {
  const fields: Record<string, unknown> = {};
  for (const field of plainFields) {
    if (values[field] !== undefined) fields[field] = values[field];
  }
  const fits = applicabilityOf(values, card?.applicability);
  if (fits) fields.applicability = fits;
  const prices = { ...card?.marketplacePrices };
  for (const [marketplace, field] of priceFields) {
    if (values[field] !== undefined) prices[marketplace] = values[field];
  }
  fields.marketplacePrices = prices;
  return fields;
}

/** Turns rows into parts, and holds each code to the first row that has it. */
export class PartLines {
  readonly articles = new FirstRows();
  private readonly shelves = new FirstRows();
  private readonly idFor;

  constructor(companyId: string) {
    this.idFor = idsByDescription(companyId);
  }

  admit(
    row: TableRow,
    values: PartValues,
    report: Report,
  ): PartLine | undefined {
    const heaps = heapsOf(values);
    const size = sum(heaps.map(({ count }) => count));
    const expected = counted(values, 'expected');
    const field = values.article ? 'article' : 'name';
    if (size === 0) {
      const isExpected = expected > 0 || values.status === 'expected';
      return report.skip(row, {
        cause: isExpected ? 'only_expected' : 'none_in_stock',
        field,
      });
    }
    if (size > MAX_QUANTITY) {
      return report.refuse(row, {
        cause: 'too_big',
        field: 'quantity',
        detail: MAX_QUANTITY,
      });
    }

    const copies = heaps
      .flatMap(({ count, warehouse = values.warehouse }) =>
        Array<string | undefined>(count).fill(warehouse),
      )
      .map((warehouse, index) => this.copyOf(values, warehouse, index));
    const fault = this.faultOf(values, copies);
    if (fault) return report.refuse(row, fault);

    for (const { article } of copies) {
      if (article) this.articles.add(codeKey(article), row);
    }
    if (values.shelf) this.shelves.add(codeKey(values.shelf), row);
    if (values.name && Object.keys(values).length === 1) {
      report.note(row, { cause: 'only_name', field });
    }
    if (counted(values, 'reserved') > 0 || values.status === 'reserved') {
      report.note(row, { cause: 'was_reserved', field });
    }
    if (expected > 0)
      report.note(row, { cause: 'some_expected', field, detail: expected });
    return { row, values, size, copies };
  }

  private copyOf(
    values: PartValues,
    warehouse: string | undefined,
    index: number,
  ): Copy {
    const { article, name, oemNumber, marking, side, frontRear, donor, shelf } =
      values;
    if (article) {
      return {
        warehouse,
        article: index === 0 ? article : `${article}-${index + 1}`,
      };
    }
    // What the part is and where it lies. Prices, texts and photos may change.
    const car = donor ?? carWords(values);
    return {
      warehouse,
      id: this.idFor([
        name,
        oemNumber,
        marking,
        side,
        frontRear,
        car,
        warehouse,
        shelf,
      ]),
    };
  }

  private faultOf(values: PartValues, copies: Copy[]): Remark | undefined {
    const field = 'article';
    const shelfKey = values.shelf && codeKey(values.shelf);
    for (const [index, { article }] of copies.entries()) {
      if (!article) break;
      const key = codeKey(article);
      const earlier = this.articles.get(key);
      const isShelf = key === shelfKey || this.shelves.get(key);
      if (index > 0 && (earlier || isShelf))
        return { cause: 'copy_taken', field, detail: article };
      if (earlier) return { cause: 'repeats_row', field, detail: earlier };
      if (isShelf) return { cause: 'taken', field, detail: article };
      const [tooLong] = (index > 0 && check(code, article).faults) || [];
      if (tooLong) return { cause: tooLong.code, field, detail: tooLong.limit };
    }
    if (shelfKey && this.articles.get(shelfKey)) {
      return { cause: 'taken', field: 'shelf', detail: values.shelf };
    }
    const fits = applicabilityOf(values);
    const [fault] =
      (fits && check(itemFields.applicability, fits).faults) ?? [];
    return (
      fault && {
        cause: fault.code,
        field: 'applicability',
        detail: fault.limit,
      }
    );
  }
}
