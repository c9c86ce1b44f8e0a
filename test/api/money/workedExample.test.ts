import { afterAll, expect, test } from 'vitest';

import { refundOf } from '@unbolt/data/deals/amounts';

import { startRealServer } from '../../support/realServer';
import { minor, openYard, setTime } from './yard';

const server = await startRealServer();
afterAll(server.stop);

const [DAY_1, DAY_2, DAY_3] = ['2027-03-10', '2027-03-11', '2027-03-12'];

test('three days of a yard in Vladivostok add up to the kopeck', async () => {
  const yard = await openYard(server);
  const { owner } = yard;
  const front = await owner.call('saveDesk', {
    id: yard.desk.id,
    name: 'Front',
  });
  const office = await owner.create('saveDesk', { name: 'Office' });
  const by = (method, desk) => ({ method, deskId: desk.id });
  const [x, y, z] = await Promise.all(
    ['X', 'Y', 'Z'].map(name => yard.customer(name)),
  );
  const donor = (number, cost) =>
    owner.create('saveDonor', {
      number,
      make: 'Honda',
      model: 'Fit',
      purchaseCost: minor(cost),
    });
  const d1 = await donor('D1', 20000);
  const d2 = await donor('D2', 0);
  const part = ({ id }, price) => yard.part(minor(price), { donorId: id });
  const a100 = await part(d1, 15000);
  const a101 = await part(d1, 8000);
  const a102 = await part(d1, 3000);
  const a103 = await part(d2, 5000);
  const a104 = await part(d2, 1500.5);
  await part(d2, 4000);
  const spend = (amount, till) =>
    owner.create('addCashEntry', {
      direction: 'out',
      amount: minor(amount),
      ...till,
    });
  const refused = async (name, deal, input) =>
    (await yard.refusal(name, { ...(await owner.seen(deal)), ...input }))
      .detail;

  // It is still the day before in UTC.
  setTime(server, `${DAY_1}T09:30`);
  const deal1 = await owner.sell(
    [{ ...a100, price: minor(14000) }, a104],
    y,
    by('acquiring', front),
  );
  setTime(server, `${DAY_1}T15:00`);
  await spend(20000, by('bank', office));
  await owner.topUp(x, minor(3000), by('cash', front));
  const deal2 = await owner.reserve([a103], x);
  expect(await refused('payDeal', deal2, { payMethod: 'balance' })).toBe(
    'The balance of X is 2000 short.',
  );
  await owner.topUp(x, minor(4000), by('cash', office));
  await owner.pay(deal2, { payMethod: 'balance' });
  const deal3 = await owner.sell([a102], z, by('cash', front));

  setTime(server, `${DAY_2}T00:00`);
  await owner.step('issueDeal', deal2);
  await owner.step('stepBackDeal', deal2);
  await owner.step('issueDeal', deal2);
  await owner.step('refundDeal', deal3, by('cash', front));
  await owner.sell([{ ...a102, price: minor(2800) }], y, by('cash', front));
  expect(await refused('stepBackDeal', deal3)).toBe(
    'A102 Door was sold in deal #4.',
  );
  await owner.takeBack([a104]);
  expect(await refused('stepBackDeal', deal1)).toBe(
    'Deal #1 cannot step back while return #1 stands.',
  );
  const deal5 = await owner.pay(
    await owner.reserve([a101], z),
    by('cash', front),
  );
  expect(await owner.call('getToday')).toEqual({
    day: DAY_2,
    revenue: minor(3299.5),
    deals: 2,
    newItems: 0,
  });

  setTime(server, `${DAY_3}T23:00`);
  await owner.step('payOutDeal', deal1, by('acquiring', front));
  await owner.step('stepBackDeal', deal5);
  await owner.step('issueDeal', await owner.pay(deal5, by('bank', office)));
  await owner.step('refundDeal', deal2, by('cash', front));
  await owner.step('stepBackDeal', deal2);
  await owner.step('refundDeal', deal2, by('bank', office));
  await spend(500, by('cash', front));

  const figures = async (from, to = from) => {
    const { income, expense, balance } = await owner.call('listCash', {
      from,
      to,
    });
    const { revenue } = await owner.call('getSalesFigures', { from, to });
    return [income, expense, balance, revenue];
  };
  expect(await figures(DAY_1)).toEqual(
    [25500.5, 20000, 5500.5, 18500.5].map(minor),
  );
  expect(await figures(DAY_2)).toEqual([10800, 3000, 7800, 3299.5].map(minor));
  expect(await figures(DAY_3)).toEqual([0, 7000.5, -7000.5, 3000].map(minor));
  expect(await figures(DAY_1, DAY_3)).toEqual(
    [36300.5, 30000.5, 6300, 24800].map(minor),
  );

  const period = { from: DAY_1, to: DAY_3 };
  const entries = (await owner.list('listCash', period)).reverse();
  expect(
    entries.map(row => [
      row.day,
      row.dealNumber,
      row.method,
      row.deskName,
      row.direction,
      row.amount,
    ]),
  ).toEqual([
    [DAY_1, 1, 'acquiring', 'Front', 'in', minor(15500.5)],
    [DAY_1, null, 'bank', 'Office', 'out', minor(20000)],
    [DAY_1, null, 'cash', 'Front', 'in', minor(3000)],
    [DAY_1, null, 'cash', 'Office', 'in', minor(4000)],
    [DAY_1, 3, 'cash', 'Front', 'in', minor(3000)],
    [DAY_2, 3, 'cash', 'Front', 'out', minor(3000)],
    [DAY_2, 4, 'cash', 'Front', 'in', minor(2800)],
    [DAY_2, 5, 'cash', 'Front', 'in', minor(8000)],
    [DAY_3, 1, 'acquiring', 'Front', 'out', minor(1500.5)],
    [DAY_3, 5, 'cash', 'Front', 'in', minor(-8000)],
    [DAY_3, 5, 'bank', 'Office', 'in', minor(8000)],
    [DAY_3, 2, 'cash', 'Front', 'out', minor(5000)],
    [DAY_3, 2, 'cash', 'Front', 'out', minor(-5000)],
    [DAY_3, 2, 'bank', 'Office', 'out', minor(5000)],
    [DAY_3, null, 'cash', 'Front', 'out', minor(500)],
  ]);

  expect((await owner.get('Customer', x)).balance).toBe(minor(2000));
  expect(await owner.list('listPaybacks')).toMatchObject([
    { number: 'D1', payback: minor(4800), percent: 24, stockValue: 0 },
    { number: 'D2', payback: 0, percent: null, stockValue: minor(10500.5) },
  ]);
  expect(await owner.call('getStockFigures')).toMatchObject({
    count: 3,
    value: minor(10500.5),
  });
  const { methods } = await owner.call('getCashFigures', period);
  expect(
    methods.flatMap(({ method, desks }) =>
      desks.map(desk => [
        method,
        desk.name,
        desk.income,
        desk.share,
        desk.payments,
      ]),
    ),
  ).toEqual([
    ['cash', 'Front', minor(8800), 24.2, 3],
    ['cash', 'Office', minor(4000), 11.0, 1],
    ['bank', 'Office', minor(8000), 22.0, 1],
    ['acquiring', 'Front', minor(15500.5), 42.7, 1],
  ]);

  expect(refundOf(await owner.get('Deal', deal1))).toBe(minor(14000));
  const refunded = await owner.step('refundDeal', deal1);
  expect(refunded.history.at(-1).cash.amount).toBe(minor(14000));
});
