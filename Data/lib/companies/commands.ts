import { refuse } from '../Problem';
import { changedFields } from '../records/record';
import type { CommandsFor } from '../route';
import type { companyRoutes } from './routes';
import { books } from './schema';

export const companyCommands: CommandsFor<typeof companyRoutes> = {
  async saveCompany(work, fields) {
    const company = await work.load('company', work.actor.companyId);
    const { timeZone, currency } = changedFields(company, fields);
    if (timeZone || currency) {
      for (const book of books) {
        if (await work.exists(book, {})) refuse('region_fixed');
      }
    }
    return work.update('company', company, fields);
  },
};
