import { expect, test } from 'vitest';

import { listenAs } from '../../support/liveSocket';
import { newShop, outcome } from './shop';

const atOnce = (times, call) =>
  Promise.all(Array.from({ length: times }, call));

export function kitRequestTests(server) {
  test('a request is taken once, and becomes one order at the price that was seen', async () => {
    const { request, edit, ...shop } = await newShop(server);
    const clerk = await shop.add('sales');
    const socket = await listenAs(server.url, clerk);
    const sent = await atOnce(4, () => request({ key: 'same' }));
    expect(sent.map(outcome)).toEqual(Array(4).fill('200 ok'));
    expect(outcome(await request({ key: 'after-a-reload' }))).toBe('200 ok');
    expect(await clerk.call('countNewKitRequests')).toEqual({ count: 1 });
    await socket.catchUp();
    expect(JSON.stringify(socket.frames)).toContain('Denis');

    await edit({ price: 2_500_000, itemIds: [shop.parts[0].id] });
    expect(outcome(await request())).toBe('422 kit_changed');

    const [{ id }] = await clerk.all('listKitRequests');
    const accepted = await atOnce(3, () =>
      clerk.call('acceptKitRequest', { id }),
    );
    const deals = await clerk.all('listDeals');
    expect(deals).toMatchObject([
      {
        status: 'reserved',
        customerName: 'Denis',
        total: 2_000_000,
        lines: [{ price: 1_153_800 }, { price: 615_400 }, { price: 230_800 }],
      },
    ]);
    expect(accepted).toMatchObject(
      Array(3).fill({ status: 'accepted', dealId: deals[0].id }),
    );
    expect(await clerk.all('listKitOrders')).toMatchObject([
      { requestId: id, total: 2_000_000 },
    ]);
    expect(await clerk.call('countNewKitRequests')).toEqual({ count: 0 });
    expect(outcome(await request({ key: 'same' }))).toBe('200 ok');
    expect((await clerk.refusal('declineKitRequest', { id })).code).toBe(
      'kit_request_accepted',
    );
  });

  test("an order's status follows its deal", async () => {
    const { owner, requested } = await newShop(server);
    const { dealId: id } = await owner.call(
      'acceptKitRequest',
      await requested(),
    );
    expect(await owner.all('listKitOffers')).toMatchObject([
      { isOrdered: true },
    ]);
    const statuses = [];
    for (const step of [
      'pay',
      'issue',
      'refund',
      ...Array(4).fill('stepBack'),
      'archive',
    ]) {
      const { version } = await owner.call('getDeal', { id });
      const payMethod = step === 'pay' ? 'cash' : undefined;
      await owner.call(`${step}Deal`, { id, version, payMethod });
      statuses.push((await owner.all('listKitOrders'))[0].status);
    }
    expect(statuses.join(' ')).toBe(
      'paid issued refunded issued paid reserved released cancelled',
    );
  });

  test.for([
    [{ phone: '+7 924 5550341' }, '8 (924) 555-03-41'],
    [{ email: 'denis@example.com', archived: true }, 'Denis@Example.com'],
  ])('the customer %j is found by %s', async ([known, contact]) => {
    const { owner, requested } = await newShop(server);
    const { id } = await owner.create('saveCustomer', {
      name: 'D. Frolov',
      ...known,
    });
    await owner.call('acceptKitRequest', await requested({ contact }));
    expect(await owner.all('listDeals')).toMatchObject([{ customerId: id }]);
    expect(await owner.all('listCustomers')).toMatchObject([
      { name: 'D. Frolov' },
    ]);
  });

  test('a request whose part has left names it, changes nothing, and can be declined', async () => {
    const { owner, offer, parts, ...shop } = await newShop(server);
    const { id } = await owner.create('addKitRequest', {
      offerId: offer.id,
      name: 'By phone',
      contact: '555-03-41',
    });
    await shop.sell(parts[2]);
    expect(await owner.refusal('acceptKitRequest', { id })).toMatchObject({
      code: 'item_sold',
      params: { name: 'Grille', deal: 1 },
    });
    expect(await owner.all('listCustomers')).toEqual([]);
    expect((await shop.reread(parts[0])).status).toBe('in_stock');

    await owner.call('declineKitRequest', { id });
    expect((await owner.refusal('acceptKitRequest', { id })).code).toBe(
      'kit_request_declined',
    );
    expect(await owner.all('listKitOrders')).toEqual([]);
  });

  test('requests are limited in size and rate', async () => {
    const { request } = await newShop(server);
    const bad = await request({
      name: ' ',
      contact: 'call me',
      comment: 'x'.repeat(2001),
    });
    expect(bad.body.errors.map(fault => fault.code)).toEqual([
      'required',
      'not_contact',
      'too_long',
    ]);
    const sent = await atOnce(11, () => request());
    expect(sent.map(outcome).sort()).toEqual([
      ...Array(10).fill('200 ok'),
      '429 too_many_attempts',
    ]);
    server.clock.advance(60 * 60_000);
    expect(outcome(await request())).toBe('200 ok');
  });
}
