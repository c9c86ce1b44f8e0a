import { once } from 'node:events';
import { createServer } from 'node:http';

import { afterAll, expect, test } from 'vitest';

import { Outbound } from './Outbound';

async function listenOn(host, answer) {
  const server = createServer(answer).listen(0, host);
  await once(server, 'listening');
  afterAll(() => void server.close());
  return server.address().port;
}

let visits = 0;
const port = await listenOn('127.0.0.1', (_request, response) => {
  visits++;
  response.end('here');
});
const refusal = { cause: { document: { code: 'private_address' } } };

test.for(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
  'by default %s is not reached',
  async host => {
    const before = visits;
    await expect(
      new Outbound().fetch(`http://${host}:${port}`),
    ).rejects.toMatchObject(refusal);
    expect(visits).toBe(before);
  },
);

test('the operator can open an address, and no other', async () => {
  const url = `http://127.0.0.1:${port}`;
  const outbound = new Outbound(['127.0.0.1']);
  expect(await (await outbound.fetch(url)).text()).toBe('here');
  await outbound.close();
  await expect(
    new Outbound(['127.0.1.0/24', '::1']).fetch(url),
  ).rejects.toMatchObject(refusal);
});
