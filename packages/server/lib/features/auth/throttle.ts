import { sql } from 'kysely';

import type { Sql } from '../../database/statements';
import { spend } from '../../http/rateLimit';
import { emailKey, isEmail, phoneTail } from './logins';

const WINDOW_MS = 15 * 60_000;

interface Attempt {
  login: string;
  address: string;
}

/** Narrowest first: a guesser is stopped before they can lock out the account's owner. */
function allowances({ login, address }: Attempt) {
  const account = isEmail(login) ? emailKey(login) : phoneTail(login);
  return [
    { key: `pair ${address} ${account}`, failures: 10 },
    { key: `address ${address}`, failures: 100 },
    { key: `account ${account}`, failures: 100 },
  ];
}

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
