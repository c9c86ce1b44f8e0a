import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { perform } from '@unbolt/data/commands';
import { sum } from '@unbolt/data/money';
import { newId } from '@unbolt/data/records/record';
import { wantedWords } from '@unbolt/data/search/itemText';
import { connectDatabase } from '@unbolt/server/database/connect';
import { migrate } from '@unbolt/server/database/migrate';
import { createCompany } from '@unbolt/server/features/companies/createCompany';
import { findItemIds, findItems } from '@unbolt/server/features/items/queries';
import { countItems } from '@unbolt/server/features/items/totals';
import { areRareTogether } from '@unbolt/server/features/items/wordSample';
import { CompanyData } from '@unbolt/server/records/CompanyData';
import { WritePath } from '@unbolt/server/write/WritePath';

import { dropDatabase, ensureDatabase } from '../../dev/databases';
import { testLogin } from '../../dev/logins';
import { eventually } from '../support/liveSocket';

const name = `unbolt_test_${randomUUID().slice(0, 8)}`;
const database = await connectDatabase(await ensureDatabase(name));
afterAll(() => database.close().then(() => dropDatabase(name)));

await migrate(database, '020-speed');
let now = new Date('2027-03-09T00:00Z');
const owner = await createCompany(
  database,
  {
    name: 'North Yard',
    timeZone: 'UTC',
    currency: 'RUB',
    owner: testLogin('owner'),
  },
  now,
);
const data = new CompanyData(database.sql, owner.companyId);
const writePath = new WritePath(database, { now: () => now });
const run = (command, input) =>
  writePath.transact(owner, work => perform(work, command, input));
const [{ id: warehouseId }] = await data.records('warehouse').execute();
const shelves = ['S-1', 'S-2'].map(code => ({ id: newId(), code }));
await run('addShelves', { warehouseId, shelves });

/** Six parts, nine hours apart, each with a fate of its own. */
async function trade() {
  const ids = [];
  for (const price of [1, 20, 300, 4000, 50_000, 600_000]) {
    now = new Date(now.getTime() + 9 * 3_600_000);
    const shelfId = shelves[ids.length % 3]?.id ?? null;
    ids.push(
      (await run('saveItem', { id: newId(), name: 'Door', price, shelfId })).id,
    );
  }
  await run('deleteItem', { id: ids[0] });
  await run('saveItem', { id: ids[1], price: 70, side: 'left' });
  await run('reserveItem', { itemId: ids[2], dealId: newId() });
  const { id } = await run('saveDocument', {
    id: newId(),
    type: 'write_off',
    reason: 'Bent',
    lines: [{ itemId: ids[3] }],
  });
  await run('postDocument', { id });
}
await trade();
await migrate(database);

const moments = [
  undefined,
  '2027-03-09T18:00:00.000Z',
  '2027-03-10T00:00:00.000Z',
  '2027-03-11T06:00:00.001Z',
];
const filters = [
  {},
  { deleted: 'only' },
  { deleted: 'last' },
  { deleted: 'only', inYard: true },
  { status: 'reserved' },
  { side: 'left' },
  { warehouseId, inYard: true },
  { warehouseId: newId() },
  ...moments.flatMap(addedFrom =>
    moments.map(addedBefore => ({ inYard: true, addedFrom, addedBefore })),
  ),
];

async function expectCountsToMatchLists() {
  for (const filter of filters) {
    const parts = (await findItems(data, { ...filter, limit: 500 })).data;
    expect(await countItems(data, filter), JSON.stringify(filter)).toEqual({
      count: parts.length,
      value: sum(parts.map(part => part.price)),
    });
  }
}

test('counts match the lists for parts from before the totals, for later ones, and once folded', async () => {
  expect(await countItems(data, {})).toEqual({ count: 5, value: 654_370 });
  await expectCountsToMatchLists();
  await trade();
  await expectCountsToMatchLists();

  await sql`select fold_stock_totals()`.execute(database.sql);
  await expectCountsToMatchLists();
  expect(await data.from('stockTotals').selectAll().execute()).toHaveLength(5);
});

test('two servers that fold at once, amid trade and under an old snapshot, change no count', async () => {
  const fold = sql`select fold_stock_totals()`;
  await database.transaction(async ({ sql: backup }) => {
    await sql`set transaction isolation level repeatable read`.execute(backup);
    const countAsOfThen = () =>
      countItems(new CompanyData(backup, owner.companyId), {});
    const before = await countAsOfThen();
    await trade();

    let second, hasEnded;
    await database.transaction(async ({ sql: first }) => {
      await fold.execute(first);
      second = fold.execute(database.sql).then(() => (hasEnded = true));
      // It has nothing to wait for if the upkeep happened to fold before both.
      await eventually(async () => {
        const waiting = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
        const { rows } = await waiting.execute(first);
        expect(hasEnded || rows.length > 0).toBe(true);
      });
      await trade();
    });
    await second;
    expect(await countAsOfThen()).toEqual(before);
  });
  await expectCountsToMatchLists();
});

test('sorted pages miss nothing, whether the matches are near or over a thousand cards away', async () => {
  for (const [name, price, length] of [
    ['Bolt', 1000, 1100],
    ['Wing', 5000, 100],
  ]) {
    const { id } = await run('saveItem', { id: newId(), name, price });
    await run('duplicateItem', {
      id,
      copyIds: Array.from({ length }, () => newId()),
    });
  }
  for (const price of [1, 2000]) {
    await run('saveItem', { id: newId(), name: 'Winch bolt', price });
  }
  const areRare = q => areRareTogether(data, wantedWords({ q }));
  expect([await areRare('bolt'), await areRare('bolt door')]).toEqual([
    false,
    true,
  ]);
  for (const query of [
    { q: 'winch', limit: 1 },
    { q: 'winch bo', sort: 'price', limit: 1, deleted: 'last' },
    { q: 'bolt', sort: 'price', limit: 500 },
    { q: 'wing', sort: 'price', limit: 40 },
    { q: 'door', sort: 'price', limit: 1 },
    { q: 'door', sort: 'name', limit: 3, deleted: 'last' },
    { inYard: true, sort: 'shelf', limit: 500 },
    { q: 'do', status: 'in_stock', sort: 'shelf', limit: 1 },
  ].flatMap(each => [each, { ...each, descending: true }])) {
    const ids = [];
    let cursor;
    do {
      const page = await findItems(data, { ...query, cursor });
      ids.push(...page.data.map(part => part.id));
      cursor = page.nextCursor;
    } while (cursor);
    expect(ids, JSON.stringify(query)).toEqual(await findItemIds(data, query));
  }
});
