import axios from 'axios';

import type { Input, Reply, RouteName } from '@unbolt/data/api';
import { requestFor } from '@unbolt/data/request';

import type { Connection } from '@app/device/Connection';

import { type Failure, RequestError } from './Failure';

const TIMEOUT_MS = 10_000;
const FILE_TIMEOUT_MS = 120_000;

export interface Envelope {
  serverUrl: string;
  headers?: Record<string, string | undefined>;
  isFile?: boolean;
}

/** One request. A server that times out, or anything that answers in its place, is offline. */
export async function sendRequest<Name extends RouteName>(
  { httpAdapter }: Connection,
  name: Name,
  input: Input<Name>,
  { serverUrl, headers, isFile }: Envelope,
): Promise<Reply<Name>> {
  const { method, url, body } = requestFor(name, input);
  const { status, data } = await axios
    .request<unknown>({
      adapter: httpAdapter,
      baseURL: serverUrl,
      method,
      url,
      headers,
      data: body,
      responseType: isFile ? 'arraybuffer' : undefined,
      timeout: isFile ? FILE_TIMEOUT_MS : TIMEOUT_MS,
      validateStatus: null,
    })
    .catch(() => {
      throw new RequestError({ code: 'offline' });
    });

  const isOurs = typeof data === 'object' && data !== null;
  if (isOurs && status < 300) return data as Reply<Name>;
  if (isOurs && 'code' in data) throw new RequestError(data as Failure);
  throw new RequestError(
    isFile ? { code: 'file_failed', status } : { code: 'offline' },
  );
}
