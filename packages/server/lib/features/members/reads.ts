import type { memberRoutes } from '@unbolt/data/members/routes';
import { refuse } from '@unbolt/data/Problem';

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

  getMember: ({ data }, { id }) => data.get('member', id),

  getMemberLogin: async ({ data }, { id }) =>
    (await data
      .from('members')
      .innerJoin('users', 'users.id', 'members.userId')
      .select(['users.email', 'users.phone'])
      .where('members.id', '=', id)
      .executeTakeFirst()) ?? refuse('not_found'),

  listInvitations: ({ data, now }, paging) =>
    pageOf(
      data.records('invitation').where('expiresAt', '>', now.toISOString()),
      { columns: ['id'] },
      paging,
    ),
};
