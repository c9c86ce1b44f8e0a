import { readFile } from 'node:fs/promises';

import { sampleFile, startPhotoSite } from '../support/imports';
import {
  button,
  desk,
  expect,
  pick,
  shown,
  signIn,
  tap,
  test,
} from './fixtures';
import { handScan } from './handScanner';

test.use(desk);

let site;
test.beforeAll(async () => void (site = await startPhotoSite()));
test.afterAll(() => site.stop());

test('a stock table is previewed, corrected and imported, and its old tags work', async ({
  page,
  company: { owner },
}) => {
  await signIn(page, owner, '/stock');
  await tap(page, 'Import');
  const choosing = page.waitForEvent('filechooser');
  await tap(page, 'Choose a file');
  const name = 'stock-table.csv';
  await (
    await choosing
  ).setFiles({ name, mimeType: 'text/csv', buffer: sampleFile(name, site) });
  await expect(shown(page, '14400 ₽')).toBeVisible();
  await expect(shown(page, 'Row 5 · Номер товара: 50014')).toBeVisible();

  await page.getByRole('button', { name: /^Маркировка/ }).click();
  await pick(page, 'Not used');
  await expect(shown(page, 'Unused columns')).toBeVisible();
  expect(await owner.all('listItems')).toEqual([]);
  await tap(page, 'Start import');
  await expect(shown(page, '2 of 2')).toBeVisible();
  await expect(button(page, 'Another file')).toBeVisible();

  const saving = page.waitForEvent('download');
  await tap(page, 'Download the report');
  expect(await readFile(await (await saving).path(), 'utf8')).toContain(
    '"50012","Reserved in the old system.',
  );
  const stock = await owner.all('listItems', { sort: 'article' });
  expect(stock[0]).toMatchObject({ marking: '', photos: [{}, {}] });

  await tap(page, 'Open stock');
  await expect(shown(page, '5 parts')).toBeVisible();

  const { shelfId: id } = stock[2];
  await page.goto(`/shelves/${id}/count`);
  await expect(shown(page, '50013-3')).toBeVisible();
  await handScan(page, '50013');
  await handScan(page, '50013');
  const counted = async () =>
    (await owner.call('getShelfStocktake', { id })).scans.map(
      scan => scan.code,
    );
  await expect.poll(counted).toEqual(['50013', '50013-2']);
});
