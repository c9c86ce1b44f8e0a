import type * as z from 'zod';

import { deskSchema } from '@unbolt/data/cash/schema';
import { foundCompany } from '@unbolt/data/companies/founding';
import { membershipOf } from '@unbolt/data/companies/membership';
import { companySchema, type Membership } from '@unbolt/data/companies/schema';
import { parseOrRefuse } from '@unbolt/data/Problem';
import { newId } from '@unbolt/data/records/record';
import { warehouseFields } from '@unbolt/data/warehouses/schema';

import type { Database } from '../../database/connect';
import { writeJournal } from '../../write/journal';
import { PostgresStorage } from '../../write/PostgresStorage';
import { hire, personSchema } from './members';

const newCompanySchema = companySchema
  .pick({ name: true, timeZone: true, currency: true })
  .extend({
    owner: personSchema,
    warehouse: warehouseFields.name.optional(),
    desk: deskSchema.shape.name.optional(),
  });

/** Makes a company with its owner. Gives the owner. */
export function createCompany(
  database: Database,
  input: z.input<typeof newCompanySchema>,
  now: Date,
): Promise<Membership> {
  const { owner, ...details } = parseOrRefuse(newCompanySchema, input);
  const id = newId();
  return database.transaction(async transaction => {
    const storage = new PostgresStorage(transaction, id);
    const { work, company } = foundCompany(storage, { id, ...details }, now);
    const member = await hire(work, transaction.sql, owner, 'owner');
    writeJournal(transaction, work);
    return membershipOf(company, member);
  });
}
