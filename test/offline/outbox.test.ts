import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, onTestFinished, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';

import { eventually } from './handset';
import { yardsOnRealServer } from './yard';

const newYard = yardsOnRealServer();

const allSent = phone => eventually(() => expect(phone.unsent).toEqual([]));
const settlesAs = (phone, codes) =>
  eventually(() =>
    expect(phone.unsent.map(entry => entry.refusal?.code)).toEqual(codes),
  );

test('a part made offline on a donor made offline syncs in order, after a restart', async () => {
  const { owner, phoneOf, addShelves, reread } = await newYard();
  const [shelf] = await addShelves(['S-01']);
  const phone = await phoneOf(owner);
  phone.setOffline(true);

  const donor = await phone.save('saveDonor', {
    id: newId(),
    make: 'Honda',
    model: 'Fit',
  });
  const made = await phone.save('saveItem', {
    id: newId(),
    name: 'Door',
    donorId: donor.id,
    shelfId: shelf.id,
  });
  const expected = await phone.save('saveItem', {
    id: made.id,
    baseVersion: made.version,
    price: 4200,
  });
  await phone.save('addComment', {
    id: newId(),
    itemId: made.id,
    text: 'Dented',
  });
  await phone.restart();

  expect(phone.unsent).toHaveLength(4);
  const found = await phone.read('search', { mode: 'advanced', q: 'fit door' });
  expect(found.data.map(hit => hit.item)).toEqual([expected]);
  expect(await phone.read('countItems', { shelfId: shelf.id })).toMatchObject({
    count: 1,
    value: 4200,
  });

  phone.setOffline(false);
  await allSent(phone);
  const { createdAt, updatedAt, ...anticipated } = expected;
  expect(anticipated.article).toBe('');
  expect(await reread(made)).toMatchObject({ ...anticipated, article: 'A100' });
  expect(await owner.all('listComments', { itemId: made.id })).toHaveLength(1);
  expect(phone.state.notices.queue).toEqual([]);
});

test('the last write wins per field, and its author is told, also after a restart', async () => {
  const { owner, phoneOf, addItem, reread } = await newYard();
  const { id } = await addItem();
  const phone = await phoneOf(owner);
  phone.setOffline(true);
  await phone.save('saveItem', { id, baseVersion: 1, name: 'Mine' });
  await owner.call('saveItem', { id, name: 'Theirs', price: 700 });

  phone.setOffline(false);
  await allSent(phone);
  expect(await reread({ id })).toMatchObject({ name: 'Mine', price: 700 });
  expect(phone.state.notices.queue).toEqual([
    { code: 'sent_over_another', params: { title: 'A100 Mine' } },
  ]);
  await phone.restart();
  expect(phone.state.sync.remarks).toMatchObject([
    { record: { id }, notice: { code: 'sent_over_another' } },
  ]);
});

test('a queued edit of a donor shows on its parts, and finds them', async () => {
  const { owner, phoneOf, addDonor, addItem } = await newYard();
  const donor = await addDonor();
  const { id, car } = await addItem({ donorId: donor.id });
  const phone = await phoneOf(owner);
  phone.setOffline(true);
  await phone.save('saveDonor', { id: donor.id, engine: '1JZ', vin: 'X1' });

  const found = await phone.read('search', { mode: 'advanced', q: '1jz' });
  expect(found.data.map(({ item }) => [item.id, item.car])).toEqual([
    [id, { ...car, engine: '1JZ' }],
  ]);
});

test('a refusal holds up only what depends on it, and saving again corrects it', async () => {
  const { owner, phoneOf, addDonor, reread } = await newYard();
  const phone = await phoneOf(owner);
  phone.setOffline(true);
  const car = { id: newId(), make: 'Honda', model: 'Fit' };
  await phone.save('saveDonor', { ...car, number: '7' });
  const part = await phone.save('saveItem', {
    id: newId(),
    name: 'Door',
    donorId: car.id,
  });
  const other = await phone.save('saveItem', { id: newId(), name: 'Wheel' });
  await addDonor({ number: '7' });

  phone.setOffline(false);
  await settlesAs(phone, ['invalid_input', undefined]);
  expect((await reread(other)).name).toBe('Wheel');

  const correction = { id: car.id, baseVersion: 1 };
  await expect(
    phone.save('saveDonor', { ...correction, color: 'Red' }),
  ).rejects.toMatchObject({
    failure: { errors: [{ field: 'number', code: 'taken' }] },
  });
  await settlesAs(phone, ['invalid_input', undefined]);

  await phone.save('saveDonor', { ...correction, number: '8' });
  await allSent(phone);
  expect((await reread(part)).car.model).toBe('Fit');
});

