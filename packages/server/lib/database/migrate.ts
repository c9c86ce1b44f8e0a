import { Logger, runMigrations } from 'graphile-worker';
import { DEFAULT_MIGRATION_TABLE, type Migration, Migrator, sql } from 'kysely';

import { SetupError } from '../SetupError';
import type { Database } from './connect';
import { withLock } from './locks';
import accounts from './migrations/001-accounts';
import writePath from './migrations/002-write-path';
import stock from './migrations/003-stock';
import sales from './migrations/004-sales';
import warehouse from './migrations/005-warehouse';
import members from './migrations/006-members';
import chats from './migrations/007-chats';
import attachments from './migrations/008-attachments';
import tasks from './migrations/009-tasks';
import time from './migrations/010-time';
import channels from './migrations/011-channels';
import calls from './migrations/012-calls';
import storefront from './migrations/013-storefront';
import invitations from './migrations/014-invitations';
import imports from './migrations/015-imports';
import notifications from './migrations/016-notifications';
import inbox from './migrations/017-inbox';
import feeds from './migrations/018-feeds';
import housekeeping from './migrations/019-housekeeping';
import speed from './migrations/020-speed';
import totals from './migrations/021-totals';
import noPhoto from './migrations/022-no-photo';

/** A released script never changes: add another. */
const scripts = {
  '001-accounts': accounts,
  '002-write-path': writePath,
  '003-stock': stock,
  '004-sales': sales,
  '005-warehouse': warehouse,
  '006-members': members,
  '007-chats': chats,
  '008-attachments': attachments,
  '009-tasks': tasks,
  '010-time': time,
  '011-channels': channels,
  '012-calls': calls,
  '013-storefront': storefront,
  '014-invitations': invitations,
  '015-imports': imports,
  '016-notifications': notifications,
  '017-inbox': inbox,
  '018-feeds': feeds,
  '019-housekeeping': housekeeping,
  '020-speed': speed,
  '021-totals': totals,
  '022-no-photo': noPhoto,
};

export const migrationNames = Object.keys(scripts);

const migrationOf = (script: string): Migration => ({
  async up(database) {
    await sql.raw(script).execute(database);
  },
});

function migratorOf(database: Database) {
  const migrations = Object.fromEntries(
    Object.entries(scripts).map(([name, script]) => [
      name,
      migrationOf(script),
    ]),
  );
  return new Migrator({
    db: database.sql,
    provider: { getMigrations: async () => migrations },
  });
}

export async function appliedMigrations(database: Database): Promise<string[]> {
  const tables = await database.sql.introspection.getTables({
    withInternalKyselyTables: true,
  });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
  // Not through the migrator, which would leave out a newer release's.
  const { rows } = await sql<{ name: string }>`
    select name from ${sql.id(DEFAULT_MIGRATION_TABLE)} order by name`.execute(
    database.sql,
  );
  return rows.map(row => row.name);
}

/** Processes that start together take turns. */
export const migrate = (database: Database, upTo?: keyof typeof scripts) =>
  withLock(database.sql, 'migration', () => runScripts(database, upTo));

async function runScripts(database: Database, upTo?: string): Promise<void> {
  const migrator = migratorOf(database);
  const { error } = await (upTo
    ? migrator.migrateTo(upTo)
    : migrator.migrateToLatest());
  database.forgetCatalog();
  if (error) {
    throw new SetupError(
      `Cannot bring the database up to date (${(error as Error).message}): set DATABASE_URL to a database that this user owns and that no newer Unbolt has used.`,
    );
  }
  // The job queue keeps its tables in a schema of its own.
  await runMigrations({
    connectionString: database.url,
    logger: new Logger(() => () => {}),
  });
}
