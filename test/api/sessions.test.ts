import { afterAll, describe, expect, test } from 'vitest';

import { ACCESS_CHANGED } from '@unbolt/data/sync/schema';

import { send } from '../support/apiClient';
import { eventually, listenAs } from '../support/liveSocket';
import { startRealServer } from '../support/realServer';

const server = await startRealServer({ publicUrl: 'https://yard.example.com' });
afterAll(server.stop);

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const company = await server.newCompany();
const { login, password } = company.owner;

const ask = (...request) => send(server.url, ...request);
const signIn = async () => (await ask('signIn', { login, password })).body;
const refresh = async ({ refreshToken }) =>
  (await ask('refresh', { refreshToken })).body;
const statusWith = async ({ token }, name = 'getAccount') =>
  (await ask(name, {}, { authorization: `Bearer ${token}` })).status;

/** Refreshes as a device does that gets the reply and goes on with it. */
async function rotate(tokens) {
  const next = await refresh(tokens);
  expect(await statusWith(next)).toBe(200);
  return next;
}

const expired = { status: 401, code: 'session_expired' };

test('an access token lasts a quarter of an hour, and an unused session 90 days', async () => {
  let tokens = await signIn();
  expect(await statusWith(tokens)).toBe(200);
  server.clock.advance(15 * MINUTE);
  expect(await statusWith(tokens)).toBe(401);

  for (let round = 0; round < 2; round++) {
    server.clock.advance(89 * DAY);
    tokens = await rotate(tokens);
  }
  server.clock.advance(90 * DAY);
  expect(await refresh(tokens)).toMatchObject(expired);
});

test('a token serves only its own purpose, and only as it was signed', async () => {
  const { token, refreshToken } = await signIn();
  expect(await statusWith({ token: refreshToken })).toBe(401);
  expect(await statusWith({ token: token.replace('.1.', '.2.') })).toBe(401);
  for (const wrong of [token, '', '.', refreshToken.slice(0, -5)]) {
    expect(await refresh({ refreshToken: wrong })).toMatchObject(expired);
  }
});

describe('rotation', () => {
  test('a lost reply signs nobody out, however late the retry', async () => {
    const first = await signIn();
    await refresh(first);
    server.clock.advance(3 * DAY);
    await rotate(await rotate(first));
  });

  test('overlapping refreshes all get tokens that work', async () => {
    const first = await signIn();
    const replies = await Promise.all([1, 2, 3, 4].map(() => refresh(first)));
    for (const tokens of replies) expect(await statusWith(tokens)).toBe(200);
    await rotate(replies[0]);
  });

  test('a slow duplicate is refused, and leaves the session alone', async () => {
    const first = await signIn();
    const second = await rotate(first);
    expect(await refresh(first)).toMatchObject(expired);
    await rotate(second);
  });

  test("a spent token used later ends that device's session, and no other", async () => {
    const [first, otherDevice] = [await signIn(), await signIn()];
    const second = await rotate(first);
    server.clock.advance(3 * MINUTE);

    expect(await refresh(first)).toMatchObject(expired);

    expect(await refresh(second)).toMatchObject(expired);
    await eventually(async () => expect(await statusWith(second)).toBe(401));
    await rotate(otherDevice);
  });

  test('refreshing often does not hide that a token has two holders', async () => {
    const copied = await signIn();
    const second = await rotate(copied);
    server.clock.advance(10 * MINUTE);
    const third = await rotate(second);

    expect(await refresh(copied)).toMatchObject(expired);
    expect(await refresh(third)).toMatchObject(expired);
  });
});

test('a browser gets its refresh token only as a cookie that scripts cannot read', async () => {
  const cookieOf = ({ headers }) => {
    const [cookie, ...attributes] = headers.get('set-cookie').split('; ');
    return { sent: { cookie }, attributes };
  };
  const signedIn = await ask('signIn', { login, password, useCookie: true });
  const refreshed = await ask('refresh', {}, cookieOf(signedIn).sent);

  for (const answer of [signedIn, refreshed]) {
    expect(Object.keys(answer.body)).toEqual(['token']);
    expect(cookieOf(answer).attributes.sort()).toEqual([
      'HttpOnly',
      'Max-Age=7776000',
      'Path=/api/auth',
      'SameSite=Strict',
      'Secure',
    ]);
  }
  const { sent } = cookieOf(refreshed);
  expect(sent).not.toEqual(cookieOf(signedIn).sent);
  expect(await statusWith(refreshed.body)).toBe(200);
  expect((await ask('refresh')).body).toMatchObject(expired);

  const signedOut = await ask('signOut', {}, sent);
  expect(cookieOf(signedOut).attributes).toContain('Max-Age=0');
  expect((await ask('refresh', {}, sent)).body).toMatchObject(expired);
});

test("signing out ends that device's tokens and socket, and no other's", async () => {
  const [phone, desk] = [await signIn(), await signIn()];
  const phoneSocket = await listenAs(server.url, phone);
  const deskSocket = await listenAs(server.url, desk);

  await ask('signOut', { refreshToken: phone.refreshToken });

  expect(await statusWith(phone)).toBe(401);
  expect(await phoneSocket.closed).toEqual([ACCESS_CHANGED, 'session_expired']);
  const { id } = await company.owner.create('saveItem', { name: 'Door' });
  await eventually(() => expect(deskSocket.changes()).toMatchObject([{ id }]));
});

test.for([
  ['removing a member', { removedAt: '2027-01-01T00:00:00Z' }, 404],
  ['giving a member a lesser role', { role: 'warehouse' }, 403],
])('%s ends their access and their socket', async ([, change, status]) => {
  const clerk = await company.add('sales');
  const socket = await listenAs(server.url, clerk);
  const [member] = (await clerk.call('getAccount')).memberships;
  expect(await statusWith(clerk, 'listDeals')).toBe(200);

  await server.database.sql
    .updateTable('members')
    .set(change)
    .where('id', '=', member.id)
    .execute();

  expect(await socket.closed).toEqual([ACCESS_CHANGED, 'rights_changed']);
  expect(await statusWith(clerk, 'listDeals')).toBe(status);
});
