import { sql } from 'kysely';

import { refuse } from '@unbolt/data/Problem';

import type { Sql } from '../../database/statements';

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
  await database
    .deleteFrom('signInAttempts')
    .where('resetsAt', '<=', now.toISOString())
    .execute();
  const windowEnd = new Date(now.getTime() + WINDOW_MS).toISOString();
  for (const { key, failures } of allowances(attempt)) {
    const { count, resetsAt } = await database
      .insertInto('signInAttempts')
      .values({ key, count: 1, resetsAt: windowEnd })
      .onConflict(conflict =>
        conflict
          .column('key')
          .doUpdateSet({ count: sql`"signInAttempts".count + 1` }),
      )
      .returning(['count', 'resetsAt'])
      .executeTakeFirstOrThrow();
    if (count > failures) {
      const minutes = Math.ceil(
        (Date.parse(resetsAt) - now.getTime()) / 60_000,
      );
      refuse('too_many_attempts', { minutes });
    }
  }
}

/** A right password takes its own attempt back, and clears that user's typos. */
export async function forgiveAttempt(database: Sql, attempt: Attempt) {
  for (const [index, { key }] of allowances(attempt).entries()) {
    await database
      .updateTable('signInAttempts')
      .set({ count: index === 0 ? 0 : sql`greatest(count - 1, 0)` })
      .where('key', '=', key)
      .execute();
  }
}
