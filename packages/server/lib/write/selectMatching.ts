import type { Kind } from '@unbolt/data/records/kinds';
import type { Lock } from '@unbolt/data/records/Storage';

import type { Statement } from '../database/statements';
import { columnListOf } from '../records/CompanyData';
import { stores } from '../records/stores';

const lockClauses: Record<Lock, string> = {
  change: 'for no key update',
  refer: 'for share',
  none: '',
};

/** Commands ask in a few dozen ways, each of them again and again. */
const texts = new Map<string, string>();

/** Nothing when an empty list of values leaves nothing to find. */
export function selectMatching(
  companyId: string,
  kind: Kind,
  match: object,
  { lock, limit }: { lock: Lock; limit?: number },
): Statement | undefined {
  const parameters: unknown[] = [companyId];
  let rest = `from "${stores[kind].table}" where "companyId" = $1`;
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
    : ' order by "createdAt", id ';
  rest += lockClauses[lock];

  let sql = texts.get(rest);
  if (!sql) texts.set(rest, (sql = `select ${columnListOf(kind)} ${rest}`));
  return { sql, parameters };
}
