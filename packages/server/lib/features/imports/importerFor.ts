import { sql, type SqlBool } from 'kysely';

import { importCustomers } from '@unbolt/data/imports/importCustomers';
import { importDonors } from '@unbolt/data/imports/importDonors';
import type { Importer } from '@unbolt/data/imports/Importer';
import { importParts } from '@unbolt/data/imports/importParts';
import type { ImportSubject } from '@unbolt/data/imports/schema';

import type { CompanyData } from '../../records/CompanyData';

export async function importerFor(
  data: CompanyData,
  subject: ImportSubject,
  warehouseId?: string,
): Promise<Importer> {
  const { companyId } = data;
  if (subject === 'donors') return importDonors(companyId);
  if (subject === 'customers') {
    const known = data
      .from('customers')
      .select(['id', 'name', 'phone', 'email']);
    return importCustomers(await known.execute());
  }
  const padded = await data
    .from('codes')
    .select(sql<number>`length(key)`.as('length'))
    .distinct()
    .where(sql<SqlBool>`key ~ '^0[0-9]+$'`)
    .execute();
  const paddedLengths = padded.map(({ length }) => length);
  return importParts({ companyId, warehouseId, paddedLengths });
}
