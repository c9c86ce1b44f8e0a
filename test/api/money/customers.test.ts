import { afterAll, expect, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';

import { startRealServer } from '../../support/realServer';
import { ALL_TIME, openYard } from './yard';

const server = await startRealServer();
afterAll(server.stop);

test('a balance of 3000 does not pay 5000, and the refusal names the sum lacking', async () => {
  const { owner, part, customer, refusal } = await openYard(server);
  const ivan = await owner.topUp(await customer('Ivan'), 3000_00);
  const deal = await owner.reserve([await part(5000_00)], ivan);

  expect(
    await refusal('payDeal', {
      ...(await owner.seen(deal)),
      payMethod: 'balance',
    }),
  ).toMatchObject({
    code: 'balance_too_low',
    params: { name: 'Ivan', lacking: 2000_00 },
  });

  await owner.topUp(ivan, 2000_00);
  await owner.step(
    'stepBackDeal',
    await owner.pay(deal, { payMethod: 'balance' }),
  );
  expect(await owner.list('listBalanceEntries', { id: ivan.id })).toMatchObject(
    [
      {
        source: 'payment',
        amount: 5000_00,
        balanceAfter: 5000_00,
        isReversed: false,
      },
      {
        source: 'payment',
        amount: -5000_00,
        balanceAfter: 0,
        isReversed: true,
        dealNumber: 1,
      },
      { source: 'top_up', amount: 2000_00, balanceAfter: 5000_00 },
      { source: 'top_up', amount: 3000_00, authorName: 'Test owner' },
    ],
  );
  expect(await owner.list('listCash', ALL_TIME)).toHaveLength(2);
});

test('one balance cannot be spent twice at once', async () => {
  const { owner, part, customer } = await openYard(server);
  const ivan = await owner.topUp(await customer(), 500);
  const deals = [
    await owner.reserve([await part(400)], ivan),
    await owner.reserve([await part(400)], ivan),
  ];

  const answers = await Promise.all([
    ...deals.map(({ id, version }) =>
      owner.attempt('payDeal', { id, version, payMethod: 'balance' }),
    ),
    owner.attempt('withdrawBalance', {
      id: ivan.id,
      entryId: newId(),
      amount: 400,
    }),
  ]);

  expect(answers.map(({ body }) => body.code).sort()).toEqual([
    'balance_too_low',
    'balance_too_low',
    undefined,
  ]);
  expect((await owner.get('Customer', ivan)).balance).toBe(100);
});

test('a refund left on the balance cannot be stepped back once it is spent', async () => {
  const { owner, part, customer, refusal } = await openYard(server);
  const ivan = await customer();
  const deal = await owner.step(
    'refundDeal',
    await owner.sell([await part(500)], ivan),
    { toBalance: true },
  );
  expect(await owner.list('listCash', ALL_TIME)).toMatchObject([
    { source: 'top_up', direction: 'in', amount: 500 },
    { source: 'refund', direction: 'out', amount: 500 },
    { source: 'payment' },
  ]);

  const next = await owner.pay(await owner.reserve([await part(200)], ivan), {
    payMethod: 'balance',
  });
  expect(await refusal('stepBackDeal', await owner.seen(deal))).toMatchObject({
    code: 'balance_spent',
    params: { lacking: 200 },
  });

  await owner.step('stepBackDeal', next);
  await owner.step('stepBackDeal', deal);
  expect((await owner.get('Customer', ivan)).balance).toBe(0);
  expect(await owner.call('listCash', ALL_TIME)).toMatchObject({
    income: 500,
    expense: 0,
  });
});

test('a free deal goes through the balance without a row in its ledger', async () => {
  const { owner, part, customer } = await openYard(server);
  const ivan = await owner.topUp(await customer(), 500);
  const deal = await owner.pay(await owner.reserve([await part(0)], ivan), {
    payMethod: 'balance',
  });

  await owner.step('refundDeal', deal, { toBalance: true });
  await owner.step('stepBackDeal', deal);

  expect((await owner.step('stepBackDeal', deal)).status).toBe('reserved');
  expect(await owner.list('listBalanceEntries', { id: ivan.id })).toMatchObject(
    [{ balanceAfter: 500 }],
  );
});

test('a top-up form that is sent twice tops up once', async () => {
  const { owner, customer } = await openYard(server);
  const form = { id: (await customer()).id, entryId: newId(), amount: 500 };

  await Promise.all([1, 2, 3].map(() => owner.attempt('topUpBalance', form)));

  expect((await owner.get('Customer', form)).balance).toBe(500);
  expect((await owner.call('listCash', ALL_TIME)).income).toBe(500);
});

test("a mistaken top-up is reversed once, by its author or a manager, and a deal's row is not", async () => {
  const { owner, part, customer, add, refusal } = await openYard(server);
  const clerk = await add('sales');
  const ivan = await owner.topUp(await customer(), 500, { method: 'bank' });
  const deal = await owner.pay(await owner.reserve([await part(100)], ivan), {
    payMethod: 'balance',
  });
  const ledger = async () =>
    (await owner.list('listBalanceEntries', { id: ivan.id })).map(row => ({
      id: ivan.id,
      entryId: row.id,
    }));
  const why = async (row, member) =>
    (await refusal('reverseBalanceEntry', row, member)).code;
  const [payment, topUp] = await ledger();

  expect(await why(payment)).toBe('entry_of_deal');
  expect(await why(topUp)).toBe('balance_spent');
  await owner.step('stepBackDeal', deal);
  expect(await why(topUp, clerk)).toBe('undo_needs_manager');
  expect(await why({ ...topUp, id: (await customer('Oleg')).id })).toBe(
    'not_found',
  );

  expect((await owner.call('reverseBalanceEntry', topUp)).balance).toBe(0);
  expect(await why(topUp)).toBe('entry_reversed');
  expect(await why((await ledger())[0])).toBe('entry_is_reversal');
  expect(await owner.list('listCash', ALL_TIME)).toMatchObject([
    { direction: 'in', method: 'bank', amount: -500 },
    { amount: 500, isReversed: true },
  ]);
});

test('a customer is archived only with no money, and comes back when owed some', async () => {
  const { owner, part, customer, refusal } = await openYard(server);
  const ivan = await owner.topUp(await customer('Ivan'), 150050);
  const { id } = ivan;
  const deal = await owner.sell([await part(700)], ivan);

  expect((await refusal('saveCustomer', { id, archived: true })).detail).toBe(
    'Ivan still has 1500.50 on the balance. Withdraw it first.',
  );
  await owner.call('withdrawBalance', { id, entryId: newId(), amount: 150050 });
  await owner.call('saveCustomer', { id, archived: true });
  expect(await owner.call('countCustomers')).toEqual({ count: 0, balance: 0 });
  expect(await owner.list('listCustomers', { archived: true })).toMatchObject([
    { id },
  ]);
  expect(
    (await refusal('saveDeal', { id: newId(), customerId: id })).detail,
  ).toBe('customerId: Ivan is archived.');

  await owner.step('refundDeal', deal, { toBalance: true });
  expect(await owner.call('countCustomers', { hasBalance: true })).toEqual({
    count: 1,
    balance: 700,
  });
});

test('bad input names its field', async () => {
  const { customer, refusal } = await openYard(server);
  const { id } = await customer();

  for (const [name, input, field, code] of [
    ['saveCustomer', { id: newId(), phone: '1' }, 'name', 'required'],
    ['saveCustomer', { id, email: 'ivan' }, 'email', 'not_email'],
    ['saveCustomer', { id, balance: 1 }, 'balance', 'unknown_field'],
    [
      'topUpBalance',
      { id, entryId: newId(), amount: 0 },
      'amount',
      'money_zero',
    ],
    [
      'withdrawBalance',
      { id, entryId: newId(), amount: -5 },
      'amount',
      'too_small',
    ],
  ]) {
    expect((await refusal(name, input)).errors).toMatchObject([
      { field, code },
    ]);
  }
});

test('customers are found by name, car or a phone in any spelling', async () => {
  const { owner, customer } = await openYard(server);
  await customer('Семён', { phone: '+7 (914) 123-45-67', car: 'Honda Fit' });
  await customer('Boris', { phone: '8 924 123 45 67' });
  await customer('Jürgen', { phone: '0171/5550199' });
  await customer('Ann', { phone: '+44 7700 900123' });

  for (const [names, ...queries] of [
    [
      ['Семён'],
      '89141234567',
      '9141234567',
      '+7 914 123',
      '8-914-1',
      'семен',
      'fit',
      'Семён 4567',
    ],
    [
      ['Boris'],
      '+79241234567',
      '79241234567',
      '007 924 123-45-67',
      '(924) 123',
    ],
    [
      ['Jürgen'],
      '+49 171 5550199',
      '0049 171 555 01 99',
      '491715550199',
      'jurgen',
    ],
    [['Ann'], '07700 900123'],
    [['Boris', 'Семён'], '45-67'],
    [['Ann', 'Boris', 'Jürgen', 'Семён'], ''],
    [[], '+7 999 123-45-67'],
  ]) {
    for (const q of queries) {
      const found = await owner.list('listCustomers', { q });
      expect(
        found.map(each => each.name),
        q,
      ).toEqual(names);
    }
  }
});
