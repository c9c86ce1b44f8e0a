import { refuseFields } from '@unbolt/data/Problem';
import { newId } from '@unbolt/data/records/record';
import type { storefrontRoutes } from '@unbolt/data/storefront/routes';

import type { ServerCommandsFor } from '../../write/ServerCommands';

export const siteCommands: ServerCommandsFor<typeof storefrontRoutes> = {
  saveSite:
    async ({ member: { companyId } }, fields) =>
    async (work, { sql }) => {
      const { slug } = fields;
      const holder = await sql
        .insertInto('siteAddresses')
        .values({ slug, companyId })
        .onConflict(conflict => conflict.column('slug').doUpdateSet({ slug }))
        .returning('companyId')
        .executeTakeFirstOrThrow();
      if (holder.companyId !== companyId) {
        refuseFields({ field: 'slug', code: 'taken', value: slug });
      }
      const [site] = await work.findAll('site', {});
      return site
        ? work.update('site', site, fields)
        : work.create('site', { id: newId(), ...fields });
    },
};
