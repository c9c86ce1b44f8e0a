import { hash } from 'node:crypto';

import type { Trace } from '@unbolt/data/imports/Importer';

import { namesOf } from '../../database/Catalog';
import { RowStatement } from '../../database/RowStatement';
import type { Transaction } from '../../database/transaction';
import { CompanyData, isAnyOf } from '../../records/CompanyData';
import type { ImportedRow } from './rows';

interface Change extends Pick<ImportedRow, 'fetched' | 'waiting'> {
  trace: Trace;
}

const digestOf = ({ line }: Trace) =>
  hash('sha1', JSON.stringify(line.values), 'base64');

/** Compares rows with what earlier imports left of them. */
export async function compareTraces(
  { sql: database }: Transaction,
  companyId: string,
  traces: Trace[],
) {
  const ids = traces.flatMap(({ isNew, recordId }) => (isNew ? [] : recordId));
  const kept =
    ids.length === 0
      ? []
      : await new CompanyData(database, companyId)
          .from('importedRows')
          .select(['recordId', 'digest', 'fetched'])
          .where(isAnyOf('recordId', ids))
          .execute();
  const earlier = new Map(kept.map(row => [row.recordId, row]));

  const applied = new Set<string>();
  const changed: Change[] = [];
  for (const trace of traces) {
    const { digest, fetched = [] } = earlier.get(trace.recordId) ?? {};
    const waiting = trace.links.filter(link => !fetched.includes(link));
    const isSame = digest !== undefined && digest === digestOf(trace);
    if (isSame) applied.add(trace.recordId);
    if (!isSame || waiting.length > 0)
      changed.push({ trace, fetched, waiting });
  }
  return { applied, changed };
}

/** Links that an earlier import has not fetched pass to this one. */
export function keepTraces(
  transaction: Transaction,
  { companyId, importId }: Pick<ImportedRow, 'companyId' | 'importId'>,
  changes: Change[],
): void {
  if (changes.length === 0) return;
  const upsert = transaction.catalog.table('importedRows').statement(
    'upsert',
    ({ columns }) =>
      new RowStatement(
        columns,
        values => `
          insert into "importedRows" (${namesOf(columns)}) ${values}
          on conflict ("recordId") do update set
            "importId" = excluded."importId", "rowNumber" = excluded."rowNumber",
            digest = excluded.digest, "cardIds" = excluded."cardIds",
            waiting = excluded.waiting, failures = '[]', "triedInRound" = 0`,
      ),
  );
  const values = changes.map(({ trace, fetched, waiting }) => {
    const row: ImportedRow = {
      recordId: trace.recordId,
      companyId,
      importId,
      rowNumber: trace.line.row.number,
      digest: digestOf(trace),
      cardIds: trace.cardIds,
      fetched,
      waiting,
      failures: [],
      triedInRound: 0,
    };
    return upsert.columns.map(({ name }) => row[name as keyof ImportedRow]);
  });
  transaction.send(upsert.of(values));
}
