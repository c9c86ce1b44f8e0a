import { newId } from '@unbolt/data/records/record';

import type { DemoYard } from './DemoYard';

const groups = {
  Lights: /light|lamp/i,
  'Body panels': /door|bumper|bonnet|hood|wing|fender|boot|tailgate/i,
};

export function planFeeds(yard: DemoYard): void {
  yard.plan(9, 0.5, async () => {
    const parts = await yard.data
      .from('items')
      .select(['id', 'name'])
      .where(where => where.and({ status: 'in_stock', deleted: false }))
      .execute();
    for (const [exportGroup, names] of Object.entries(groups)) {
      const ids = parts.flatMap(({ id, name }) => (names.test(name) ? id : []));
      await yard.run('manager', 'groupItems', { ids, exportGroup });
    }

    const { address } = await yard.data.get('company', yard.data.companyId);
    const avito = { marketplace: 'avito' as const, address };
    for (const feed of [
      { marketplace: 'drom' as const },
      {
        ...avito,
        exportGroup: 'Lights',
        sparePartType: 'Автосвет',
        tags: [{ name: 'ManagerName', value: yard.staff.sales.name }],
      },
      { ...avito, exportGroup: 'Body panels', sparePartType: 'Кузов' },
      { marketplace: 'yandex' as const, paused: true },
    ]) {
      await yard.run('manager', 'saveFeed', { id: newId(), ...feed });
    }
  });
}
