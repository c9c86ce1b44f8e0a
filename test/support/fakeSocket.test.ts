import axios from 'axios';
import { expect, test, vi } from 'vitest';

import { refuse } from '@unbolt/data/Problem';
import { ACCESS_CHANGED, changeOf } from '@unbolt/data/sync/schema';

import { axiosAdapter } from '../../dev/fakeServer/axiosAdapter';
import { FakeServer } from '../../dev/fakeServer/FakeServer';
import { seedCompany } from '../../dev/fakeServer/seedCompany';
import { fakeSockets } from './fakeSocket';

async function clerkAtWork() {
  const server = new FakeServer();
  const { owner, sales } = seedCompany(server).members;
  const network = { isOffline: false };
  const isOffline = () => network.isOffline;
  const http = axios.create({
    baseURL: 'https://yard.example.com',
    adapter: axiosAdapter(server, isOffline),
  });
  const { login, password } = sales;
  const { token } = (await http.post('/api/auth/login', { login, password }))
    .data;
  http.defaults.headers.common.Authorization = `Bearer ${token}`;

  const sockets = fakeSockets(server, isOffline);
  function listen() {
    const heard = [];
    const socket = sockets.connect('wss://yard.example.com/api/socket');
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => heard.push(JSON.parse(data));
    socket.onerror = () => heard.push('error');
    socket.onclose = ({ code }) => heard.push(code);
    return heard;
  }
  return { server, owner, http, network, sockets, listen };
}

test('axios gets replies, refusals and network errors from the fake server', async () => {
  const { owner, http, network } = await clerkAtWork();
  const item = await owner.create('saveItem', { name: 'Дверь левая' });

  const found = await http.get('/api/items', { params: { q: 'левая дверь' } });
  expect(found.data.data).toMatchObject([{ id: item.id }]);
  await expect(http.put(`/api/items/${item.id}`, {})).rejects.toMatchObject({
    response: { status: 403, data: { code: 'forbidden' } },
  });
  network.isOffline = true;
  await expect(http.get('/api/me')).rejects.toMatchObject({
    code: 'ERR_NETWORK',
  });
});

test('a route that the fake server lacks takes a fixed reply', async () => {
  const { server, http } = await clerkAtWork();
  await expect(http.get('/api/today')).rejects.toThrow('a reply for getToday');

  server.reply('getToday', { revenue: 500 });
  expect((await http.get('/api/today')).data).toEqual({ revenue: 500 });
  server.reply('getToday', () => refuse('database_unavailable'));
  await expect(http.get('/api/today')).rejects.toMatchObject({ status: 503 });
});

test('the fake socket carries changes and replayed events until rights change', async () => {
  const { owner, sockets, listen } = await clerkAtWork();
  const heard = listen();
  await vi.waitUntil(() => heard.length === 1);

  const item = await owner.create('saveItem', { name: 'Door', cost: 5 });
  const removal = changeOf('item', item.id, null);
  await sockets.replay(removal);
  await owner.call('saveCompany', { enabledSections: ['stock'] });

  const { cost, ...visible } = item;
  const update = changeOf('item', item.id, visible);
  expect(heard).toEqual([
    { type: 'position', cursor: '8' },
    { type: 'changes', after: '8', cursor: '9', data: [update] },
    { type: 'changes', after: '9', cursor: '10', data: [removal] },
    ACCESS_CHANGED,
  ]);
});

test('the fake socket fails to open while offline', async () => {
  const { network, listen } = await clerkAtWork();
  network.isOffline = true;
  const heard = listen();
  await expect.poll(() => heard).toEqual(['error', 1006]);
});
