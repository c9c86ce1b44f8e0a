import { fileURLToPath } from 'node:url';

import { oneTimeLink } from '@unbolt/data/auth/links';

import { systemClock } from '../lib/Clock';
import { createServer } from '../lib/createServer';
import { connectDatabase } from '../lib/database/connect';
import { migrate } from '../lib/database/migrate';
import { setupSecret } from '../lib/features/setup/claim';
import { FolderStore } from '../lib/media/FolderStore';
import { loadSecretKey, readSettings } from '../lib/settings';
import { exitOnSetupError, SetupError } from '../lib/SetupError';

async function serve() {
  const settings = readSettings(process.env);
  const database = await connectDatabase(settings.DATABASE_URL);
  await migrate(database);
  const secretKey = await loadSecretKey(settings);
  const secret = await setupSecret(database.sql, secretKey);
  const server = await createServer({
    database,
    clock: systemClock,
    media: new FolderStore(settings.MEDIA_DIR),
    secretKey,
    publicUrl: settings.PUBLIC_URL,
    trustedProxies: settings.TRUSTED_PROXIES,
    privateNetworks: settings.PRIVATE_NETWORKS,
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
  const url = settings.PUBLIC_URL ?? address;
  console.log(`Unbolt is running at ${url}`);
  if (secret) {
    const link = oneTimeLink(url, 'setup', secret);
    console.log(`Open this link to set it up. It works once:\n${link}`);
  }

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close().then(database.close));
  }
}

await serve().catch(exitOnSetupError);
