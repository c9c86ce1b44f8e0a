import { once } from 'node:events';

import { vi } from 'vitest';
import WebSocket from 'ws';

import { SOCKET_PATH } from '@unbolt/data/sync/schema';

import { send } from './apiClient';

/** Long enough for a busy machine. It is only ever reached by a failing test. */
export const eventually = check =>
  vi.waitFor(check, { timeout: 30_000, interval: 20 });

/** A real socket that has sent this text, and keeps each frame that it is sent. */
export async function openSocket(serverUrl, hello) {
  const socket = new WebSocket(serverUrl + SOCKET_PATH);
  const frames = [];
  socket.on('message', frame => frames.push(JSON.parse(frame)));
  const closed = new Promise(resolve =>
    socket.on('close', (code, reason) => resolve([code, String(reason)])),
  );
  await once(socket, 'open');
  socket.send(hello);

  return {
    socket,
    frames,
    /** Settles with the close code and reason. */
    closed,
    changes: () => frames.flatMap(frame => frame.data ?? []),
    reach: cursor =>
      eventually(() => {
        if (Number(frames.at(-1)?.cursor) >= Number(cursor)) return;
        throw new Error(`The socket has not reached ${cursor}.`);
      }),
  };
}

/** A member's socket. Its `changes` are those committed from now on. */
export async function listenAs(serverUrl, client) {
  const { token, companyId } = client;
  const socket = await openSocket(
    serverUrl,
    JSON.stringify({ token, companyId }),
  );
  await socket.reach(0);
  // It starts where the company's other sockets are, which may be before the last write.
  const missed = await send(
    serverUrl,
    'listChanges',
    { cursor: socket.frames[0].cursor },
    {
      authorization: `Bearer ${token}`,
      ...(companyId && { 'x-company-id': companyId }),
    },
  );
  await socket.reach(missed.body.nextCursor);
  const earlier = socket.changes().length;
  return {
    ...socket,
    changes: () => socket.changes().slice(earlier),
    /** Waits for all that has been committed so far. */
    catchUp: async () => socket.reach((await client.changesAfter()).cursor),
  };
}
