import { afterAll, expect, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';

import { startRealServer } from '../support/realServer';

const server = await startRealServer();
afterAll(server.stop);

test('a large reply is compressed for a client that takes it, and reads the same', async () => {
  const { owner } = await server.newCompany();
  const { id } = await owner.create('saveItem', {
    name: 'Щётка',
    textBlock: 'ж'.repeat(2000),
  });
  await owner.call('duplicateItem', {
    id,
    copyIds: Array.from({ length: 100 }, () => newId()),
  });
  const ask = encoding =>
    fetch(`${server.url}/api/changes`, {
      headers: {
        authorization: `Bearer ${owner.token}`,
        'accept-encoding': encoding,
      },
    });

  const [packed, plain] = [await ask('gzip'), await ask('identity')];

  expect(packed.headers.get('content-encoding')).toBe('gzip');
  expect(plain.headers.get('content-encoding')).toBeNull();
  expect(await packed.json()).toEqual(await plain.json());
});
