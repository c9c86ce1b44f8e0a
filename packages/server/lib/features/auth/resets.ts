import { DAY_MS } from '@unbolt/data/days';
import { manages } from '@unbolt/data/members/authority';
import type { Member } from '@unbolt/data/members/schema';
import { refuse } from '@unbolt/data/Problem';
import { newId } from '@unbolt/data/records/record';

import type { Sql } from '../../database/statements';
import { memberRowsOf } from './users';

const RESET_LIFE_MS = DAY_MS;

/** Whoever holds a reset link can become the user, so a manager gets one only where that gains them nothing. */
export async function whyNoReset(
  database: Sql,
  manager: Member,
  userId: string,
) {
  if (manager.userId === userId) return 'reset_own_password';
  const places = (await memberRowsOf(database, userId)).filter(
    member => !member.removedAt,
  );
  const here = places.find(member => member.companyId === manager.companyId);
  if (!here || !manages(manager, here.role)) return 'forbidden';
  return places.length > 1 ? 'reset_shared_account' : undefined;
}

/** In place of the user's earlier one. Without a manager it is the operator's. */
export async function startReset(
  database: Sql,
  { userId, managerId }: { userId: string; managerId: string | null },
  now: Date,
) {
  const reset = {
    id: newId(),
    expiresAt: new Date(now.getTime() + RESET_LIFE_MS).toISOString(),
  };
  await database
    .insertInto('passwordResets')
    .values({ ...reset, userId, managerId })
    .onConflict(conflict =>
      conflict.column('userId').doUpdateSet({ ...reset, managerId }),
    )
    .execute();
  return reset;
}

/** A manager's reset is good only while they could start it again. */
export async function loadReset(database: Sql, id: string, now: Date) {
  const { userId, managerId } =
    (await database
      .selectFrom('passwordResets')
      .selectAll()
      .where('id', '=', id)
      .where('expiresAt', '>', now.toISOString())
      .executeTakeFirst()) ?? refuse('link_spent');
  const manager = await database
    .selectFrom('members')
    .selectAll()
    .where('id', '=', managerId)
    .executeTakeFirst();
  if (manager && (await whyNoReset(database, manager, userId))) {
    refuse('link_spent');
  }
  return { userId, manager };
}
