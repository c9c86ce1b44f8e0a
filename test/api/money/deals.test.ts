import { afterAll, expect, test } from 'vitest';

import { isOverdue, timelineOf } from '@unbolt/data/deals/steps';
import { newId } from '@unbolt/data/records/record';

import { startRealServer } from '../../support/realServer';
import { ALL_TIME, openYard, setTime } from './yard';

const server = await startRealServer();
afterAll(server.stop);

test('step back walks a refunded deal down to a draft, and the timeline keeps each step', async () => {
  const { owner, part, shelf, refusal } = await openYard(server);
  const door = await part(5000);
  let deal = await owner.step('refundDeal', await owner.sell([door]));

  const states = [];
  while (deal.status !== 'draft') {
    deal = await owner.step('stepBackDeal', deal);
    const { status, shelfCode } = await owner.get('Item', door);
    const { income, expense } = await owner.call('listCash', ALL_TIME);
    const { revenue, deals } = await owner.call('getToday');
    states.push([
      deal.status,
      status,
      shelfCode,
      income,
      expense,
      revenue,
      deals,
    ]);
  }

  expect(states).toEqual([
    ['issued', 'sold', null, 5000, 0, 5000, 1],
    ['paid', 'reserved', shelf.code, 5000, 0, 0, 0],
    ['reserved', 'reserved', shelf.code, 0, 0, 0, 0],
    ['draft', 'in_stock', shelf.code, 0, 0, 0, 0],
  ]);
  expect((await refusal('stepBackDeal', await owner.seen(deal))).code).toBe(
    'nothing_to_undo',
  );
  deal = await owner.step(
    'stepBackDeal',
    await owner.pay(await owner.step('reserveDeal', deal)),
  );
  expect(
    timelineOf(await owner.pay(deal))
      .map(({ status, undone }) => (undone ? `(${status})` : status))
      .join(' '),
  ).toBe('draft (reserved) (paid) (issued) (refunded) reserved (paid) paid');
});

test('two clerks pressing step back undo one step', async () => {
  const { owner, part, add } = await openYard(server);
  const seen = await owner.seen(await owner.sell([await part(5000)]));
  const answers = await Promise.all(
    [owner, await add('manager')].map(member =>
      member.attempt('stepBackDeal', seen),
    ),
  );

  expect(answers.map(({ body }) => body.code ?? body.status).sort()).toEqual([
    'deal_changed',
    'paid',
  ]);
});

test('a double tap, and a retry under the same key, pay once', async () => {
  const { owner, part } = await openYard(server);
  const payFiveTimes = async headers => {
    const seen = await owner.seen(await owner.reserve([await part(5000)]));
    const answers = await Promise.all(
      Array.from({ length: 5 }, () =>
        owner.attempt('payDeal', { ...seen, payMethod: 'cash' }, headers),
      ),
    );
    return answers.map(answer => answer.status).sort();
  };

  expect(await payFiveTimes()).toEqual([200, 422, 422, 422, 422]);
  expect(await payFiveTimes({ 'idempotency-key': newId() })).toEqual([
    200, 200, 200, 200, 200,
  ]);
  expect(await owner.call('listCash', ALL_TIME)).toMatchObject({
    income: 10000,
    data: { length: 2 },
  });
});

test('a clerk steps back only their own money steps, on the same day', async () => {
  const { owner, part, add, refusal } = await openYard(server);
  const [anna, boris] = [await add('sales'), await add('sales')];
  const deal = await anna.sell([await part(5000)]);
  const refusedTo = async clerk =>
    (await refusal('stepBackDeal', await owner.seen(deal), clerk)).code;

  await boris.step('stepBackDeal', deal);
  expect(await refusedTo(boris)).toBe('undo_needs_manager');
  setTime(server, '2027-03-10T23:50');
  await anna.step('stepBackDeal', deal);
  await anna.step('refundDeal', await anna.pay(deal));
  setTime(server, '2027-03-11T00:01');
  expect(await refusedTo(anna)).toBe('undo_needs_manager');
  expect((await owner.step('stepBackDeal', deal)).status).toBe('paid');
});

test("lines from a stale version are refused, so another clerk's stay", async () => {
  const { owner, part, refusal } = await openYard(server);
  const [door, hood, lamp] = [
    await part(100),
    await part(200),
    await part(400),
  ];
  const { id, version: baseVersion } = await owner.reserve([door]);
  const adding = other => ({
    id,
    baseVersion,
    lines: [{ itemId: door.id }, { itemId: other.id }],
  });

  await owner.call('saveDeal', adding(hood));

  expect(await refusal('saveDeal', adding(lamp))).toMatchObject({
    status: 422,
    code: 'deal_changed',
  });
  expect((await owner.get('Deal', { id })).total).toBe(300);
  expect((await owner.get('Item', hood)).status).toBe('reserved');
});

