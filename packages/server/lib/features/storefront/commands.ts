import type { ParsedInput } from '@unbolt/data/api';
import { refuseFields } from '@unbolt/data/Problem';
import { newId } from '@unbolt/data/records/record';
import type { Work } from '@unbolt/data/records/Work';
import type { storefrontRoutes } from '@unbolt/data/storefront/routes';
import { numberedSlug } from '@unbolt/data/storefront/site';

import type { Sql } from '../../database/statements';
import type { Transaction } from '../../database/transaction';
import type { ServerCommandsFor } from '../../write/ServerCommands';
import { unsavedSite } from './shops';

/** Takes an address for a company. False if it is another's. */
async function take(sql: Sql, companyId: string, slug: string) {
  const holder = await sql
    .insertInto('siteAddresses')
    .values({ slug, companyId })
    .onConflict(conflict => conflict.column('slug').doUpdateSet({ slug }))
    .returning('companyId')
    .executeTakeFirstOrThrow();
  return holder.companyId === companyId;
}

async function takeFree(sql: Sql, companyId: string, wanted: string) {
  let slug = wanted;
  for (let number = 2; !(await take(sql, companyId, slug)); number++) {
    slug = numberedSlug(wanted, number);
  }
  return slug;
}

export const saveSite =
  (edit: ParsedInput<'saveSite'>) =>
  async (work: Work, { sql }: Transaction) => {
    const { companyId } = work.actor;
    if (edit.slug && !(await take(sql, companyId, edit.slug))) {
      refuseFields({ field: 'slug', code: 'taken', value: edit.slug });
    }
    const [site] = await work.findAll('site', {});
    if (site) return work.update('site', site, edit);
    const blank = unsavedSite(work.actor);
    const slug = edit.slug ?? (await takeFree(sql, companyId, blank.slug));
    return work.create('site', { ...blank, ...edit, id: newId(), slug });
  };

export const siteCommands: ServerCommandsFor<typeof storefrontRoutes> = {
  saveSite: async (_context, edit) => saveSite(edit),
};
