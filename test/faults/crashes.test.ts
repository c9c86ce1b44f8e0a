import { setTimeout } from 'node:timers/promises';

import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { preview, settled } from '../support/imports';
import { eventually, listenAs } from '../support/liveSocket';
import { BusyDay } from './BusyDay';
import { startServerProcess } from './serverProcess';
import { diceOf } from './support';

const FAULTS = Number(process.env.FAULTS ?? 3);
const SOAK_MS = Number(process.env.SOAK_MINUTES ?? 0.2) * 60_000;
/** A job whose queue was cut off waits for the next sweep, up to a minute. */
const timeout = (FAULTS + 1) * 60_000;
const MB = 2 ** 20;

const server = await startServerProcess();
afterAll(server.stop);

async function openDay() {
  const day = await new BusyDay(server).open();
  onTestFinished(() => day.abandon());
  return day;
}

const cutConnections = () =>
  sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend'
      and pid <> pg_backend_pid()`.execute(server.database.sql);

test.for([
  ['is killed', server.killAndRestart],
  ['loses its database connections', cutConnections],
])(
  'nothing is lost or doubled when the server %s',
  { timeout },
  async ([name, strike]) => {
    const day = await openDay();
    const { below } = diceOf(name);
    for (let fault = 0; fault < FAULTS; fault++) {
      await day.afterWrites(5 + below(30));
      if (fault % 10 === 1) await day.amidImport();
      await strike();
    }
    await day.afterWrites(10);
    await day.expectNothingLost();
    expect(day.repeats).toBeGreaterThan(0);
    expect(server.faults).toEqual([]);
  },
);

test('an import goes on by itself when only its own connection is cut', async () => {
  const { owner } = await server.newCompany();
  const { id, tally } = await preview(owner, 'Name;Price\nDoor;5');
  await server.database.transaction(async ({ sql: holder }) => {
    await sql`lock table items in share mode`.execute(holder);
    await owner.call('startImport', { id });
    await eventually(async () => {
      const { rows } = await sql`
        select pg_terminate_backend(pid) from pg_locks
        where not granted and mode = 'RowExclusiveLock'
          and pg_backend_pid() = any(pg_blocking_pids(pid))`.execute(holder);
      expect(rows).toHaveLength(1);
    });
  });
  expect(await settled(owner, { id })).toMatchObject({ status: 'done', tally });
});

test(
  'mixed load leaves memory flat',
  { timeout: 2 * SOAK_MS + timeout },
  async () => {
    const day = await openDay();
    const samples = [];
    for (let stretch = 0; stretch < 12; stretch++) {
      const end = Date.now() + SOAK_MS / 12;
      if (stretch % 4 === 0) await day.amidImport();
      while (Date.now() < end) {
        const { socket } = await listenAs(server.url, day.owner);
        await day.owner.call('listItems');
        await day.owner.call('search', {
          mode: 'advanced',
          q: `part ${day.writes}`,
        });
        await setTimeout(20);
        socket.close();
      }
      const { heapUsed, external, rss } = await server.memory();
      samples.push({
        writes: day.writes,
        held: Math.round((heapUsed + external) / MB),
        rss: Math.round(rss / MB),
      });
    }
    console.table(samples);

    // The first third warms caches up. A leak raises the floor, whatever the peaks do.
    const floor = (figure, from) =>
      Math.min(...samples.slice(from, from + 4).map(each => each[figure]));
    const rise = figure => floor(figure, 8) - floor(figure, 4);
    // In its first minute the server is still compiling.
    const slack = SOAK_MS < 180_000 ? 3 : 1;
    expect(rise('held')).toBeLessThanOrEqual(5 * slack);
    expect(rise('rss')).toBeLessThanOrEqual(40 * slack);
    await day.expectNothingLost();
  },
);
