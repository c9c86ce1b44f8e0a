import { type Expression, sql, type SqlBool } from 'kysely';

import type { LineFaults } from '@unbolt/data/channels/schema';

import type { Subject } from '../../jobs/Job';
import type { Services } from '../../Services';

/** Mail hosts lock an account, or ban an address, that keeps giving a wrong password. */
const MINUTES_BETWEEN_SIGN_INS = 15;

/** Of all companies, the channels that are on and have this work left. */
export async function dueChannels(
  { database, clock }: Services,
  side: keyof LineFaults,
  hasWork: Expression<SqlBool>,
): Promise<Subject[]> {
  const channels = await database.sql
    .selectFrom('channels')
    .select(['id', 'companyId', side])
    .where(sql<SqlBool>`not archived`)
    .where(hasWork)
    .execute();
  const isTheirTurn = clock.now().getMinutes() % MINUTES_BETWEEN_SIGN_INS === 0;
  return channels.filter(
    channel => isTheirTurn || channel[side]?.code !== 'wrong_password',
  );
}
