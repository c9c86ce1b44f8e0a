import type { Car } from '@unbolt/data/donors/schema';
import { newId } from '@unbolt/data/records/record';

import { cars } from './cars';
import { DAYS_OF_TRADE, type DemoYard } from './DemoYard';
import { beginIntake } from './intakes';
import { inventDonor, inventPart } from './invent';
import { partTypes } from './partTypes';
import { photographDonor, photographPart } from './photos';

const OPENING_STOCK_CARS = 3;

async function dismantle(yard: DemoYard, car: Car, daysAgo: number) {
  const { helpers, datatype } = yard.random;
  const donor = await yard.run('manager', 'saveDonor', {
    id: newId(),
    ...inventDonor(yard.random, car),
  });
  await yard.addPhoto('addDonorPhoto', donor.id, photographDonor(yard, donor));
  const intakeId = await beginIntake(yard, donor, daysAgo);
  const shelves = await yard.data.records('shelf').orderBy('code').execute();
  // Today's car is still on the lift, and some of its parts wait for a shelf.
  const isToday = daysAgo === 0;
  const types = helpers.arrayElements(partTypes, isToday ? 14 : 54);
  types.forEach((type, index) => {
    const { cost, ...part } = {
      id: newId(),
      ...inventPart(yard.random, car, type),
      donorId: donor.id,
      intakeId,
      shelfId: helpers.maybe(() => helpers.arrayElement(shelves).id, {
        probability: isToday ? 0.6 : 0.99,
      }),
    };
    const photos = photographPart(yard, type.name, donor, isToday ? 3 : 1);
    yard.plan(daysAgo, (index + 1) / (types.length + 1), async () => {
      // The warehouse role may not see or set costs.
      await (datatype.boolean(isToday ? 0.8 : 0.1)
        ? yard.run('warehouse', 'saveItem', part)
        : yard.run('manager', 'saveItem', { ...part, cost }));
      for (const photo of photos) {
        await yard.addPhoto('addItemPhoto', part.id, photo);
      }
    });
  });
}

/** A few cars come before the first sale, the rest at even steps up to today. */
export function planDonors(yard: DemoYard): void {
  const step = DAYS_OF_TRADE / (cars.length - OPENING_STOCK_CARS);
  cars.forEach((car, index) => {
    const daysAgo =
      index < OPENING_STOCK_CARS
        ? DAYS_OF_TRADE + OPENING_STOCK_CARS - index
        : Math.round((cars.length - 1 - index) * step);
    yard.plan(daysAgo, 0, () => dismantle(yard, car, daysAgo));
  });
}
