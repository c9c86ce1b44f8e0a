import { sql, type SqlBool } from 'kysely';

import { requireForwards } from '@unbolt/data/cash/period';
import { addDays, firstMomentOf } from '@unbolt/data/days';
import { PHOTOS_FOR_BONUS } from '@unbolt/data/intakes/points';
import type { intakeRoutes } from '@unbolt/data/intakes/routes';
import type { Intake } from '@unbolt/data/intakes/schema';
import { summaryOf } from '@unbolt/data/intakes/summary';
import { refuse } from '@unbolt/data/Problem';
import { can } from '@unbolt/data/rights';

import { type CompanyData, isAnyOf } from '../../records/CompanyData';
import { newestFirst, pageOf } from '../../records/paging';
import type { ReadsFor } from '../../records/Reads';

const points = sql<number>`1 + (jsonb_array_length(photos) >= ${sql.lit(PHOTOS_FOR_BONUS)})::integer`;
const undeleted = sql<SqlBool>`not deleted`;

/** Gives the function that sums up any of these intakes. */
async function summing(data: CompanyData, intakes: Intake[]) {
  const [donors, parts] = await Promise.all([
    data.getMany(
      'donor',
      intakes.map(intake => intake.donorId),
    ),
    data
      .from('items')
      .select(['id', 'intakeId', points.as('points')])
      .where(
        isAnyOf(
          'intakeId',
          intakes.map(intake => intake.id),
        ),
      )
      .where(undeleted)
      .orderBy(sql`"intakeId", "createdAt", id`)
      .execute(),
  ]);
  return (intake: Intake) =>
    summaryOf(
      intake,
      donors.find(donor => donor.id === intake.donorId) ?? refuse('not_found'),
      parts.filter(part => part.intakeId === intake.id),
    );
}

export const intakeReads: ReadsFor<typeof intakeRoutes> = {
  async listIntakes({ data, member }, { donorId, open, mine, ...paging }) {
    const userId = mine ? member.userId : undefined;
    const intakes = data
      .records('intake')
      .where(where => where.and({ donorId, userId }));
    const page = await pageOf(
      open ? intakes.where('stage', '<>', sql.lit('done')) : intakes,
      newestFirst,
      paging,
    );
    return { ...page, data: page.data.map(await summing(data, page.data)) };
  },

  async getIntake({ data }, { id }) {
    const intake = await data.get('intake', id);
    return (await summing(data, [intake]))(intake);
  },

  listIntakeItems: ({ data }, { id, ...paging }) =>
    pageOf(
      data.records('item').where('intakeId', '=', id).where(undeleted),
      newestFirst,
      paging,
    ),

  async listPoints({ data, member }, period) {
    requireForwards(period);
    const { timeZone, userId } = member;
    const takenInBy = can(member, 'intake.manage') ? undefined : userId;
    const workers = await data
      .from('items')
      .where(where => where.and({ takenInBy }))
      .innerJoin('members', join =>
        join
          .onRef('members.userId', '=', 'takenInBy')
          .onRef('members.companyId', '=', 'items.companyId'),
      )
      .select([
        'userId',
        'members.name',
        sql<number>`count(*)`.as('items'),
        sql<number>`sum(${points})`.as('points'),
      ])
      .where(undeleted)
      .where('items.createdAt', '>=', firstMomentOf(period.from, timeZone))
      .where(
        'items.createdAt',
        '<',
        firstMomentOf(addDays(period.to, 1), timeZone),
      )
      .groupBy(['userId', 'members.name'])
      .orderBy('points', 'desc')
      .orderBy('members.name')
      .execute();
    return { data: workers };
  },
};
