import { randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';
import { sql } from 'kysely';

import type { Account } from '@unbolt/data/auth/schema';

import type { Sql } from '../../database/statements';
import { emailKey, isEmail, phoneTail, spellsPhone } from './logins';

export const hashPassword = (password: string) =>
  hash(password.normalize('NFKC'));

export async function findUser(database: Sql, login: string) {
  const users = database.selectFrom('users').selectAll();
  if (isEmail(login)) {
    return users.where('email', '=', emailKey(login)).executeTakeFirst();
  }
  const candidates = await users
    .where(sql`right(phone, 6)`, '=', phoneTail(login))
    .execute();
  return candidates.find(({ phone }) => phone && spellsPhone(login, phone));
}

let decoyHash: Promise<string> | undefined;

/** Takes as long without a user, so that timing does not tell who has an account. */
export async function isRightPassword(
  user: { passwordHash: string } | undefined,
  password: string,
): Promise<boolean> {
  const expected =
    user?.passwordHash ?? (await (decoyHash ??= hashPassword(randomUUID())));
  return verify(expected, password.normalize('NFKC'));
}

export async function loadAccount(
  database: Sql,
  userId: string,
): Promise<Account> {
  const [user, memberships] = await Promise.all([
    database
      .selectFrom('users')
      .select(['id', 'name', 'email', 'phone'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(),
    database
      .selectFrom('members')
      .innerJoin('companies', 'companies.id', 'members.companyId')
      .select([
        'members.id',
        'members.companyId',
        'members.userId',
        'members.role',
        'members.name',
        'companies.name as companyName',
        'companies.timeZone',
        'companies.currency',
        'companies.enabledSections',
      ])
      .where('members.userId', '=', userId)
      .where('members.removedAt', 'is', null)
      .orderBy('companies.name')
      .execute(),
  ]);
  return { user, memberships };
}
