import slugify from 'slugify';

import type { Membership } from '@unbolt/data/companies/schema';
import { refuse } from '@unbolt/data/Problem';
import { shopSchema } from '@unbolt/data/storefront/shopRoutes';
import {
  blankSite,
  isOpen,
  type PublicPage,
} from '@unbolt/data/storefront/site';

import { limitVisitor, type Visit } from '../../http/visitorLimit';
import { CompanyData } from '../../records/CompanyData';

const pace = { of: 'public pages', minutes: 1, perVisitor: 600 };

export const unsavedSite = ({ companyName }: Membership) =>
  blankSite(slugify(companyName));

/** What the public may know of a company. Nothing while all its pages are off. */
export async function findShop(data: CompanyData) {
  const site = await data
    .from('sites')
    .innerJoin('companies', 'companies.id', 'sites.companyId')
    .select(['slug', 'hasCatalogue', 'hasChat', 'enabledSections'])
    .select(['name', 'phone', 'address', 'currency'])
    .executeTakeFirst();
  if (!site) return undefined;
  const hasCatalogue = isOpen('hasCatalogue', site, site.enabledSections);
  const hasChat = isOpen('hasChat', site, site.enabledSections);
  return hasCatalogue || hasChat
    ? shopSchema.parse({ ...site, hasCatalogue, hasChat })
    : undefined;
}

/** Every public request starts here. A page that is off answers as an unknown address does. */
export async function enterShop(visit: Visit, slug: string, page?: PublicPage) {
  const { sql } = visit.database;
  await limitVisitor(visit, pace);
  const { companyId } =
    (await sql
      .selectFrom('siteAddresses')
      .select('companyId')
      .where('slug', '=', slug)
      .executeTakeFirst()) ?? refuse('not_found');
  const data = new CompanyData(sql, companyId);
  const shop = await findShop(data);
  if (!shop || (page && !shop[page])) refuse('not_found');
  return { shop, data };
}
