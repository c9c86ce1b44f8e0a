import { api, type RouteName, routeNames } from '@unbolt/data/api';
import { refuse } from '@unbolt/data/Problem';
import { pathFields } from '@unbolt/data/route';

export interface FakeRequest {
  method: string;
  /** With or without an origin. */
  url: string;
  /** Names are in lower case. */
  headers?: Record<string, string | undefined>;
  /** Parsed JSON. */
  body?: object;
}

// Fewest parameters first, so that /items/count is not taken for an item.
const patterns = routeNames
  .map(name => ({
    name,
    fields: pathFields(api[name]),
    path: new RegExp(`/api${api[name].path.replace(/:\w+/g, '([^/]+)')}$`),
  }))
  .sort((a, b) => a.fields.length - b.fields.length);

/** The reverse of `requestFor`: a request's route, and the input that it carries. */
export function routeOf({ method, url, body }: FakeRequest): {
  name: RouteName;
  input: object;
} {
  const [address = '', query] = url.split(/\?(.*)/);
  for (const { name, fields, path } of patterns) {
    const values = path.exec(address)?.slice(1).map(decodeURIComponent);
    if (!values || api[name].method !== method.toUpperCase()) continue;
    const sent =
      api[name].method === 'GET'
        ? Object.fromEntries(new URLSearchParams(query))
        : body;
    const inPath = fields.map((field, index) => [field, values[index]]);
    return { name, input: { ...sent, ...Object.fromEntries(inPath) } };
  }
  return refuse('not_found');
}