test('a refused edit can be retried or discarded', async () => {
  const { owner, phoneOf, addItem, remove, reread } = await newYard();
  const items = [await addItem(), await addItem()];
  const phone = await phoneOf(owner);
  phone.setOffline(true);
  for (const { id } of items) {
    await phone.save('saveItem', { id, baseVersion: 1, name: 'Mine' });
    await remove({ id });
  }
  await phone.read('listItems');
  phone.setOffline(false);
  await settlesAs(phone, ['item_deleted', 'item_deleted']);

  const [retried, discarded] = phone.unsent;
  await owner.call('restoreItem', { id: items[0].id });
  await phone.outbox.retry(retried);
  await phone.outbox.discard(discarded);
  await allSent(phone);
  expect((await reread(items[0])).name).toBe('Mine');
  phone.setOffline(true);
  expect((await phone.read('getItem', { id: items[1].id })).name).toBe('Door');
});

test('a part whose tag was taken meanwhile gets a new article and a notice', async () => {
  const { owner, phoneOf, addItem } = await newYard();
  const phone = await phoneOf(owner);
  phone.setOffline(true);
  await phone.save('saveItem', { id: newId(), name: 'Hood', article: 'T-1' });
  const scanned = await phone.read('search', { mode: 'scan', q: 't-1' });
  expect(scanned.data[0].item.name).toBe('Hood');
  await addItem({ article: 'T-1' });

  phone.setOffline(false);
  await eventually(() =>
    expect(phone.state.notices.queue).toEqual([
      {
        code: 'article_replaced',
        params: { article: 'T-1', title: 'A100 Hood' },
      },
    ]),
  );
});

test('a return is posted from the queue, and stays a draft if its part came back already', async () => {
  const { owner, phoneOf, addItem, sell, reread } = await newYard();
  const item = await addItem();
  const deal = await sell(item);
  const phone = await phoneOf(owner);
  phone.setOffline(true);
  const ids = [newId(), newId()];
  for (const id of ids) {
    const lines = [{ itemId: item.id, dealId: deal.id }];
    await phone.save('saveDocument', { id, type: 'return', lines });
    const { version } = await phone.save('saveDocument', {
      id,
      baseVersion: 1,
      lines,
      reason: 'Wrong side',
    });
    expect(await phone.save('postDocument', { id, version })).toMatchObject({
      status: 'posted',
      lines: [{ article: 'A100', dealNumber: deal.number }],
    });
  }

  phone.setOffline(false);
  await settlesAs(phone, ['return_not_sold']);
  expect((await reread(item)).status).toBe('in_stock');
  expect((await phone.read('getDocument', { id: ids[1] })).status).toBe(
    'draft',
  );
});

test('a write that crashes the server waits, and the others go on', async () => {
  const { owner, phoneOf } = await newYard();
  const phone = await phoneOf(owner);
  phone.setOffline(true);
  const { id } = await phone.save('saveItem', { id: newId(), name: 'Door' });
  await phone.save('saveItem', { id: newId(), name: 'Wheel' });
  let isBroken = true;
  phone.meddle = (request, deliver) =>
    isBroken && request.url.includes(id)
      ? { status: 500, data: { code: 'server_fault', status: 500 } }
      : deliver();

  phone.setOffline(false);
  await settlesAs(phone, [undefined]);
  expect(phone.unsent[0].title).toBe('Door');
  isBroken = false;
  await allSent(phone);
});

