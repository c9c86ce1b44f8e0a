import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Validator } from '@seriousme/openapi-schema-validator';
import { afterAll, describe, expect, test } from 'vitest';

import { api, routeNames } from '@unbolt/data/api';

import { dropDatabase } from '../../dev/databases';
import { startRealServer } from '../support/realServer';

const webRoot = await mkdtemp(join(tmpdir(), 'unbolt-'));
await mkdir(join(webRoot, 'assets'));
await writeFile(join(webRoot, 'index.html'), 'the page');
await writeFile(join(webRoot, 'assets/app-1a2b.js'), 'the script');

const server = await startRealServer({ webRoot, logLevel: 'silent' });
afterAll(server.stop);
afterAll(() => rm(webRoot, { recursive: true }));

const get = path => fetch(server.url + path);

/** All that the server says to these bytes before it hangs up. */
function sendRaw(text) {
  const socket = connect(new URL(server.url).port, '127.0.0.1');
  let reply = '';
  socket.on('data', data => (reply += data)).on('error', () => {});
  socket.write(text);
  return new Promise(resolve => socket.on('close', () => resolve(reply)));
}

describe('the OpenAPI description', async () => {
  const description = await (await get('/api/openapi.json')).json();

  test('is valid', async () => {
    expect(await new Validator().validate(description)).toEqual({
      valid: true,
    });
  });

  test('has every route, with every field of its input', () => {
    for (const name of routeNames) {
      const { method, path, input } = api[name];
      const {
        operationId,
        parameters = [],
        requestBody,
      } = description.paths[path.replace(/:(\w+)/g, '{$1}')][
        method.toLowerCase()
      ];
      const body = requestBody?.content['application/json']?.schema.properties;
      const fields = parameters.flatMap(each =>
        each.in === 'header' ? [] : each.name,
      );
      expect(operationId).toBe(name);
      expect([...fields, ...Object.keys(body ?? {})].sort(), name).toEqual(
        Object.keys(input.shape).sort(),
      );
    }
  });
});

test.for([
  ['/', 'the page', 'no-cache'],
  ['/items/123?tab=history', 'the page', 'no-cache'],
  ['/assets/app-1a2b.js', 'the script', 'public, max-age=31536000, immutable'],
])('%s is served from the web app', async ([path, text, caching]) => {
  const response = await get(path);
  expect([response.status, await response.text()]).toEqual([200, text]);
  expect(response.headers.get('cache-control')).toBe(caching);
});

test.for([
  ['/', "script-src 'self'"],
  ['/api/me', "default-src 'none'"],
])('%s tells the browser what it may do', async ([path, policy]) => {
  const { headers } = await get(path);
  expect(headers.get('content-security-policy')).toContain(policy);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

test.for([
  ['/api/nothing', 404],
  ['/api?x', 404],
  ['/api/auth/login', 404],
  ['/api/socket', 404],
  ['/assets/gone.js', 404],
  ['/%00', 404],
])('GET %s gets a problem document', async ([path, status]) => {
  const response = await get(path);
  expect(response.headers.get('content-type')).toMatch('problem+json');
  expect([response.status, (await response.json()).status]).toEqual([
    status,
    status,
  ]);
});

test('what is not HTTP, or has endless headers, gets a problem document', async () => {
  expect(await sendRaw('hello\r\n\r\n')).toMatch(
    /^HTTP\/1.1 400 .*"code":"malformed_request"/s,
  );
  expect(await sendRaw(`GET /api/items?q=${'x'.repeat(17_000)}`)).toMatch(
    /^HTTP\/1.1 413 .*"code":"too_large"/s,
  );
});

test('a request that stalls on a weak signal is cut off, not refused, so it is sent again', async () => {
  const http = server.app.server;
  const timeout = Object.assign(new Error('Request timeout'), {
    code: 'ERR_HTTP_REQUEST_TIMEOUT',
  });
  // As Node does once the request's minute is up.
  http.once('request', ({ socket }) =>
    http.emit('clientError', timeout, socket),
  );
  const head =
    'Host: yard\r\nContent-Type: application/json\r\nContent-Length: 9';
  expect(await sendRaw(`PUT /api/company HTTP/1.1\r\n${head}\r\n\r\n{`)).toBe(
    '',
  );
});

test('with its database gone the server stays up, and answers 503', async () => {
  const lost = await startRealServer({ logLevel: 'silent' });
  const { owner } = await lost.newCompany();
  await dropDatabase(/unbolt_test_\w+/.exec(lost.database.url)[0]);

  const answers = [
    await fetch(`${lost.url}/api/health`),
    await owner.attempt('listItems'),
    await owner.attempt('saveCompany', { name: 'South Yard' }),
  ];
  await lost.stop();
  expect(answers.map(answer => answer.status)).toEqual([503, 503, 503]);
});
