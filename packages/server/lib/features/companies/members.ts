import * as z from 'zod';

import { newPassword } from '@unbolt/data/auth/schema';
import { membershipOf, serverActor } from '@unbolt/data/companies/membership';
import { id, requiredText } from '@unbolt/data/fields';
import { joinCompany } from '@unbolt/data/members/staff';
import { parseOrRefuse, refuseFields } from '@unbolt/data/Problem';
import { newId } from '@unbolt/data/records/record';
import { Work } from '@unbolt/data/records/Work';
import { type Role, roles } from '@unbolt/data/rights';

import type { Sql } from '../../database/statements';
import type { Transaction } from '../../database/transaction';
import { CompanyData } from '../../records/CompanyData';
import { writeJournal } from '../../write/journal';
import { PostgresStorage } from '../../write/PostgresStorage';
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

/** Adds a person to the company, making their account if they have none. */
export async function hire(
  work: Work,
  database: Sql,
  person: Person,
  role: Role,
) {
  const user =
    (await findUser(database, person.login)) ??
    (await createUser(database, person));
  const name = person.name ?? user.name;
  return joinCompany(work, person.login, { userId: user.id, role, name });
}

/** As the server's operator does it. */
export async function addMember(
  transaction: Transaction,
  input: z.input<typeof newMemberSchema>,
  now = new Date(),
) {
  const { companyId, role, ...person } = parseOrRefuse(newMemberSchema, input);
  const company = await new CompanyData(transaction.sql, companyId).get(
    'company',
    companyId,
  );
  const storage = new PostgresStorage(transaction, companyId);
  const work = new Work(storage, serverActor(company), now);
  const member = await hire(work, transaction.sql, person, role);
  writeJournal(transaction, work);
  return membershipOf(company, member);
}
