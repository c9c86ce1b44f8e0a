import ExcelJS from 'exceljs';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { conditions, itemFields } from '@unbolt/data/items/schema';
import { MAX_MONEY } from '@unbolt/data/money';
import { codeKey } from '@unbolt/data/search/folding';

import { importingYard } from '../imports/yard';

const awkward = [
  ...['003217', '435500E010', '4E+15', '5711.20', '50011.0', '01.02.2003'],
  ...['=Mirror', '="007"', '+7', '-', '@x', "'=1", "'", '#N/A', 'Total'],
  ...['a,b', 'a;b', 'a|b', '"', '<&>', '_x0041_', 'exact:"a"', 'Фара', '🔧'],
  ...['a\nb', 'a\r\nb', 'a\tb', 'a\u00a0b', '\x01', '\ufffd', '\uffff'],
];
const text = fc.string({
  unit: fc.constantFrom(...awkward),
  minLength: 1,
  maxLength: 2,
});
const anyText = fc.oneof(text, fc.constant(''));
const money = fc.oneof(fc.nat(200_000), fc.integer({ min: 0, max: MAX_MONEY }));
const card = fc.record({
  article: text.filter(code => !/[\t\r\n]/.test(code)),
  name: text,
  oemNumber: anyText,
  crossNumbers: fc.array(text, { maxLength: 3 }),
  applicability: fc.array(text, { maxLength: 3 }),
  maker: anyText,
  marking: anyText,
  textBlock: anyText,
  exportGroup: anyText,
  condition: fc.constantFrom(...conditions),
  side: fc.constantFrom(null, 'left', 'right'),
  frontRear: fc.constantFrom(null, 'front', 'rear'),
  price: money,
  cost: money,
  installPrice: money,
  marketplacePrices: fc.record(
    { drom: money, avito: money, yandex: money },
    { requiredKeys: [] },
  ),
});

/** What must survive a move to another company. */
async function cardsOf({ owner, stock }) {
  const names = new Map(
    [
      ...(await owner.all('listWarehouses')),
      ...(await owner.all('listDonors')),
    ].map(({ id, name, number }) => [id, name ?? number]),
  );
  const fields = [...Object.keys(itemFields), 'article', 'shelfCode', 'car'];
  const items = (await stock()).sort((a, b) =>
    a.article < b.article ? -1 : 1,
  );
  return items.map(item => ({
    ...Object.fromEntries(fields.map(field => [field, item[field]])),
    shelfId: null,
    warehouseId: names.get(item.warehouseId),
    donorId: names.get(item.donorId),
  }));
}

const rowsOf = file => Papa.parse(String(file), { skipEmptyLines: true }).data;

export function exportTests(server) {
  test('any cards import back unchanged, here and in an empty company', async () => {
    const yard = await importingYard(server);
    const shed = await yard.owner.create('saveWarehouse', { name: '=Shed; 2' });
    const [shelf] = await yard.addShelves(['01.02.2004'], shed.id);
    const donor = await yard.addDonor({
      number: '007',
      model: '9-3',
      year: 2008,
    });
    const places = [{}, { shelfId: shelf.id }, { donorId: donor.id }];
    const [cards] = fc.sample(
      fc.uniqueArray(card, {
        minLength: 120,
        maxLength: 120,
        selector: ({ article }) => codeKey(article),
      }),
      { seed: 8, numRuns: 1 },
    );
    for (const [index, fields] of cards.entries()) {
      await yard.addItem({ ...fields, ...places[index % 3] });
    }
    await yard.changes();

    for (const [route, language] of [
      ['exportCsv', 'en'],
      ['exportCsv', 'ru'],
      ['exportXlsx', 'ru'],
    ]) {
      const file = await yard.owner.call(route, { language });
      const again = await yard.bring(file);
      expect([again.notes, again.tally.unchanged]).toEqual([[], cards.length]);
      expect(await yard.changes()).toEqual([]);

      const empty = await importingYard(server);
      await empty.bring(file);
      expect(await cardsOf(empty)).toEqual(await cardsOf(yard));
    }
  });

  test('a part stays in its own warehouse of two with one name', async () => {
    const yard = await importingYard(server);
    for (const code of ['00123456', '12345e67']) {
      const { id } = await yard.addWarehouse();
      const [shelf] = await yard.addShelves([code], id);
      await yard.addItem({ warehouseId: id });
      await yard.addItem({ shelfId: shelf.id });
    }
    const { tally } = await yard.bring(await yard.owner.call('exportCsv'));
    expect(tally.unchanged).toBe(4);
  });

  test('it follows the list, and restocks nothing that has gone', async () => {
    const yard = await importingYard(server);
    const door = await yard.addItem({ price: 300, oemNumber: '67002-1' });
    const lamp = await yard.addItem({ name: 'Lamp', price: 100 });
    await yard.sell(await yard.addItem({ price: 200 }));
    await yard.remove(await yard.addItem({ price: 1 }));
    const articles = async input =>
      rowsOf(await yard.owner.call('exportCsv', input))
        .slice(1)
        .map(([article]) => article)
        .join();

    expect(await articles({ sort: 'price' })).toBe('A101,A102,A100');
    expect(await articles({ q: 'door', deleted: 'last' })).toBe(
      'A102,A100,A103',
    );
    expect(await articles({ mode: 'number', q: '670021' })).toBe('A100');
    expect(await articles({ status: 'sold' })).toBe('A102');
    expect(await articles({ itemIds: [door.id, lamp.id] })).toBe('A100,A101');

    const all = await yard.owner.call('exportXlsx', { deleted: 'last' });
    const { tally } = await (await importingYard(server)).bring(all);
    expect(tally).toMatchObject({ created: 2, skipped: 2, refused: 0 });
  });

  test('a spreadsheet finds text and amounts, and no formula', async () => {
    const { owner, addItem } = await importingYard(server);
    await addItem({ article: '003217', name: '=Mirror', price: 1250_50 });

    const csv = rowsOf(await owner.call('exportCsv', { language: 'ru' }));
    expect(csv.map(row => row.slice(0, 4))).toEqual([
      ['Артикул', 'Наименование', 'Статус', 'Цена'],
      ['003217', "'=Mirror", 'В наличии', '1250,50'],
    ]);

    const { worksheets } = await new ExcelJS.Workbook().xlsx.load(
      await owner.call('exportXlsx'),
    );
    const row = worksheets[0].getRow(2);
    expect(row.values.slice(1, 5)).toEqual([
      '003217',
      '=Mirror',
      'In stock',
      1250.5,
    ]);
    expect(row.getCell(2).numFmt).toBe('@');
  });
}
