import { DAYS_OF_TRADE, type DemoYard } from './DemoYard';
import { roundPrice } from './invent';

export function planItemEdits(yard: DemoYard): void {
  const { helpers, number } = yard.random;
  for (let daysAgo = 0; daysAgo < DAYS_OF_TRADE; daysAgo += 3) {
    yard.plan(daysAgo, number.float(), async () => {
      for (const { id, price } of await yard.partsInStock(3)) {
        const factor = helpers.arrayElement([0.8, 0.9, 1.1]);
        await yard.run('manager', 'saveItem', {
          id,
          price: roundPrice((price / 100) * factor),
        });
      }
    });
  }
  for (const daysAgo of [41, 19, 4]) {
    yard.plan(daysAgo, number.float(), async () => {
      for (const { id } of await yard.partsInStock(2)) {
        await yard.run('manager', 'deleteItem', { id });
      }
    });
  }
}
