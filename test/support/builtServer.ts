import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { dropDatabase, ensureDatabase } from '../../dev/databases';

/** `npm start` on an empty database, as an operator runs it after `npm run build`. */
export async function startBuiltServer(settings) {
  const name = `unbolt_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await ensureDatabase(name);
  const mediaDir = await mkdtemp(join(tmpdir(), name));
  const npm = spawn('npm', ['start'], {
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      MEDIA_DIR: mediaDir,
      SECRET_KEY: randomUUID(),
      ...settings,
    },
    // A process group of its own, since npm's shell may not pass a signal on.
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(npm, 'close');
  const end = () => process.kill(-npm.pid);
  process.once('exit', end);
  npm.once('close', () => process.off('exit', end));

  async function cleanUp() {
    await closed;
    await dropDatabase(name);
    await rm(mediaDir, { recursive: true });
  }

  for await (const line of createInterface(npm.stdout)) {
    if (!/^http\S+\/setup#/.test(line)) continue;
    setImmediate(() => npm.stdout.resume());
    return {
      setupLink: line,
      url: new URL(line).origin,
      databaseUrl,
      stop() {
        if (npm.exitCode === null) end();
        return cleanUp();
      },
    };
  }
  await cleanUp();
  throw new Error('The server ended without a set-up link.');
}
