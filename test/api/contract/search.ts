import { beforeAll, expect, test } from 'vitest';

import { newYard } from '../../support/newYard';

export function searchTests(server) {
  let owner;

  beforeAll(async () => {
    const yard = await newYard(server);
    owner = yard.owner;
    const [s2, s10] = await yard.addShelves([
      'S-2',
      'S-10',
      'Д-7',
      'L-7',
      'L-8',
    ]);
    const donor = await yard.addDonor({ body: 'ACV40', engine: '2AZ-FE' });
    const lamp = { oemNumber: '81150-33A10', donorId: donor.id };
    for (const [article, name, price, fields] of [
      ['A100', 'Фара левая', 300, { ...lamp, shelfId: s10.id }],
      ['A20', 'Щётка 10', 1000, { crossNumbers: ['8115033a10', 'S-2'] }],
      ['003217', 'щетка 9', 20, { oemNumber: 'MB.831 077', shelfId: s2.id }],
      ['A3', 'Ёмкость 50%', 5, { crossNumbers: ['A100'] }],
    ]) {
      await yard.addItem({ article, name, price, ...fields });
    }
    for (const article of ['A1', 'Z9']) {
      await yard.remove(await yard.addItem({ article, name: 'Фара', ...lamp }));
    }
  });

  const label = hit =>
    hit.shelf ? `shelf ${hit.shelf.code}` : `${hit.item.article} ${hit.reason}`;
  const lamps = ['A20 cross', 'A100 oem', 'Z9 oem', 'A1 oem'];

  test.for([
    ['home', ' a100 ', ['A100 article']],
    ['home', 's-2', ['shelf S-2']],
    ['home', 'A1', ['A1 article']],
    ['home', '003217', ['003217 article']],
    ['home', '3217', []],
    ['home', 'A10', []],
    ['home', '81150-33A10', []],
    ['home', 'Фара', []],
    ['home', '', []],

    ['scan', 'A100', ['A100 article']],
    ['scan', 'Ф100', ['A100 article']],
    ['scan', '\u0410100', ['A100 article']],
    ['scan', 'Д-7', ['shelf Д-7']],
    ['scan', 'Д-8', ['shelf L-8']],
    ['scan', 'S-2', ['shelf S-2']],
    ['scan', '8115033A10', lamps],
    ['scan', '81150-33Ф10', lamps],

    ['number', '81150 33.a10', lamps],
    ['number', 'A100', ['A3 cross', 'A100 article']],
    ['number', 'мв-831077', ['003217 oem']],
    ['number', 'S-2', ['A20 cross']],
    ['number', '81150', []],
    ['number', ' - ', []],

    ['advanced', 'левая фара', ['A100 name']],
    ['advanced', 'ФАР', ['A100 name', 'Z9 name', 'A1 name']],
    ['advanced', 'camry лев 2azfe', ['A100 car']],
    ['advanced', 'щетка', ['003217 name', 'A20 name']],
    ['advanced', 'ЩЁТКА', ['003217 name', 'A20 name']],
    ['advanced', '50-33\u0430', lamps],
    ['advanced', 'МВ831', ['003217 oem']],
    ['advanced', '0032', ['003217 article']],
    ['advanced', 'фара honda', []],
    ['advanced', '%', ['A3 name']],
    ['advanced', '_', []],
    ['advanced', '\\', []],
  ])('%s search for "%s"', async ([mode, q, expected]) => {
    expect((await owner.all('search', { mode, q })).map(label)).toEqual(
      expected,
    );
  });

  test.for([
    [{ mode: 'advanced', name: '10' }, ['A20 name']],
    [{ mode: 'advanced', number: 'a100' }, ['A3 cross']],
    [{ mode: 'advanced', car: 'acv40', deleted: 'hidden' }, ['A100 car']],
    [{ mode: 'advanced', deleted: 'only' }, ['Z9 filter', 'A1 filter']],
    [{ mode: 'advanced', noShelf: true }, ['A3 filter', 'A20 filter']],
    [{ mode: 'advanced', status: 'sold' }, []],
    [{ mode: 'number', q: 'A1', deleted: 'hidden' }, []],
    [{ mode: 'scan', q: 'A1', deleted: 'hidden' }, []],
    [{ mode: 'home', q: 'A100', status: 'sold' }, []],
    [{ mode: 'scan', q: 'A100', noShelf: true }, []],
  ])('search with the filters %j', async ([query, expected]) => {
    expect((await owner.all('search', query)).map(label)).toEqual(expected);
  });

  test.for([1, 2, 3, 4])(
    'deleted cards come last across pages of %i',
    async limit => {
      for (const mode of ['number', 'scan', 'advanced']) {
        const hits = await owner.all('search', {
          mode,
          q: '8115033A10',
          limit,
        });
        expect(hits.map(label)).toEqual(lamps);
      }
    },
  );

  test.for([
    ['createdAt', ['A100', 'A20', '003217', 'A3']],
    ['article', ['003217', 'A3', 'A20', 'A100']],
    ['name', ['A3', 'A100', '003217', 'A20']],
    ['shelf', ['A20', 'A3', '003217', 'A100']],
    ['price', ['A3', '003217', 'A100', 'A20']],
  ])('sorting by %s, either way', async ([sort, expected]) => {
    const articles = async descending => {
      const query = { sort, descending, deleted: 'last', limit: 3 };
      return (await owner.all('listItems', query)).map(item => item.article);
    };
    expect(await articles(false)).toEqual([...expected, 'A1', 'Z9']);
    expect(await articles(true)).toEqual([
      ...expected.toReversed(),
      'Z9',
      'A1',
    ]);
  });

  test('the count follows the same filters', async () => {
    expect(await owner.call('countItems')).toEqual({ count: 4, value: 1325 });
    expect(
      await owner.call('countItems', { q: 'фара', deleted: 'last' }),
    ).toEqual({ count: 3, value: 300 });
  });
}
