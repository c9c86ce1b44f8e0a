import { type Kind, kinds } from '@unbolt/data/records/kinds';
import type { Lock } from '@unbolt/data/records/Storage';

import type { Table } from '../database/Catalog';
import type { Column } from '../database/RowStatement';
import type { Statement } from '../database/statements';

const lockClauses: Record<Lock, string> = {
  change: 'for no key update',
  refer: 'for share',
  none: '',
};

const asInRecord = ({ name, type }: Column) =>
  type === 'timestamp with time zone'
    ? `to_char("${name}", 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${name}"`
    : `"${name}"`;

/** Commands ask in a few dozen ways, each of them again and again. */
const texts = new Map<string, string>();

/**
 * Each row is one JSON `record`, because describing forty columns costs more
 * than reading a row of them. Nothing when an empty list of values leaves nothing to find.
 */
export function selectMatching(
  { companyId, kind, table }: { companyId: string; kind: Kind; table: Table },
  match: object,
  { lock, limit }: { lock: Lock; limit?: number },
): Statement | undefined {
  const parameters: unknown[] = [companyId];
  let rest = `from "${table.name}" where "companyId" = $1`;
  for (const [field, wanted] of Object.entries(match) as [string, unknown][]) {
    const values: unknown[] = Array.isArray(wanted) ? wanted : [wanted];
    if (values.length === 0) return undefined;
    rest += ` and "${field}" `;
    if (wanted === null) rest += 'is null';
    // PostgreSQL would plan the general form anew for each single value.
    else if (values.length === 1) rest += `= $${parameters.push(values[0])}`;
    else rest += `= any($${parameters.push(values)})`;
  }
  // One order for all, so that two commands lock the same rows in turn.
  rest += limit
    ? ` limit $${parameters.push(limit)} `
    : ` order by "${table.name}"."createdAt", id `;
  rest += lockClauses[lock];

  let sql = texts.get(rest);
  if (!sql) {
    const fields = table.columns
      .filter(({ name }) => name in kinds[kind].schema.shape)
      .map(asInRecord);
    sql = `select row_to_json(found) as record from (select ${fields.join()} ${rest}) as found`;
    texts.set(rest, sql);
  }
  return { sql, parameters };
}
