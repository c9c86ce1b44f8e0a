import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';

import { newId } from '@unbolt/data/records/record';
import { restartFeeds } from '@unbolt/server/backup/restore';

import { MAX_STOCK_REPLIES } from '@app/data/cache/bounds';
import { READABLE_STOCK_FORMATS, STOCK_FORMAT } from '@app/data/stored';

import { addPhoto } from '../support/photos';
import { eventually, stockOf } from './handset';
import { yardsOnRealServer } from './yard';

vi.mock('@app/data/stored', async original => ({
  ...(await original()),
  MAX_COPIED_ITEMS: 450,
}));

const newYard = yardsOnRealServer();

const catchesUp = (phone, member) =>
  eventually(async () =>
    expect(await phone.copy()).toEqual(await stockOf(member)),
  );

const cacheOf = (phone, yard) => phone.storage.open(`unbolt-cache-${yard.id}`);

async function addHundreds({ owner, addItem }, hundreds) {
  const item = await addItem();
  for (let round = 0; round < hundreds; round++) {
    const copyIds = Array.from({ length: 100 }, () => newId());
    await owner.call('duplicateItem', { id: item.id, copyIds });
  }
  return item;
}

test('with no signal the copy answers as the server does, for cards never viewed', async () => {
  const yard = await newYard();
  const [shelf] = await yard.addShelves(['S-2', 'S-10']);
  const donor = await yard.addDonor();
  await yard.addDonor({ make: 'Honda', model: 'Fit' });
  const part = {
    oemNumber: '81170-33670',
    donorId: donor.id,
    shelfId: shelf.id,
  };
  const kept = await yard.addItem({ ...part, name: 'Щётка', price: 900 });
  await yard.remove(await yard.addItem(part));
  await yard.sell(await yard.addItem({ crossNumbers: [part.oemNumber] }));
  const phone = await yard.phoneOf(yard.owner);
  phone.setOffline(true);
  await phone.restart();

  const questions = [
    ...['a100', 'Ф101', 'A102', 's-10', '8117033670', 'none'].flatMap(q =>
      ['home', 'scan', 'number', 'advanced'].map(mode => [
        'search',
        { mode, q },
      ]),
    ),
    ['search', { mode: 'advanced', q: 'camry щетка' }],
    ['listItems', { sort: 'price', descending: true }],
    ['countItems', { inYard: true }],
    ['getItem', { id: kept.id }],
    ['listDonors', {}],
    ['countDonors', { q: 'fit' }],
    ['getDonor', { id: donor.id }],
    ['listShelves', {}],
    ['getShelf', { id: shelf.id }],
    ['listWarehouses', {}],
  ];
  for (const question of questions) {
    expect(await phone.read(...question), JSON.stringify(question)).toEqual(
      await yard.owner.call(...question),
    );
  }
});

test('a stock that outgrows the limit is dropped or never fetched, and the server answers', async () => {
  const yard = await newYard();
  const item = await addHundreds(yard, 4);
  const early = await yard.phoneOf(yard.owner);
  await addHundreds(yard, 1);
  const late = await (await yard.start()).signIn(yard.owner);
  const holdsNoCopy = phone =>
    eventually(() =>
      expect(phone.state.sync).toMatchObject({
        isStockTooLarge: true,
        copiedItems: 0,
        totalItems: null,
      }),
    );

  for (const phone of [early, late]) {
    await holdsNoCopy(phone);
    const scan = q => phone.read('search', { mode: 'scan', q });
    expect((await scan('A100')).data[0].item).toEqual(item);

    phone.setOffline(true);
    await holdsNoCopy(await phone.restart());
    expect(await scan('A101')).toBeUndefined();
  }
  const batches = late.requests.filter(({ url }) => url.includes('/changes'));
  expect(batches.filter(({ url }) => !url.includes('cursor=0'))).toEqual([]);
});

test('a scan does not wait for a server that hangs', async () => {
  const { owner, phoneOf, addItem } = await newYard();
  const item = await addItem();
  const phone = await phoneOf(owner);
  phone.meddle = () => new Promise(() => {});
  const { data } = await phone.read('search', { mode: 'scan', q: 'A100' });
  expect(data[0].item).toEqual(item);
});

