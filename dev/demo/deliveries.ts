import { reportDelivery } from '@unbolt/data/deliveries/reportDelivery';
import { newId } from '@unbolt/data/records/record';

import { sellTo } from './customers';
import type { DemoYard } from './DemoYard';

const parcels = [
  [12, 'Taiga Freight', 'Khabarovsk', '14 Sovetskaya St'],
  [9, 'Vostok Express', 'Nakhodka', '3 Portovaya St'],
  [6, 'Taiga Freight', 'Blagoveshchensk', '120 Amurskaya St'],
  [3, 'Taiga Freight', 'Ussuriysk', '58 Nekrasova St'],
  [2, 'Vostok Express', 'Yuzhno-Sakhalinsk', '9 Mira Ave'],
  [1, 'Taiga Freight', 'Chita', '41 Lenina St'],
  [0, 'Own driver', 'Artem', '7 Kirova St'],
] as const;

export function planDeliveries(yard: DemoYard): void {
  parcels.forEach(([daysAgo, carrier, town, street], index) => {
    const id = newId();
    const tracking = daysAgo > 0 ? `VL${48_210_377 + index * 1913}` : '';
    const report = (
      status: 'in_transit' | 'arrived' | 'delivered',
      note = '',
    ) =>
      yard.writePath.transactFor(yard.data.companyId, work =>
        reportDelivery(work, { tracking, status, note }),
      );

    const dayByDay = [
      async () => {
        const { id: dealId } = await sellTo(yard, 1);
        const address = `${street}, ${town}`;
        const fields = { id, dealId, carrier, tracking, address };
        await yard.run('sales', 'saveDelivery', fields);
      },
      () => yard.run('sales', 'setDeliveryStatus', { id, status: 'shipped' }),
      () => report('in_transit', 'Left the Vladivostok terminal'),
      () => report('arrived', `At the ${town} terminal`),
      () => report('delivered'),
    ];
    dayByDay
      .slice(0, daysAgo + 1)
      .forEach((step, day) =>
        yard.plan(daysAgo - day, 0.3 + index / 19 + day / 23, step),
      );
  });
}
