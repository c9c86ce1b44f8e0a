import { sql } from 'kysely';

import { DAY_MS } from '@unbolt/data/days';

import { mayRemoveFiles } from '../database/locks';
import { plannedEachTime, type Sql } from '../database/statements';
import { holdFailure, type MediaStore } from '../media/MediaStore';
import type { Services } from '../Services';
import { fileIdOf, mentionedAnywhere, namedFiles } from './namedFiles';

const GRACE_MS = 30 * DAY_MS;

type Tools = Pick<Services, 'database' | 'media' | 'clock'>;

/**
 * An upload under a used key counts on the file that is there, and its record
 * comes later. So it first takes the file's mark off. If the file is being
 * removed just then, that waits for the mark's lock, and the file is stored anew.
 */
export const sparingUploads = (
  store: MediaStore,
  database: Sql,
): MediaStore => ({
  async add(key, content) {
    holdFailure(content);
    await database.deleteFrom('strayFiles').where('key', '=', key).execute();
    return store.add(key, content);
  },
  sizeOf: key => store.sizeOf(key),
  read: (key, range) => store.read(key, range),
  remove: key => store.remove(key),
  list: folder => store.list(folder),
  dropUnfinished: (folder, before) => store.dropUnfinished(folder, before),
  check: () => store.check(),
});

/** Leaves a mark on exactly the files that no record names. A mark keeps its first date. */
async function markStrays(
  { database, media, clock }: Tools,
  companyId: string,
  stopping: AbortSignal,
) {
  let named: Set<string> | undefined;
  const keys: string[] = [];
  for await (const key of media.list(companyId)) {
    stopping.throwIfAborted();
    named ??= await namedFiles(database.sql, companyId);
    const id = fileIdOf(key);
    if (id && !named.has(id)) keys.push(key);
  }
  await sql`${plannedEachTime}
    with found as (
      delete from "strayFiles" where "companyId" = ${companyId} and key <> all(${keys})
    )
    insert into "strayFiles"
    select unnest(${keys}::text[]), ${companyId}, ${clock.now().toISOString()}
    on conflict do nothing`.execute(database.sql);
}

/** Removes the files that no record has named for the whole grace period. Gives their number. */
export async function sweepStrayFiles(
  tools: Tools,
  companyId: string,
  stopping: AbortSignal,
): Promise<number> {
  const { database, media, clock } = tools;
  await markStrays(tools, companyId, stopping);
  const longAgo = new Date(clock.now().getTime() - GRACE_MS).toISOString();
  const due = await database.sql
    .selectFrom('strayFiles')
    .select('key')
    .where('companyId', '=', companyId)
    .where('since', '<', longAgo)
    .execute();
  if (due.length === 0) return 0;

  const ids = due.flatMap(({ key }) => fileIdOf(key) ?? []);
  const mentioned = await mentionedAnywhere(
    database.sql,
    companyId,
    ids,
    stopping,
  );
  let removed = 0;
  for (const { key } of due) {
    stopping.throwIfAborted();
    const id = fileIdOf(key);
    await database.transaction(async transaction => {
      if (!(await mayRemoveFiles(transaction))) return;
      const mark = await transaction.sql
        .deleteFrom('strayFiles')
        .where('key', '=', key)
        .where('since', '<', longAgo)
        .returning('key')
        .executeTakeFirst();
      if (!mark || !id || mentioned.has(id)) return;
      await media.remove(key);
      removed++;
    });
  }
  return removed;
}
