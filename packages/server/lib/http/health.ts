import { setTimeout } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import type { Services } from '../Services';

const PATIENCE_MS = 5000;

const passes = (check: Promise<unknown>) =>
  Promise.race([
    check.then(
      () => true,
      () => false,
    ),
    setTimeout(PATIENCE_MS, false, { ref: false }),
  ]);

export function serveHealth(app: FastifyInstance, services: Services): void {
  const askDatabase = () => sql`select`.execute(services.database.sql);

  app.get('/api/live', async () => ({ status: 'ok' }));

  app.get('/api/health', async () => {
    await askDatabase();
    return { status: 'ok' };
  });

  app.get('/api/ready', async (_, reply) => {
    const [database, media] = await Promise.all([
      passes(askDatabase()),
      passes(services.media.check()),
    ]);
    const changes = services.notifications.isListening;
    const isReady = database && media && changes;
    return reply.status(isReady ? 200 : 503).send({
      status: isReady ? 'ok' : 'unavailable',
      database,
      media,
      changes,
    });
  });
}
