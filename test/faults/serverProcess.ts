import { execFile, fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { startRealServer } from '../support/realServer';

/** As `startRealServer`, but the production bundle answers, in a process that can be killed. */
export async function startServerProcess() {
  const cwd = 'packages/server';
  const bundle = resolve(cwd, 'build', randomUUID());
  const [server] = await Promise.all([
    startRealServer(),
    promisify(execFile)(process.execPath, ['build.js', bundle], { cwd }),
  ]);
  await server.app.close();
  let child, exited;

  function start() {
    child = fork(`${bundle}/serve.js`, {
      execArgv: ['--expose-gc', '--import', './test/faults/memoryProbe.js'],
      env: {
        DATABASE_URL: server.database.url,
        HOST: '127.0.0.1',
        PORT: new URL(server.url).port,
        MEDIA_DIR: server.mediaDir,
        SECRET_KEY: server.secretKey,
      },
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    });
    exited = once(child, 'exit');
    return new Promise((ready, fail) => {
      createInterface(child.stdout).on('line', line => {
        if (line.startsWith('Unbolt is running')) ready();
        if (
          /"msg":"(server fault|the server crashed|an import failed)"/.test(
            line,
          )
        ) {
          running.faults.push(line);
          console.error(line);
        }
      });
      void exited.then(() => fail(new Error('The server did not start.')));
    });
  }

  function kill() {
    child.kill('SIGKILL');
    return exited;
  }

  const running = {
    ...server,
    /** The log's lines on errors that the server did not expect. */
    faults: [],
    started: start(),
    killAndRestart: () => (running.started = kill().then(start)),
    async memory() {
      child.send('measure');
      return (await once(child, 'message'))[0];
    },
    async stop() {
      await kill();
      await Promise.all([server.stop(), rm(bundle, { recursive: true })]);
    },
  };
  await running.started;
  return running;
}
