import { extractText, getDocumentProxy } from 'unpdf';
import { afterAll, expect, test } from 'vitest';

import { scanPage } from '../../support/barcodes';
import { newYard } from '../../support/newYard';
import { startRealServer } from '../../support/realServer';

const server = await startRealServer();
afterAll(server.stop);
const { owner, addDonor, addItem, addShelves } = await newYard(server);

async function print(source, options) {
  const batch = await owner.create('makeLabelBatch', { source });
  return {
    ...batch,
    pdf: await owner.call('getLabels', { labelBatchId: batch.id, ...options }),
  };
}
const pagesOf = async pdf => (await extractText(new Uint8Array(pdf))).text;

test('both barcodes of a 58×40 mm label open its card, and its Cyrillic is text', async () => {
  const donor = await addDonor({ year: 2008, body: 'ACV40' });
  const item = await addItem({ name: 'Фара', side: 'left', donorId: donor.id });
  const { pdf } = await print(
    { of: 'items', itemIds: [item.id] },
    { language: 'ru' },
  );

  const { code128, qr } = await scanPage(pdf);
  expect([code128, qr]).toEqual([[item.article], [item.article]]);
  expect(
    await owner.all('search', { mode: 'scan', q: code128[0] }),
  ).toMatchObject([{ item: { id: item.id } }]);
  expect((await pagesOf(pdf))[0]).toMatch(
    /Фара\s+лев\.\s+Toyota Camry 2008\s+ACV40/,
  );
  const { view } = await (
    await getDocumentProxy(new Uint8Array(pdf))
  ).getPage(1);
  expect(view.map(points => Math.round((points / 72) * 25.4))).toEqual([
    0, 0, 58, 40,
  ]);
});

test.for([
  ['003217', true],
  ['RACK-12/shelf 4', true],
  ['Д-7', false],
  ['W'.repeat(12), true],
  ['W'.repeat(40), false],
  ['Щ'.repeat(40), false],
])('the code %s is printed whole, with bars: %s', async ([code, hasBars]) => {
  const [shelf] = await addShelves([code]);
  const { pdf } = await print({ of: 'shelves', shelfIds: [shelf.id] });
  expect(await scanPage(pdf)).toEqual({
    code128: hasBars ? [code] : [],
    qr: [code],
  });
  expect((await pagesOf(pdf)).join().replaceAll('\n', '')).toContain(code);
});

test('the longest name neither covers a barcode nor spills onto the next label', async () => {
  const { id, article } = await addItem({ name: 'Кронштейн '.repeat(20) });
  const { pdf } = await print({ of: 'items', itemIds: [id] });
  expect(await scanPage(pdf)).toEqual({ code128: [article], qr: [article] });
  expect(await pagesOf(pdf)).toEqual([expect.stringContaining('…')]);
});

test('an A4 sheet holds 21 labels, less those already used', async () => {
  const { pdf, tags } = await print(
    { of: 'tags', count: 22 },
    { paper: 'a4', skip: 2 },
  );
  for (const [page, codes] of [
    [1, tags.slice(0, 19)],
    [2, tags.slice(19)],
  ]) {
    expect(await scanPage(pdf, page)).toEqual({ code128: codes, qr: codes });
  }
});
