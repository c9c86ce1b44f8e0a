import type { Server } from 'node:http';
import type { Socket } from 'node:net';

import type { FastifyInstance } from 'fastify';

export const DRAIN_MS = 20_000;
const FAREWELL_MS = 1000;
const TICK_MS = 50;
const GOING_AWAY = 1001;

/** On closing, requests under way get time to finish, and nothing else holds the server open. */
export function drainOnClose(app: FastifyInstance): void {
  let timer: NodeJS.Timeout | undefined;
  // For `localhost` Fastify has a server on each of its addresses, and waits only for the first.
  const servers = new Set([app.server]);
  app.addHook('onRequest', ({ socket }, _reply, done) => {
    servers.add((socket as Socket & { server?: Server }).server ?? app.server);
    done();
  });

  app.addHook('preClose', async () => {
    const { clients } = app.websocketServer;
    const began = performance.now();
    for (const socket of clients) socket.close(GOING_AWAY);
    timer = setInterval(() => {
      const waitedMs = performance.now() - began;
      // A phone that has lost its signal never answers the farewell.
      if (waitedMs > FAREWELL_MS)
        for (const socket of clients) socket.terminate();
      for (const server of servers) {
        // A kept-alive connection would otherwise stay after its last answer.
        server.closeIdleConnections();
        if (waitedMs > DRAIN_MS) server.closeAllConnections();
      }
    }, TICK_MS);
  });
  app.addHook('onClose', async () => {
    for (const server of servers) await new Promise(end => server.close(end));
    clearInterval(timer);
  });
}
