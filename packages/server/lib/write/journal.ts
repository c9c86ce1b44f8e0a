import { sql } from 'kysely';

import type { Work } from '@unbolt/data/records/Work';

import type { Transaction } from '../database/transaction';
import { addJob } from '../jobs/addJob';

/**
 * Writes jobs, history and the change feed, and tells every server. It must be the
 * last statement before COMMIT: it locks the company's counter, and that lock
 * is what makes positions follow commit order.
 */
export function writeJournal(transaction: Transaction, work: Work): void {
  const { journal, actor, now } = work;
  for (const { name, id } of work.jobs) {
    const job = addJob(name, actor.companyId, id);
    transaction.send({ compile: () => job.compile(transaction.sql) });
  }
  if (journal.length === 0) return;
  const statement = sql`
    with entries as (
      select * from rows from (
        json_to_recordset(${JSON.stringify(journal)})
          as (kind text, id uuid, version integer, action text, changes jsonb)
      ) with ordinality
    ), remembered as (
      insert into history
      select ${actor.companyId}, kind, id, version, action, changes,
        ${actor.userId}, ${actor.deviceId ?? null}, ${now}
      from entries where action is not null
    ), counter as (
      insert into counters values (${actor.companyId}, 'changes', ${journal.length})
      on conflict ("companyId", name)
        do update set value = counters.value + excluded.value
      returning "companyId", value - ${journal.length} as before
    ), announced as (
      insert into changes
      select "companyId", kind, id, before + max(ordinality)
      from entries, counter group by "companyId", kind, id, before
      on conflict (id, kind) do update set position = excluded.position
    )
    select pg_notify('changes', ${actor.companyId})`;
  transaction.send({ compile: () => statement.compile(transaction.sql) });
}
