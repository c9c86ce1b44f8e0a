import { newId } from '@unbolt/data/records/record';

import type { DemoYard } from './DemoYard';

async function articlesOn(yard: DemoYard, shelfCode: string) {
  const { id } = await yard.shelf(shelfCode);
  const parts = await yard.data
    .from('items')
    .select('article')
    .where('shelfId', '=', id)
    .orderBy('articleOrder')
    .execute();
  return parts.map(part => part.article);
}

async function scan(yard: DemoYard, shelfCode: string, codes: string[]) {
  const { id: shelfId } = await yard.shelf(shelfCode);
  await yard.run('warehouse', 'openStocktake', { id: newId(), shelfId });
  for (const code of codes) {
    await yard.run('warehouse', 'addScans', { id: shelfId, scans: [{ code }] });
  }
  return { id: shelfId };
}

/** Counts that agree, yesterday's that does not, and one that is under way. */
export function planStocktakes(yard: DemoYard): void {
  ['S-01', 'S-02', 'S-03', 'S-04'].forEach((code, index) => {
    yard.plan(26 - index * 6, 0.8, async () => {
      await yard.run(
        'warehouse',
        'closeStocktake',
        await scan(yard, code, await articlesOn(yard, code)),
      );
    });
  });
  yard.plan(1, 0.85, async () => {
    const own = (await articlesOn(yard, 'S-05')).slice(1);
    const strays = (await articlesOn(yard, 'S-15')).slice(0, 2);
    await yard.run(
      'warehouse',
      'closeStocktake',
      await scan(yard, 'S-05', [...own, ...strays, '003217']),
    );
  });
  yard.plan(0, 0.97, async () =>
    scan(yard, 'S-06', (await articlesOn(yard, 'S-06')).slice(0, 3)),
  );
}
