import { fileURLToPath } from 'node:url';

import { oneTimeLink } from '@unbolt/data/auth/links';

import { systemClock } from '../lib/Clock';
import { createServer } from '../lib/createServer';
import { connectDatabase } from '../lib/database/connect';
import { migrate } from '../lib/database/migrate';
import { setupSecret } from '../lib/features/setup/claim';
import { DRAIN_MS } from '../lib/http/drain';
import { keepMemoryLow } from '../lib/keepMemoryLow';
import { openStore } from '../lib/media/openStore';
import { loadSecretKey, readSettings } from '../lib/settings';
import { exitOnSetupError, SetupError } from '../lib/SetupError';

const STOP_MS = DRAIN_MS + 5000;

async function serve() {
  await keepMemoryLow();
  const settings = readSettings(process.env);
  const database = await connectDatabase(settings.DATABASE_URL);
  await migrate(database);
  const secretKey = await loadSecretKey(settings);
  const secret = await setupSecret(database.sql, secretKey);
  const server = await createServer({
    database,
    clock: systemClock,
    media: await openStore(settings),
    secretKey,
    publicUrl: settings.PUBLIC_URL,
    trustedProxies: settings.TRUSTED_PROXIES,
    privateNetworks: settings.PRIVATE_NETWORKS,
    logLevel: settings.LOG_LEVEL,
    importThread: new URL('importThread.js', import.meta.url),
    webRoot: fileURLToPath(new URL('../../../App/web/dist', import.meta.url)),
  });
  const address = await server
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch(({ message }: Error) => {
      throw new SetupError(
        `Cannot listen (${message}): set HOST and PORT to a free address.`,
      );
    });

  async function stop() {
    setTimeout(() => {
      server.log.error('stopping took too long');
      process.exit(1);
    }, STOP_MS).unref();
    await server.close();
    await database.close();
  }
  // Under npm a signal comes twice: to the process group, and passed on.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void (stopping ??= stop()));
  }
  // Node would print the error whole, with any row or password that it holds.
  process.on('uncaughtException', err => {
    server.log.fatal({ err }, 'the server crashed');
    process.exit(1);
  });
  // The job queue does not wait for its note that a job has ended, which fails with the database away.
  process.on('unhandledRejection', err => {
    server.log.error({ err }, 'background work failed');
  });

  const url = settings.PUBLIC_URL ?? address;
  console.log(`Unbolt is running at ${url}`);
  if (secret) {
    const link = oneTimeLink(url, 'setup', secret);
    console.log(`Open this link to set it up. It works once:\n${link}`);
  }
}

await serve().catch(exitOnSetupError);
