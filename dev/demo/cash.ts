import type { Input } from '@unbolt/data/api';
import { newId } from '@unbolt/data/records/record';

import { DAYS_OF_TRADE, type DemoYard } from './DemoYard';

const pettyExpenses = [
  { note: 'Bubble wrap and tape', amount: 1_840_50 },
  { note: 'Tow truck from the port', amount: 6_000_00 },
  { note: 'Cutting discs and gloves', amount: 2_350_00 },
  { note: 'Fuel for the forklift', amount: 3_100_00 },
];

export function planCashBook(yard: DemoYard): void {
  const office = { id: newId(), name: 'Office' };
  yard.plan(DAYS_OF_TRADE, 0, () => yard.run('owner', 'saveDesk', office));

  const book = (entry: Omit<Input<'addCashEntry'>, 'id'>) =>
    yard.run('manager', 'addCashEntry', { id: newId(), ...entry });

  for (let daysAgo = 0; daysAgo < DAYS_OF_TRADE; daysAgo += 4) {
    const expense = yard.random.helpers.arrayElement(pettyExpenses);
    yard.plan(daysAgo, 0.7, () => book({ direction: 'out', ...expense }));
  }
  const account = { deskId: office.id, method: 'bank' } as const;
  for (const daysAgo of [35, 5]) {
    yard.plan(daysAgo + 1, 0.2, () =>
      book({
        ...account,
        direction: 'in',
        amount: 74_600_00,
        note: 'Bare shells sold for scrap',
      }),
    );
    yard.plan(daysAgo, 0.2, () =>
      book({ ...account, direction: 'out', amount: 60_000_00, note: 'Rent' }),
    );
  }
  yard.plan(2, 0.5, async () => {
    const electricity = {
      ...account,
      direction: 'out',
      note: 'Electricity',
    } as const;
    const { id } = await book({ ...electricity, amount: 84_200_00 });
    await yard.run('manager', 'reverseCashEntry', { id });
    await book({ ...electricity, amount: 8_420_00 });
  });
}
