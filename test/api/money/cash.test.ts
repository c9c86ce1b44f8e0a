import { afterAll, expect, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';

import { startRealServer } from '../../support/realServer';
import { sheetsOf } from '../../support/workbooks';
import { ALL_TIME, openYard, setTime } from './yard';

const server = await startRealServer();
afterAll(server.stop);

const onDay = day => ({ from: day, to: day });
const book = (member, direction, amount, fields) =>
  member.create('addCashEntry', { direction, amount, ...fields });

test('totals follow the period and filters, with opening and closing money for each desk', async () => {
  const { owner } = await openYard(server);
  const office = await owner.create('saveDesk', { name: 'Office' });
  await book(owner, 'in', 700);
  setTime(server, '2027-03-11T00:00');
  await book(owner, 'in', 6000);
  await book(owner, 'in', 4000, { deskId: office.id, method: 'bank' });
  setTime(server, '2027-03-11T23:58');
  await book(owner, 'out', 2500);
  setTime(server, '2027-03-12T00:00');
  await book(owner, 'out', 50);
  const read = filter =>
    owner.call('listCash', { ...onDay('2027-03-11'), ...filter });

  const first = await read({ limit: 2 });
  expect(first).toMatchObject({
    data: [{ amount: 2500 }, { amount: 4000 }],
    income: 10000,
    expense: 2500,
    balance: 7500,
    desks: [
      { name: 'Main desk', opening: 700, closing: 4200 },
      { name: 'Office', opening: 0, closing: 4000 },
    ],
  });
  expect(await read({ cursor: first.nextCursor })).toMatchObject({
    data: [{ amount: 6000 }],
    nextCursor: null,
    balance: 7500,
  });
  expect(await read({ deskId: office.id })).toMatchObject({
    data: [{ amount: 4000 }],
    balance: 4000,
    desks: [{ name: 'Office' }],
  });
  expect(await read({ method: 'cash' })).toMatchObject({
    data: { length: 2 },
    balance: 3500,
  });
  expect(await read({ direction: 'out' })).toMatchObject({
    data: [{ amount: 2500 }],
    income: 0,
    desks: first.desks,
  });
  expect(await owner.list('listDeskMoney')).toMatchObject([
    { money: 4150, byMethod: { cash: 4150, bank: 0 } },
    { money: 4000, byMethod: { cash: 0, bank: 4000 } },
  ]);
});

test('a manual entry is reversed once, today, and its own day does not change', async () => {
  const { owner, refusal } = await openYard(server);
  const { id } = await book(owner, 'out', 900, { method: 'bank' });
  expect(
    (await refusal('addCashEntry', { id, direction: 'out', amount: 1 })).errors,
  ).toMatchObject([{ code: 'taken' }]);

  setTime(server, '2027-03-11T10:00');
  const answers = await Promise.all(
    [1, 2].map(() => owner.attempt('reverseCashEntry', { id })),
  );

  expect(answers.map(({ body }) => body.code).sort()).toEqual([
    'entry_reversed',
    undefined,
  ]);
  expect(await owner.call('listCash', onDay('2027-03-10'))).toMatchObject({
    expense: 900,
    data: [{ isReversed: true }],
  });
  const [reversal] = await owner.list('listCash', onDay('2027-03-11'));
  expect(reversal).toMatchObject({
    direction: 'out',
    method: 'bank',
    amount: -900,
    reversesId: id,
  });
  expect((await refusal('reverseCashEntry', { id: reversal.id })).code).toBe(
    'entry_is_reversal',
  );
});

test('other entries name their deal and customer, and are undone only there', async () => {
  const { owner, part, customer, add, refusal } = await openYard(server);
  const clerk = await add('sales', { name: 'Anna' });
  await clerk.sell(
    [await part(500)],
    await owner.topUp(await customer('Ivan'), 100),
  );

  const [payment, topUp] = await owner.list('listCash', ALL_TIME);

  expect(payment).toMatchObject({
    dealNumber: 1,
    customerName: 'Ivan',
    authorName: 'Anna',
    isReversed: false,
  });
  expect((await refusal('reverseCashEntry', { id: payment.id })).code).toBe(
    'entry_of_deal',
  );
  expect((await refusal('reverseCashEntry', { id: topUp.id })).code).toBe(
    'entry_of_customer',
  );
});

test('an archived desk takes no money but still shows its own, and one desk always stays', async () => {
  const { owner, desk, refusal } = await openYard(server);
  expect(
    (await refusal('saveDesk', { id: desk.id, archived: true })).code,
  ).toBe('last_desk');
  expect(
    (await refusal('saveDesk', { id: newId(), name: 'MAIN desk' })).detail,
  ).toBe('name: MAIN desk is already in use.');
  await book(owner, 'in', 300);
  const office = await owner.create('saveDesk', { name: 'Office' });

  await owner.call('saveDesk', { id: desk.id, archived: true });

  const entry = { id: newId(), direction: 'in', amount: 1, deskId: desk.id };
  expect((await refusal('addCashEntry', entry)).detail).toBe(
    'deskId: Main desk is archived.',
  );
  expect((await book(owner, 'in', 1)).deskId).toBe(office.id);
  expect((await owner.call('listCash', ALL_TIME)).desks).toMatchObject([
    { closing: 300 },
    { closing: 1 },
  ]);
});

test('a period that runs backwards is refused', async () => {
  const { refusal } = await openYard(server);
  for (const name of [
    'listCash',
    'exportCash',
    'getCashFigures',
    'getSalesFigures',
  ]) {
    const { errors } = await refusal(name, {
      from: '2027-03-11',
      to: '2027-03-10',
    });
    expect(errors).toEqual([{ field: 'to', code: 'range_backwards' }]);
  }
});

test("the export has the company's times, amounts as numbers and users' text as text", async () => {
  const { owner, part, customer } = await openYard(server);
  await owner.sell([await part(150050)], await customer('+7 Моторс'));
  const { id } = await book(owner, 'out', 2000, { note: '=SUM(C2:C9)' });
  await owner.call('reverseCashEntry', { id });
  await book(owner, 'out', 7, { note: '003217' });
  await book(owner, 'out', 3, { note: '<b> & _x0041_' });

  const { body, headers } = await owner.attempt('exportCash', {
    ...onDay('2027-03-10'),
    language: 'ru',
  });

  expect(headers.get('content-disposition')).toBe(
    'attachment; filename="cash-book-2027-03-10-2027-03-10.xlsx"',
  );
  const [entries, totals] = await sheetsOf(body);
  const rowsOf = (sheet, columns) =>
    sheet
      .getRows(1, sheet.rowCount)
      .map(row => [...columns].map(column => row.getCell(column).value));
  expect(entries.getCell('A2').value.toISOString()).toMatch('2027-03-10T09:0');
  expect(['A2', 'B2', 'C2'].map(at => entries.getCell(at).numFmt)).toEqual([
    'yyyy-mm-dd hh:mm',
    '@',
    '#,##0.00',
  ]);
  expect(entries.getCell('A1').font.bold).toBe(true);
  expect(entries.getColumn('J').width).toBe(48);
  expect(rowsOf(entries, 'BCDGHJ')).toEqual([
    ['Операция', 'Приход', 'Расход', 'Сделка', 'Клиент', 'Примечание'],
    ['Оплата', 1500.5, null, 1, '+7 Моторс', null],
    ['Ручная запись', null, 20, null, null, '=SUM(C2:C9)'],
    ['Ручная запись (сторно)', null, -20, null, null, '=SUM(C2:C9)'],
    ['Ручная запись', null, 0.07, null, null, '003217'],
    ['Ручная запись', null, 0.03, null, null, '<b> & _x0041_'],
  ]);
  expect(rowsOf(totals, 'ABC')).toEqual(
    expect.arrayContaining([
      ['Сальдо', 1500.4, null],
      ['Main desk', 0, 1500.4],
    ]),
  );
});
