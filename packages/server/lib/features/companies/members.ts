import * as z from 'zod';

import { newPersonSchema } from '@unbolt/data/auth/schema';
import { membershipOf, serverActor } from '@unbolt/data/companies/membership';
import { id } from '@unbolt/data/fields';
import { joinCompany } from '@unbolt/data/members/staff';
import { parseOrRefuse, refuse, refuseFields } from '@unbolt/data/Problem';
import { Work } from '@unbolt/data/records/Work';
import { type Role, roles } from '@unbolt/data/rights';

import type { Sql } from '../../database/statements';
import type { Transaction } from '../../database/transaction';
import { CompanyData } from '../../records/CompanyData';
import { writeJournal } from '../../write/journal';
import { PostgresStorage } from '../../write/PostgresStorage';
import { cancelReset } from '../auth/passwords';
import { createUser, findUser, hashPassword, lockUser } from '../auth/users';

/** A new account needs a password. An existing one keeps its own. */
export const personSchema = newPersonSchema.partial({
  name: true,
  password: true,
});
type Person = z.output<typeof personSchema>;

const newMemberSchema = personSchema.extend({
  companyId: id,
  role: z.enum(roles),
});

/**
 * Nobody checks the login of an account that a company's link made or reset, so
 * it may be anyone's. Naming that login must not let it into another company.
 */
async function vouchedUser(database: Sql, { login, name, password }: Person) {
  const known = await findUser(database, login);
  if (known) {
    const user = await lockUser(database, known.id);
    if (!user.isVouchedFor) refuse('account_unconfirmed', { login });
    await cancelReset(database, user.id);
    return user;
  }
  if (!password) refuseFields({ field: 'password', code: 'required' });
  const passwordHash = await hashPassword(password);
  return createUser(database, {
    login,
    name,
    passwordHash,
    isVouchedFor: true,
  });
}

/** Adds a person on the operator's word, making their account if they have none. */
export async function hire(
  work: Work,
  database: Sql,
  person: Person,
  role: Role,
) {
  const user = await vouchedUser(database, person);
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