test('a server that times out counts as offline, until it answers again', async () => {
  const { owner, phoneOf } = await newYard();
  const phone = await phoneOf(owner);
  const silent = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => silent.close().closeAllConnections());
  await once(silent, 'listening');
  const { meddle } = phone;
  phone.meddle = (request, deliver) => {
    request.baseURL = `http://127.0.0.1:${silent.address().port}`;
    return deliver();
  };

  await phone.save('saveItem', { id: newId(), name: 'Door' });
  expect(phone.state.connectivity.isOnline).toBe(false);
  expect(phone.unsent).toHaveLength(1);
  phone.meddle = meddle;
  await allSent(phone);
  expect(await owner.all('listItems')).toHaveLength(1);
});

test('a phone that sleeps in the middle of a token refresh stays signed in', async () => {
  const { owner, phoneOf, server } = await newYard();
  const phone = await phoneOf(owner);
  const sleep = () => server.clock.advance(3_600_000);
  const { meddle } = phone;
  phone.meddle = (request, deliver) => {
    if (!request.url.includes('refresh')) return deliver();
    phone.meddle = meddle;
    return deliver().finally(sleep);
  };

  sleep();
  await phone.save('saveItem', { id: newId(), name: 'Door' });
  await allSent(phone);
  expect(phone.state.session.account).not.toBeNull();
  expect(await owner.all('listItems')).toHaveLength(1);
});

test('a full disk queues nothing and says so, but does not stop work online', async () => {
  const { owner, phoneOf } = await newYard();
  const phone = await phoneOf(owner);
  phone.storage.open('unbolt-outbox').setItem = () =>
    Promise.reject(new Error('Full.'));
  const save = () => phone.save('saveItem', { id: newId(), name: 'Door' });

  expect((await save()).article).toBe('A100');
  phone.setOffline(true);
  await expect(save()).rejects.toThrow('storage_failed');
  expect(phone.unsent).toEqual([]);
});

test('two tabs share the queue and the session, and send each edit once', async () => {
  const { owner, phoneOf, start, addDonor } = await newYard();
  const first = await phoneOf(owner);
  const tabs = [first, await start(first.storage)];
  const writes = () =>
    tabs.flatMap(tab => tab.requests).filter(({ method }) => method === 'put');
  for (const tab of tabs) tab.setOffline(true);
  await Promise.all(
    [...tabs, ...tabs].map(tab =>
      tab.save('saveItem', { id: newId(), name: 'Door' }),
    ),
  );
  for (const tab of tabs) await settlesAs(tab, Array(4).fill(undefined));

  for (const tab of tabs) tab.setOffline(false);
  await Promise.all(tabs.map(allSent));
  expect(await owner.all('listItems')).toHaveLength(4);

  const { number, make, model } = await addDonor();
  await expect(
    first.save('saveDonor', { id: newId(), number, make, model }),
  ).rejects.toThrow('invalid_input');
  await Promise.all(tabs.map(allSent));
  await first.runtime.client.signOut();
  await eventually(() => expect(tabs[1].state.session.account).toBeNull());
  expect(writes()).toHaveLength(5);
});

test("the next user of a device neither sees nor sends the first one's data", async () => {
  const {
    id: companyId,
    owner,
    add,
    phoneOf,
    addItem,
    reread,
  } = await newYard();
  const { id } = await addItem({ cost: 31337 });
  const phone = await phoneOf(owner);
  await phone.read('getItem', { id });
  phone.setOffline(true);
  await phone.save('saveItem', { id, baseVersion: 1, name: 'Unsent' });
  await phone.runtime.client.signOut();
  const cache = phone.storage.open(`unbolt-cache-${companyId}`);
  await eventually(async () => expect(await cache.getAllKeys()).toEqual([]));

  phone.setOffline(false);
  await phone.signIn(await add('warehouse'));
  await phone.downloaded();
  await phone.save('saveItem', { id, baseVersion: 1, price: 500 });
  const seen = JSON.stringify([phone.state, await phone.copy()]);
  expect(seen).toContain('Door');
  expect(seen).not.toMatch(/Unsent|"cost"/);
  expect(await reread({ id })).toMatchObject({ name: 'Door', price: 500 });

  await phone.runtime.client.signOut();
  await phone.signIn(owner);
  await allSent(phone);
  expect(await reread({ id })).toMatchObject({ name: 'Unsent', price: 500 });
});
