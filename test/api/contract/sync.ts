import { expect, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';

import { send } from '../../support/apiClient';
import { newYard } from '../../support/newYard';

const newKey = () => ({ 'idempotency-key': newId() });
const outcome = ({ status, body }) => ({ status, body });

export function syncTests(server) {
  test('a session is opened, refreshed and ended', async () => {
    const { id, owner } = await server.newCompany();
    const { login, password } = owner;
    const ask = async (...request) => (await send(server.url, ...request)).body;

    const wrong = await ask('signIn', { login, password: 'a guess' });
    expect(wrong).toMatchObject({ status: 401, code: 'wrong_credentials' });
    const first = await ask('signIn', { login: login.toUpperCase(), password });
    const { token, refreshToken } = await ask('refresh', {
      refreshToken: first.refreshToken,
    });
    const me = () =>
      ask('getAccount', {}, { authorization: `Bearer ${token}` });
    expect(await me()).toMatchObject({
      user: { email: login },
      memberships: [{ companyId: id, role: 'owner', currency: 'RUB' }],
    });

    await ask('signOut', { refreshToken });
    expect((await me()).code).toBe('session_expired');
    expect((await ask('refresh', { refreshToken })).code).toBe(
      'session_expired',
    );
    expect((await owner.call('getCompany')).id).toBe(id);
  });

  test('a member of two companies names one, and has the role that they hold there', async () => {
    const { owner, addItem } = await newYard(server);
    const item = await addItem();
    const unnamed = () =>
      owner.attempt('getCompany', {}, { 'x-company-id': '' });
    expect((await unnamed()).status).toBe(200);

    const second = await newYard(server);
    const worker = await second.add('warehouse', { login: owner.login });
    const whyNot = async (...request) =>
      (await worker.attempt(...request)).body.code;

    expect(await whyNot('getCompany', {}, { 'x-company-id': '' })).toBe(
      'company_required',
    );
    expect(await whyNot('listDeals')).toBe('forbidden');
    expect(await whyNot('getItem', { id: item.id })).toBe('not_found');
    expect(await whyNot('saveItem', { id: item.id, name: 'X' })).toBe(
      'not_found',
    );
    const { id } = await second.addItem();
    expect(await whyNot('duplicateItem', { id, copyIds: [item.id] })).toBe(
      'not_found',
    );
    expect(await whyNot('saveItem', { id, cost: 1 })).toBe('forbidden');
    expect(await worker.call('getItem', { id })).not.toHaveProperty('cost');
  });

  test('a repeated key has one effect and one answer, also when repeats overlap', async () => {
    const { owner, reread } = await newYard(server);
    const id = newId();
    for (const request of [
      ['saveItem', { id, name: 'Door', price: 1000 }, newKey()],
      ['repriceItems', { ids: [id], percent: 10 }, newKey()],
      ['duplicateItem', { id, copyIds: [newId()] }, newKey()],
      ['reserveItem', { itemId: id, dealId: newId() }, newKey()],
    ]) {
      const repeat = () => owner.call(...request);
      const replies = await Promise.all(Array.from({ length: 6 }, repeat));
      expect(replies).toEqual(Array(6).fill(await repeat()));
    }

    expect(await reread({ id })).toMatchObject({
      article: 'A100',
      price: 1100,
      dealNumber: 1,
      version: 3,
    });
    expect(await owner.all('listItemHistory', { id })).toHaveLength(3);
    expect(await owner.all('listItems')).toHaveLength(2);
  });

  test('a key serves one request of one user', async () => {
    const { owner, add, addItem, reread } = await newYard(server);
    const { id } = await addItem();
    const key = newKey();
    await owner.call('saveItem', { id, price: 1 }, key);

    const reuse = await owner.refusal('saveItem', { id, price: 2 }, key);
    expect(reuse.code).toBe('key_reused');
    expect((await reread({ id })).price).toBe(1);
    const worker = await add('warehouse');
    expect((await worker.call('saveItem', { id, price: 3 }, key)).price).toBe(
      3,
    );
    await owner.call('saveItem', { id, price: 1 }, key);
    expect((await reread({ id })).price).toBe(3);
  });

  test('a refusal changes nothing and is final for its key', async () => {
    const { owner, addItem, reserve, remove } = await newYard(server);
    const held = await addItem();
    await reserve(held);
    const { id } = await remove(await addItem());
    const { cursor } = await owner.changesAfter();
    const edit = ['saveItem', { id, price: 1 }, newKey()];

    await owner.refusal('reserveItem', { itemId: held.id, dealId: newId() });
    const refusal = await owner.refusal(...edit);

    expect(await owner.changesAfter(cursor)).toEqual({ changes: [], cursor });
    await owner.call('restoreItem', { id });
    expect(await owner.refusal(...edit)).toEqual(refusal);
    expect((await reserve({ id })).number).toBe(2);
  });

  test('a stale edit is applied field by field and answered 409 with the merged card', async () => {
    const { owner, addItem, reread } = await newYard(server);
    const { id } = await addItem();
    await owner.call('saveItem', {
      id,
      baseVersion: 1,
      name: 'Hood',
      price: 5,
    });

    const edit = ['saveItem', { id, baseVersion: 1, name: 'Wing' }, newKey()];
    const answer = outcome(await owner.attempt(...edit));

    const record = await reread({ id });
    expect(record).toMatchObject({ name: 'Wing', price: 5, version: 3 });
    expect(answer).toMatchObject({
      status: 409,
      body: { code: 'updated_elsewhere', record },
    });
    expect(outcome(await owner.attempt(...edit))).toEqual(answer);
    const [latest] = await owner.all('listItemHistory', { id });
    expect(latest.changes).toEqual({ name: ['Hood', 'Wing'] });
  });

  test("a device's own edits raise no notice, and another device's do", async () => {
    const { owner, addItem, addDonor } = await newYard(server);
    const donor = await addDonor();
    const { id } = await addItem({ donorId: donor.id });
    const editOn = async (device, price) => {
      const edit = { id, baseVersion: 1, price };
      return (await owner.attempt('saveItem', edit, { 'x-device-id': device }))
        .status;
    };

    expect(await editOn('phone', 1)).toBe(200);
    await owner.call('saveDonor', { id: donor.id, body: 'ACV40' });
    expect(await editOn('phone', 2)).toBe(200);
    expect(await editOn('desk', 3)).toBe(409);
    expect(await editOn('phone', 4)).toBe(409);
  });

  test('a stale edit cannot restock or shelve a sold part', async () => {
    const { owner, addItem, addShelves, sell } = await newYard(server);
    const [{ id: shelfId }] = await addShelves(['S-01']);
    const { id } = await addItem({ price: 100 });
    await sell({ id });

    const { body } = await owner.attempt('saveItem', {
      id,
      baseVersion: 1,
      shelfId,
    });

    expect(body.record).toMatchObject({
      status: 'sold',
      shelfId: null,
      lastShelfId: shelfId,
    });
  });

  test('the feed gives each changed record once, in the order of its last change', async () => {
    const { owner, addItem, addDonor, remove } = await newYard(server);
    const start = await owner.changesAfter();
    const door = await addItem();
    const hood = await addItem();
    const donor = await addDonor();
    const deleted = await remove(door);

    expect([...new Set(start.changes.map(change => change.event))]).toEqual([
      'company.updated',
      'chat.updated',
      'warehouse.updated',
      'desk.updated',
      'member.updated',
    ]);
    const records = async input =>
      (await owner.changesAfter(start.cursor, input)).changes.map(
        change => change.record,
      );
    expect(await records({ limit: 1 })).toEqual([hood, donor, deleted]);
    expect(await records({ kinds: 'donor,shelf' })).toEqual([donor]);
  });

  test('a cursor that the feed never gave, as after a restored backup, is refused', async () => {
    const { owner } = await server.newCompany();
    const cursor = String(Number((await owner.changesAfter()).cursor) + 1);
    expect((await owner.refusal('listChanges', { cursor })).errors).toEqual([
      { field: 'cursor', code: 'invalid' },
    ]);
  });
}
