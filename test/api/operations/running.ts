import { PassThrough } from 'node:stream';

import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';

import { describeError } from '@unbolt/server/logging';

import { eventually, listenAs } from '../../support/liveSocket';

export function runningTests(server) {
  const statusOf = async probe =>
    (await fetch(`${server.url}/api/${probe}`)).status;

  test('without its store a server is alive but not ready', async () => {
    expect(await statusOf('ready')).toBe(200);
    vi.spyOn(server.media, 'check').mockRejectedValueOnce(new Error('Away.'));
    expect([await statusOf('live'), await statusOf('ready')]).toEqual([
      200, 503,
    ]);
  });

  test('a logged error holds no row, value or address', async () => {
    const { login } = (await server.newCompany()).owner;
    const failureOf = statement =>
      statement.execute(server.database.sql).catch(error => error);
    const logged = [
      await failureOf(
        sql`insert into users (id, email) values (gen_random_uuid(), ${login})`,
      ),
      await failureOf(sql`select ${`\n    at ${login}`}::uuid`),
      Object.assign(new Error(`No answer from https://shop.example/${login}`), {
        input: login,
      }),
      login,
    ].map(describeError);

    expect(logged[0]).toMatchObject({
      code: '23502',
      message: expect.stringContaining('"name"'),
    });
    expect(JSON.stringify(logged)).not.toContain(login);
  });

  test('closing refuses new requests, sends sockets away, and lets an upload finish', async () => {
    const { owner } = await server.newCompany();
    const socket = await listenAs(server.url, owner);
    const adding = vi.spyOn(server.media, 'add');
    const file = new PassThrough();
    const upload = owner.create('uploadAttachment', { name: 'log.txt', file });
    file.write(Buffer.alloc(100_000, 'a'));
    await eventually(() => expect(adding).toHaveBeenCalled());

    const closing = server.app.close();
    expect(await socket.closed).toEqual([1001, '']);
    expect(await statusOf('ready').catch(() => 503)).toBe(503);
    file.end('b');

    expect(await upload).toMatchObject({ bytes: 100_001 });
    await closing;
  });
}
