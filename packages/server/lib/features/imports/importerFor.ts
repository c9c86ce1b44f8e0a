import { sql, type SqlBool } from 'kysely';

import { columnReader } from '@unbolt/data/imports/columnReader';
import { itemColumns } from '@unbolt/data/imports/columns';
import { importCustomers } from '@unbolt/data/imports/importCustomers';
import { importDonors } from '@unbolt/data/imports/importDonors';
import type { Importer } from '@unbolt/data/imports/Importer';
import { importParts } from '@unbolt/data/imports/importParts';
import { detached } from '@unbolt/data/imports/table';

import type { CompanyData } from '../../records/CompanyData';
import type { Survey } from './survey';

const PADDED = /^0[0-9]+$/;

/** Read ahead, so that a row's fate does not hang on how far the batches have got. */
async function paddedArticlesIn({ layout, dataRows }: Survey) {
  const found = new Set<string>();
  const index = layout.columns.findIndex(({ field }) => field === 'article');
  if (index < 0) return found;
  const read = columnReader(itemColumns.article, '', false);
  for await (const rows of dataRows()) {
    for (const { cells } of rows) {
      const article = read(cells[index]);
      if (typeof article === 'string' && PADDED.test(article))
        found.add(detached(article));
    }
  }
  return found;
}

export async function importerFor(
  data: CompanyData,
  file: Survey,
  warehouseId?: string,
): Promise<Importer> {
  const { companyId } = data;
  const { subject } = file.layout;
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
    .where(sql<SqlBool>`key ~ ${PADDED.source}`)
    .execute();
  const paddedLengths = padded.map(({ length }) => length);
  const paddedInFile =
    padded.length > 0 ? await paddedArticlesIn(file) : new Set<string>();
  return importParts({ companyId, warehouseId, paddedLengths, paddedInFile });
}
