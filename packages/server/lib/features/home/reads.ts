import { sql, type SqlBool } from 'kysely';

import { addDays, dayOf, firstMomentOf } from '@unbolt/data/days';
import type { homeRoutes } from '@unbolt/data/home/routes';

import type { ReadsFor } from '../../records/Reads';
import { count, totalOf } from '../analytics/aggregates';

export const homeReads: ReadsFor<typeof homeRoutes> = {
  async getToday({ data, member, now }) {
    const day = dayOf(now, member.timeZone);
    const midnight = (daysAhead: number) =>
      firstMomentOf(addDays(day, daysAhead), member.timeZone);
    const revenue = data
      .from('revenueDays')
      .select(totalOf('revenue').as('sum'))
      .where('day', '=', day);
    const deals = data.from('deals').select(count).where('issuedOn', '=', day);
    const newItems = data
      .from('items')
      .select(count)
      .where(
        sql<SqlBool>`not deleted and not "isImported" and "createdAt" >= ${midnight(0)} and "createdAt" < ${midnight(1)}`,
      );
    const figures = await data
      .from('companies')
      .select([
        sql<number>`${revenue}`.as('revenue'),
        sql<number>`${deals}`.as('deals'),
        sql<number>`${newItems}`.as('newItems'),
      ])
      .executeTakeFirstOrThrow();
    return { day, ...figures };
  },
};