test('a cut download resumes, and one change rewrites a small part of the copy', async () => {
  const yard = await newYard();
  const { id } = await addHundreds(yard, 4);
  const phone = await yard.start();
  const cursorOf = ({ url }) => /changes\?cursor=(\d+)/.exec(url)?.[1];
  phone.meddle = (request, deliver) => {
    if (!Number(cursorOf(request))) return deliver();
    phone.setOffline(true);
    throw new Error('Cut off.');
  };
  await phone.signIn(yard.owner);
  await eventually(() =>
    expect(phone.state.sync).toMatchObject({
      copiedItems: 249,
      totalItems: 401,
    }),
  );
  const scan = q => phone.read('search', { mode: 'scan', q });
  expect((await scan('A100')).data).toHaveLength(1);
  expect(await scan('none')).toBeUndefined();

  phone.meddle = (_request, deliver) => deliver();
  phone.requests = [];
  await phone.restart();
  phone.setOffline(false);
  await catchesUp(phone, yard.owner);
  expect(phone.requests.map(cursorOf)).not.toContain('0');

  const cache = cacheOf(phone, yard);
  const before = await cache.getMany(await cache.getAllKeys());
  await yard.owner.call('saveItem', { id, name: 'Hood' });
  await catchesUp(phone, yard.owner);
  const after = await cache.getMany(await cache.getAllKeys());
  const pages = Object.keys(after).filter(key => /^(item|index) /.test(key));
  expect(pages).toHaveLength(26);
  expect(pages.filter(key => before[key] !== after[key])).toHaveLength(2);
});

test.each(['contents', 'index 0', 'item 0'])(
  'a copy with damaged "%s" is rebuilt, and the outbox is untouched',
  async key => {
    const yard = await newYard();
    const { id } = await yard.addItem();
    const phone = await yard.phoneOf(yard.owner);
    phone.setOffline(true);
    await phone.save('saveItem', { id, baseVersion: 1, name: 'Hood' });
    await cacheOf(phone, yard).setItem(key, '[{"id":');
    await phone.restart();
    expect((await phone.read('getItem', { id })).name).toBe('Hood');

    phone.setOffline(false);
    await eventually(async () =>
      expect((await yard.reread({ id })).name).toBe('Hood'),
    );
    await catchesUp(phone, yard.owner);
  },
);

test("an older release's copy serves offline, and is rebuilt online", async () => {
  const yard = await newYard();
  const { id } = await yard.addItem({ name: 'Hood' });
  await addPhoto(yard.owner, await yard.addItem());
  const phone = await yard.phoneOf(yard.owner);
  phone.setOffline(true);
  phone.stop();
  const cache = cacheOf(phone, yard);
  const contents = await cache.getItem('contents');
  await cache.setItem(
    'contents',
    contents.replace(STOCK_FORMAT, READABLE_STOCK_FORMATS.at(-1)),
  );
  const index = await cache.getItem('index 0');
  await cache.setItem('index 0', index.replace(/"hasPhoto":\w+,/g, ''));
  await phone.start();
  const { data } = await phone.read('listItems', { noPhoto: true });
  expect(data.map(item => item.name)).toEqual(['Hood']);
  expect((await phone.read('getItem', { id })).name).toBe('Hood');

  phone.setOffline(false);
  await eventually(async () =>
    expect(await cache.getItem('contents')).toContain(STOCK_FORMAT),
  );
  await catchesUp(phone, yard.owner);
});

test('a disk too full for the copy says so, until there is room', async () => {
  const yard = await newYard();
  const phone = await yard.start();
  const cache = cacheOf(phone, yard);
  const { setMany } = cache;
  cache.setMany = () => Promise.reject(new Error('Full.'));
  await phone.signIn(yard.owner);
  await eventually(() => expect(phone.state.sync.isStorageFailing).toBe(true));

  cache.setMany = setMany;
  await eventually(() =>
    expect(phone.state.sync).toMatchObject({
      isCopyComplete: true,
      isStorageFailing: false,
    }),
  );
});

