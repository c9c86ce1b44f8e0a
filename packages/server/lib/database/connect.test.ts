import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { dropDatabase, ensureDatabase } from '../../../../dev/databases';
import { containing } from '../records/containing';
import { connectDatabase } from './connect';
import { RowStatement } from './RowStatement';

const name = `unbolt_test_${randomUUID().slice(0, 8)}`;
const database = await connectDatabase(await ensureDatabase(name));
afterAll(() => database.close().then(() => dropDatabase(name)));

const valueOf = async (expression, on = database.sql) =>
  (await sql`select (${expression}) as value`.execute(on)).rows[0].value;

test.each(['000', '500', '120', '007', '999'])(
  'a moment with %s milliseconds comes back as it was stored',
  async milliseconds => {
    const moment = `2027-01-07T23:59:00.${milliseconds}Z`;
    expect(await valueOf(sql`${moment}::timestamptz`)).toBe(moment);
  },
);

test('options in the address do not shift moments', async () => {
  const url = new URL(database.url);
  url.searchParams.set('options', '-c TimeZone=Asia/Tokyo');
  const other = await connectDatabase(url.href);
  const moment = '2027-01-07T23:59:00.000Z';
  const read = valueOf(sql`${moment}::timestamptz`, other.sql);
  expect(await read.finally(other.close)).toBe(moment);
});

test('a table that has outgrown its statistics is analysed', async () => {
  await sql`create table grown (n integer) with (autovacuum_enabled = off)`.execute(
    database.sql,
  );
  // PostgreSQL publishes its row counts late, so each try commits some more.
  const growAndEstimate = () =>
    database.transaction(async transaction => {
      await sql`insert into grown select generate_series(1, 200)`.execute(
        transaction.sql,
      );
      const rows = sql`select reltuples from pg_class where relname = 'grown'`;
      return valueOf(rows, transaction.sql);
    });
  await expect
    .poll(growAndEstimate, { interval: 200, timeout: 30_000 })
    .toBeGreaterThanOrEqual(200);
});

test('new rows are merged into a search index', async () => {
  await sql`
    create table listed (n integer[]) with (autovacuum_enabled = off);
    create index lists on listed using gin (n)`.execute(database.sql);
  const grow = () =>
    database.transaction(async transaction =>
      transaction.send({
        sql: 'insert into listed select array[generate_series(1, 500)]',
        parameters: [],
      }),
    );
  const unmergedPages = () =>
    valueOf(sql`gin_clean_pending_list('lists')`).finally(grow);
  await grow();
  await expect.poll(unmergedPages, { interval: 700, timeout: 30_000 }).toBe(0);
});

test.each([
  ['text', ['null', '', '"\\{ё}', null]],
  ['jsonb', ['null', false, [], { a: [null] }, null]],
  ['text[]', [[], ['NULL', 'a,"b'], null]],
  ['bigint', [0, Number.MAX_SAFE_INTEGER]],
  ['double precision', [1e-7, -43.11583333333333]],
])(
  'a %s is the same whether it is sent alone or among others',
  async (type, values) => {
    const statement = new RowStatement([{ name: 'value', type }], rows => rows);
    for (const sent of [values, ...values.map(value => [value])]) {
      const rows = await database.transaction(transaction =>
        transaction.rowsOf(statement.of(sent.map(value => [value]))),
      );
      expect(rows).toEqual(sent.map(value => ({ value })));
    }
  },
);

test.each([
  ['shock absorber', 'absorber', true],
  ['abs unit orbit', 'absorber', false],
  ['absorbent', 'absorber', false],
  ['100%_off\\', '100%_off\\', true],
  ['100xxxoff', '100%_off', false],
  ['a1b', 'a_b', false],
])('"%s" holds "%s": %s', async (text, word, holds) => {
  expect(await valueOf(containing([word], sql`${text}::text`))).toBe(holds);
});

test('a command’s statement is prepared', async () => {
  const statement = {
    sql: 'select statement from pg_prepared_statements where statement like $1',
    parameters: ['%pg_prepared_statements%'],
  };
  expect(
    await database.transaction(transaction => transaction.rowsOf(statement)),
  ).toEqual([{ statement: statement.sql }]);
});

test('of statements asked together, the first to fail gives the error', async () => {
  const failing = database.transaction(async ({ rowsOf }) => {
    rowsOf({ sql: 'select 1 / $1', parameters: [0] }).catch(() => {});
    await rowsOf({ sql: 'select 1 / $1', parameters: [1] });
  });
  await expect(failing).rejects.toThrow('division by zero');
});

test('a column’s name stays text', async () => {
  const name = '"\\ }; throw `${1}`\n';
  const query = sql`select 1 as ${sql.id(name)}, null as other`;
  expect((await query.execute(database.sql)).rows).toEqual([
    { [name]: 1, other: null },
  ]);
});
