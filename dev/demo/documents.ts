import type { Input } from '@unbolt/data/api';
import { newId } from '@unbolt/data/records/record';

import type { DemoYard } from './DemoYard';

async function draft(
  yard: DemoYard,
  fields: Omit<Input<'saveDocument'>, 'id'>,
  parts: { id: string }[],
) {
  const id = newId();
  const lines = parts.map(part => ({ itemId: part.id }));
  await yard.run('warehouse', 'saveDocument', { id, ...fields, lines });
  return { id };
}

const writeOffs = [
  [37, 'Dropped while unloading.'],
  [14, 'Water got in through the roof. Sent for scrap.'],
  [0, 'Failed the bench test.'],
] as const;

export function planDocuments(yard: DemoYard): void {
  for (const [daysAgo, reason] of writeOffs) {
    yard.plan(daysAgo, 0.95, async () => {
      const document = await draft(
        yard,
        { type: 'write_off', reason },
        await yard.partsInStock(2),
      );
      if (daysAgo > 0) await yard.run('warehouse', 'postDocument', document);
    });
  }
  for (const daysAgo of [22, 3]) {
    yard.plan(daysAgo, 0.7, async () => {
      const { warehouseId: toWarehouseId } = await yard.shelf('B-01');
      const ids = (await yard.partsInStock(6)).map(part => part.id);
      const parts = (await yard.data.getMany('item', ids)).filter(
        part => part.warehouseId !== toWarehouseId,
      );
      await yard.run(
        'warehouse',
        'postDocument',
        await draft(yard, { type: 'transfer', toWarehouseId }, parts),
      );
    });
  }
}
