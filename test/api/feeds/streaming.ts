import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';

import { CompanyData } from '@unbolt/server/records/CompanyData';

import { publish, pull } from '../../support/feeds';
import { csv, importingYard } from '../imports/yard';

export async function streamingTests(server) {
  const { owner, bring, id: companyId } = await importingYard(server);
  const articles = Array.from({ length: 600 }, (_, index) => `P${index}`);
  await bring(
    csv(
      'Article,Name,Price,Make',
      ...articles.map(code => `${code},Door,5,Kia`),
    ),
  );
  const { url } = await publish(owner);

  test('has every part once', async () => {
    const at = await pull(url);
    // An import's batches run side by side, so any may be the oldest.
    expect(at('part/id').sort()).toEqual([...articles].sort());
    expect(at('title')[0]).toBe('Door Kia');
    const file = await owner.call('exportCsv', { sort: 'article' });
    expect(String(file).match(/P\d+/g)).toEqual(articles);
  });

  test('is exported whole, though its order changes meanwhile', async () => {
    const { getMany } = CompanyData.prototype;
    vi.spyOn(CompanyData.prototype, 'getMany').mockImplementationOnce(
      async function (kind, ids) {
        const firstPage = await getMany.call(this, kind, ids);
        await sql`update items set price = case when id = any(${ids}) then 900 else 100 end
          where "companyId" = ${companyId}`.execute(server.database.sql);
        return firstPage;
      },
    );
    const file = String(await owner.call('exportCsv', { sort: 'price' }));
    expect(file.match(/P\d+/g).sort()).toEqual(articles.toSorted());
  });

  test('that fails midway is cut off, never finished', async () => {
    // No card is like this, so writing it throws.
    await sql`update items set applicability = 'null', "marketplacePrices" = 'null'
      where "companyId" = ${companyId} and article = 'P500'`.execute(
      server.database.sql,
    );
    const response = await fetch(url);
    expect(response.status).toBe(200);
    await expect(response.text()).rejects.toThrow('terminated');
    for (const route of ['exportCsv', 'exportXlsx']) {
      await expect(owner.attempt(route, { sort: 'article' })).rejects.toThrow();
    }
  });
}
