import * as z from 'zod';

import { newPassword } from '@unbolt/data/auth/schema';
import { id, requiredText } from '@unbolt/data/fields';
import { parseOrRefuse, refuse, refuseFields } from '@unbolt/data/Problem';
import { newId } from '@unbolt/data/records/record';
import { roles } from '@unbolt/data/rights';

import type { Sql } from '../../database/statements';
import type { Transaction } from '../../database/transaction';
import { CompanyData } from '../../records/CompanyData';
import { storedLogin } from '../auth/logins';
import { findUser, hashPassword } from '../auth/users';

export const personSchema = z.object({
  login: requiredText(200),
  name: requiredText(100).optional(),
  /** Needed for a new account. An existing one keeps its own. */
  password: newPassword.optional(),
});
type Person = z.output<typeof personSchema>;

const newMemberSchema = personSchema.extend({
  companyId: id,
  role: z.enum(roles),
});

async function createUser(database: Sql, { login, name, password }: Person) {
  const { email, phone } = storedLogin(login);
  if (!password) refuseFields({ field: 'password', code: 'required' });
  return database
    .insertInto('users')
    .values({
      id: newId(),
      name: name ?? email?.split('@')[0] ?? login,
      email,
      phone,
      passwordHash: await hashPassword(password),
    })
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow();
}

/** Adds a person to a company, making their account if they have none. */
export async function addMember(
  { sql }: Transaction,
  input: z.input<typeof newMemberSchema>,
) {
  const { companyId, role, ...person } = parseOrRefuse(newMemberSchema, input);
  const company = await new CompanyData(sql, companyId).get(
    'company',
    companyId,
  );
  const user =
    (await findUser(sql, person.login)) ?? (await createUser(sql, person));
  const standing = { role, name: person.name ?? user.name, removedAt: null };
  const member = await sql
    .insertInto('members')
    .values({ id: newId(), companyId, userId: user.id, ...standing })
    .onConflict(conflict =>
      conflict
        .columns(['userId', 'companyId'])
        .doUpdateSet(standing)
        .where('members.removedAt', 'is not', null),
    )
    .returning(['id', 'companyId', 'userId', 'role', 'name'])
    .executeTakeFirst();
  if (!member) refuse('already_a_member', { login: person.login });
  const { name: companyName, timeZone, currency, enabledSections } = company;
  return { ...member, companyName, timeZone, currency, enabledSections };
}
