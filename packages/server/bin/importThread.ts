import { workerData } from 'node:worker_threads';

import { systemClock } from '../lib/Clock';
import { connectDatabase } from '../lib/database/connect';
import type { ThreadTask } from '../lib/features/imports/job';
import { processFile } from '../lib/features/imports/processFile';
import { WritePath } from '../lib/write/WritePath';

const { databaseUrl, record, path } = workerData as ThreadTask;
// The job tells by the cause that it should wait for the database, and not give up.
const database = await connectDatabase(databaseUrl).catch(
  ({ cause }: Error) => {
    throw cause;
  },
);
try {
  const writePath = new WritePath(database, systemClock);
  await processFile({ database, writePath }, record, path);
} finally {
  await database.close();
}
