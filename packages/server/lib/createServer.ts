import fastifyCookie from '@fastify/cookie';
import fastifyWebsocket from '@fastify/websocket';
import Fastify, { type FastifyInstance, type LogLevel } from 'fastify';

import { refuse } from '@unbolt/data/Problem';
import { SOCKET_PATH } from '@unbolt/data/sync/schema';

import type { Clock } from './Clock';
import type { Database } from './database/connect';
import { Notifications } from './database/Notifications';
import { Gatekeeper } from './features/auth/Gatekeeper';
import { Sessions } from './features/auth/Sessions';
import { TokenSigner } from './features/auth/TokenSigner';
import { SocketHub } from './features/sync/SocketHub';
import { endpoints } from './handlers';
import { housekeeping } from './housekeeping/job';
import { sparingUploads } from './housekeeping/strayFiles';
import { registerApiRoutes } from './http/apiRoutes';
import { drainOnClose } from './http/drain';
import { serveHealth } from './http/health';
import { answerUnparsed, sendProblem } from './http/problems';
import { setSafeHeaders } from './http/safeHeaders';
import { cutSlowBodies, UPLOAD_MS } from './http/slowBodies';
import { serveWebApp } from './http/webApp';
import { jobs } from './jobs';
import { JobRunner } from './jobs/JobRunner';
import { logging, logRequests } from './logging';
import { MediaGrants } from './media/MediaGrants';
import type { MediaStore } from './media/MediaStore';
import { type Lookup, Outbound } from './Outbound';
import type { Services } from './Services';
import { WritePath } from './write/WritePath';

export interface ServerOptions {
  /** Migrated already. Whoever opened it closes it. */
  database: Database;
  clock: Clock;
  media: MediaStore;
  secretKey: string;
  publicUrl?: string;
  trustedProxies?: string[];
  /** Private addresses and ranges that users' mailboxes, providers and photo links may reach. */
  privateNetworks?: string[];
  /** Finds the addresses of their hosts. The system's resolver by default. */
  lookUp?: Lookup;
  /** The folder of the built web app. */
  webRoot?: string;
  /** The built script that runs an import in a thread of its own, away from requests. */
  importThread?: URL;
  logLevel?: LogLevel;
}

const MAX_BODY_BYTES = 1024 * 1024;

export async function createServer({
  database,
  clock,
  media,
  ...options
}: ServerOptions): Promise<FastifyInstance> {
  const isHttps = options.publicUrl?.startsWith('https:') ?? false;
  const app = Fastify({
    ...logging(options.logLevel ?? 'warn'),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: UPLOAD_MS,
    trustProxy: options.trustedProxies,
    frameworkErrors: sendProblem,
    clientErrorHandler: answerUnparsed,
  });
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(sendProblem);
  logRequests(app);
  drainOnClose(app);
  cutSlowBodies(app);

  setSafeHeaders(app, isHttps);
  await app.register(fastifyCookie, { hook: false });
  await app.register(fastifyWebsocket, {
    options: { maxPayload: 4096, autoPong: false },
  });
  await serveWebApp(app, options.webRoot);

  const notifications = new Notifications(database.url);
  const signer = new TokenSigner(options.secretKey);
  const gatekeeper = new Gatekeeper(database.sql, signer, clock, notifications);
  const hub = new SocketHub(database.sql, gatekeeper, notifications, error =>
    app.log.error({ err: error }, 'live changes failed'),
  );
  const services: Services = {
    database,
    notifications,
    clock,
    media: sparingUploads(media, database.sql),
    gatekeeper,
    secretKey: options.secretKey,
    sessions: new Sessions(database.sql, signer, clock),
    grants: new MediaGrants(options.secretKey, clock, gatekeeper),
    outbound: new Outbound(options.privateNetworks, options.lookUp),
    writePath: new WritePath(database, clock),
    publicUrl: () =>
      options.publicUrl?.replace(/\/+$/, '') ?? app.listeningOrigin,
    importThread: options.importThread,
    log: app.log,
  };
  const jobRunner = new JobRunner(services, { ...jobs, housekeeping });
  app.addHook('onReady', async () => {
    await notifications.start();
    jobRunner.start();
  });
  // Jobs are handed back while the last requests finish.
  app.addHook('preClose', async () => void jobRunner.stop());
  app.addHook('onClose', async () => {
    hub.stop();
    await Promise.all([notifications.stop(), jobRunner.stop()]);
    await services.outbound.close();
  });

  serveHealth(app, services);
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
  for (const serve of endpoints) serve(app, services);
  registerApiRoutes(app, services);
  return app;
}
