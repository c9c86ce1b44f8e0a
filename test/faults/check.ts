import { sql } from 'kysely';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { rules } from '@unbolt/server/check/checkDatabase';

import { openYard } from '../api/money/yard';
import { importFile } from '../support/imports';
import { startProgram } from '../support/programs';
import { breachesIn } from './support';

/** Words of a rule, the record that it must name, and a table, column, wrong value and rows. */
const damages = [
  ['Cash equals', 'book', 'customers', 'balance', 'balance + 1', 'id = :buyer'],
  ['sum of its ledger', 'buyer', 'customers', 'balance', '7', 'id = :buyer'],
  [
    'row to row',
    'buyer',
    'balanceEntries',
    'balanceAfter',
    '7',
    '"dealId" = :paid',
  ],
  [
    'Top-ups',
    'buyer',
    'cashEntries',
    'amount',
    '7',
    `source = 'top_up' and "dealId" is null`,
  ],
  ['reversal', 'reversal', 'cashEntries', 'method', `'bank'`, 'id = :reversal'],
  ['sum of its lines', 'reserved', 'deals', 'total', '7', 'id = :reserved'],
  ['holds the money', 'issued', 'deals', 'refundDue', '0', 'id = :issued'],
  ['Revenue is', 'issued', 'deals', 'status', `'paid'`, 'id = :issued'],
  ['Daily cash', 'desk', 'cashDays', 'payments', '70', '"deskId" = :desk'],
  ['Daily revenue', 'day', 'revenueDays', 'revenue', '7', 'true'],
  ["donor's totals", 'donor', 'donorSales', 'parts', '7', '"donorId" = :donor'],
  ['live deal', 'held', 'items', 'status', `'sold'`, 'id = :held'],
  ['live deal', 'held', 'dealLines', 'isLive', 'false', '"itemId" = :held'],
  ['not deleted', 'held', 'items', 'deleted', 'true', 'id = :held'],
  ["shelf's code", 'returned', 'items', 'shelfCode', `'X'`, 'id = :returned'],
  ['Stock totals', 'warehouse', 'stockTotals', 'count', '7', `status = 'sold'`],
  ['Daily stock', 'added', 'stockDays', 'value', '7', 'true'],
  ['change feed', 'held', 'changes', 'kind', `'lost'`, 'id = :held'],
  ['dealLines', 'reserved', 'dealLines', 'price', '7', '"itemId" = :held'],
  ['codes', 'held', 'codes', 'key', `'x'`, '"recordId" = :held'],
  ['codes', 'shelf', 'codes', 'key', `'x'`, '"recordId" = :shelf'],
  ['itemNumbers', 'held', 'itemNumbers', 'key', `'x'`, '"itemId" = :held'],
];

export function checkTests(server) {
  let yard, known;

  beforeAll(async () => {
    yard = await openYard(server);
    const { owner, part, desk, shelf } = yard;
    await importFile(owner, 'Customer;Phone;Balance\nOleg;+79145550199;12');
    const buyer = await yard.customer();
    await owner.topUp(buyer, 90_000);
    const donor = await owner.create('saveDonor', {
      make: 'Kia',
      model: 'Rio',
    });
    const [held, returned] = [
      await part(100, { shelfId: null }),
      await part(200),
    ];
    const reserved = await owner.step(
      'stepBackDeal',
      await owner.pay(await owner.reserve([held])),
    );
    const paid = await owner.pay(
      await owner.reserve([await part(400)], buyer),
      { payMethod: 'balance' },
    );
    const paidOut = await part(800);
    const issued = await owner.sell([
      returned,
      paidOut,
      await part(1600, { donorId: donor.id }),
    ]);
    await owner.takeBack([paidOut]);
    await owner.step('payOutDeal', issued);
    await owner.takeBack([returned]);
    await owner.step(
      'refundDeal',
      await owner.sell([await part(3200)], buyer),
      { toBalance: true },
    );
    const { changes } = await owner.changesAfter('', { kinds: 'cashEntry' });
    await sql`select fold_stock_totals()`.execute(server.database.sql);
    known = {
      ...{ buyer, donor, desk, shelf, held, returned, reserved, paid, issued },
      reversal: changes.find(({ record }) => record.reversesId),
      warehouse: { id: held.warehouseId },
      added: { id: held.createdAt.slice(0, 10) },
      book: { id: 'The cash book' },
      day: { id: '2027-03-10' },
    };
  });

  async function damage(table, column, wrong, rows) {
    const where = `where "companyId" = '${yard.id}' and ${rows.replace(/:(\w+)/, (_, name) => `'${known[name].id}'`)}`;
    const run = text => sql.raw(text).execute(server.database.sql);
    const set = value =>
      run(`
        alter table "${table}" disable trigger user;
        update "${table}" set "${column}" = ${value} ${where};
        alter table "${table}" enable trigger user`);
    const before = await run(
      `select quote_literal("${column}") as value from "${table}" ${where}`,
    );
    expect(before.rows).toHaveLength(1);
    await set(wrong);
    onTestFinished(() => set(before.rows[0].value));
  }

  test('each rule has a damage to catch', () => {
    const untried = rules.filter(
      ({ says }) => !damages.some(([words]) => says.includes(words)),
    );
    expect(untried).toEqual([]);
  });

  test.for(damages)(
    '"%s" names the %s record after damage to %s',
    async ([words, name, ...how]) => {
      await damage(...how);
      expect(await breachesIn(server)).toContainEqual({
        rule: expect.stringContaining(words),
        companyId: yard.id,
        subject: expect.stringContaining(known[name].id),
        detail: expect.any(String),
      });
    },
  );

  test('sound books pass, with an opening balance in them', async () => {
    expect(await yard.owner.list('listCustomers', { q: 'Oleg' })).toMatchObject(
      [{ balance: 1200 }],
    );
    expect(await breachesIn(server)).toEqual([]);
  });

  test('the admin command names what is broken, and fails', async () => {
    await damage('deals', 'total', '7', 'id = :reserved');
    const { ended } = startProgram('admin', ['check'], {
      DATABASE_URL: server.database.url,
    });
    expect(await ended).toEqual({
      code: 1,
      stdout: `A deal's total is the sum of its lines:\n  Deal #1 (${known.reserved.id}) in company ${yard.id}: total 0.07, expected 1.00\n`,
      stderr: 'Faults found: 1.\n',
    });
  });
}
