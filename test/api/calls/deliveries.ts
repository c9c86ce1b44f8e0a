import { expect, test } from 'vitest';

import { newYard } from '../../support/newYard';
import { connectReporter } from '../../support/reporter';

export async function deliveryTests(server) {
  const yard = await newYard(server);
  const { owner } = yard;
  const post = await connectReporter(server, owner, 'carrier', 'Cargo');
  const report = data => post('delivery.updated', data);
  const newDeal = async () => yard.reserve(await yard.addItem());
  const arrange = async fields =>
    owner.create('saveDelivery', { dealId: (await newDeal()).id, ...fields });
  const list = filter => owner.all('listDeliveries', filter);
  const reread = ({ id }) => owner.call('getDelivery', { id });
  const stepsOf = async delivery =>
    (await reread(delivery)).history.map(step => [step.status, step.byName]);

  test('a carrier only moves a parcel forward, while a clerk can put it right', async () => {
    const delivery = await arrange({ tracking: 'VL-100 200' });
    const tell = status => report({ tracking: 'vl100200', status });
    await tell('arrived');
    const arrived = await reread(delivery);
    for (const status of ['arrived', 'in_transit', 'preparing']) {
      expect(await tell(status)).toBe(204);
    }
    expect(await reread(delivery)).toEqual(arrived);

    await tell('delivered');
    await tell('cancelled');
    const back = { id: delivery.id, status: 'arrived' };
    await Promise.all([1, 2].map(() => owner.call('setDeliveryStatus', back)));
    await tell('delivered');
    expect(await stepsOf(delivery)).toEqual([
      ['preparing', 'Test owner'],
      ['arrived', null],
      ['delivered', null],
      ['arrived', 'Test owner'],
    ]);
  });

  test('a delivered parcel is returned only by a later report', async () => {
    const delivery = await arrange({ tracking: 'R1' });
    const tell = (status, day) =>
      report({ tracking: 'R1', status, at: `2026-05-0${day}T10:00:00+10:00` });
    await tell('delivered', 2);
    await tell('returned', 1);
    expect((await reread(delivery)).status).toBe('delivered');
    await tell('returned', 3);
    expect((await reread(delivery)).history.at(-1)).toMatchObject({
      status: 'returned',
      at: '2026-05-03T00:00:00.000Z',
    });
  });

  test("a deal's number fills in its delivery, or starts one once", async () => {
    const waiting = await arrange();
    await report({
      dealNumber: waiting.dealNumber,
      tracking: 'N1',
      status: 'shipped',
    });
    expect(await list({ dealId: waiting.dealId })).toMatchObject([
      { id: waiting.id, carrier: 'Cargo', tracking: 'N1', status: 'shipped' },
    ]);

    const { id: dealId, number: dealNumber } = await newDeal();
    await Promise.all(
      [1, 2, 3].map(() =>
        report({ dealNumber, tracking: 'N1', status: 'shipped' }),
      ),
    );
    expect(await list({ dealId })).toMatchObject([{ version: 1 }]);

    await report({ tracking: 'N1', status: 'in_transit' });
    expect(await list({ status: 'in_transit' })).toHaveLength(2);
    expect(await report({ tracking: 'N2', status: 'shipped' })).toBe(404);
    expect(await report({ dealNumber: 999, status: 'shipped' })).toBe(404);
    expect(await report({ tracking: '-', status: 'shipped' })).toBe(422);
  });

  test("a delivery follows its deal's customer, and is found by any of its words", async () => {
    const { id, dealId, dealNumber } = await arrange({
      carrier: 'Почта',
      tracking: 'RA 644-000-001',
      address: 'Chita',
    });
    const { id: customerId } = await owner.create('saveCustomer', {
      name: 'X',
    });
    await owner.call('saveDeal', { id: dealId, customerId });
    await owner.call('saveCustomer', { id: customerId, name: 'Timur' });

    for (const q of ['timur chita', 'ПОЧТА', 'ra644000001', `#${dealNumber}`]) {
      expect(await list({ q, open: true }), q).toMatchObject([
        { id, customerId },
      ]);
    }
    const { count } = await owner.call('countOpenDeliveries');
    await owner.call('setDeliveryStatus', { id, status: 'cancelled' });
    expect(await list({ open: true })).toHaveLength(count - 1);
    expect((await owner.call('listCarriers')).data).toEqual(['Cargo', 'Почта']);
  });

  test('a delivery needs a deal, and stays with it', async () => {
    const { id } = await arrange();
    const dealId = (await newDeal()).id;
    expect(
      (await owner.refusal('saveDelivery', { id, dealId })).errors,
    ).toEqual([{ field: 'dealId', code: 'read_only' }]);
    await expect(owner.create('saveDelivery', {})).rejects.toThrow('dealId');
  });
}
