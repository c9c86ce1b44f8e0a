import { newId } from '@unbolt/data/records/record';
import type { Role } from '@unbolt/data/rights';

import { DAYS_OF_TRADE, type DemoYard } from './DemoYard';

const remarks: [Role, string][] = [
  ['warehouse', 'Cleaned and checked. The bolts are in a bag taped to it.'],
  ['warehouse', 'It lies at the back of the shelf, behind the boxes.'],
  ['warehouse', 'Small scratch near the lower mount.'],
  ['sales', 'A buyer from Ussuriysk asked about it and will call back.'],
  ['sales', 'Check the number on the part before promising that it fits.'],
  ['manager', 'Up to 10% off is fine for a workshop.'],
];

export function planComments(yard: DemoYard): void {
  const { helpers, number } = yard.random;
  for (let daysAgo = 0; daysAgo < DAYS_OF_TRADE; daysAgo += 2) {
    yard.plan(daysAgo, number.float(), async () => {
      for (const { id: itemId } of await yard.partsInStock(3)) {
        const [author, text] = helpers.arrayElement(remarks);
        await yard.run(author, 'addComment', { id: newId(), itemId, text });
      }
    });
  }
}
