import { refuse } from '@unbolt/data/Problem';
import type { setupRoutes } from '@unbolt/data/setup/routes';

import type { Sql } from '../../database/statements';
import type { HandlersFor } from '../../http/Handlers';
import { openLink } from '../auth/links';
import { createCompanyIn } from '../companies/createCompany';
import { isClaimed } from './claim';

/** Claims take turns on the link's row, so all but the first find a company. */
async function holdLink(database: Sql, id: string): Promise<void> {
  const link = await database
    .selectFrom('setupLinks')
    .select('id')
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  if (!link || (await isClaimed(database))) refuse('link_spent');
}

export const setupHandlers: HandlersFor<typeof setupRoutes> = {
  getSetup: async ({ database }) => ({
    isClaimed: await isClaimed(database.sql),
  }),

  async openSetup(exchange, { secret, language, deviceTimeZone }) {
    const id = await openLink(exchange, 'setup', secret);
    await holdLink(exchange.database.sql, id);
    const { setupChoices } = await import('./choices');
    return setupChoices(language, deviceTimeZone);
  },

  async claimServer(exchange, { secret, ...company }) {
    const id = await openLink(exchange, 'setup', secret);
    await exchange.database.transaction(async transaction => {
      await holdLink(transaction.sql, id);
      await createCompanyIn(transaction, company, exchange.clock.now());
    });
    return {};
  },
};
