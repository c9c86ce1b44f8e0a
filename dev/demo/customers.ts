import { carTitle } from '@unbolt/data/donors/car';
import { newId } from '@unbolt/data/records/record';

import { cars } from './cars';
import { DAYS_OF_TRADE, type DemoYard } from './DemoYard';
import type { Random } from './invent';

const firstNames =
  'Alexey Andrey Artem Denis Dmitry Egor Igor Ilya Kirill Nikita Oleg Pavel Roman Sergey Timur Yuri'.split(
    ' ',
  );
const surnames =
  'Antonov Bondar Egorov Frolov Gusev Karpov Kovalenko Lebedev Markov Morozov Novikov Pak Petrov Romanov Sorokin Tarasov Tsoi Volkov Zaitsev Zhukov'.split(
    ' ',
  );

export const inventCustomer = ({ helpers }: Random) => ({
  name: `${helpers.arrayElement(firstNames)} ${helpers.arrayElement(surnames)}`,
  phone: helpers.replaceSymbols('+7 9## 555-##-##'),
  car: carTitle(helpers.arrayElement(cars)),
});

const workshops = [
  {
    name: 'Sakura Service',
    phone: '+7 423 255-50-17',
    email: 'sakura@example.com',
    note: 'Keeps a deposit. Their driver collects after four.',
  },
  {
    name: 'Garage 25',
    phone: '8 (423) 255-50-25',
    email: 'garage25@example.com',
    note: 'Body shop. Ask for Roman.',
  },
];

/** Without a customer named, it is for one of the private buyers. */
export async function reserveFor(
  yard: DemoYard,
  partCount: number,
  customerId?: string,
) {
  const people = await yard.data
    .from('customers')
    .select('id')
    .where('car', '<>', '')
    .orderBy('phone')
    .execute();
  const parts = await yard.partsInStock(partCount);
  const { id, version } = await yard.run('sales', 'saveDeal', {
    id: newId(),
    customerId: customerId ?? yard.random.helpers.arrayElement(people).id,
    lines: parts.map(part => ({ itemId: part.id })),
  });
  return yard.run('sales', 'reserveDeal', { id, version });
}

export async function sellTo(
  yard: DemoYard,
  partCount: number,
  workshopId?: string,
) {
  const { id, version, total } = await reserveFor(yard, partCount, workshopId);
  if (workshopId) {
    await yard.run('sales', 'topUpBalance', {
      id: workshopId,
      entryId: newId(),
      amount: Math.ceil(total / 5_000_00) * 5_000_00,
      method: 'bank',
      note: 'Deposit by transfer',
    });
  }
  const paid = await yard.run('sales', 'payDeal', {
    id,
    version,
    payMethod: workshopId ? 'balance' : 'cash',
    method: yard.random.helpers.arrayElement(['cash', 'acquiring']),
  });
  return yard.run('sales', 'issueDeal', { id, version: paid.version });
}

export function planCustomers(yard: DemoYard): void {
  const { helpers, number } = yard.random;
  const regulars = workshops.map(fields => ({ id: newId(), ...fields }));
  const people = helpers.multiple(
    () => ({ id: newId(), ...inventCustomer(yard.random) }),
    { count: 14 },
  );
  for (const customer of [...regulars, ...people]) {
    yard.plan(DAYS_OF_TRADE, 0, () =>
      yard.run('sales', 'saveCustomer', customer),
    );
  }

  for (let daysAgo = 0; daysAgo < DAYS_OF_TRADE; daysAgo += 3) {
    const workshop = daysAgo % 9 === 0 ? regulars[daysAgo % 2] : undefined;
    yard.plan(daysAgo, number.float(), () => sellTo(yard, 1, workshop?.id));
  }
  // The older reserves are overdue by now.
  for (const daysAgo of [7, 4, 1, 0]) {
    yard.plan(daysAgo, 0.8, () => reserveFor(yard, 2));
  }
}
