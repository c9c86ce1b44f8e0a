import { sql, type SqlBool } from 'kysely';

import type { feedRoutes } from '@unbolt/data/feeds/routes';
import { MAX_PAGE } from '@unbolt/data/route';

import { plannedEachTime } from '../../database/statements';
import { newestFirst, oldestFirst, pageOf } from '../../records/paging';
import type { ReadsFor } from '../../records/Reads';
import { inYard } from '../items/queries';
import { feedPath } from './link';
import { hasObstacle, isInScope, obstacleIn } from './queries';

const howMany = sql<number>`count(*)`.as('count');

export const feedReads: ReadsFor<typeof feedRoutes> = {
  listExportGroups: async ({ data }) => ({
    groups: await data
      .from('items')
      .select(['exportGroup as name', howMany])
      .where(inYard)
      .where(sql<SqlBool>`"exportGroup" <> ''`)
      .groupBy('exportGroup')
      .orderBy('exportGroup')
      .limit(MAX_PAGE)
      .execute(),
  }),

  listFeeds: ({ data }, paging) =>
    pageOf(data.records('feed'), oldestFirst, paging),

  getFeed: ({ data }, { id }) => data.get('feed', id),

  getFeedLink: async ({ data, secretKey, publicUrl }, { feedId }) => ({
    url: publicUrl() + feedPath(secretKey, await data.get('feed', feedId)),
  }),

  async countFeedParts({ data }, { feedId }) {
    const feed = await data.get('feed', feedId);
    const counts = await data
      .from('items')
      .select([obstacleIn(feed).as('reason'), howMany])
      .where(isInScope(feed))
      .groupBy('reason')
      .orderBy('reason')
      .modifyEnd(plannedEachTime)
      .execute();
    return {
      published: counts.find(({ reason }) => !reason)?.count ?? 0,
      leftOut: counts.flatMap(({ reason, count }) =>
        reason ? { reason, count } : [],
      ),
    };
  },

  async listLeftOutParts({ data }, { feedId, reason: wanted, ...paging }) {
    const feed = await data.get('feed', feedId);
    const leftOut = data
      .records('item')
      .select(obstacleIn(feed).$notNull().as('reason'))
      .where(isInScope(feed))
      .where(hasObstacle(feed))
      .modifyEnd(plannedEachTime);
    const page = await pageOf(
      wanted ? leftOut.where(obstacleIn(feed), '=', wanted) : leftOut,
      newestFirst,
      paging,
    );
    return {
      ...page,
      data: page.data.map(({ reason, ...item }) => ({ reason, item })),
    };
  },
};
