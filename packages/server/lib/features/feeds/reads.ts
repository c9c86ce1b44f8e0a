import { sql, type SqlBool } from 'kysely';

import {
  obstacleNames,
  obstacles,
  type PartFacts,
} from '@unbolt/data/feeds/contents';
import type { feedRoutes } from '@unbolt/data/feeds/routes';
import { sum } from '@unbolt/data/money';
import { MAX_PAGE } from '@unbolt/data/route';

import { plannedEachTime } from '../../database/statements';
import { newestFirst, oldestFirst, pageOf } from '../../records/paging';
import type { ReadsFor } from '../../records/Reads';
import { count, totalOf } from '../analytics/aggregates';
import { inYard } from '../items/queries';
import { feedPath } from './link';
import { hasObstacle, isInScope, isLeftOutFor, obstacleIn } from './queries';

const howMany = totalOf('count').as('count');

export const feedReads: ReadsFor<typeof feedRoutes> = {
  listExportGroups: async ({ data }) => ({
    groups: await data
      .from('stockTotals')
      .select(['exportGroup as name', howMany])
      .where(inYard)
      .where(sql<SqlBool>`"exportGroup" <> ''`)
      .groupBy('exportGroup')
      .having(totalOf('count'), '>', 0)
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
    const unpriced = data
      .from('items')
      .select(count)
      .where(isInScope(feed))
      .where(isLeftOutFor(feed, 'no_price'));
    const totals = await data
      .from('stockTotals')
      .select(['status', howMany, unpriced.as('unpriced')])
      .where(isInScope(feed))
      .groupBy('status')
      .execute();
    const counts = [...obstacleNames].sort().map(reason => {
      const { status }: PartFacts = obstacles[reason];
      const parts = status
        ? totals.find(row => row.status === status)?.count
        : totals[0]?.unpriced;
      return { reason, count: parts ?? 0 };
    });
    return {
      published:
        sum(totals.map(row => row.count)) - sum(counts.map(row => row.count)),
      leftOut: counts.filter(row => row.count > 0),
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
      wanted ? leftOut.where(isLeftOutFor(feed, wanted)) : leftOut,
      newestFirst,
      paging,
    );
    return {
      ...page,
      data: page.data.map(({ reason, ...item }) => ({ reason, item })),
    };
  },
};
