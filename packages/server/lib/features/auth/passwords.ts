import { refuse, refuseFields } from '@unbolt/data/Problem';

import type { Sql } from '../../database/statements';
import type { Tables } from '../../database/tables';
import { hashPassword, isRightPassword, lockUser } from './users';

type StoredUser = Tables['users'];

export async function hashAnotherPassword(user: StoredUser, password: string) {
  if (await isRightPassword(user, password)) {
    refuseFields({ field: 'newPassword', code: 'same_password' });
  }
  return hashPassword(password);
}

/** A password is slow to check, so that comes before the transaction. It must still stand inside. */
export async function lockProvenUser(database: Sql, proven: StoredUser) {
  const user = await lockUser(database, proven.id);
  return user.passwordHash === proven.passwordHash
    ? user
    : refuse('wrong_credentials');
}

/** Shuts out whoever knew the old password or holds a reset link. */
export async function replacePassword(
  database: Sql,
  userId: string,
  fields: Pick<StoredUser, 'passwordHash'> & { isVouchedFor?: boolean },
  keptSessionId: string | null = null,
): Promise<void> {
  await database
    .updateTable('users')
    .set(fields)
    .where('id', '=', userId)
    .execute();
  await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .execute();
  await cancelReset(database, userId);
}

export async function cancelReset(database: Sql, userId: string) {
  await database
    .deleteFrom('passwordResets')
    .where('userId', '=', userId)
    .execute();
}
