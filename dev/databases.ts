import { userInfo } from 'node:os';

import { sql } from 'kysely';

import {
  connectDatabase,
  type Database,
} from '@unbolt/server/database/connect';
import { readSettings } from '@unbolt/server/settings';

/** Installers differ in whom they let in: `postgres`, or the user who ran them. */
async function connectToServer(): Promise<Database> {
  if (!process.env.DATABASE_URL) {
    const as = (user: string) =>
      connectDatabase(`postgres://${user}@localhost:5432/postgres`);
    return as('postgres').catch(() => as(userInfo().username));
  }
  const url = readSettings(process.env).DATABASE_URL;
  // The address may name a database that has not been made yet.
  return connectDatabase(url).catch(() =>
    connectDatabase(withDatabase(url, 'postgres')),
  );
}

const withDatabase = (url: string, name: string) =>
  url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

export async function onServer<Result>(
  run: (server: Database) => Promise<Result>,
) {
  const server = await connectToServer();
  return run(server).finally(server.close);
}

/** The address of a database on the server at DATABASE_URL, made if it is missing. */
export const ensureDatabase = (name: string) =>
  onServer(async server => {
    const { rows } =
      await sql`select from pg_database where datname = ${name}`.execute(
        server.sql,
      );
    if (rows.length === 0) {
      await sql`create database ${sql.id(name)} template template0 encoding 'UTF8'`.execute(
        server.sql,
      );
    }
    return withDatabase(server.url, name);
  });

export const dropDatabase = (name: string) =>
  onServer(server =>
    sql`drop database if exists ${sql.id(name)} with (force)`.execute(
      server.sql,
    ),
  );
