import { sortBy } from '@unbolt/data/search/smallLists';
import { requireKnownPosition } from '@unbolt/data/sync/cursor';
import { maySee, visibleKinds } from '@unbolt/data/sync/visibility';

import { pageOf } from './lists';
import type { Reads } from './Reads';

export const companyReads: Reads = {
  getCompany: (storage, _input, { member }) =>
    storage.get('company', member.companyId),

  listMembers: (storage, { withRemoved, ...paging }) =>
    pageOf(
      sortBy(
        storage.all('member', withRemoved ? {} : { removedAt: null }),
        member => member.name,
      ),
      paging,
    ),

  listChanges(storage, { cursor = '', kinds, limit }, { member }) {
    requireKnownPosition(Number(cursor), storage.position);
    const wanted = visibleKinds(member, kinds);
    const entries = storage
      .changesAfter(Number(cursor))
      .filter(({ change }) => wanted.includes(change.kind));
    const position = entries[limit - 1]?.position ?? storage.position;
    return {
      data: entries
        .slice(0, limit)
        .map(({ change }) => change)
        .filter(each => maySee(member, each, id => storage.find('chat', id))),
      nextCursor: String(position),
      hasMore: position < storage.position,
    };
  },
};
