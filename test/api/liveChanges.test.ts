import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';
import { ACCESS_CHANGED } from '@unbolt/data/sync/schema';
import { createServer } from '@unbolt/server/createServer';

import { send } from '../support/apiClient';
import { eventually, listenAs, openSocket } from '../support/liveSocket';
import { newYard } from '../support/newYard';
import { startRealServer } from '../support/realServer';

const server = await startRealServer({ logLevel: 'silent' });
afterAll(server.stop);

const times = (length, run) =>
  Promise.all(Array.from({ length }, (_, index) => run(index)));

/** What a device holds once it has applied these changes in turn. */
const copyFrom = changes =>
  Object.fromEntries(changes.map(({ id, record }) => [id, record]));

const expectNoGaps = ({ frames }) =>
  frames.slice(1).forEach((frame, index) => {
    expect(frame.after ?? frame.cursor).toBe(frames[index].cursor);
  });

async function cutListener() {
  await eventually(async () => {
    const { rows } = await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'unbolt-listener'
    `.execute(server.database.sql);
    expect(rows).toHaveLength(1);
  });
}

test('the feed and the socket lose nothing while sixteen people write', async () => {
  const { owner, addItem } = await newYard(server);
  const socket = await listenAs(server.url, owner);
  let { cursor } = await owner.changesAfter();
  const shared = await addItem();

  let isWriting = true;
  const writers = times(16, async writer => {
    for (let round = 0; round < 6; round++) {
      const { id } = await addItem();
      if (round % 2) await owner.call('saveItem', { id, price: round });
      else
        await owner.call('saveItem', {
          id: shared.id,
          name: `${writer} ${round}`,
        });
    }
  }).finally(() => (isWriting = false));

  const polled = [];
  for (let isLastRead = false; !isLastRead;) {
    isLastRead = !isWriting;
    const read = await owner.changesAfter(cursor, { limit: 7 });
    polled.push(...read.changes);
    cursor = read.cursor;
  }
  await writers;
  await socket.reach(cursor);

  const items = await owner.all('listItems');
  const truth = Object.fromEntries(items.map(item => [item.id, item]));
  expect(new Set(items.map(item => item.article)).size).toBe(1 + 16 * 6);
  expect(truth[shared.id].version).toBe(1 + 16 * 3);
  expect(copyFrom(polled)).toEqual(truth);
  expect(copyFrom(socket.changes())).toEqual(truth);
  expectNoGaps(socket);
});

test('a sale reaches each role as far as it may see, with no gap in its cursors', async () => {
  const { owner, add, addItem, sell } = await newYard(server);
  const members = [owner, await add('sales'), await add('warehouse')];
  const sockets = await times(3, index => listenAs(server.url, members[index]));

  await sell(await addItem({ price: 100 }));

  const events = ['item.updated', 'deal.updated', 'cashentry.updated'];
  for (const [index, socket] of sockets.entries()) {
    await socket.catchUp();
    const heard = socket.changes().map(change => change.event);
    expect(events.filter(event => heard.includes(event))).toEqual(
      events.slice(0, 3 - index),
    );
    expectNoGaps(socket);
  }
});

test('a second server process hears of changes and of turned-off sections', async () => {
  const { database, clock, media, secretKey } = server;
  const second = await createServer({ database, clock, media, secretKey });
  const secondUrl = await second.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => {
    second.server.closeAllConnections();
    return second.close();
  });
  const { owner, addItem } = await newYard(server);
  const socket = await listenAs(secondUrl, owner);

  const record = await addItem();
  await socket.catchUp();
  expect(socket.changes()).toEqual([
    { event: 'item.updated', kind: 'item', id: record.id, record },
  ]);

  await owner.call('saveCompany', { enabledSections: [] });
  expect(await socket.closed).toEqual([ACCESS_CHANGED, 'rights_changed']);
  const authorization = `Bearer ${owner.token}`;
  const { body } = await send(secondUrl, 'listItems', {}, { authorization });
  expect(body.code).toBe('section_disabled');
});

test('what happens while the LISTEN connection is cut reaches those who may still see it', async () => {
  const { id, owner, add, addItem } = await newYard(server);
  const clerk = await add('sales');
  const ownerSocket = await listenAs(server.url, owner);
  const clerkSocket = await listenAs(server.url, clerk);

  await cutListener();
  await clerk.call('listItems');
  await server.database.sql
    .updateTable('members')
    .set({ removedAt: server.clock.now().toISOString() })
    .where(where => where.and({ companyId: id, role: 'sales' }))
    .execute();
  const missed = await addItem();

  await ownerSocket.catchUp();
  expect(await clerkSocket.closed).toEqual([ACCESS_CHANGED, 'rights_changed']);
  expect(clerkSocket.changes()).toEqual([]);
  expect((await clerk.attempt('listItems')).body.code).toBe('not_a_member');

  const later = await addItem();
  await ownerSocket.catchUp();
  expect(ownerSocket.changes().map(({ record }) => record)).toEqual([
    missed,
    later,
  ]);
  expectNoGaps(ownerSocket);
});

test('a socket with a bad hello is closed, and is sent nothing', async () => {
  const { token } = (await server.newCompany()).owner;
  const stranger = await server.newCompany();
  for (const [hello, ...closing] of [
    [{ token: 'made up' }, ACCESS_CHANGED, 'session_expired'],
    [{ token, companyId: stranger.id }, ACCESS_CHANGED, 'not_a_member'],
    [{ token, companyId: newId() }, ACCESS_CHANGED, 'not_a_member'],
    [null, ACCESS_CHANGED, 'invalid_input'],
    ['{"token":', 1007, 'malformed_request'],
    ['x'.repeat(5000), 1009, ''],
  ]) {
    const text = typeof hello === 'string' ? hello : JSON.stringify(hello);
    const socket = await openSocket(server.url, text);
    expect(await socket.closed).toEqual(closing);
    expect(socket.frames).toEqual([]);
  }
});
