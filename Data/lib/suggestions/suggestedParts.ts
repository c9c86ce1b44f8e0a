import type { Car, Donor } from '../donors/schema';
import type { Item } from '../items/schema';
import { foldWords, numberKey } from '../search/folding';
import { compareKeys } from '../search/itemIndex';
import { MAX_PART_NAMES, type SuggestedPart } from './routes';

export const precedentFields = [
  'name',
  'side',
  'frontRear',
  'maker',
  'oemNumber',
  'price',
  'donorId',
  'car',
  'deleted',
  'createdAt',
] as const;

/** Only a server knows the sale. Without it, all but the price got is still suggested. */
export type Precedent = Pick<Item, (typeof precedentFields)[number]> & {
  /** Later sales have a greater `order`. */
  sale?: { price: number; order: string } | null;
};

export const modelKey = ({ make, model }: Pick<Car, 'make' | 'model'>) =>
  foldWords(`${make} ${model}`);

export type Named = Pick<Item, 'name' | 'frontRear' | 'side'>;

/** The same for the same part of different cars, however it was capitalised. */
export const partKey = ({ name, frontRear, side }: Named) =>
  [foldWords(name), frontRear, side].join('|');

function groupBy<Row>(rows: Iterable<Row>, keyOf: (row: Row) => string) {
  const groups = new Map<string, [Row, ...Row[]]>();
  for (const row of rows) {
    const key = keyOf(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return [...groups.values()];
}

/** So that a suggestion costs the same in a big yard. */
const MAX_SIMILAR_CARS = 20;

type Compared = Pick<Donor, 'id' | 'make' | 'model' | 'body' | 'createdAt'>;

/** The donor, and those of its model to learn from: the same body first, then the latest. */
export function carsToConsult(donor: Compared, cars: readonly Compared[]) {
  const [model, body] = [modelKey(donor), numberKey(donor.body)];
  const isSameBody = (car: Compared) => numberKey(car.body) === body;
  const similar = cars
    .filter(car => car.id !== donor.id && modelKey(car) === model)
    .sort(
      (a, b) =>
        compareKeys(isSameBody(b), isSameBody(a)) ||
        compareKeys(b.createdAt, a.createdAt),
    );
  return [donor, ...similar.slice(0, MAX_SIMILAR_CARS)].map(car => car.id);
}

/** Cars with this donor's body come first, since a model's name outlives its parts. */
export function suggestedParts(
  donor: Donor,
  items: readonly Precedent[],
): SuggestedPart[] {
  const [model, body] = [modelKey(donor), numberKey(donor.body)];
  const ofModel = items.flatMap(item =>
    !item.deleted && item.car && modelKey(item.car) === model
      ? { isSameBody: numberKey(item.car.body) === body, ...item }
      : [],
  );
  const given = new Set(
    ofModel.filter(item => item.donorId === donor.id).map(partKey),
  );
  const others = ofModel
    .filter(item => item.donorId !== donor.id)
    .sort(
      (a, b) =>
        compareKeys(b.isSameBody, a.isSameBody) ||
        compareKeys(b.createdAt, a.createdAt),
    );

  return groupBy(others, partKey)
    .map(parts => {
      const { name, side, frontRear } = parts[0];
      const numbers = parts.map(part => part.oemNumber).filter(Boolean);
      const [lastSold] = parts
        .filter(part => part.sale)
        .sort(
          (a, b) =>
            compareKeys(b.isSameBody, a.isSameBody) ||
            compareKeys(b.sale?.order, a.sale?.order),
        );
      return {
        name,
        side,
        frontRear,
        maker: parts.find(part => part.maker)?.maker ?? '',
        oemNumbers: groupBy(numbers, numberKey).map(([number]) => number),
        askedPrice: parts.find(part => part.price > 0)?.price ?? null,
        soldPrice: lastSold?.sale?.price ?? null,
        cars: new Set(parts.map(part => part.donorId)).size,
        isGiven: given.has(partKey(parts[0])),
      };
    })
    .sort(
      (a, b) =>
        b.cars - a.cars ||
        (b.askedPrice ?? 0) - (a.askedPrice ?? 0) ||
        compareKeys(partKey(a), partKey(b)),
    );
}

/** Each name once, in its commonest spelling, the commonest name first. */
export function commonNames(names: Iterable<string>): string[] {
  const byCount = (a: string[], b: string[]) =>
    b.length - a.length || compareKeys(a[0], b[0]);
  const spellings = groupBy(names, name => name).sort(byCount);
  return groupBy(spellings, ([name]) => foldWords(name))
    .map(alike => alike.flat())
    .sort(byCount)
    .slice(0, MAX_PART_NAMES)
    .flatMap(uses => uses.slice(0, 1));
}
