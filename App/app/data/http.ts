import axios from 'axios';

import type { Input, Reply, RouteName } from '@unbolt/data/api';
import { requestFor } from '@unbolt/data/request';

import type { Connection } from '@app/device/Connection';
import type { FileBody } from '@app/device/FileStorage';

import { type Failure, RequestError } from './Failure';

const TIMEOUT_MS = 10_000;
const FILE_TIMEOUT_MS = 120_000;
/** A slow upload may take as long as it needs, while it moves. */
export const STALL_MS = 45_000;

/** A file to send as the body. It has no time limit but its signal. */
export interface Transfer {
  bytes: ArrayBuffer | FileBody;
  signal: AbortSignal;
  onProgress(share: number): void;
}

export interface Envelope {
  serverUrl: string;
  headers?: Record<string, string | undefined>;
  isFile?: boolean;
  transfer?: Transfer;
}

/** One request. A server that times out, or anything that answers in its place, is offline. */
export async function sendRequest<Name extends RouteName>(
  { httpAdapter }: Connection,
  name: Name,
  input: Input<Name>,
  { serverUrl, headers, isFile, transfer }: Envelope,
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
      ...(transfer && {
        data: transfer.bytes,
        // axios would send a phone's file address as JSON.
        transformRequest: [],
        headers: { ...headers, 'Content-Type': 'application/octet-stream' },
        timeout: 0,
        signal: transfer.signal,
        onUploadProgress: ({ progress = 0 }) => transfer.onProgress(progress),
      }),
    })
    .catch(error => {
      throw new RequestError({
        code: axios.isCancel(error) ? 'upload_stopped' : 'offline',
      });
    });

  const isOurs = typeof data === 'object' && data !== null;
  if (isOurs && status < 300) return data as Reply<Name>;
  if (isOurs && 'code' in data) throw new RequestError(data as Failure);
  // A proxy in front of the server may have a smaller limit of its own.
  if (status === 413) throw new RequestError({ code: 'too_large', status });
  throw new RequestError(
    isFile ? { code: 'file_failed', status } : { code: 'offline' },
  );
}
