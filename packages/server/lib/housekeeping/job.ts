import { sql } from 'kysely';

import { DAY_MS } from '@unbolt/data/days';

import type { Job } from '../jobs/Job';
import { dropExpiredRows } from './expiredRows';
import { putSignUp, takeSignDown } from './storeUsers';
import { sweepStrayFiles } from './strayFiles';

const dayBefore = (moment: Date) => new Date(moment.getTime() - DAY_MS);

/** Once a day for each company of this database, so no other's folder is ever looked into. */
export const housekeeping: Job = {
  atOnce: 1,

  async run(services, { companyId }, stopping) {
    const { database, media, clock, log } = services;
    const now = clock.now();
    const beganAt = now.toISOString();
    const last = await database.sql
      .selectFrom('housekeeping')
      .select('beganAt')
      .where('companyId', '=', companyId)
      .executeTakeFirst();
    if (last) {
      if (last.beganAt >= dayBefore(now).toISOString()) return;
      await takeSignDown(media, companyId, last.beganAt);
    }
    // Noted first: a run that fails or is cut short can wait for tomorrow's.
    await database.sql
      .insertInto('housekeeping')
      .values({ companyId, beganAt })
      .onConflict(conflict =>
        conflict.column('companyId').doUpdateSet({ beganAt }),
      )
      .execute();
    const { isShared } = await putSignUp(media, companyId, beganAt);

    await dropExpiredRows(services, companyId);
    await media.dropUnfinished(companyId, dayBefore(new Date()));
    if (isShared) {
      await database.sql
        .deleteFrom('strayFiles')
        .where('companyId', '=', companyId)
        .execute();
      log.warn(
        { companyId },
        'another database uses this store, so unused files are kept',
      );
      return;
    }
    const removedFiles = await sweepStrayFiles(services, companyId, stopping);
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
