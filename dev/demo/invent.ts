import { hash } from 'node:crypto';

import type { SimpleFaker } from '@faker-js/faker';

import type { Car, DonorFields } from '@unbolt/data/donors/schema';
import type { ItemFields } from '@unbolt/data/items/schema';

import type { PartType } from './partTypes';

export type Random = SimpleFaker;

/** A price as a yard would name it, in kopecks. */
export const roundPrice = (roubles: number) =>
  Math.max(1, Math.round(roubles / 100)) * 100_00;

const damages = [
  'Rear impact. The front is untouched and the engine runs.',
  'Side impact, sill bent. Engine and gearbox tested before removal.',
  'Bought at auction, grade 3.5. Drove into the yard.',
  'Rusty floor, good panels. No warning lights.',
];

/** What tells one car from others of its model. */
export const inventDonor = ({ helpers, number }: Random, car: Car) =>
  ({
    ...car,
    plate: helpers.fromRegExp('[ABEKMHOPCT][0-9]{3}[ABEKMHOPCT]{2}125'),
    vin: helpers.replaceSymbols(`${car.body}-#######`),
    mileageKm: number.int({ min: 70_000, max: 240_000, multipleOf: 500 }),
    comment: helpers.arrayElement(damages),
    note: helpers.replaceSymbols(
      'Lot ####. Keys and papers are in the office.',
    ),
    purchaseCost: number.int({ min: 14, max: 32 }) * 10_000_00,
  }) satisfies Partial<DonorFields>;

/** G is the catalogue group; # and ? are a digit and a letter. */
const numberStyles: Record<string, string> = {
  Toyota: 'G-#####',
  Nissan: 'G-??##A',
  Honda: 'G-T?#-0##',
  Subaru: 'G-S?###',
  Mazda: 'D###-##-###?',
  Mitsubishi: '####A###',
};

/** The same part of the same body always has the same number. */
function catalogueNumber(style: string, car: Car, { group }: PartType) {
  const bytes = hash('sha1', style + car.body + group, 'buffer');
  return style.replace(/[G#?]/g, (mark, place: number) => {
    const signs = mark === '#' ? '0123456789' : 'ABCDEFHJKLMN';
    return mark === 'G'
      ? group
      : signs.charAt(bytes.readUInt8(place) % signs.length);
  });
}

const remarks = [
  'Tested on the car before removal. 14 days to check and fit.',
  'Original part with light marks of use. All mounts are intact.',
  'No mileage in Russia. Packed for shipping on the day of payment.',
];

export function inventPart(
  { helpers, number }: Random,
  car: Car,
  type: PartType,
) {
  const condition = helpers.weightedArrayElement([
    { value: 'used', weight: 14 },
    { value: 'contract', weight: 5 },
    { value: 'defective', weight: 1 },
  ] as const);
  const isDefective = condition === 'defective';
  const roubles =
    type.roubles * (isDefective ? 0.4 : number.float({ min: 0.75, max: 1.4 }));
  const style = numberStyles[car.make] ?? 'G-##?##';
  return {
    name: type.name,
    ...type.position,
    oemNumber: catalogueNumber(style, car, type),
    crossNumbers: ['ST-###-####', '??####?', '###-####-??']
      .slice(0, number.int(3))
      .map(crossStyle => catalogueNumber(crossStyle, car, type)),
    maker: type.supplier ?? car.make,
    marking: type.supplier ? catalogueNumber('##-###', car, type) : '',
    condition,
    applicability: [`${car.make} ${car.model} ${car.body}`],
    price: roundPrice(roubles),
    cost: roundPrice(roubles * number.float({ min: 0.3, max: 0.55 })),
    installPrice: helpers.maybe(() => roundPrice(roubles / 5)) ?? 0,
    textBlock: isDefective
      ? 'One mount is cracked. Sold for repair.'
      : helpers.arrayElement(remarks),
  } satisfies Partial<ItemFields>;
}