test('each step out of turn is refused with its reason', async () => {
  const { owner, part, customer, refusal } = await openYard(server);
  const [door, hood] = [await part(100), await part(200, { name: 'Hood' })];
  const why = async (name, deal, input) =>
    (await refusal(name, { ...(await owner.seen(deal)), ...input })).detail;
  const whyUnsaved = async ({ id }, edit) =>
    (await refusal('saveDeal', { id, ...edit })).code;

  expect(await why('reserveDeal', await owner.draft([]))).toBe(
    'Add a part to the deal first.',
  );
  const both = await owner.draft([door, hood]);
  const deal = await owner.reserve([hood]);
  expect(await why('reserveDeal', both)).toBe(
    'A101 Hood is reserved in deal #3.',
  );
  for (const name of ['reserveDeal', 'issueDeal', 'refundDeal']) {
    expect(await why(name, deal)).toBe('Deal #3 is not ready for this step.');
  }
  expect(await why('archiveDeal', deal)).toBe(
    'Step deal #3 back to a draft to archive it.',
  );
  expect(await why('payDeal', deal, { payMethod: 'balance' })).toBe(
    'Choose a customer for deal #3 to use a balance.',
  );

  await owner.step('issueDeal', await owner.pay(deal));
  expect(await why('payOutDeal', deal)).toBe('Deal #3 has no refund due.');
  expect(await why('refundDeal', deal, { toBalance: true })).toMatch(
    'Choose a customer',
  );
  expect(
    await whyUnsaved(deal, { lines: [{ itemId: hood.id, price: 1 }] }),
  ).toBe('deal_frozen');
  await owner.call('saveDeal', {
    id: deal.id,
    customerId: (await customer()).id,
  });
  expect(await whyUnsaved(deal, { customerId: null })).toBe('deal_frozen');
});

test('a sold card that was deleted cannot be reserved again, but can be refunded', async () => {
  const { owner, part, shelf, refusal } = await openYard(server);
  const door = await part(100);
  const deal = await owner.sell([door]);
  await owner.call('deleteItem', { id: door.id });

  expect((await refusal('stepBackDeal', await owner.seen(deal))).code).toBe(
    'item_deleted',
  );
  await owner.step('refundDeal', deal);
  expect(await owner.call('restoreItem', { id: door.id })).toMatchObject({
    status: 'in_stock',
    shelfId: shelf.id,
  });
});

test('an archived draft leaves the list, takes no step, and can come back', async () => {
  const { owner, part, refusal } = await openYard(server);
  const deal = await owner.step(
    'archiveDeal',
    await owner.draft([await part(100)]),
  );

  expect(await owner.list('listDeals')).toEqual([]);
  expect(await owner.list('listDeals', { archived: true })).toEqual([deal]);
  expect((await refusal('reserveDeal', await owner.seen(deal))).code).toBe(
    'deal_archived',
  );
  expect((await refusal('saveDeal', { id: deal.id, lines: [] })).code).toBe(
    'deal_archived',
  );
  expect((await owner.draft([])).number).toBe(2);
  await owner.step('restoreDeal', deal);
  expect((await owner.step('reserveDeal', deal)).status).toBe('reserved');
});

test('an overdue reserve is listed and kept, until its deadline is moved', async () => {
  const { owner, part, customer, refusal } = await openYard(server);
  const door = await part(100);
  const deal = await owner.call('reserveItem', {
    itemId: door.id,
    dealId: newId(),
    customerId: (await customer('Ivan')).id,
    reservedUntil: '2027-03-11T08:00:00Z',
  });
  await owner.reserve([await part(200)]);
  const until = (reservedUntil, { id } = deal) => ({ id, reservedUntil });

  setTime(server, '2027-03-11T18:01');
  expect(await owner.list('listDeals', { overdue: true })).toEqual([
    { ...deal, customerName: 'Ivan' },
  ]);
  expect(isOverdue(deal, server.clock.now())).toBe(true);
  expect((await owner.get('Item', door)).status).toBe('reserved');

  expect(
    (await refusal('saveDeal', until('2027-03-11T07:00:00Z'))).errors,
  ).toEqual([{ field: 'reservedUntil', code: 'in_the_past' }]);
  expect(
    (
      await refusal(
        'saveDeal',
        until('2027-03-20T08:00:00Z', await owner.draft([])),
      )
    ).code,
  ).toBe('deal_not_reserved');
  await owner.call('saveDeal', until('2027-03-20T08:00:00Z'));
  expect(await owner.list('listDeals', { overdue: true })).toEqual([]);
});

test('deals are found by number, customer, phone, article and part name', async () => {
  const { owner, part, customer } = await openYard(server);
  const petr = await customer('Пётр Смирнов', { phone: '8 (914) 723-45-67' });
  await owner.reserve([await part(100, { name: 'Фара левая' })], petr);
  await owner.sell([await part(100, { name: 'Фара правая', article: 'B-71' })]);
  await owner.draft([await part(100, { name: 'Injector 1' })], petr);
  const found = async filter =>
    (await owner.list('listDeals', filter)).map(deal => deal.number);

  for (const [q, numbers] of [
    ['1', [1, 3]],
    ['№ 2', [2]],
    ['#100', []],
    ['а100', [1]],
    ['b71', [2]],
    ['ФАРА', [2, 1]],
    ['петр фара', [1]],
    ['+79147234567', [3, 1]],
    ['%', []],
  ]) {
    expect(await found({ q }), q).toEqual(numbers);
  }
  expect(await found({ q: 'фара', status: 'issued' })).toEqual([2]);
  expect(await found({ customerId: petr.id, open: true })).toEqual([1]);

  await owner.call('saveCustomer', { id: petr.id, name: 'Peter Smith' });
  expect(await found({ q: 'смирнов' })).toEqual([]);
  expect(await found({ q: 'smith' })).toEqual([3, 1]);
});

test("the cards of lines are read together, and only the company's own", async () => {
  const [ours, theirs] = [await openYard(server), await openYard(server)];
  const [door] = [await ours.part(5000), await ours.part(300)];
  const itemIds = `${door.id},${(await theirs.part(700)).id}`;

  const { data } = await ours.owner.call('listLineParts', { itemIds });
  expect(data).toEqual([await ours.owner.get('Item', door)]);
});
