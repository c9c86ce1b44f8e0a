import { newId } from '@unbolt/data/records/record';

import { DAYS_OF_TRADE, type DemoYard } from './DemoYard';
import { YARD_POSITION } from './position';

const numbered = (prefix: string, length: number) =>
  Array.from({ length }, (_, index) => ({
    id: newId(),
    code: `${prefix}-${String(index + 1).padStart(2, '0')}`,
  }));

export function planWarehouses(yard: DemoYard): void {
  yard.plan(DAYS_OF_TRADE + 4, 0, async () => {
    const main = await yard.data.records('warehouse').executeTakeFirstOrThrow();
    const warehouses = [
      { id: main.id, ...YARD_POSITION, shelves: numbered('S', 40) },
      {
        id: newId(),
        name: 'Back shed',
        lat: 43.1749,
        lng: 131.9457,
        shelves: numbered('B', 12),
      },
    ];
    for (const { shelves, ...fields } of warehouses) {
      await yard.run('owner', 'saveWarehouse', fields);
      await yard.run('owner', 'addShelves', {
        warehouseId: fields.id,
        shelves,
      });
    }
  });
}