test.each([
  ['is behind the device', 0],
  ['has passed the device again', 3],
])('the copy is rebuilt when a restored server %s', async (_, laterItems) => {
  const { id: companyId, owner, phoneOf, addItem, server } = await newYard();
  const { id, updatedAt } = await addItem();
  await owner.call('saveItem', { id, name: 'Lost with the disk' });
  const phone = await phoneOf(owner);
  phone.setOffline(true);

  for (const undo of [
    sql`update items set name = 'Door', version = 1, "updatedAt" = ${updatedAt} where id = ${id}`,
    sql`update changes set position = position - 1 where id = ${id}`,
    sql`update counters set value = value - 1 where "companyId" = ${companyId} and name = 'changes'`,
  ]) {
    await undo.execute(server.database.sql);
  }
  for (let count = 0; count < laterItems; count++) await addItem();

  phone.setOffline(false);
  await catchesUp(phone, owner);
  await addItem();
  await catchesUp(phone, owner);
});

test('after a restore the copy starts afresh, whatever has changed since, and the outbox is sent', async () => {
  const { owner, phoneOf, addItem, server } = await newYard();
  const [{ id, updatedAt }, last] = [await addItem(), await addItem()];
  await owner.call('saveItem', { id, name: 'Lost with the disk' });
  await owner.call('saveItem', { id: last.id, name: 'Seen last' });
  const phone = await phoneOf(owner);
  phone.setOffline(true);
  const queued = await phone.save('saveItem', { id: newId(), name: 'Queued' });

  await sql`update items set name = 'Door', version = 1, "updatedAt" = ${updatedAt} where id = ${id}`.execute(
    server.database.sql,
  );
  await sql.raw(restartFeeds).execute(server.database.sql);
  await owner.call('saveItem', { id: last.id, name: 'Changed since' });

  phone.setOffline(false);
  await eventually(() => owner.call('getItem', { id: queued.id }));
  await catchesUp(phone, owner);
  await addItem();
  await catchesUp(phone, owner);
});

test('a change of rights rebuilds the copy without the hidden fields', async () => {
  const { server, add, phoneOf, addItem } = await newYard();
  await addItem({ cost: 500 });
  const manager = await add('manager');
  const phone = await phoneOf(manager);
  expect(JSON.stringify(await phone.copy())).toContain('"cost"');

  const [{ id }] = phone.state.session.account.memberships;
  await server.database.sql
    .updateTable('members')
    .set({ role: 'warehouse' })
    .where('id', '=', id)
    .execute();
  await addItem();
  await catchesUp(phone, manager);
  expect(JSON.stringify(await phone.copy())).not.toContain('"cost"');
});

test('viewed replies outlast many searches and a restart, but not a refusal', async () => {
  const yard = await newYard();
  const deal = await yard.reserve(await yard.addItem());
  const phone = await yard.phoneOf(yard.owner);
  const readDeal = () => phone.read('getDeal', { id: deal.id });
  await readDeal();
  for (let count = 0; count < MAX_STOCK_REPLIES + 10; count++) {
    await phone.read('search', { mode: 'advanced', q: `door ${count}` });
  }
  expect(Object.keys(phone.state.replies.queries)).toHaveLength(
    MAX_STOCK_REPLIES + 1,
  );
  const cache = cacheOf(phone, yard);
  await eventually(async () => {
    const keys = (await cache.getAllKeys()).filter(key =>
      key.startsWith('persist:'),
    );
    expect(JSON.stringify(await cache.getMany(keys))).toContain('getDeal');
  });

  phone.setOffline(true);
  await phone.restart();
  expect(await readDeal()).toEqual(deal);

  phone.meddle = (request, deliver) =>
    request.url.includes(deal.id)
      ? { status: 404, data: { code: 'not_found', status: 404 } }
      : deliver();
  phone.setOffline(false);
  expect(await readDeal()).toBeUndefined();
  phone.setOffline(true);
  expect(await readDeal()).toBeUndefined();
});
