import type { syncRoutes } from '@unbolt/data/sync/routes';
import { maySee, visibleKinds } from '@unbolt/data/sync/visibility';

import type { ReadsFor } from '../../records/Reads';
import { readFeed } from './feed';

export const syncReads: ReadsFor<typeof syncRoutes> = {
  async listChanges({ data, member }, { cursor = '', kinds, limit }) {
    const wanted = visibleKinds(member, kinds);
    const page = await readFeed(data, Number(cursor), wanted, limit);
    return {
      data: page.changes.filter(each => maySee(member, each, page.findChat)),
      nextCursor: String(page.position),
      hasMore: page.hasMore,
    };
  },
};
