import type { DealStatus } from '@unbolt/data/deals/schema';
import { newId } from '@unbolt/data/records/record';

import { DAYS_OF_TRADE, type DemoYard } from './DemoYard';

/** Some ten minutes, as a share of the working day. */
const PAUSE = 0.02;

function planDeal(yard: DemoYard, daysAgo: number, leftAs: DealStatus): void {
  const { helpers, number } = yard.random;
  const clerk = helpers.arrayElement(['sales', 'sales', 'manager'] as const);
  const method = helpers.arrayElement([
    'cash',
    'cash',
    'acquiring',
    'bank',
  ] as const);
  const start = number.float({ min: 0.05, max: 1 - 3 * PAUSE });
  const id = newId();
  let version = 0;

  yard.plan(daysAgo, start, async () => {
    const parts = await yard.partsInStock(
      helpers.arrayElement([1, 1, 1, 1, 2, 3]),
    );
    const lines = parts.map(part => ({ itemId: part.id }));
    ({ version } = await yard.run(clerk, 'saveDeal', { id, lines }));
    ({ version } = await yard.run(clerk, 'reserveDeal', { id, version }));
  });
  if (leftAs === 'reserved') return;
  yard.plan(daysAgo, start + PAUSE, async () => {
    const payment = { id, version, payMethod: 'cash', method } as const;
    ({ version } = await yard.run(clerk, 'payDeal', payment));
  });
  if (leftAs === 'paid') return;
  yard.plan(daysAgo, start + 2 * PAUSE, () =>
    yard.run(clerk, 'issueDeal', { id, version }),
  );
}

export function planDeals(yard: DemoYard): void {
  for (let daysAgo = 0; daysAgo <= DAYS_OF_TRADE; daysAgo++) {
    const sales =
      daysAgo === 0 ? 4 : yard.random.number.int({ min: 1, max: 3 });
    for (let sale = 0; sale < sales; sale++) planDeal(yard, daysAgo, 'issued');
  }
  for (const daysAgo of [0, 1, 2]) planDeal(yard, daysAgo, 'reserved');
  for (const daysAgo of [0, 1]) planDeal(yard, daysAgo, 'paid');
}
