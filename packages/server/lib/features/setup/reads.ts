import { type SelectQueryBuilder, sql } from 'kysely';

import { books } from '@unbolt/data/companies/schema';
import type { setupRoutes } from '@unbolt/data/setup/routes';

import type { ReadsFor } from '../../records/Reads';
import { stores } from '../../records/stores';

async function hasRows<Schema, Table extends keyof Schema>(
  query: SelectQueryBuilder<Schema, Table, object>,
  atLeast = 1,
) {
  const rows = await query
    .select(sql.lit(1).as('one'))
    .limit(atLeast)
    .execute();
  return rows.length === atLeast;
}

export const setupReads: ReadsFor<typeof setupRoutes> = {
  async getRegionChoices({ data, member }, { language }) {
    const hasEntries = await Promise.all(
      books.map(book => hasRows(data.from(stores[book].table))),
    );
    if (hasEntries.includes(true))
      return { timeZones: [], currencies: [], isFixed: true };
    const { setupChoices } = await import('./choices');
    const { timeZones, currencies } = setupChoices(language, member.timeZone);
    return { timeZones, currencies, isFixed: false };
  },

  async getFirstSteps({ data }) {
    const members = data.from('members').where('removedAt', 'is', null);
    const [company, stock, shelves, team, phone, hasSold] = await Promise.all([
      data.get('company', data.companyId),
      hasRows(data.from('items').where('deleted', '=', false)),
      hasRows(data.from('shelves')),
      hasRows(members, 2),
      hasRows(
        members
          .innerJoin('sessions', 'sessions.userId', 'members.userId')
          .where('sessions.isPhone', '=', true),
      ),
      hasRows(data.from('revenueDays')),
    ]);
    const details = Boolean(company.legalName || company.address);
    return {
      done: { stock, shelves, team, phone, details },
      isTrading: team && hasSold,
    };
  },
};
