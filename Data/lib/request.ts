import { api, isUpload, type RouteName } from './api';

/** A field's length limit can cut an emoji in half, and a half cannot be encoded. */
const encode = (value: unknown) =>
  encodeURIComponent(String(value).replace(/[\ud800-\udfff]/gu, '\ufffd'));

/** Where a route's input goes in an HTTP request. */
export function requestFor(name: RouteName, input: object) {
  const { method, path } = api[name];
  const fields = new Map<string, unknown>(
    Object.entries(input).filter(([, value]) => value !== undefined),
  );
  const url = `/api${path}`.replace(/:(\w+)/g, (_, field: string) => {
    const value = encode(fields.get(field));
    fields.delete(field);
    return value;
  });
  if (method !== 'GET' && !isUpload(name))
    return { method, url, body: Object.fromEntries(fields) };
  const query = Array.from(
    fields,
    ([field, value]) => `${field}=${encode(value)}`,
  ).join('&');
  return { method, url: query ? `${url}?${query}` : url };
}
