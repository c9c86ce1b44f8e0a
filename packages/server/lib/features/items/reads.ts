import { sql } from 'kysely';

import type { itemRoutes } from '@unbolt/data/items/routes';
import { sum } from '@unbolt/data/money';

import type { ReadsFor } from '../../records/Reads';
import { findItems, matchingItems } from './queries';

const deletedFlags = { hidden: [false], last: [false, true], only: [true] };

export const itemReads: ReadsFor<typeof itemRoutes> = {
  listItems: ({ data }, query) => findItems(data, query),

  async countItems({ data }, filter) {
    const parts = await Promise.all(
      deletedFlags[filter.deleted ?? 'hidden'].map(deleted =>
        matchingItems(data, filter, deleted)
          .clearSelect()
          .select([
            sql<number>`count(*)`.as('count'),
            sql<number>`coalesce(sum(price), 0)`.as('value'),
          ])
          .executeTakeFirstOrThrow(),
      ),
    );
    return {
      count: sum(parts.map(part => part.count)),
      value: sum(parts.map(part => part.value)),
    };
  },

  getItem: ({ data }, { id }) => data.get('item', id),
};
