import type { CommandsFor } from '../route';
import type { companyRoutes } from './routes';

export const companyCommands: CommandsFor<typeof companyRoutes> = {
  async saveCompany(work, fields) {
    const company = await work.load('company', work.actor.companyId);
    return work.update('company', company, fields);
  },
};
