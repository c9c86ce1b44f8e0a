import { sql } from 'kysely';

import type { Sql } from '../../database/statements';
import { spend } from '../../http/rateLimit';

const WINDOW_MS = 15 * 60_000;

interface Attempt {
  account: string;
  address: string;
}

/** Narrowest first: a guesser is stopped before they can lock out the account's owner. */
const allowances = ({ account, address }: Attempt) =>
  [
    { key: `pair ${address} ${account}`, failures: 10 },
    { key: `address ${address}`, failures: 100 },
    { key: `account ${account}`, failures: 100 },
  ] as const;

/** Counts an attempt before its password is checked, so parallel guesses count too. */
export async function countAttempt(database: Sql, attempt: Attempt, now: Date) {
  for (const { key, failures } of allowances(attempt)) {
    await spend(database, { key, limit: failures, windowMs: WINDOW_MS }, now);
  }
}

/** A right password takes its own attempt back, and clears that user's typos. */
export async function forgiveAttempt(database: Sql, attempt: Attempt) {
  for (const [index, { key }] of allowances(attempt).entries()) {
    await database
      .updateTable('rateLimits')
      .set({ count: index === 0 ? 0 : sql`greatest(count - 1, 0)` })
      .where('key', '=', key)
      .execute();
  }
}
