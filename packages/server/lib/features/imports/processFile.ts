import { sql } from 'kysely';

import { addTallies, type Import } from '@unbolt/data/imports/schema';
import { Problem } from '@unbolt/data/Problem';

import { CompanyData } from '../../records/CompanyData';
import type { Services } from '../../Services';
import {
  actorOf,
  advance,
  failure,
  ignoreOvertaken,
  Overtaken,
  stageOf,
} from './progress';
import { runBatches } from './runBatches';
import { survey } from './survey';

type Tools = Pick<Services, 'database' | 'writePath'>;

async function takeRows(
  tools: Tools,
  record: Import,
  path: string,
  stopping?: AbortSignal,
) {
  const { database, writePath } = tools;
  const { id: importId, companyId, choices, startedAt } = record;
  const data = new CompanyData(database.sql, companyId);
  const actor = await actorOf(data, record.userId);
  const set = (patch: Partial<Import>) =>
    writePath.transact(actor, work => advance(work, record, () => patch));

  const file = await survey(path, choices, actor);
  await set({ layout: file.layout });
  await set({ totalRows: record.totalRows ?? (await file.countRows()) });

  const stage = stageOf(record);
  await database.sql
    .deleteFrom('importBatches')
    .where(where => where.and({ companyId, importId }))
    .where('stage', 'not in', [0, stage])
    .execute();
  const done = await data
    .from('importBatches')
    .select('number')
    .where(where => where.and({ importId, stage }))
    .execute();

  await runBatches({
    database,
    writePath,
    actor,
    file,
    warehouseId: choices.warehouseId,
    importId: startedAt ? importId : undefined,
    doneBatches: new Set(done.map(({ number }) => number)),
    async keep({ tally, notes }, number, work, transaction) {
      if (stopping?.aborted) throw new Overtaken();
      if (number !== undefined) {
        const inOrder = JSON.stringify(notes.sort((a, b) => a.row - b.row));
        transaction.send(
          transaction.sql.insertInto('importBatches').values({
            companyId,
            importId,
            stage,
            number,
            notes: sql`${inOrder}`,
          }),
        );
      }
      await advance(work, record, current => ({
        tally: addTallies(current.tally, tally),
      }));
    },
  });

  await writePath.transact(actor, work => {
    if (startedAt) work.schedule('import', importId);
    return advance(work, record, ({ tally }) => ({
      status: !startedAt ? 'ready' : tally.photos > 0 ? 'fetching' : 'done',
    }));
  });
}

/** Checks or imports a file, as its record says. A refusal of the whole file goes into the record. */
export const processFile = (
  tools: Tools,
  record: Import,
  path: string,
  stopping?: AbortSignal,
) =>
  takeRows(tools, record, path, stopping)
    .catch((error: unknown) => {
      if (!(error instanceof Problem)) throw error;
      return tools.writePath.transactFor(
        record.companyId,
        failure(record, error),
      );
    })
    .catch(ignoreOvertaken);
