import axios, { type AxiosAdapter, AxiosError } from 'axios';

import type { FakeServer } from './FakeServer';

/** Takes an axios client's requests to the fake server, or loses them while `isOffline()`. */
export function axiosAdapter(
  server: FakeServer,
  isOffline = () => false,
): AxiosAdapter {
  return async config => {
    const headers = Object.entries(config.headers.toJSON(true)).map(
      ([name, value]) => [name.toLowerCase(), value],
    );
    const request = {
      method: config.method ?? 'get',
      url: axios.getUri(config),
      headers: Object.fromEntries(headers),
      // An upload's body is a file.
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
    };
    if (isOffline()) {
      const code = AxiosError.ERR_NETWORK;
      throw new AxiosError('Network Error', code, config, request);
    }

    const { status, body } = await server.handle(request);
    const response = {
      status,
      statusText: '',
      headers: {},
      data: body,
      config,
      request,
    };
    if (config.validateStatus?.(status) ?? true) return response;
    throw new AxiosError(
      `Request failed with status code ${status}`,
      status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE,
      config,
      request,
      response,
    );
  };
}
