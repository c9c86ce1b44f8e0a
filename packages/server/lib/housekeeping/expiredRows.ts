import { sql } from 'kysely';

import { dropExpiredInvitations } from '@unbolt/data/members/commands';

import { REFRESH_LIFE_MS } from '../features/auth/Sessions';
import type { Services } from '../Services';

/** An outbox outlasts its session, so a write may be repeated, or an upload sent, this much later. */
const OUTBOX_WAIT_MS = 2 * REFRESH_LIFE_MS;

/** Rate counts are not here: `spend` clears them as it goes, since strangers can make any number. */
export async function dropExpiredRows(
  {
    database: { sql: database },
    clock,
    writePath,
  }: Pick<Services, 'database' | 'clock' | 'writePath'>,
  companyId: string,
): Promise<void> {
  const ago = (ms: number) =>
    new Date(clock.now().getTime() - ms).toISOString();

  await database
    .deleteFrom('sessions')
    .where('rotatedAt', '<', ago(REFRESH_LIFE_MS))
    .execute();
  await database
    .deleteFrom('passwordResets')
    .where('expiresAt', '<', ago(0))
    .execute();
  await database
    .deleteFrom('outcomes')
    .where('companyId', '=', companyId)
    .where('at', '<', ago(OUTBOX_WAIT_MS))
    .execute();

  const { rows: neverSent } = await sql<{ id: string }>`
    select id::text from attachments
    where "companyId" = ${companyId} and "updatedAt" < ${ago(OUTBOX_WAIT_MS)}
    except
    select jsonb_array_elements(attachments) ->> 'id' from messages
    where "companyId" = ${companyId}`.execute(database);
  await writePath.transactFor(companyId, async work => {
    const id = neverSent.map(upload => upload.id);
    work.remove('attachment', await work.findAll('attachment', { id }));
    await dropExpiredInvitations(work);
  });
}
