import type * as z from 'zod';

import { deskSchema } from '@unbolt/data/cash/schema';
import {
  blankCompanyDetails,
  companySchema,
  type Membership,
} from '@unbolt/data/companies/schema';
import { parseOrRefuse } from '@unbolt/data/Problem';
import { newId } from '@unbolt/data/records/record';
import { Work } from '@unbolt/data/records/Work';
import { sections } from '@unbolt/data/rights';
import {
  blankWarehouse,
  warehouseFields,
} from '@unbolt/data/warehouses/schema';

import type { Database } from '../../database/connect';
import { writeJournal } from '../../write/journal';
import { PostgresStorage } from '../../write/PostgresStorage';
import { addMember, personSchema } from './members';

const newCompanySchema = companySchema
  .pick({ name: true, timeZone: true, currency: true })
  .extend({
    owner: personSchema,
    warehouse: warehouseFields.name.default('Main warehouse'),
    desk: deskSchema.shape.name.default('Main desk'),
  });

/** Makes a company with its owner, one warehouse and one cash desk. Gives the owner. */
export function createCompany(
  database: Database,
  input: z.input<typeof newCompanySchema>,
  now: Date,
): Promise<Membership> {
  const { owner, warehouse, desk, ...details } = parseOrRefuse(
    newCompanySchema,
    input,
  );
  const companyId = newId();
  return database.transaction(async transaction => {
    const storage = new PostgresStorage(transaction, companyId);
    storage.insert('company', [
      {
        ...blankCompanyDetails,
        ...details,
        id: companyId,
        companyId,
        enabledSections: sections,
        version: 1,
        createdAt: now.toISOString(),
        updatedAt: now.toISOString(),
      },
    ]);
    const member = await addMember(transaction, {
      ...owner,
      companyId,
      role: 'owner',
    });
    const work = new Work(storage, member, now);
    work.journal.push({ kind: 'company', id: companyId, version: 1 });
    work.create('warehouse', {
      ...blankWarehouse,
      id: newId(),
      name: warehouse,
    });
    work.create('desk', { id: newId(), name: desk, archived: false });
    writeJournal(transaction, work);
    return member;
  });
}
