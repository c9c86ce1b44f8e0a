import { afterAll, expect, test } from 'vitest';

import { api, routeNames } from '@unbolt/data/api';
import { requestFor } from '@unbolt/data/request';

import { startRealServer } from '../../support/realServer';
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

const neverValid = ['a\0b', 'x'.repeat(100_000), JSON.parse(nested(50))];

/** Each is wrong for most fields, and at the very edge of what some other field takes. */
const awkward = [
  ...[
    null,
    true,
    -1,
    0,
    1.5,
    2 ** 31 - 1,
    999_999_999_999,
    1e308,
    { a: 1 },
    [null],
  ],
  ...[
    '',
    '\ud800',
    `%_\\'"{}$1`,
    'ﷺ'.repeat(40),
    '9'.repeat(15),
    '9'.repeat(200),
  ],
  ...['1000-01-01', '2999-12-31', '2027-02-30', '0000-01-01T00:00:00Z'],
  ...['9999-12-31T23:59:59.9999Z', `2030-01-01T00:00:00.${'1'.repeat(200)}Z`],
];

test.for(routeNames)(
  '%s takes or refuses any value in any field',
  async name => {
    for (const { path, schema } of fieldsOf(name)) {
      const inputsWith = value =>
        inputsFor(name, { idsOf, values: { [path]: value } });
      // In a URL the empty lists would be an empty text.
      for (const value of neverValid.slice(0, isRead(name) ? 2 : 3)) {
        const [input] = inputsWith(value);
        const answer = await inject(requestFor(name, input));
        // A token or a cursor is looked at only where there is a use for it.
        if (answer.statusCode === 200 && /^(refreshToken|cursor)$/.test(path))
          continue;
        const statuses =
          api[name].access === 'anyone' ? [401, 422, 429] : [404, 413, 422];
        expectProblem(answer, statuses, [path, value]);
      }
      for (const value of awkward) {
        const isTaken = schema.safeParse(value).success;
        for (const input of inputsWith(value).slice(0, isTaken ? 3 : 1)) {
          const status = isTaken
            ? (await yard.attempt(owner, name, input)).status
            : (await inject(requestFor(name, input))).statusCode;
          expect(status, JSON.stringify(input)).toBeLessThan(500);
          if (!isTaken && !isRead(name))
            expect(status).toBeGreaterThanOrEqual(400);
        }
      }
    }
  },
);

test.for(routeNames.filter(name => !isRead(name)))(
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
