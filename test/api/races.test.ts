import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';

import { eventually } from '../support/liveSocket';
import { newYard } from '../support/newYard';
import { startRealServer } from '../support/realServer';

const server = await startRealServer();
afterAll(server.stop);

async function waitingCommands() {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'
  `.execute(server.database.sql);
  return rows.length;
}

/** Starts each command while those before it have made their checks but cannot commit. */
async function overlap(client, ...requests) {
  const answers = [];
  let answered = 0;
  await server.database.sql.transaction().execute(async gate => {
    await sql`lock table history in share mode`.execute(gate);
    for (const request of requests) {
      answers.push(client.attempt(...request).finally(() => answered++));
      await eventually(async () =>
        expect((await waitingCommands()) + answered).toBe(answers.length),
      );
    }
  });
  return (await Promise.all(answers)).map(answer => answer.status).sort();
}

const newItem = fields => [
  'saveItem',
  { id: newId(), name: 'Door', ...fields },
];

test('one code wanted for two items and a shelf at once goes to one of them', async () => {
  const { owner, warehouse } = await newYard(server);
  const shelves = [{ id: newId(), code: 't-1' }];
  expect(
    await overlap(
      owner,
      newItem({ article: 'T-1' }),
      newItem({ article: 'T-1' }),
      ['addShelves', { warehouseId: warehouse.id, shelves }],
    ),
  ).toEqual([200, 422, 422]);
  expect(await owner.all('search', { mode: 'home', q: 'T-1' })).toHaveLength(1);
});

test('edits of different fields at once are both kept', async () => {
  const { owner, addItem, reread } = await newYard(server);
  const { id } = await addItem();
  expect(
    await overlap(
      owner,
      ['saveItem', { id, baseVersion: 1, name: 'Hood' }],
      ['saveItem', { id, baseVersion: 1, price: 7 }],
    ),
  ).toEqual([200, 409]);
  expect(await reread({ id })).toMatchObject({ name: 'Hood', price: 7 });
});

test('a part that is added while its donor and shelf are edited shows the edits', async () => {
  const { owner, addDonor, addShelves } = await newYard(server);
  const donor = await addDonor();
  const [shelf] = await addShelves(['S-01']);
  await overlap(
    owner,
    newItem({ donorId: donor.id, shelfId: shelf.id }),
    ['saveDonor', { id: donor.id, body: 'ACV40' }],
    ['saveShelf', { id: shelf.id, code: 'R-01' }],
  );
  expect(await owner.all('listItems')).toMatchObject([
    { car: { body: 'ACV40' }, shelfCode: 'R-01' },
  ]);
});

test.for(['saveShelf', 'saveWarehouse'])(
  '%s does not archive a place while a part is being put on its shelf',
  async name => {
    const { owner, addWarehouse, addShelves } = await newYard(server);
    const shed = await addWarehouse();
    const [shelf] = await addShelves(['S-01'], shed.id);
    const { id } = name === 'saveShelf' ? shelf : shed;
    expect(
      await overlap(owner, newItem({ shelfId: shelf.id }), [
        name,
        { id, archived: true },
      ]),
    ).toEqual([200, 422]);
  },
);

test('of the last two warehouses, archived at once, one stays', async () => {
  const { owner, warehouse, addWarehouse } = await newYard(server);
  const archiving = [warehouse, await addWarehouse()].map(({ id }) => [
    'saveWarehouse',
    { id, archived: true },
  ]);
  expect(await overlap(owner, ...archiving)).toEqual([200, 422]);
});
