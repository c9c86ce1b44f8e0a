import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

import { sql, type SqlBool } from 'kysely';

import { DAY_MS } from '@unbolt/data/days';
import type { Import } from '@unbolt/data/imports/schema';
import { hasAllRows } from '@unbolt/data/imports/state';
import { Problem } from '@unbolt/data/Problem';

import { isUnavailable } from '../../database/errors';
import { mayRemoveFiles } from '../../database/locks';
import type { Job } from '../../jobs/Job';
import { CompanyData } from '../../records/CompanyData';
import type { Services } from '../../Services';
import { fetchPhotos } from './fetchPhotos';
import { failure, ignoreOvertaken, importFileKey, Overtaken } from './progress';

const FILE_KEPT_MS = 7 * DAY_MS;
/** An admin command that has committed nothing for this long has been killed. */
const SILENCE_MS = 5 * 60_000;

export interface ThreadTask {
  databaseUrl: string;
  record: Import;
  path: string;
}

/** V8 collects sooner in a small heap, and a file that overfills it ends only the thread. */
const resourceLimits = {
  maxOldGenerationSizeMb: 700,
  // Room for the batches under way, which would otherwise be copied at each collection.
  maxYoungGenerationSizeMb: 64,
};

async function inThread(
  script: URL,
  workerData: ThreadTask,
  stopping: AbortSignal,
) {
  const thread = new Worker(script, { workerData, resourceLimits });
  try {
    await once(thread, 'exit', { signal: stopping });
  } finally {
    await thread.terminate();
  }
}

/** The file is read several times and out of order, so it is first copied to this machine. */
async function processStored(
  services: Services,
  record: Import,
  stopping: AbortSignal,
) {
  const { media, database, importThread } = services;
  // Named by the import, so that going on after a crash clears what the crash left.
  const path = join(tmpdir(), `unbolt-import-${record.id}`);
  await rm(path, { force: true });
  try {
    await writeFile(path, await media.read(importFileKey(record)), {
      flag: 'wx',
      mode: 0o600,
    });
    if (importThread) {
      await inThread(
        importThread,
        { databaseUrl: database.url, record, path },
        stopping,
      );
    } else {
      const { processFile } = await import('./processFile');
      await processFile(services, record, path, stopping);
    }
  } finally {
    await rm(path, { force: true });
  }
}

/** During a backup the file stays, and the import is found due again. */
async function dropFile({ media, writePath }: Services, record: Import) {
  await writePath.transactFor(record.companyId, async (work, transaction) => {
    if (!(await mayRemoveFiles(transaction))) return;
    await media.remove(importFileKey(record));
    const current = await work.load('import', record.id);
    work.update('import', current, { hasFile: false }, 'derived');
  });
}

async function takeStep(
  services: Services,
  record: Import,
  stopping: AbortSignal,
) {
  const { status, hasFile, companyId } = record;
  const idleMs = services.clock.now().getTime() - Date.parse(record.updatedAt);
  if (status === 'checking' || status === 'running') {
    if (hasFile) await processStored(services, record, stopping);
    else if (idleMs > SILENCE_MS) {
      await services.writePath.transactFor(
        companyId,
        failure(record, new Problem('import_interrupted')),
      );
    }
    return;
  }
  if (hasFile && (hasAllRows(record) || idleMs > FILE_KEPT_MS))
    await dropFile(services, record);
  if (status === 'fetching') await fetchPhotos(services, record, stopping);
}

export const importJob: Job = {
  atOnce: 3,

  async run(services, { companyId, id }, stopping) {
    const record = await new CompanyData(services.database.sql, companyId).get(
      'import',
      id,
    );
    try {
      await takeStep(services, record, stopping);
    } catch (err) {
      if (stopping.aborted || err instanceof Overtaken) return;
      if (isUnavailable(err)) throw err;
      // Shown to the user, who can go on, rather than tried again unseen for days.
      services.log.error({ err }, 'an import failed');
      await services.writePath
        .transactFor(companyId, failure(record, new Problem('server_fault')))
        .catch(ignoreOvertaken);
    }
  },

  findDue({ database, clock }) {
    const expired = new Date(
      clock.now().getTime() - FILE_KEPT_MS,
    ).toISOString();
    return database.sql
      .selectFrom('imports')
      .select(['companyId', 'id'])
      .where(sql<SqlBool>`("hasFile" or status in ('running', 'fetching'))`)
      .where(
        sql<SqlBool>`(status in ('checking', 'running', 'fetching', 'done') or "updatedAt" < ${expired})`,
      )
      .execute();
  },
};
