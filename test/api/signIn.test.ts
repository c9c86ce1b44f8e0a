import { afterAll, describe, expect, test } from 'vitest';

import { send } from '../support/apiClient';
import { PASSWORD, startRealServer } from '../support/realServer';

const server = await startRealServer({ trustedProxies: '127.0.0.1' });
afterAll(server.stop);

const company = await server.newCompany();
for (const login of [
  'Ivan@Example.com',
  '+7 914 123-45-67',
  '+49 171 1234567',
]) {
  await company.add('sales', { login });
}

/** The address only labels the attempt, as a proxy in front of the server would. */
const signIn = (login, password = PASSWORD, address = '192.0.2.1') =>
  send(
    server.url,
    'signIn',
    { login, password },
    { 'x-forwarded-for': address },
  );

test.for([
  [' IVAN@example.COM ', 'ivan@example.com'],
  ['ｉｖａｎ＠example.com', 'ivan@example.com'],
  ['\u200bivan@example.com\u200e', 'ivan@example.com'],
  ['+79141234567', '+79141234567'],
  ['8 (914) 123-45-67', '+79141234567'],
  ['7 914 123 45 67', '+79141234567'],
  ['914.123.45.67', '+79141234567'],
  ['007 914 1234567', '+79141234567'],
  ['＋７９１４１２３４５６７', '+79141234567'],
  ['\u202a+7\u00a0914\u00a0123\u201145\u201167\u202c', '+79141234567'],
  ['0171 1234567', '+491711234567'],
  ['+49 (0) 171/123 45 67', '+491711234567'],
])('"%s" signs in as %s', async ([typed, login]) => {
  const { token } = (await signIn(typed)).body;
  const authorization = `Bearer ${token}`;
  const { user } = (await send(server.url, 'getAccount', {}, { authorization }))
    .body;
  expect(user?.email ?? user?.phone).toBe(login);
});

test('a password is the same however its letters are composed, but keeps its case', async () => {
  const password = 'пароль ёжика';
  const { login } = await company.add('sales', { password });
  expect((await signIn(login, password.normalize('NFD'))).status).toBe(200);
  expect((await signIn(login, password.toUpperCase())).status).toBe(401);
});

test('a wrong password and an unknown login get the same answer', async () => {
  const { status, body } = await signIn('ivan@example.com', 'a guess');
  expect([status, body.code]).toEqual([401, 'wrong_credentials']);

  // Each of these signs folds into a whole word, so the login grows many times.
  const swelling = Array.from({ length: 199 }, (_, index) =>
    index % 5
      ? String.fromCharCode(0x3300 + ((index * index + index * 7) % 88))
      : 'ﷺ',
  ).join('');
  for (const login of [
    'no@example.com',
    '+7 924 123-45-67',
    '234567',
    'ivan',
    `@${swelling}`,
  ]) {
    expect((await signIn(login)).body).toEqual(body);
  }
});

describe('throttling', () => {
  async function guess(times, login, address) {
    const answers = await Promise.all(
      Array.from({ length: times }, () => signIn(login, 'a guess', address)),
    );
    return answers.map(answer => answer.status).sort();
  }

  test('ten guesses, even at once, stop that address for a quarter of an hour', async () => {
    await company.add('sales', { login: '+79990001122' });
    expect(await guess(12, '8 999 000-11-22', '192.0.2.2')).toEqual([
      ...Array(10).fill(401),
      429,
      429,
    ]);

    const from = address => signIn('+79990001122', PASSWORD, address);
    const { body, headers } = await from('192.0.2.2');
    expect(body.detail).toBe('Too many attempts. Try again in 15 min.');
    expect(headers.get('retry-after')).toBe('900');
    expect((await from('192.0.2.3')).status).toBe(200);
    server.clock.advance(15 * 60_000);
    expect((await from('192.0.2.2')).status).toBe(200);
  });

  test("the right password clears its owner's typos", async () => {
    const { login } = await company.add('sales');
    await guess(9, login);
    expect((await signIn(login)).status).toBe(200);
    expect(await guess(2, login)).toEqual([401, 401]);
  });

  test('guesses spread over addresses or over accounts stop at a hundred', async () => {
    const { login } = await company.add('sales');
    for (let index = 0; index < 10; index++) {
      await guess(10, login, `198.51.100.${index}`);
      if (index > 0) await guess(10, `${index}@example.com`, '198.51.100.0');
    }
    expect(await guess(1, login, '198.51.100.99')).toEqual([429]);
    expect(await guess(1, 'new@example.com', '198.51.100.0')).toEqual([429]);
    expect(await guess(1, 'new@example.com', '198.51.100.1')).toEqual([401]);
  });
});
