import { basename } from 'node:path';

import { createImport, takeTurn } from '@unbolt/data/imports/commands';
import type { WordedNote } from '@unbolt/data/imports/routes';
import {
  addTallies,
  type Choices,
  emptyTally,
  type Layout,
  type Tally,
} from '@unbolt/data/imports/schema';
import { newId } from '@unbolt/data/records/record';

import { systemClock } from '../../Clock';
import type { Database } from '../../database/connect';
import { CompanyData } from '../../records/CompanyData';
import { SetupError } from '../../SetupError';
import { WritePath } from '../../write/WritePath';
import { wordedNotes } from './notes';
import { processFile } from './processFile';
import { actorOf } from './progress';
import { type Run, runBatches } from './runBatches';
import { survey } from './survey';
import { wordNote } from './words';

export interface LocalResult {
  layout: Layout;
  tally: Tally;
  notes: WordedNote[];
}

type Tools = Pick<Run, 'database' | 'writePath' | 'actor'>;

async function preview(
  tools: Tools,
  path: string,
  choices: Choices,
): Promise<LocalResult> {
  const file = await survey(path, choices, tools.actor);
  await file.countRows();
  const { layout } = file;
  const result: LocalResult = { layout, tally: emptyTally(), notes: [] };
  await runBatches({
    ...tools,
    file,
    warehouseId: choices.warehouseId,
    async keep({ tally, notes }) {
      result.tally = addTallies(result.tally, tally);
      result.notes.push(
        ...notes.map(note => wordNote(note, layout.subject, 'en')),
      );
    },
  });
  return result;
}

/** It gets a record like any other, so it shows on screen, and a server fetches its photos. */
async function bringIn(
  tools: Tools,
  path: string,
  choices: Choices,
): Promise<LocalResult> {
  const { database, writePath, actor } = tools;
  const begun = await writePath.transact(actor, async work => {
    await takeTurn(work);
    return createImport(work, {
      id: newId(),
      fileName: basename(path),
      hasFile: false,
      choices,
      status: 'running',
      startedAt: work.now,
    });
  });
  await processFile(tools, begun, path);

  const data = new CompanyData(database.sql, actor.companyId);
  const record = await data.get('import', begun.id);
  const { status, layout, tally, failure } = record;
  if (failure || !layout || status === 'cancelled') {
    throw new SetupError(failure?.detail ?? 'The import was cancelled.');
  }
  const notes = [];
  for await (const page of wordedNotes(data, record, 'en')) notes.push(...page);
  return { layout, tally, notes };
}

/** Imports a file of this machine in the name of the company's first owner. */
export async function importLocalFile(
  database: Database,
  companyId: string,
  path: string,
  { isDryRun, ...choices }: Choices & { isDryRun?: boolean },
): Promise<LocalResult> {
  const data = new CompanyData(database.sql, companyId);
  const { userId } = await data
    .records('member')
    .where('role', '=', 'owner')
    .where('removedAt', 'is', null)
    .orderBy('createdAt')
    .executeTakeFirstOrThrow();
  const writePath = new WritePath(database, systemClock);
  const tools = { database, writePath, actor: await actorOf(data, userId) };
  const result = await (isDryRun ? preview : bringIn)(tools, path, choices);
  result.notes.sort((a, b) => a.row - b.row);
  return result;
}
