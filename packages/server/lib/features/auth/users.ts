import { randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';
import { sql } from 'kysely';

import type { Account } from '@unbolt/data/auth/schema';
import { newId } from '@unbolt/data/records/record';

import type { Sql } from '../../database/statements';
import {
  emailKey,
  isEmail,
  phoneTail,
  spellsPhone,
  storedLogin,
} from './logins';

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

const userById = (database: Sql, id: string) =>
  database.selectFrom('users').selectAll().where('id', '=', id);

export const loadUser = (database: Sql, id: string) =>
  userById(database, id).executeTakeFirstOrThrow();

/** Changes to an account's password and to its companies take turns on this lock. */
export const lockUser = (database: Sql, id: string) =>
  userById(database, id).forNoKeyUpdate().executeTakeFirstOrThrow();

/** In every company, those that removed the user too. */
export const memberRowsOf = (database: Sql, userId: string) =>
  database
    .selectFrom('members')
    .selectAll()
    .where('userId', '=', userId)
    .execute();

interface NewUser {
  login: string;
  name?: string;
  passwordHash: string;
  isVouchedFor: boolean;
}

export function createUser(database: Sql, { login, name, ...rest }: NewUser) {
  const { email, phone } = storedLogin(login);
  return database
    .insertInto('users')
    .values({
      ...rest,
      id: newId(),
      name: name ?? email?.split('@')[0] ?? login,
      email,
      phone,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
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
