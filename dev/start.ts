import { fileURLToPath } from 'node:url';

import { createServer as createWebServer } from 'vite';

import { systemClock } from '@unbolt/server/Clock';
import { createServer } from '@unbolt/server/createServer';
import { connectDatabase } from '@unbolt/server/database/connect';
import { migrate } from '@unbolt/server/database/migrate';
import { FolderStore } from '@unbolt/server/media/FolderStore';
import { loadSecretKey } from '@unbolt/server/settings';
import { exitOnSetupError } from '@unbolt/server/SetupError';

import { ensureDatabase } from './databases';
import { loadDemoYardOnce } from './demo/loadDemoYard';
import { testLogins } from './logins';
import { providerConsole } from './provider/console';
import { shopPages } from './shopPages';

const pathTo = (path: string) =>
  fileURLToPath(new URL(path, import.meta.url).href);

async function start() {
  const {
    DEV_DATABASE = 'unbolt_dev',
    HOST,
    PORT = '5173',
    PUBLIC_URL,
  } = process.env;
  const database = await connectDatabase(await ensureDatabase(DEV_DATABASE));
  await migrate(database);
  const media = new FolderStore(pathTo('../.dev'));
  const secretKey = await loadSecretKey({ MEDIA_DIR: pathTo('../.dev') });
  await loadDemoYardOnce(database, media, secretKey);

  const server = await createServer({
    database,
    clock: systemClock,
    media,
    publicUrl: PUBLIC_URL ?? `http://localhost:${PORT}`,
    secretKey,
    privateNetworks: ['127.0.0.1'],
  });
  const apiUrl = await server.listen({ host: '127.0.0.1', port: 0 });

  const web = await createWebServer({
    configFile: pathTo('../App/web/vite.config.mts'),
    // A root of its own, so that a reload lands on the dev entry again.
    root: pathTo('web'),
    plugins: [await providerConsole(database, secretKey, apiUrl), shopPages],
    server: {
      host: HOST,
      port: Number(PORT),
      proxy: { '/api': { target: apiUrl, ws: true } },
    },
  });
  await web.listen();

  console.log(`\nUnbolt is running at ${web.resolvedUrls?.local[0]}\n`);
  for (const { role, login, password } of testLogins) {
    console.log(`  ${role.padEnd(10)} ${login.padEnd(22)} ${password}`);
  }
}

await start().catch(exitOnSetupError);
