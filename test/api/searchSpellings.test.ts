import { afterAll, expect, test } from 'vitest';

import { startRealServer } from '../support/realServer';

const server = await startRealServer();
afterAll(server.stop);

const articlesFound = async (client, mode, q) =>
  (await client.call('search', { mode, q })).data.map(hit => hit.item.article);

test('a part is found by its side and end, in either language', async () => {
  const { owner } = await server.newCompany();
  await owner.create('saveItem', {
    name: 'Фара',
    side: 'left',
    frontRear: 'front',
  });
  const { id } = await owner.create('saveItem', { name: 'Фара' });
  await owner.call('saveItem', { id, side: 'right' });
  await owner.create('saveItem', { name: 'Фара левая' });

  expect(await articlesFound(owner, 'advanced', 'Фара, front left')).toEqual([
    'A100',
  ]);
  expect(await articlesFound(owner, 'advanced', 'Фара, перед. лев.')).toEqual([
    'A100',
  ]);
  expect(await articlesFound(owner, 'advanced', 'правая фара')).toEqual([
    'A101',
  ]);
  expect(await articlesFound(owner, 'advanced', 'фара левая')).toEqual([
    'A102',
    'A100',
  ]);
});

test('invisible characters from a pasted number do not hide a part', async () => {
  const { owner } = await server.newCompany();
  await owner.create('saveItem', {
    name: 'Ignition co\u00adil',
    oemNumber: '90919-\u200b02240',
  });

  expect(await articlesFound(owner, 'number', '9091902240')).toEqual(['A100']);
  expect(await articlesFound(owner, 'home', '\u200eA100')).toEqual(['A100']);
  expect(await articlesFound(owner, 'advanced', 'coil')).toEqual(['A100']);
});
