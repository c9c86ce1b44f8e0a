import { readFile } from 'node:fs/promises';

import { sampleFile } from '../support/imports';
import { button, expect, pick, shown, tap } from './fixtures';

export async function downloaded(page, act) {
  const saving = page.waitForEvent('download');
  await act();
  return readFile(await (await saving).path());
}

export const expectFigure = (page, label, value) =>
  expect(
    page
      .getByLabel(`${label}: ${value}`, { exact: true })
      .filter({ visible: true }),
  ).toBeVisible();

/** From the Import screen to the file's preview. */
export async function chooseFile(page, name, buffer) {
  const choosing = page.waitForEvent('filechooser');
  await tap(page, 'Choose a file');
  await (await choosing).setFiles({ name, mimeType: '', buffer });
  await expect(
    shown(page, 'This is a preview. Nothing has changed yet.'),
  ).toBeVisible();
}

/** From the Import screen to the result of the last sample. `stock` gives the cards. */
export async function importSamples(page, site, stock) {
  const preview = name => chooseFile(page, name, sampleFile(name, site));
  async function start(created) {
    await tap(page, 'Start import');
    await expectFigure(page, 'Created', created);
    await expect(button(page, 'Another file')).toBeVisible();
  }

  await preview('donors.csv');
  await start(2);
  await tap(page, 'Another file');

  await preview('stock-table.csv');
  await expect(shown(page, '14400 ₽')).toBeVisible();
  await expect(shown(page, 'Row 3 · Номер товара: 50012')).toBeVisible();
  await expect(shown(page, 'Row 5 · Номер товара: 50014')).toBeVisible();
  await tap(page, /^Маркировка/);
  await pick(page, 'Not used');
  await expect(shown(page, 'Unused columns')).toBeVisible();
  expect(await stock()).toEqual([]);
  await start(5);
  await expect(shown(page, '2 of 2')).toBeVisible();
  const report = await downloaded(page, () => tap(page, 'Download the report'));
  expect(String(report)).toContain('"50012","Reserved in the old system.');
  await tap(page, 'Another file');

  await preview('site-feed.csv');
  await expect(shown(page, '9800.50 ₽')).toBeVisible();
  await start(2);
  await tap(page, 'Another file');

  await preview('typed-by-hand.csv');
  await expect(shown(page, /^Row 7 · price/)).toBeVisible();
  await expect(shown(page, 'Row 8 · ARTICLE: b-1')).toBeVisible();
  await start(2);
}

export async function expectSamples(client) {
  const [fit, camry] = (await client.all('listDonors')).sort(
    (a, b) => b.number - a.number,
  );
  expect([camry, fit]).toMatchObject([
    {
      number: '41',
      mileageKm: 187_000,
      purchaseCost: 310_000_00,
      steering: 'L',
    },
    { number: '42', mileageKm: 96_000, vin: 'GE6-1200345', steering: 'R' },
  ]);
  const warehouses = await client.all('listWarehouses');
  expect(warehouses.map(({ name }) => name)).toEqual(['Shed', 'Ангар', 'Двор']);

  const stock = await client.all('listItems');
  const coil = {
    donorId: null,
    applicability: [expect.stringMatching(/X-Trail/)],
  };
  expect(stock).toHaveLength(9);
  const cards = Object.fromEntries(stock.map(item => [item.article, item]));
  expect(cards).toMatchObject({
    50011: {
      donorId: camry.id,
      crossNumbers: ['81185-33671', '81150-06320'],
      photos: [{}, {}],
      marking: '',
    },
    50012: { donorId: camry.id, oemNumber: '435500E010', status: 'in_stock' },
    50013: coil,
    '50013-2': coil,
    '50013-3': coil,
    '000731': { donorId: fit.id },
    '000732': { donorId: fit.id, oemNumber: '5711.20' },
    'B-1': { price: 1250_50 },
    'B-2': { price: 58_99, name: '=Mirror', shelfId: cards['B-1'].shelfId },
  });
  return cards;
}
