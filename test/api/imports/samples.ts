import { expect, onTestFinished, test } from 'vitest';

import { Handset } from '../../offline/handset';
import { preview, sampleFile } from '../../support/imports';
import { causes, importingYard } from './yard';

export async function sampleTests(server, site) {
  const yard = await importingYard(server);
  const { owner, card } = yard;
  const bring = name => yard.bring(sampleFile(`${name}.csv`, site));
  const donor = async q => (await owner.all('listDonors', { q }))[0];

  test('a preview changes nothing', async () => {
    await yard.changes();
    const { tally } = await preview(owner, sampleFile('stock-table.csv', site));
    expect(tally).toMatchObject({
      created: 5,
      newDonors: 1,
      newShelves: 3,
      photos: 2,
    });
    expect(await yard.changes()).toEqual([]);
  });

  test('donors keep their numbers', async () => {
    expect((await bring('donors')).tally).toMatchObject({
      rows: 2,
      created: 2,
    });
    expect([await donor('41'), await donor('42')]).toMatchObject([
      {
        number: '41',
        mileageKm: 187_000,
        purchaseCost: 310_000_00,
        steering: 'L',
        gearbox: 'automatic',
        drive: 'front',
        comment: 'Удар сзади',
      },
      {
        number: '42',
        mileageKm: 96_000,
        purchaseCost: 0,
        steering: 'R',
        gearbox: 'variator',
        vin: 'GE6-1200345',
      },
    ]);
  });

  test("Bazon's stock table", async () => {
    const done = await bring('stock-table');
    expect(done.tally).toMatchObject({
      created: 5,
      value: 14_400_00,
      newWarehouses: 2,
      newShelves: 3,
      newDonors: 0,
    });
    expect(causes(done)).toEqual([
      [5, 'Номер товара', 'only_expected'],
      [3, 'Номер товара', 'was_reserved'],
    ]);
    const [, hangar, court] = await owner.all('listWarehouses');
    expect([hangar.name, court.name]).toEqual(['Ангар', 'Двор']);
    const ofCamry = {
      donorId: (await donor('41')).id,
      warehouseId: hangar.id,
      status: 'in_stock',
    };
    const coil = {
      warehouseId: court.id,
      shelfCode: 'Д-7',
      donorId: null,
      applicability: ['Nissan X-Trail 2 NT31 MR20DE 2007-2010'],
    };
    const stock = await yard.stock();
    expect(stock).toMatchObject([
      {
        ...ofCamry,
        article: '50011',
        crossNumbers: ['81185-33671', '81150-06320'],
        photos: [{ width: 80 }, { width: 80 }],
        condition: 'contract',
        side: 'left',
        frontRear: 'front',
        installPrice: 1500_00,
      },
      {
        ...ofCamry,
        article: '50012',
        oemNumber: '435500E010',
        shelfCode: '01-02-04',
      },
      ...['50013', '50013-2', '50013-3'].map(article => ({ ...coil, article })),
    ]);
    expect(
      await owner.all('listComments', { itemId: stock[0].id }),
    ).toMatchObject([
      { text: 'Стекло целое.\nОдно крепление паяное; см. фото' },
    ]);
  });

  test("a site's feed", async () => {
    expect((await bring('site-feed')).tally).toMatchObject({
      created: 2,
      value: 9800_50,
      newWarehouses: 0,
    });
    const donorId = (await donor('42')).id;
    expect(await card('000731')).toMatchObject({
      donorId,
      side: 'right',
      frontRear: 'front',
    });
    expect(await card('000732')).toMatchObject({
      donorId,
      oemNumber: '5711.20',
    });
  });

  test('a list typed by hand, and its report', async () => {
    const done = await bring('typed-by-hand');
    expect(causes(done)).toEqual([
      [7, 'price', 'not_money'],
      [8, 'ARTICLE', 'repeats_row'],
    ]);
    expect(done.tally).toMatchObject({ created: 2, newShelves: 1 });
    const wing = await card('B-1');
    expect(wing).toMatchObject({
      name: 'Citroën C4 wing',
      price: 1250_50,
      warehouseId: yard.warehouse.id,
    });
    expect(await card('B-2')).toMatchObject({
      name: '=Mirror',
      price: 58_99,
      shelfId: wing.shelfId,
    });
    const report = await owner.call('getImportReport', {
      id: done.id,
      language: 'ru',
    });
    expect(String(report).split('\r\n')[2]).toBe(
      '"8";"Отклонена";"ARTICLE";"b-1";"Это уже есть в строке 4."',
    );
  });

  test("imported cards are not today's new parts", async () => {
    await yard.addItem();
    expect((await owner.call('getToday')).newItems).toBe(1);
  });

  test('an old tag finds all its copies, with no signal too', async () => {
    const phone = await new Handset(server).start();
    onTestFinished(() => phone.stop());
    await (await phone.signIn(owner)).downloaded();
    phone.setOffline(true);
    for (const [q, articles] of [
      ['50013', ['50013', '50013-2', '50013-3']],
      ['50013-2', ['50013-2']],
    ]) {
      for (const mode of ['home', 'scan', 'number']) {
        const { data } = await owner.call('search', { mode, q });
        expect(data.map(hit => hit.reason + hit.item.article).sort()).toEqual(
          articles.map(each => `article${each}`),
        );
        expect((await phone.read('search', { mode, q })).data).toEqual(data);
      }
    }
  });

  test('each stocktake scan of an old tag counts one copy that is still there', async () => {
    const { shelfId: id, ...first } = await card('50013');
    await yard.sell(first);
    const count = async scans => {
      await owner.call('beginStocktake', { id });
      for (const codes of scans)
        await owner.call('addScans', {
          id,
          scans: codes.map(code => ({ code })),
        });
      const { stocktakeId } = await owner.call('closeStocktake', { id });
      const { shortages, surpluses } = await owner.call('getStocktake', {
        id: stocktakeId,
      });
      return [shortages, surpluses].map(lines =>
        lines.map(line => line.article),
      );
    };
    expect(await count([['50013']])).toEqual([['50013-3'], []]);
    expect(await count([['50013'], ['50013']])).toEqual([[], []]);
    expect(await count([['50013', '50013', '50013']])).toEqual([[], ['50013']]);
  });

  test('a second run changes nothing: no sale, edit or removed photo is undone', async () => {
    const { id, photos } = await card('50011');
    await owner.call('saveItem', { id, price: 1, shelfId: null });
    await owner.call('removeItemPhoto', { id, photoId: photos[0].id });
    await yard.changes();
    const again = await bring('stock-table');
    expect(again.tally).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 4,
      photos: 0,
    });
    expect(causes(again)).toContainEqual([4, 'Номер товара', 'card_sold']);
    for (const name of ['donors', 'site-feed', 'typed-by-hand'])
      await bring(name);
    expect(await yard.changes()).toEqual([]);
  });
}
