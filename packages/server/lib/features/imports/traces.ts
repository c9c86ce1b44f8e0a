import { hash } from 'node:crypto';

import type { Trace } from '@unbolt/data/imports/Importer';

import { namesOf } from '../../database/Catalog';
import { RowStatement } from '../../database/RowStatement';
import type { Transaction } from '../../database/transaction';
import { CompanyData, isAnyOf } from '../../records/CompanyData';
import type { ImportedRow } from './rows';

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
  const changed: Omit<ImportedRow, 'importId'>[] = [];
  for (const { line, recordId, cardIds, links } of traces) {
    const digest = hash('sha1', JSON.stringify(line.values), 'base64');
    const { digest: before, fetched = [] } = earlier.get(recordId) ?? {};
    const waiting = links.filter(link => !fetched.includes(link));
    if (digest === before) applied.add(recordId);
    if (digest === before && waiting.length === 0) continue;
    changed.push({
      recordId,
      companyId,
      rowNumber: line.row.number,
      digest,
      cardIds,
      fetched,
      waiting,
      failures: [],
      triedInRound: 0,
    });
  }
  return { applied, changed };
}

/** Links that an earlier import has not fetched pass to this one. */
export function keepTraces(
  transaction: Transaction,
  importId: string,
  rows: Omit<ImportedRow, 'importId'>[],
): void {
  if (rows.length === 0) return;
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
  const values = rows.map(row =>
    upsert.columns.map(({ name }) =>
      name === 'importId' ? importId : row[name as keyof typeof row],
    ),
  );
  transaction.send(upsert.of(values));
}
