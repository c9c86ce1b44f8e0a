import { afterAll, expect, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';

import { startRealServer } from '../../support/realServer';
import { ALL_TIME, openYard, setTime } from './yard';

const server = await startRealServer();
afterAll(server.stop);

const numbersOf = records => records.map(record => record.number);

test('revenue has every day, a refund counts against the clerk who sold, and each figure opens its deals', async () => {
  const { owner, part, add, refusal } = await openYard(server);
  const anna = await add('sales', { name: 'Anna' });
  const first = await anna.sell([await part(100), await part(200)]);
  await anna.sell([await part(1000)]);
  setTime(server, '2027-03-12T09:00');
  await owner.sell([await part(50)]);
  await owner.step('refundDeal', first);
  await owner.pay(await owner.reserve([await part(7)]));

  const figures = await owner.call('getSalesFigures', {
    from: '2027-03-10',
    to: '2027-03-12',
  });

  expect(figures).toMatchObject({
    revenue: 1050,
    days: [
      { day: '2027-03-10', revenue: 1300, parts: 3 },
      { day: '2027-03-11', revenue: 0, parts: 0 },
      { day: '2027-03-12', revenue: -250, parts: -1 },
    ],
    clerks: [
      { name: 'Anna', revenue: 1000, parts: 1 },
      { name: 'Test owner', revenue: 50, parts: 1 },
    ],
  });
  const behind = async filter =>
    numbersOf(await owner.list('listDeals', filter));
  expect(await behind({ from: '2027-03-12', to: '2027-03-12' })).toEqual([
    3, 1,
  ]);
  expect(await behind({ clerkId: figures.clerks[0].clerkId })).toEqual([2, 1]);
  expect(await behind({ issuedOn: '2027-03-12' })).toEqual([3]);
  expect(
    (await refusal('getSalesFigures', { ...ALL_TIME, from: '1990-01-01' }))
      .errors,
  ).toMatchObject([{ code: 'range_too_long' }]);
});

test("stock is undeleted parts in the yard, aged by the company's days", async () => {
  const { owner, part } = await openYard(server);
  setTime(server, '2027-03-10T23:50');
  await part(1000, { cost: 400 });
  setTime(server, '2027-03-11T00:00');
  await owner.reserve([await part(200, { cost: 50 })]);
  await owner.sell([await part(7)]);
  await owner.call('deleteItem', { id: (await part(9)).id });
  setTime(server, '2027-04-10T12:00');
  await part(30);

  expect(await owner.call('getStockFigures')).toMatchObject({
    count: 3,
    value: 1230,
    cost: 450,
    ages: [
      { minDays: 0, maxDays: 30, count: 2, value: 230, cost: 50 },
      { minDays: 31, maxDays: 90, count: 1, value: 1000, cost: 400 },
      { count: 0 },
      { count: 0 },
      { minDays: 366, maxDays: null, count: 0 },
    ],
  });
});

test('payback ranks by amount, and follows a sold part to its right donor', async () => {
  const { owner, part } = await openYard(server);
  const donor = (number, purchaseCost) =>
    owner.create('saveDonor', {
      number,
      purchaseCost,
      make: 'Honda',
      model: 'Fit',
    });
  const [cheap, dear] = [
    await donor('CHEAP', 100),
    await donor('DEAR', 3000),
    await donor('NEW', 500),
  ];
  const engine = await part(4000, { donorId: cheap.id });
  await owner.sell([engine]);
  await owner.sell([await part(300, { donorId: cheap.id })]);
  await part(80, { donorId: dear.id });

  await owner.call('saveItem', { id: engine.id, donorId: dear.id });

  const best = await owner.call('listPaybacks', { limit: 2 });
  expect(best.data).toMatchObject([
    {
      number: 'DEAR',
      payback: 1000,
      percent: 33.3,
      soldCount: 1,
      stockCount: 1,
      stockValue: 80,
    },
    { number: 'CHEAP', payback: 200, percent: 200, soldCount: 1 },
  ]);
  expect(
    await owner.list('listPaybacks', { cursor: best.nextCursor }),
  ).toMatchObject([{ payback: -500, percent: -100 }]);
  expect(
    numbersOf(await owner.list('listPaybacks', { worstFirst: true })),
  ).toEqual(['NEW', 'CHEAP', 'DEAR']);
  expect(await owner.call('getDonorPayback', { id: dear.id })).toEqual(
    best.data[0],
  );
  expect(
    numbersOf(await owner.list('listDeals', { donorId: dear.id })),
  ).toEqual([1]);
});

test('money is closed to staff, and to another company', async () => {
  const { owner, part, customer, desk, add, refusal } = await openYard(server);
  const [clerk, worker] = [await add('sales'), await add('warehouse')];
  const ivan = await customer();
  const door = await part(100);
  const deal = await owner.sell([door], ivan);
  const { id } = deal;

  const forManagers =
    'listCash exportCash addCashEntry reverseCashEntry saveDesk listDeskMoney getSalesFigures getStockFigures getCashFigures listPaybacks getDonorPayback';
  const forSales =
    'listDeals refundDeal payOutDeal getInvoice getReceipt listCustomers listBalanceEntries topUpBalance';
  for (const [member, names] of [
    [clerk, forManagers],
    [worker, `${forManagers} ${forSales}`],
  ]) {
    for (const name of names.split(' ')) {
      expect((await refusal(name, { id }, member)).code, name).toBe(
        'forbidden',
      );
    }
  }

  const other = await openYard(server);
  const ownPart = await other.part(1);
  for (const [name, input] of [
    ['getReceipt', { id }],
    ['listBalanceEntries', { id: ivan.id }],
    ['saveDeal', { id: newId(), customerId: ivan.id }],
    [
      'addCashEntry',
      { id: newId(), direction: 'in', amount: 1, deskId: desk.id },
    ],
    [
      'saveDocument',
      { id: newId(), type: 'return', lines: [{ itemId: door.id }] },
    ],
    [
      'saveDocument',
      {
        id: newId(),
        type: 'return',
        lines: [{ itemId: ownPart.id, dealId: id }],
      },
    ],
  ]) {
    expect((await other.refusal(name, input)).status, name).toBe(404);
  }
  expect(await other.owner.call('getSalesFigures', ALL_TIME)).toMatchObject({
    revenue: 0,
    clerks: [],
  });
  expect((await other.owner.call('getCashFigures', ALL_TIME)).income).toBe(0);
});
