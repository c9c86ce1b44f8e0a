import { request as httpRequest } from 'undici';

import { api, isUpload } from '@unbolt/data/api';
import { newId } from '@unbolt/data/records/record';
import { requestFor } from '@unbolt/data/request';

/**
 * One request by route name. Gives `{ status, body, headers }`, whatever the
 * status. An upload's bytes are its input's `file`.
 */
export async function send(
  serverUrl,
  name,
  { file, ...input } = {},
  headers = {},
) {
  const { method, url, body } = requestFor(name, input);
  const response = await httpRequest(serverUrl + url, {
    method,
    body: isUpload(name) ? file : body && JSON.stringify(body),
    headers: {
      ...(body && {
        'content-type': isUpload(name) ? 'image/jpeg' : 'application/json',
      }),
      ...headers,
    },
  });
  const isJson = response.headers['content-type']?.includes('json');
  return {
    status: response.statusCode,
    headers: new Headers(response.headers),
    body: isJson
      ? await response.body.json()
      : Buffer.from(await response.body.arrayBuffer()),
  };
}

/** A signed-in member. It signs in again when a moved clock has expired its token. */
export async function signIn(serverUrl, { login, password }, companyId) {
  const newToken = async () =>
    (await send(serverUrl, 'signIn', { login, password })).body.token;

  const client = {
    login,
    password,
    companyId,
    token: await newToken(),

    async attempt(name, input, headers) {
      const request = () =>
        send(serverUrl, name, input, {
          authorization: `Bearer ${client.token}`,
          'x-company-id': companyId,
          'idempotency-key': newId(),
          ...headers,
        });
      const response = await request();
      if (response.status !== 401) return response;
      client.token = await newToken();
      return request();
    },

    /** Gives the reply, after checking it against the contract. Throws on a refusal. */
    async call(name, input, headers) {
      const { status, body } = await client.attempt(name, input, headers);
      if (status !== 200) throw new Error(`${name}: ${status} ${body.detail}`);
      api[name].reply.parse(body);
      return body;
    },

    /** A PUT under a new id. */
    create: (name, fields) => client.call(name, { id: newId(), ...fields }),

    /** Gives the problem document of a 422. Throws on any other answer. */
    async refusal(name, input, headers) {
      const { status, body } = await client.attempt(name, input, headers);
      if (status !== 422) throw new Error(`${name}: ${status}, not a refusal`);
      return body;
    },

    /** The rows of every page of a list. */
    async all(name, input) {
      const { data, nextCursor: cursor } = await client.call(name, input);
      return cursor
        ? [...data, ...(await client.all(name, { ...input, cursor }))]
        : data;
    },

    /** Follows the change feed to its end. */
    async changesAfter(cursor, input) {
      const page = await client.call('listChanges', { ...input, cursor });
      const rest = page.hasMore
        ? await client.changesAfter(page.nextCursor, input)
        : { changes: [], cursor: page.nextCursor };
      return { ...rest, changes: [...page.data, ...rest.changes] };
    },
  };
  return client;
}
