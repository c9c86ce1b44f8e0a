import { newId } from '@unbolt/data/records/record';

import type { Sql } from '../../database/statements';
import { secretFor } from '../auth/links';

export const isClaimed = async (database: Sql) =>
  Boolean(
    await database
      .selectFrom('companies')
      .select('id')
      .limit(1)
      .executeTakeFirst(),
  );

/** The secret of an unclaimed server's set-up link. Every process and every start gives the same. */
export async function setupSecret(database: Sql, secretKey: string) {
  if (await isClaimed(database)) return undefined;
  await database
    .insertInto('setupLinks')
    .values({ id: newId() })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const link = await database
    .selectFrom('setupLinks')
    .select('id')
    .executeTakeFirst();
  return link && secretFor(secretKey, 'setup', link.id);
}
