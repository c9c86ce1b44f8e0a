import { sql } from 'kysely';

import { DAY_MS } from '@unbolt/data/days';

import type { Job } from '../jobs/Job';
import { dropExpiredRows } from './expiredRows';
import { sweepStrayFiles } from './strayFiles';

const dayBefore = (moment: Date) => new Date(moment.getTime() - DAY_MS);

/** Once a day for each company of this database, so no other's folder is ever looked into. */
export const housekeeping: Job = {
  atOnce: 1,

  async run(services, { companyId }, stopping) {
    const { database, media, clock, log } = services;
    const now = clock.now();
    const beganAt = now.toISOString();
    // Noted first: a run that fails or is cut short can wait for tomorrow's.
    const isDue = await database.sql
      .insertInto('housekeeping')
      .values({ companyId, beganAt })
      .onConflict(conflict =>
        conflict
          .column('companyId')
          .doUpdateSet({ beganAt })
          .where('housekeeping.beganAt', '<', dayBefore(now).toISOString()),
      )
      .returning('companyId')
      .executeTakeFirst();
    if (!isDue) return;

    await dropExpiredRows(services, companyId);
    const removedFiles = await sweepStrayFiles(services, companyId, stopping);
    await media.dropUnfinished(companyId, dayBefore(new Date()));
    log.info({ companyId, removedFiles }, 'cleaned up');
  },

  findDue: ({ database, clock }) =>
    database.sql
      .selectFrom('companies')
      .leftJoin('housekeeping', 'housekeeping.companyId', 'companies.id')
      .select(['companies.id', 'companies.companyId'])
      .where(
        sql`coalesce("beganAt", "createdAt")`,
        '<',
        dayBefore(clock.now()).toISOString(),
      )
      .execute(),
};
