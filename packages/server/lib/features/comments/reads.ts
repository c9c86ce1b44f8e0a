import type { commentRoutes } from '@unbolt/data/comments/routes';

import { newestFirst, pageOf } from '../../records/paging';
import type { ReadsFor } from '../../records/Reads';

export const commentReads: ReadsFor<typeof commentRoutes> = {
  async listComments({ data }, { itemId, ...paging }) {
    await data.get('item', itemId);
    const comments = data.records('comment').where('itemId', '=', itemId);
    return pageOf(comments, newestFirst, paging);
  },
};
