import type { memberRoutes } from '@unbolt/data/members/routes';

import { pageOf } from '../../records/paging';
import type { ReadsFor } from '../../records/Reads';

export const memberReads: ReadsFor<typeof memberRoutes> = {
  listMembers: ({ data }, { withRemoved, ...paging }) =>
    pageOf(
      data
        .records('member')
        .$if(!withRemoved, query => query.where('removedAt', 'is', null)),
      { columns: ['name', 'id'] },
      paging,
    ),
};
