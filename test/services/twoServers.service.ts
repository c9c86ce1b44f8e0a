import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';

import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { photoUrl } from '@unbolt/data/photos/url';
import { connectDatabase } from '@unbolt/server/database/connect';
import { addJob } from '@unbolt/server/jobs/addJob';

import { dropDatabase, ensureDatabase } from '../../dev/databases';
import { send, signIn } from '../support/apiClient';
import { eventually, listenAs } from '../support/liveSocket';
import { addPhoto } from '../support/photos';
import { startProgram } from '../support/programs';
import { newPath, onBucket } from './stores';

const databaseName = `unbolt_test_${randomUUID().slice(0, 8)}`;
const settings = {
  ...(await onBucket()),
  DATABASE_URL: await ensureDatabase(databaseName),
  MEDIA_DIR: newPath(),
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'info',
};
const person = { login: 'olga@example.com', password: 'a test password' };
const secrets = [
  ...Object.values(person),
  settings.SECRET_KEY,
  settings.S3_SECRET_ACCESS_KEY,
];

// All three find the database empty at once.
const [one, other] = [1, 2].map(() => startProgram('serve', [], settings));
const founding = startProgram(
  'admin',
  `create-company --name Breakers --owner ${person.login} --time-zone Europe/Berlin --currency EUR`.split(
    ' ',
  ),
  { ...settings, input: person.password },
);

beforeAll(async () => {
  const { stdout, stderr } = await founding.ended;
  expect(stderr).toBe('');
  const companyId = stdout.trim().split('\n').at(-1);
  for (const server of [one, other]) {
    server.url = await eventually(
      () => /listening at ([^"]+)/.exec(server.said())[1],
    );
    server.owner = await signIn(server.url, person, companyId);
  }
});

afterAll(async () => {
  for (const { child } of [one, other]) child.kill();
  await Promise.all([one.ended, other.ended]);
  await dropDatabase(databaseName);
});

test('a write and a photo on one reach a client of the other', async () => {
  const socket = await listenAs(other.url, one.owner);
  const item = await addPhoto(
    one.owner,
    await one.owner.create('saveItem', { name: 'Door' }),
  );

  await socket.catchUp();
  expect(socket.changes().at(-1).record).toMatchObject({
    name: 'Door',
    photos: item.photos,
  });
  const { grant } = await one.owner.call('getPhotoGrant');
  const url = other.url + photoUrl(grant, item.photos[0].id, 'display');
  const start = await fetch(url, { headers: { range: 'bytes=0-2' } });
  expect(start.status).toBe(206);
  expect(Buffer.from(await start.arrayBuffer()).toString('hex')).toBe('ffd8ff');
  expect(existsSync(settings.MEDIA_DIR)).toBe(false);
  secrets.push(one.owner.token, grant, encodeURIComponent(grant));
});

test('wrong passwords are counted across both', async () => {
  const statuses = [];
  for (let count = 0; count < 11; count++) {
    const { url } = count % 2 ? one : other;
    const guess = { login: 'nobody@example.com', password: 'a mistyped one' };
    statuses.push((await send(url, 'signIn', guess)).status);
  }
  expect(statuses).toEqual([...Array(10).fill(401), 429]);
});

test('both outlast losing the database in the middle of a job, and run jobs again', async () => {
  const database = await connectDatabase(settings.DATABASE_URL);
  const outside = await connectDatabase(
    settings.DATABASE_URL.replace(databaseName, 'postgres'),
  );
  onTestFinished(() => Promise.all([database.close(), outside.close()]));
  const { companyId } = one.owner;
  const cleanUp = () =>
    addJob('housekeeping', companyId, companyId).execute(database.sql);
  const connections = sql`pg_stat_activity where datname = ${databaseName}`;
  const allow = isAllowed =>
    sql`alter database ${sql.id(databaseName)} allow_connections ${sql.lit(isAllowed)}`.execute(
      outside.sql,
    );
  onTestFinished(() => allow(true));
  const bothAnswer = status =>
    eventually(async () => {
      for (const { url } of [one, other])
        expect((await fetch(`${url}/api/ready`)).status).toBe(status);
    });

  await database.transaction(async transaction => {
    await sql`lock housekeeping in exclusive mode`.execute(transaction.sql);
    await cleanUp();
    await eventually(async () => {
      const waiting = sql`select from ${connections} and wait_event_type = 'Lock'`;
      expect((await waiting.execute(outside.sql)).rows).toHaveLength(1);
    });
    await allow(false);
    const cut = which =>
      sql`select pg_terminate_backend(pid) from ${connections} and pid <> pg_backend_pid() and ${which}`.execute(
        transaction.sql,
      );
    // A job that loses its lock first counts as interrupted, not as failed.
    const holdsJobLocks = sql`application_name = 'unbolt-job-locks'`;
    await cut(sql`not ${holdsJobLocks}`);
    await eventually(() =>
      expect(one.said() + other.said()).toContain('a job failed'),
    );
    await cut(holdsJobLocks);
    await bothAnswer(503);
  });

  await allow(true);
  await bothAnswer(200);
  await cleanUp();
  await eventually(() =>
    expect(one.said() + other.said()).toContain('cleaned up'),
  );
});

test('one stops cleanly with no secret in its log, and the other stays ready', async () => {
  const socket = await listenAs(other.url, one.owner);
  other.child.kill('SIGTERM');

  const { code, stdout, stderr } = await other.ended;
  expect([code, stderr, (await socket.closed)[0]]).toEqual([0, '', 1001]);
  expect(stdout).toContain('"route":"/api/photos/:id/:size"');
  for (const secret of secrets) expect(stdout).not.toContain(secret);
  expect((await fetch(`${one.url}/api/ready`)).status).toBe(200);
});
