import * as z from 'zod';

import { id } from '../fields';
import { itemSchema } from '../items/schema';
import { editOf } from '../records/record';
import { pageOf, paging, route } from '../route';
import { obstacleNames } from './contents';
import { feedFields, feedSchema } from './schema';

const access = 'stock.manage';
const reason = z.enum(obstacleNames);
const oneFeed = { access, kind: 'feed', reply: feedSchema } as const;

export const feedRoutes = {
  listExportGroups: route({
    method: 'GET',
    path: '/export-groups',
    summary: 'The export groups of the parts in the yard',
    access: 'stock.edit',
    follows: ['item'],
    input: {},
    reply: z.object({
      groups: z.array(z.object({ name: z.string(), count: z.int() })),
    }),
  }),
  listFeeds: route({
    ...oneFeed,
    method: 'GET',
    path: '/feeds',
    summary: 'Feeds for marketplaces',
    input: paging,
    reply: pageOf(feedSchema),
  }),
  getFeed: route({
    ...oneFeed,
    method: 'GET',
    path: '/feeds/:id',
    summary: 'A feed',
    input: { id },
  }),
  getFeedLink: route({
    method: 'GET',
    path: '/feeds/:feedId/link',
    summary: 'The secret address from which a marketplace pulls a feed',
    access,
    input: { feedId: id },
    reply: z.object({ url: z.string() }),
  }),
  countFeedParts: route({
    method: 'GET',
    path: '/feeds/:feedId/count',
    summary: 'How many parts a feed has, and how many it leaves out',
    access,
    follows: ['item', 'feed'],
    input: { feedId: id },
    reply: z.object({
      published: z.int(),
      leftOut: z.array(z.object({ reason, count: z.int() })),
    }),
  }),
  listLeftOutParts: route({
    method: 'GET',
    path: '/feeds/:feedId/left-out',
    summary: 'The parts that a feed leaves out, and why',
    access,
    follows: ['item', 'feed'],
    input: { feedId: id, reason: reason.optional(), ...paging },
    reply: pageOf(z.object({ reason, item: itemSchema })),
  }),
  saveFeed: route({
    ...oneFeed,
    method: 'PUT',
    path: '/feeds/:id',
    summary: 'Publish a feed, change it or pause it',
    input: editOf(feedFields),
  }),
  replaceFeedLink: route({
    ...oneFeed,
    method: 'POST',
    path: '/feeds/:id/replace-link',
    summary: 'Give a feed a new address, and close the old one',
    input: { id },
  }),
  deleteFeed: route({
    method: 'POST',
    path: '/feeds/:id/delete',
    summary: 'Delete a feed',
    access,
    follows: ['feed'],
    input: { id },
    reply: z.object({ id }),
  }),
};
