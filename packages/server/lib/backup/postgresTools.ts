import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { sql } from 'kysely';
import pg from 'pg';

import type { Database } from '../database/connect';
import { SetupError } from '../SetupError';

type Tool = 'pg_dump' | 'pg_restore' | 'psql';

const majorOf = (version = '') => Number(/\d+/.exec(version)?.[0] ?? 0);

export async function requireTools(database: Database, ...tools: Tool[]) {
  const { rows } = await sql<{
    server_version: string;
  }>`show server_version`.execute(database.sql);
  const needed = majorOf(rows[0]?.server_version);
  for (const tool of tools) {
    const found = await promisify(execFile)(tool, ['--version']).then(
      ({ stdout }) => majorOf(stdout),
      () => 0,
    );
    if (found >= needed) continue;
    throw new SetupError(
      `${found ? `${tool} ${found} is older than the database` : `${tool} is missing`}: put the client programs of PostgreSQL ${needed} on PATH.`,
    );
  }
}

/** The address goes by environment, because every user of the machine can read a command line. */
function environmentFor(url: string): NodeJS.ProcessEnv {
  const { host, port, user, password, database, ssl } = new pg.Client(url);
  const query = new URLSearchParams(url.split('?')[1]);
  const named = {
    PGHOST: host,
    PGPORT: String(port),
    PGUSER: user,
    PGPASSWORD: password,
    PGDATABASE: database,
    PGSSLMODE:
      query.get('sslmode')?.replace('no-verify', 'require') ??
      (ssl ? 'require' : ''),
    PGSSLROOTCERT: query.get('sslrootcert'),
    PGSSLCERT: query.get('sslcert'),
    PGSSLKEY: query.get('sslkey'),
  };
  const environment = { ...process.env };
  for (const [name, value] of Object.entries(named)) {
    if (value) environment[name] = value;
  }
  return environment;
}

/** `ended` throws the tool's own complaint, if it fails. */
export function startTool({ url }: Database, tool: Tool, options: string[]) {
  const child = spawn(tool, ['--no-password', ...options], {
    env: environmentFor(url),
  });
  const ended = Promise.all([text(child.stderr), once(child, 'exit')]).then(
    ([said, [code]]) => {
      if (code !== 0) throw new SetupError(`${tool} failed. ${said.trim()}`);
    },
  );
  // It may fail before its caller has come to wait for it.
  ended.catch(() => {});
  return { input: child.stdin, output: child.stdout, ended };
}
