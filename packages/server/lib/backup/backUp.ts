import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { Database } from '../database/connect';
import { withLock } from '../database/locks';
import { appliedMigrations, migrationNames } from '../database/migrate';
import { fileIdOf, namedFiles } from '../housekeeping/namedFiles';
import { openStore } from '../media/openStore';
import { loadSecretKey, type Settings } from '../settings';
import { SetupError } from '../SetupError';
import {
  DUMP,
  fingerprintOf,
  FORMAT,
  MANIFEST,
  type Manifest,
  MEDIA,
  SECRET_KEY,
} from './contents';
import { inParallel } from './inParallel';
import { requireTools, startTool } from './postgresTools';

/** Writes a private file, and gives its digest. */
async function save(file: string, content: AsyncIterable<Buffer> | [string]) {
  const hash = createHash('sha256');
  await pipeline(
    async function* () {
      for await (const chunk of content) {
        hash.update(chunk);
        yield chunk;
      }
    },
    createWriteStream(file, { flags: 'wx', mode: 0o600, flush: true }),
  );
  return hash.digest('hex');
}

const makeFolder = (path: string) =>
  mkdir(path, { recursive: true, mode: 0o700 });

/** A file is stored before the row that names it, so files listed after the dump include all of the dump's. */
async function copyAll(database: Database, settings: Settings, folder: string) {
  const migrations = await appliedMigrations(database);
  if (migrations.length === 0) {
    throw new SetupError(
      "This database holds no Unbolt data: set DATABASE_URL to the server's.",
    );
  }
  const isCurrent = migrationNames.every(name => migrations.includes(name));
  const media = await openStore(settings);
  const madeAt = new Date().toISOString();
  // The job queue is left out: a server finds again what is due.
  const dump = startTool(database, 'pg_dump', [
    '--format=custom',
    '--exclude-schema=graphile_worker',
  ]);
  const files: Manifest['files'] = {
    [DUMP]: await save(join(folder, DUMP), dump.output),
  };
  await dump.ended;

  const result = { files: 0, lost: [] as string[] };
  for (const { id } of await database.sql
    .selectFrom('companies')
    .select('id')
    .execute()) {
    const awaited = isCurrent
      ? await namedFiles(database.sql, id)
      : new Set<string>();
    await inParallel(media.list(id), async key => {
      const file = join(folder, MEDIA, key);
      if (key.split(/[\\/]/).includes('..')) return;
      await makeFolder(dirname(file));
      files[MEDIA + key] = await save(file, await media.read(key));
      awaited.delete(fileIdOf(key) ?? '');
      result.files++;
    });
    for (const fileId of awaited)
      result.lost.push(`the file ${fileId} of the company ${id}`);
  }
  if (result.files === 0 && result.lost.length > 0) {
    throw new SetupError(
      "The store has none of the files that the database names: give this command the server's MEDIA_DIR or S3 settings.",
    );
  }

  const secretKey = await loadSecretKey(settings);
  if (!settings.SECRET_KEY)
    files[SECRET_KEY] = await save(join(folder, SECRET_KEY), [secretKey]);
  const manifest: Manifest = {
    format: FORMAT,
    madeAt,
    // Read again, in case an upgrade came just before the dump.
    migrations: await appliedMigrations(database),
    keyFingerprint: fingerprintOf(secretKey),
    files,
  };
  await save(join(folder, MANIFEST), [JSON.stringify(manifest, null, 1)]);
  return result;
}

/** Safe while servers run. Gives the number of files, and those that rows name but the store has lost. */
export async function backUp(
  database: Database,
  settings: Settings,
  folder: string,
) {
  await requireTools(database, 'pg_dump');
  return withLock(database.sql, 'backup', async () => {
    await makeFolder(folder);
    if ((await readdir(folder)).length > 0) {
      throw new SetupError(`${folder} is not empty: name a new folder.`);
    }
    try {
      return await copyAll(database, settings, folder);
    } catch (error) {
      for (const path of [MANIFEST, SECRET_KEY, DUMP, MEDIA]) {
        await rm(join(folder, path), { recursive: true, force: true });
      }
      throw error;
    }
  }).catch((error: Error) => {
    throw new SetupError(`No backup was made. ${error.message}`);
  });
}
