import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { sql } from 'kysely';

import type { Database } from '../database/connect';
import { withLock } from '../database/locks';
import { migrate } from '../database/migrate';
import { openStore } from '../media/openStore';
import { keptSecretKey, KEY_FILE, type Settings } from '../settings';
import { SetupError } from '../SetupError';
import {
  digestOf,
  DUMP,
  fingerprintOf,
  type Manifest,
  MEDIA,
  readManifest,
  requireIntact,
  SECRET_KEY,
} from './contents';
import { inParallel } from './inParallel';
import { requireTools, startTool } from './postgresTools';

/**
 * Devices may hold changes that the backup lacks. Each feed is moved past every
 * cursor given out before, which the server then refuses, so they start afresh.
 * The new start comes from the time, as one backup may be restored twice.
 */
export const restartFeeds = `
  reset search_path;
  create temporary table moves on commit drop as
    select id, coalesce(start.value, 0) as was,
      greatest(head.value + 1, (extract(epoch from clock_timestamp()) * 100000)::bigint) as start
    from companies
    left join counters head on head."companyId" = id and head.name = 'changes'
    left join counters start on start."companyId" = id and start.name = 'changesStart';
  update changes set position = position - was + start from moves where moves.id = "companyId";
  update counters set value = value - was + start from moves
    where moves.id = "companyId" and name in ('changes', 'changesStart');
  insert into counters select id, unnest(array['changes', 'changesStart']), start from moves
    on conflict do nothing;`;

async function isEmpty(database: Database) {
  const { rows } = await sql`
    select from pg_tables where schemaname not in ('pg_catalog', 'information_schema') limit 1`.execute(
    database.sql,
  );
  return rows.length === 0;
}

/** One transaction, which is committed only after the dump has been read to its end. */
async function loadDump(database: Database, file: string) {
  const dump = startTool(database, 'pg_restore', [
    '--no-owner',
    '--no-privileges',
    '--no-comments',
    '--no-tablespaces',
    '--file=-',
    file,
  ]);
  const psql = startTool(database, 'psql', [
    '--no-psqlrc',
    '--quiet',
    '--set=ON_ERROR_STOP=1',
    '--set=VERBOSITY=terse',
  ]);
  psql.output.resume();
  await pipeline(async function* () {
    yield 'begin;\n';
    yield* dump.output;
    await dump.ended;
    yield `${restartFeeds}\nanalyze;\ncommit;\n`;
  }, psql.input).finally(() => psql.ended);
}

/** Whether the backup's key is to be kept in the media folder. Refuses a server that would have another. */
async function takesKey(
  settings: Settings,
  folder: string,
  manifest: Manifest,
) {
  const present =
    settings.SECRET_KEY ?? (await keptSecretKey(settings.MEDIA_DIR));
  const file =
    SECRET_KEY in manifest.files ? join(folder, SECRET_KEY) : undefined;
  const key = present ?? (file && (await readFile(file, 'utf8')));
  if (key && fingerprintOf(key) === manifest.keyFingerprint) return !present;
  throw new SetupError(
    `The backup was made with another secret key: set SECRET_KEY to ${file ? `the text of ${file}` : "the old server's"}. Or add --new-secret-key, which ends all sessions and links, and needs channels' passwords entered again.`,
  );
}

/** Whole or not at all, and only into an empty database. */
export async function restore(
  database: Database,
  settings: Settings,
  folder: string,
  { newSecretKey = false } = {},
) {
  await requireTools(database, 'pg_restore', 'psql');
  const manifest = await readManifest(folder);
  const paths = Object.keys(manifest.files).filter(path =>
    path.startsWith(MEDIA),
  );

  await withLock(database.sql, 'backup', async () => {
    if (!(await isEmpty(database))) {
      throw new SetupError(
        'The database is not empty: set DATABASE_URL to a new one, and start no server on it before the restore.',
      );
    }
    await requireIntact(folder, manifest);
    const withKey =
      !newSecretKey && (await takesKey(settings, folder, manifest));
    const media = await openStore(settings);

    const added: string[] = [];
    try {
      await inParallel(withKey ? [SECRET_KEY, ...paths] : paths, async path => {
        const key = path === SECRET_KEY ? KEY_FILE : path.slice(MEDIA.length);
        if (await media.add(key, createReadStream(join(folder, path)))) {
          added.push(key);
        } else if (
          (await digestOf(await media.read(key))) !== manifest.files[path]
        ) {
          throw new SetupError(
            `The store has another file at ${key}: remove it, or use an empty store.`,
          );
        }
      });
      await loadDump(database, resolve(folder, DUMP));
    } catch (error) {
      // If only the answer to COMMIT was lost, the rows are there and need their files.
      if (!(await isEmpty(database))) throw error;
      await inParallel(added, key => media.remove(key));
      throw new SetupError(`Nothing was restored. ${(error as Error).message}`);
    }
  });
  await migrate(database);
  return { files: paths.length, madeAt: manifest.madeAt };
}
