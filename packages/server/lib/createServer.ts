import fastifyCookie from '@fastify/cookie';
import fastifyWebsocket from '@fastify/websocket';
import Fastify, { type FastifyInstance, type LogLevel } from 'fastify';
import helmet from 'helmet';
import { sql } from 'kysely';

import { refuse } from '@unbolt/data/Problem';
import { SOCKET_PATH } from '@unbolt/data/sync/schema';

import type { Clock } from './Clock';
import type { Database } from './database/connect';
import { Notifications } from './database/Notifications';
import { Gatekeeper } from './features/auth/Gatekeeper';
import { accountHandlers } from './features/auth/handlers';
import { Sessions } from './features/auth/Sessions';
import { TokenSigner } from './features/auth/TokenSigner';
import { servePhotos } from './features/photos/servePhotos';
import { SocketHub } from './features/sync/SocketHub';
import { registerApiRoutes } from './http/apiRoutes';
import { answerUnparsed, sendProblem } from './http/problems';
import { serveWebApp } from './http/webApp';
import { MediaGrants } from './media/MediaGrants';
import type { MediaStore } from './media/MediaStore';

export interface ServerOptions {
  /** Migrated already. Whoever opened it closes it. */
  database: Database;
  clock: Clock;
  media: MediaStore;
  secretKey: string;
  publicUrl?: string;
  trustedProxies?: string;
  /** The folder of the built web app. */
  webRoot?: string;
  logLevel?: LogLevel;
}

export const MAX_BODY_BYTES = 1024 * 1024;

export async function createServer({
  database,
  clock,
  media,
  ...options
}: ServerOptions): Promise<FastifyInstance> {
  const isHttps = options.publicUrl?.startsWith('https:') ?? false;
  const app = Fastify({
    logger: { level: options.logLevel ?? 'warn' },
    bodyLimit: MAX_BODY_BYTES,
    // Long enough for a photo over a weak signal.
    requestTimeout: 5 * 60_000,
    trustProxy: options.trustedProxies,
    frameworkErrors: sendProblem,
    clientErrorHandler: answerUnparsed,
  });
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(sendProblem);

  // Made once: Fastify's own plugin builds it again for each request.
  const setSafeHeaders = helmet({
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      directives: {
        'script-src': ["'self'", "'wasm-unsafe-eval'"],
        'style-src': ["'self'", "'unsafe-inline'"],
        'font-src': ["'self'", 'data:'],
        'img-src': ["'self'", 'data:', 'blob:'],
        'connect-src': ["'self'", 'blob:'],
        'frame-src': ["'self'", 'blob:'],
        'upgrade-insecure-requests': isHttps ? [] : null,
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setSafeHeaders(request.raw, reply.raw, () => done()),
  );
  await app.register(fastifyCookie, { hook: false });
  await app.register(fastifyWebsocket, { options: { maxPayload: 4096 } });
  await serveWebApp(app, options.webRoot);

  const notifications = new Notifications(database.url);
  const signer = new TokenSigner(options.secretKey);
  const sessions = new Sessions(database.sql, signer, clock);
  const gatekeeper = new Gatekeeper(database.sql, signer, clock, notifications);
  const hub = new SocketHub(database.sql, gatekeeper, notifications, error =>
    app.log.error({ err: error }, 'live changes failed'),
  );
  app.addHook('onReady', () => notifications.start());
  app.addHook('onClose', () => {
    hub.stop();
    return notifications.stop();
  });

  app.get('/api/health', async () => {
    await sql`select`.execute(database.sql);
    return { status: 'ok' };
  });
  app.get('/api/openapi.json', async () => {
    const { openApiDocument } = await import('./http/openApi');
    return openApiDocument;
  });
  app.route({
    method: 'GET',
    url: SOCKET_PATH,
    exposeHeadRoute: false,
    wsHandler: socket => hub.accept(socket),
    handler: () => refuse('not_found'),
  });
  const grants = new MediaGrants(options.secretKey, clock);
  servePhotos(app, media, grants);
  registerApiRoutes(app, {
    database,
    clock,
    gatekeeper,
    media,
    grants,
    accounts: accountHandlers(sessions, gatekeeper, isHttps),
  });
  return app;
}
