import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';
import { connectDatabase } from '@unbolt/server/database/connect';
import { loadSecretKey, readSettings } from '@unbolt/server/settings';
import { SetupError } from '@unbolt/server/SetupError';

import { send, signIn } from '../support/apiClient';
import { eventually } from '../support/liveSocket';
import { startProgram } from '../support/programs';
import { PASSWORD, startRealServer } from '../support/realServer';

const server = await startRealServer();
const folder = await mkdtemp(join(tmpdir(), 'unbolt-'));
afterAll(server.stop);
afterAll(() => rm(folder, { recursive: true }));

const DATABASE_URL = server.database.url;
// An empty folder holds no PostgreSQL socket.
const NOWHERE = `postgres://user:secret@/unbolt?host=${folder}`;

function start(program, words, settings) {
  const started = startProgram(program, words, {
    DATABASE_URL,
    MEDIA_DIR: folder,
    ...settings,
  });
  onTestFinished(() => void started.child.kill());
  return started;
}

const admin = (line, input) => start('admin', line.split(' '), { input }).ended;
const failure = sentence => ({ code: 1, stdout: '', stderr: `${sentence}\n` });

describe('admin commands', () => {
  test('create-company makes an owner who can sign in, and prints the id last', async () => {
    const made = await admin(
      'create-company --name Breakers --owner Olga@example.com --time-zone Europe/Berlin --currency eur',
      `${PASSWORD}\n`,
    );
    const id = made.stdout.trim().split('\n').at(-1);

    const login = 'olga@example.com';
    const owner = await signIn(server.url, { login, password: PASSWORD }, id);
    expect((await owner.call('getAccount')).memberships).toMatchObject([
      {
        companyId: id,
        role: 'owner',
        timeZone: 'Europe/Berlin',
        currency: 'EUR',
      },
    ]);
    expect(await owner.all('listWarehouses')).toHaveLength(1);
    expect(await owner.all('listDesks')).toHaveLength(1);
  });

  test('add-member adds a person once, and an account keeps its password', async () => {
    const { owner } = await server.newCompany();
    const second = await server.newCompany();
    const { login } = owner;

    const { stdout } = await admin(
      `add-member --company ${second.id} --login ${login} --role manager`,
      'another password',
    );

    expect(stdout).toContain('keeps its password');
    const manager = await signIn(server.url, owner, second.id);
    expect((await manager.call('getAccount')).memberships).toContainEqual(
      expect.objectContaining({ companyId: second.id, role: 'manager' }),
    );
    await expect(second.add('sales', { login })).rejects.toThrow(
      `${login} is already a member of this company.`,
    );
  });

  test('reset-password prints a link that sets the password', async () => {
    const { login } = (await server.newCompany()).owner;
    const { stdout } = await start(
      'admin',
      ['reset-password', '--login', login],
      {
        SECRET_KEY: server.secretKey,
        PUBLIC_URL: server.url,
      },
    ).ended;

    const [, secret] = stdout.trim().split(`${server.url}/reset#`);
    const password = 'a newer password';
    await send(server.url, 'resetPassword', { secret, newPassword: password });
    expect((await send(server.url, 'signIn', { login, password })).status).toBe(
      200,
    );
  });

  test('a wrong detail is named', async () => {
    const line =
      'create-company --name N --owner new@example.com --time-zone Mars --currency EUR';
    expect(await admin(line, 'short')).toEqual(
      failure(
        'timeZone: Enter an IANA time zone, such as Europe/Berlin. owner.password: Use at least 8 characters.',
      ),
    );
  });

  test('an unknown company is named', async () => {
    const id = newId();
    const line = `add-member --company ${id} --login new@example.com --role sales`;
    expect(await admin(line, PASSWORD)).toEqual(
      failure(`No company has the id ${id}.`),
    );
  });
});

describe('starting the server', () => {
  const serve = settings => start('serve', [], settings);

  test('it says where it runs, and stops cleanly when told to', async () => {
    const { child, ended, said } = serve({
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: '',
    });
    const url = await eventually(() => /is running at (\S+)\n/.exec(said())[1]);
    const health = await fetch(`${url}/api/health`);
    expect(await health.json()).toEqual({ status: 'ok' });
    child.kill('SIGTERM');
    expect(await ended).toMatchObject({ code: 0, stderr: '' });
  });

  test('with no database set, one sentence says what to set', () => {
    expect(() => readSettings({ DATABASE_URL: '' })).toThrow(
      new SetupError(
        'Set DATABASE_URL to the address of your PostgreSQL database, such as postgres://user:password@localhost:5432/unbolt.',
      ),
    );
  });

  test('with the database out of reach, one sentence says what to set', async () => {
    const { code, stderr } = await serve({ DATABASE_URL: NOWHERE }).ended;
    expect(code).toBe(1);
    expect(stderr).toMatch(
      /^Cannot use PostgreSQL \(.+\): start it, or set DATABASE_URL to .+\.\n$/,
    );
    expect(stderr).not.toContain('secret');
  });

  test('a database that does not exist, or an unreadable address, is named as the cause', async () => {
    const missing = DATABASE_URL.replace('unbolt_test_', 'unbolt_missing_');
    await expect(connectDatabase(missing)).rejects.toThrow(
      /unbolt_missing_.*set DATABASE_URL/,
    );
    await expect(connectDatabase('postgres://a:b:c')).rejects.toThrow(
      /Invalid URL.*set DATABASE_URL/,
    );
  });

  test.for([
    ['DATABASE_URL', 'mysql://localhost/unbolt'],
    ['LOG_LEVEL', 'loud'],
    ['PORT', 'eighty'],
    ['PUBLIC_URL', 'yard.example.com'],
    ['SECRET_KEY', 'short'],
    ['TRUSTED_PROXIES', 'true'],
  ])('%s=%s is answered with what to set it to', ([name, value]) => {
    expect(() => readSettings({ DATABASE_URL, [name]: value })).toThrow(
      new RegExp(`^Set ${name} to (?!undefined).+\\.$`),
    );
  });

  test('proxies are given as addresses and ranges', () => {
    const settings = { DATABASE_URL, TRUSTED_PROXIES: '::1, 192.0.2.0/24' };
    expect(readSettings(settings).TRUSTED_PROXIES).toEqual([
      '::1',
      '192.0.2.0/24',
    ]);
  });

  test('the secret key is made once and kept in a private file', async () => {
    const MEDIA_DIR = join(folder, 'media');
    const file = join(MEDIA_DIR, '.secret-key');
    const key = await loadSecretKey({ MEDIA_DIR });

    expect(await loadSecretKey({ MEDIA_DIR })).toBe(key);
    expect(await loadSecretKey({ MEDIA_DIR: folder })).not.toBe(key);
    expect((await stat(file)).mode & 0o777).toBe(0o600);
    await expect(loadSecretKey({ MEDIA_DIR: file })).rejects.toThrow(
      'set MEDIA_DIR to a writable folder, or set SECRET_KEY.',
    );
  });
});
