import type { Work } from '@unbolt/data/records/Work';

import { RowStatement } from '../database/RowStatement';
import type { Transaction } from '../database/transaction';
import { addJob } from '../jobs/addJob';

const journalStatement = new RowStatement(
  [
    { name: 'kind', type: 'text' },
    { name: 'id', type: 'uuid' },
    { name: 'version', type: 'integer' },
    { name: 'action', type: 'text' },
    { name: 'changes', type: 'jsonb' },
    { name: 'place', type: 'integer' },
  ],
  rows => `
    with entries as (${rows}), counter as (
      insert into counters values ($1::uuid, 'changes', $2::integer)
      on conflict ("companyId", name)
        do update set value = counters.value + excluded.value
      returning value - $2 as before
    ), announced as (
      insert into changes
      select $1, kind, id, (select before from counter) + place
      from entries where place is not null
      on conflict (id, kind) do update set position = excluded.position
    ), remembered as (
      insert into history
      select $1, kind, id, version, action, changes, $3, $4, $5
      from entries where action is not null
    )
    select pg_notify('changes', $1::text)`,
  5,
);

/**
 * Writes jobs, history and the change feed, and tells every server. It must be the
 * last statement before COMMIT: it locks the company's counter, and that lock
 * is what makes positions follow commit order.
 */
export function writeJournal(transaction: Transaction, work: Work): void {
  const { journal, now } = work;
  const { companyId, userId, deviceId } = work.actor;
  for (const { name, id } of work.jobs) {
    transaction.send(addJob(name, companyId, id).compile(transaction.sql));
  }
  if (journal.length === 0) return;
  // A record has one place in the feed, that of its last change.
  const latest = new Map(journal.map(entry => [entry.kind + entry.id, entry]));
  const rows = journal.map((entry, index) => {
    const { kind, id, version, action, changes } = entry;
    const place = latest.get(kind + id) === entry ? index + 1 : null;
    return [kind, id, version, action, changes, place];
  });
  transaction.send(
    journalStatement.of(rows, [companyId, rows.length, userId, deviceId, now]),
  );
}
