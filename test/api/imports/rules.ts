import { expect, test } from 'vitest';

import { preview, settled, start } from '../../support/imports';
import { reservedDeal } from '../../support/sales';
import { expectMoneyAddsUp, readBooks } from '../money/books';
import { causes, csv, importingYard } from './yard';

export function ruleTests(server) {
  test('a changed row updates its filled cells, and never a sold card', async () => {
    const yard = await importingYard(server);
    await yard.bring(
      csv(
        'Article;Name;Price;Shelf',
        '0071;Door;10;S-1',
        '2;Hood;20;S-1',
        '3;Wing;30;S-1',
      ),
    );
    await yard.sell(await yard.card('2'));
    const done = await yard.bring(
      csv(
        'Article;Price;Avito price',
        '3;;35',
        '2;25;',
        '71;15;',
        '4;40;',
        's-1;5;',
      ),
    );
    expect(done.tally).toMatchObject({ created: 0, updated: 1 });
    expect(await yard.stock()).toMatchObject([
      { article: '2', price: 20_00, status: 'sold' },
      {
        article: '3',
        price: 30_00,
        shelfCode: 'S-1',
        marketplacePrices: { avito: 35_00 },
      },
      { article: '0071', price: 10_00 },
    ]);
    expect(causes(done)).toEqual([
      [4, 'Article', 'lost_zeros'],
      [5, 'Name', 'required'],
      [6, 'Article', 'taken'],
      [3, 'Article', 'card_sold'],
    ]);
  });

  test('a file with both 731 and 000731 means two parts, however far apart', async () => {
    const yard = await importingYard(server);
    await yard.addItem({ article: '000731' });
    const between = Array(1500).fill('X;Sold;0');
    const done = await yard.bring(
      csv('Article;Name;Qty', '731;Door;1', ...between, '000731;Hood;1'),
    );
    expect(done.tally).toMatchObject({ created: 1, updated: 1, refused: 0 });
  });

  test('rows without an article get free ones, once', async () => {
    const yard = await importingYard(server);
    const file = price =>
      csv(
        'Article,Name,Price',
        `,Bolt,${price}`,
        `,Bolt,${price}`,
        'A100,Door,9',
      );
    await yard.bring(file(1));
    await yard.sell(await yard.card('A101'));
    expect((await yard.bring(file(2))).tally).toMatchObject({
      created: 0,
      updated: 1,
      skipped: 1,
    });
    expect(await yard.stock()).toMatchObject([
      { article: 'A100', name: 'Door', labelPrinted: true },
      { article: 'A101', status: 'sold', price: 1_00 },
      { article: 'A102', price: 2_00, labelPrinted: false },
    ]);
  });

  test('donors, places and copies are held to the rules of a form', async () => {
    const yard = await importingYard(server);
    await yard.addItem({ article: '7-2' });
    const done = await yard.bring(
      csv(
        'Article;Name;Donor;Make;Model;Warehouse;Shelf;Qty',
        '1;Door;9;;;Shed;S-1;',
        '2;Hood;9;Kia;Rio;shed;s-1;',
        '3;Wing;10;;;;;',
        '4;Wing;;;;Loft;S-1;',
        `5;${'x'.repeat(201)};;;;;;`,
        '6;Wing;;;;;;0',
        '7;Bolt;;;;;S-7;2',
      ),
    );
    expect(done.tally).toMatchObject({
      created: 2,
      newDonors: 1,
      newWarehouses: 1,
      newShelves: 1,
    });
    expect((await yard.card('1')).car).toMatchObject({
      make: 'Kia',
      model: 'Rio',
    });
    expect(causes(done).sort()).toEqual([
      [4, 'Donor', 'donor_unknown'],
      [5, 'Shelf', 'shelf_elsewhere'],
      [6, 'Name', 'too_long'],
      [7, 'Article', 'none_in_stock'],
      [8, 'Article', 'copy_taken'],
    ]);
  });

  test('a warehouse that a refused row names first is made once', async () => {
    const yard = await importingYard(server);
    const doors = Array.from({ length: 300 }, (_, at) => `D${at},Door,Barn`);
    const done = await yard.bring(
      csv('Article,Name,Warehouse', 'Nameless,,Barn', ...doors),
    );
    expect(done.tally).toMatchObject({ refused: 1, newWarehouses: 1 });
  });

  test('columns and the default warehouse can be corrected', async () => {
    const { owner, ...yard } = await importingYard(server);
    const { id, failure } = await preview(
      owner,
      csv('Tag;Thing;Price', 'T-1;Door;5'),
    );
    expect(failure.code).toBe('import_no_key_column');
    const { id: warehouseId } = await yard.addWarehouse();
    await owner.call('checkImport', {
      id,
      fields: ['article', 'name', null],
      warehouseId,
    });
    await start(owner, await settled(owner, { id }));
    expect(await yard.stock()).toMatchObject([
      { article: 'T-1', name: 'Door', price: 0, warehouseId },
    ]);
    expect((await owner.refusal('startImport', { id })).code).toBe(
      'import_moved_on',
    );
  });

  test('donors without a number are found again by VIN or by their car', async () => {
    const yard = await importingYard(server);
    const file = km =>
      csv(
        'Number;Make;Model;VIN;Mileage',
        `;Kia;Rio;v-1;${km}`,
        `;Kia;Soul;;${km}`,
        '1;Kia;Ceed;;5',
      );
    await yard.bring(file(1));
    expect((await yard.bring(file(2))).tally).toMatchObject({
      created: 0,
      updated: 2,
      unchanged: 1,
    });
    const donors = await yard.owner.all('listDonors');
    expect(donors.map(each => each.number + each.model).sort()).toEqual([
      '1Ceed',
      '2Rio',
      '3Soul',
    ]);
  });

  test("an opening balance is given once, and is nobody's income", async () => {
    const { owner, bring } = await importingYard(server);
    const file = (phone, balance) =>
      csv(
        'ФИО;Телефон;Баланс',
        `Иван;${phone};${balance}`,
        'Пётр;;',
        'Олег;;-300',
      );
    const done = await bring(file('+7 914 555-01-02', '6 000,50'));
    expect(done.tally).toMatchObject({ created: 2, value: 6000_50 });
    expect(causes(done)).toEqual([[4, 'Баланс', 'negative_amount']]);

    const [ivan] = await owner.all('listCustomers');
    const { id, version } = await reservedDeal(owner, ivan.id);
    await owner.call('payDeal', { id, version, payMethod: 'balance' });
    expect(
      (await bring(file('+7 914 555-01-02', '6 000,50'))).tally,
    ).toMatchObject({ unchanged: 2, noted: 0 });
    expect(causes(await bring(file('89145550102', 9000)))).toContainEqual([
      2,
      'Баланс',
      'balance_kept',
    ]);

    const books = await readBooks({ ...owner, list: owner.all });
    expect(books.customers.map(each => each.balance)).toEqual([1000_50, 0]);
    expect(books.cash).toMatchObject({ income: 0, data: [] });
    expectMoneyAddsUp(books);
  });
}
