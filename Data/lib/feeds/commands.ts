import { refuseFields } from '../Problem';
import { changedFields } from '../records/record';
import type { CommandsFor } from '../route';
import type { feedRoutes } from './routes';
import { blankFeed, feedFaults } from './schema';

export const feedCommands: CommandsFor<typeof feedRoutes> = {
  async saveFeed(work, { id, baseVersion, ...edit }) {
    const feed = await work.loadForEdit('feed', id, baseVersion);
    const patch = changedFields(feed ?? blankFeed, edit);
    // Whoever pulls the link would find none of its parts in another format.
    if (feed && patch.marketplace) {
      refuseFields({ field: 'marketplace', code: 'read_only' });
    }
    const fields = { ...(feed ?? blankFeed), ...patch };
    const faults = feedFaults(fields);
    if (faults.length > 0) refuseFields(...faults);
    return feed
      ? work.update('feed', feed, patch)
      : work.create('feed', { ...fields, id, linkNumber: 1 });
  },

  async replaceFeedLink(work, { id }) {
    const feed = await work.load('feed', id);
    return work.update('feed', feed, { linkNumber: feed.linkNumber + 1 });
  },

  async deleteFeed(work, { id }) {
    work.remove('feed', [await work.load('feed', id)]);
    return { id };
  },
};
