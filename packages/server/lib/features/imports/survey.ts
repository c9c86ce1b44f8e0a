import {
  findColumns,
  headerScore,
  requireUsable,
} from '@unbolt/data/imports/layout';
import type { Choices, Layout } from '@unbolt/data/imports/schema';
import { subjectRights } from '@unbolt/data/imports/state';
import { MAX_IMPORT_ROWS } from '@unbolt/data/imports/table';
import { refuse } from '@unbolt/data/Problem';
import type { Actor } from '@unbolt/data/records/Work';
import { requireRight } from '@unbolt/data/requireRight';
import { openTable } from '@unbolt/integration-spreadsheets/openTable';

/** Tells how a file is laid out, from its first rows and the user's choices. */
export async function survey(path: string, choices: Choices, actor: Actor) {
  const { head, rows, ...format } = await openTable(path, {
    ...choices,
    score: some => headerScore(some, choices, actor.currency),
  });
  const layout: Layout = {
    ...format,
    ...findColumns(head, choices, actor.currency),
  };

  async function* dataRows() {
    for await (const some of rows(layout.headerRow)) {
      yield some.filter(({ number }) => number > layout.headerRow);
    }
  }

  /** Reads to the end, so that a file is refused as a whole before any of it is imported. */
  async function countRows(): Promise<number> {
    requireRight(actor, subjectRights[layout.subject]);
    requireUsable(layout);
    let count = 0;
    for await (const some of dataRows()) {
      count += some.length;
      if (count > MAX_IMPORT_ROWS)
        refuse('import_too_many_rows', { limit: MAX_IMPORT_ROWS });
    }
    return count > 0 ? count : refuse('import_empty');
  }

  return { layout, dataRows, countRows };
}

export type Survey = Awaited<ReturnType<typeof survey>>;
