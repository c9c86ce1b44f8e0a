import { sql } from 'kysely';

import type { Kind, RecordOf } from '@unbolt/data/records/kinds';

import { plannedEachTime, type Sql } from '../database/statements';
import type { SideTable } from '../records/Store';
import type { Breach } from './Rule';

type Row = Record<string, unknown>;

const holds = (stored: Row, wanted: object) =>
  Object.entries(wanted).every(([column, value]) => stored[column] === value);

/** Compares a side table with the rows that the write path would make of these records. */
export async function sideTableBreaches<K extends Kind>(
  snapshot: Sql,
  kind: K,
  side: SideTable<K>,
  records: RecordOf<K>[],
): Promise<Breach[]> {
  const byOwner = new Map(records.map(({ id }) => [id, [] as Row[]]));
  const { rows } = await sql<Row>`${plannedEachTime}
    select * from ${sql.id(side.table)}
    where ${sql.id(side.owner)} = any(${[...byOwner.keys()]})`.execute(
    snapshot,
  );
  for (const row of rows) byOwner.get(row[side.owner] as string)?.push(row);

  return records.flatMap(record => {
    const stored = byOwner.get(record.id) ?? [];
    const wanted = side.rows(record);
    const missing = wanted.filter(row => !stored.some(one => holds(one, row)));
    if (missing.length === 0 && stored.length === wanted.length) return [];
    return {
      rule: `The table ${side.table} matches its records`,
      companyId: record.companyId,
      subject: `The ${kind} ${record.id}`,
      detail:
        missing.length > 0
          ? `lacks ${JSON.stringify(missing)}`
          : `rows ${stored.length}, expected ${wanted.length}`,
    };
  });
}
