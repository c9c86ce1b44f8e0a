import { afterAll, describe, expect, test } from 'vitest';

import { api, isUpload, routeNames } from '@unbolt/data/api';
import { requestFor } from '@unbolt/data/request';

import { startRealServer } from '../../support/realServer';
import { outsiderTests } from './outsiders';
import { fieldsOf, inputsFor, isRead } from './samples';
import { tradingYard } from './tradingYard';

const server = await startRealServer();
afterAll(server.stop);

const yard = await tradingYard(server);
const { owner, idsOf } = yard;

/** Without a connection, so that no client tidies the request or is cut off while sending it. */
function inject({ method, url, body }, changes) {
  return server.app.inject({
    method,
    url,
    payload: body && JSON.stringify(body),
    ...changes,
    headers: {
      authorization: `Bearer ${owner.token}`,
      ...(body && { 'content-type': 'application/json' }),
      ...changes?.headers,
    },
  });
}

function expectProblem(answer, statuses, sent) {
  const { statusCode: status, headers } = answer;
  const note = `${JSON.stringify(sent).slice(0, 200)} got ${answer.body.slice(0, 200)}`;
  expect(statuses, note).toContain(status);
  expect(headers['content-type'], note).toMatch('application/problem+json');
  expect(answer.json(), note).toMatchObject({
    status,
    code: expect.any(String),
  });
}

const nested = depth => '['.repeat(depth) + ']'.repeat(depth);

const unstorable = ['a\0b', 'x'.repeat(50_000)];
const ofEachType = [JSON.parse(nested(50)), { a: 1 }, 'text', -1e308];

/** Each is at the very edge of what some field takes. */
const edgeTexts = [
  '',
  '\ud800',
  `%_\\'"{}$1`,
  'ﷺ'.repeat(40),
  '9'.repeat(15),
  '9'.repeat(200),
];
const edgeValues = [
  ...[null, true, 0, 2 ** 31 - 1, 999_999_999_999, '9'.repeat(15)],
  ...['1000-01-01', '2999-12-31', '0000-01-01T00:00:00Z'],
  ...['9999-12-31T23:59:59.9999Z', `2030-01-01T00:00:00.${'1'.repeat(200)}Z`],
];

function edgesOf(schema) {
  const takes = value => schema.safeParse(value).success;
  return (takes('text') ? edgeTexts : edgeValues).filter(takes);
}

test.for(routeNames)('%s refuses a wrong value in any field', async name => {
  const statuses = api[name].access === 'anyone' ? [401, 413, 422] : [413, 422];
  for (const { path, schema } of fieldsOf(name)) {
    // In a URL every value is text.
    const mistyped = (isRead(name) ? ['text'] : ofEachType).filter(
      value =>
        !schema.safeParse(isUpload(name) ? String(value) : value).success,
    );
    // Cursors have a test of their own, and signing out succeeds with any token.
    const isLookedAt = path !== 'cursor' && name !== 'signOut';
    for (const value of [...mistyped, ...(isLookedAt ? unstorable : [])]) {
      const [input] = inputsFor(name, { idsOf, values: { [path]: value } });
      expectProblem(await inject(requestFor(name, input)), statuses, input);
    }
  }
});

test.for(routeNames)(
  '%s copes with the edge of what each field takes',
  async name => {
    for (const { path, schema } of fieldsOf(name)) {
      for (const value of edgesOf(schema)) {
        // Until some record is in the state that lets the value reach the database.
        for (const input of inputsFor(name, {
          idsOf,
          values: { [path]: value },
        })) {
          const { status } = await yard.attempt(owner, name, input);
          expect(status, JSON.stringify(input)).toBeLessThan(500);
          if (!isRead(name) && [200, 409].includes(status)) break;
        }
      }
    }
  },
);

test.for(routeNames.filter(name => !isRead(name) && !isUpload(name)))(
  '%s refuses a malformed body',
  async name => {
    const request = requestFor(name, inputsFor(name, yard)[0]);
    for (const [status, changes] of [
      [400, { payload: '{"name":' }],
      [400, { payload: '' }],
      [400, { payload: '"text"' }],
      [400, { payload: nested(20_000) }],
      [400, { payload: '{"__proto__":{"role":"owner"}}' }],
      [400, { payload: Buffer.from([0x7b, 0xff, 0x00]) }],
      [422, { payload: `{"deep":${nested(20_000)}}` }],
      [422, { payload: '{"\\u0000":1}' }],
      [413, { payload: Buffer.alloc(1024 * 1024 + 1, ' ') }],
      [415, { headers: { 'content-type': 'text/plain' } }],
    ]) {
      const sent = String(changes.payload).slice(0, 40);
      expectProblem(await inject(request, changes), [status], sent);
    }
  },
);

test.for(routeNames.filter(isRead))(
  '%s refuses a malformed address',
  async name => {
    const request = requestFor(name, inputsFor(name, yard)[0]);
    const [path, query = ''] = request.url.split('?');
    for (const [status, url] of [
      [400, `${path}%E0%A4?${query}`],
      [422, `${path}?${query}&surprise=1`],
      [422, `${path}?${query}&limit=1&limit=2`],
    ]) {
      expectProblem(await inject(request, { url }), [status], url);
    }
  },
);

const encoded = value =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

test.for(routeNames.filter(name => api[name].input.shape.cursor))(
  '%s refuses a cursor that it never gave',
  async name => {
    const ask = cursor => {
      const values = { cursor, mode: 'advanced' };
      return inject(requestFor(name, inputsFor(name, { idsOf, values })[0]));
    };
    const lists = value =>
      [1, 2, 3, 4].map(length => encoded(Array(length).fill(value)));

    for (const cursor of [
      '!',
      '~!',
      '-1',
      '\0',
      encoded({}),
      encoded([]),
      ...lists('\0'),
    ]) {
      expectProblem(await ask(cursor), [422], cursor);
    }
    // These are shaped like cursors, and one that happens to be a place in the list may work.
    for (const cursor of [
      null,
      true,
      1e308,
      -1.5,
      'x',
      '\ud800',
      {},
      [[]],
    ].flatMap(lists)) {
      expect([200, 422], atob(cursor)).toContain(
        (await ask(cursor)).statusCode,
      );
    }
  },
);

test.for(['x-company-id', 'x-device-id', 'idempotency-key'])(
  'an endless %s is refused',
  async header => {
    const request = requestFor('saveItem', inputsFor('saveItem', yard)[0]);
    const headers = { [header]: 'x'.repeat(5000) };
    expectProblem(await inject(request, { headers }), [400], header);
  },
);

describe('without signing in', () => outsiderTests(server, edgesOf));
