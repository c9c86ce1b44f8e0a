import type * as z from 'zod';

import { foundCompany } from '@unbolt/data/companies/founding';
import { membershipOf } from '@unbolt/data/companies/membership';
import type { Membership } from '@unbolt/data/companies/schema';
import { parseOrRefuse } from '@unbolt/data/Problem';
import { newId } from '@unbolt/data/records/record';
import { firstPlacesSchema, newCompanySchema } from '@unbolt/data/setup/schema';

import type { Database } from '../../database/connect';
import type { Transaction } from '../../database/transaction';
import { writeJournal } from '../../write/journal';
import { PostgresStorage } from '../../write/PostgresStorage';
import { hire, personSchema } from './members';

const foundingSchema = newCompanySchema.extend({
  owner: personSchema,
  ...firstPlacesSchema.partial().shape,
});
type Founding = z.input<typeof foundingSchema>;

/** Makes a company with its owner. Gives the owner. */
export async function createCompanyIn(
  transaction: Transaction,
  input: Founding,
  now: Date,
): Promise<Membership> {
  const { owner, ...details } = parseOrRefuse(foundingSchema, input);
  const id = newId();
  const storage = new PostgresStorage(transaction, id);
  const { work, company } = foundCompany(storage, { id, ...details }, now);
  const member = await hire(work, transaction.sql, owner, 'owner');
  writeJournal(transaction, work);
  return membershipOf(company, member);
}

export const createCompany = (database: Database, input: Founding, now: Date) =>
  database.transaction(transaction => createCompanyIn(transaction, input, now));
