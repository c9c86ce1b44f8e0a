import type { FastifyInstance } from 'fastify';

export const DRAIN_MS = 20_000;
const FAREWELL_MS = 1000;
const TICK_MS = 50;
const GOING_AWAY = 1001;

/** On closing, requests under way get time to finish, and nothing else holds the server open. */
export function drainOnClose(app: FastifyInstance): void {
  let timer: NodeJS.Timeout | undefined;

  app.addHook('preClose', async () => {
    const {
      server,
      websocketServer: { clients },
    } = app;
    const began = performance.now();
    for (const socket of clients) socket.close(GOING_AWAY);
    timer = setInterval(() => {
      const waitedMs = performance.now() - began;
      // A kept-alive connection would otherwise stay after its last answer.
      server.closeIdleConnections();
      // A phone that has lost its signal never answers the farewell.
      if (waitedMs > FAREWELL_MS)
        for (const socket of clients) socket.terminate();
      if (waitedMs > DRAIN_MS) server.closeAllConnections();
    }, TICK_MS);
  });
  app.addHook('onClose', async () => clearInterval(timer));
}
