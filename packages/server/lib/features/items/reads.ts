import type { itemRoutes } from '@unbolt/data/items/routes';

import type { ReadsFor } from '../../records/Reads';
import { findItems } from './queries';
import { countItems } from './totals';

export const itemReads: ReadsFor<typeof itemRoutes> = {
  listItems: ({ data }, query) => findItems(data, query),

  countItems: ({ data }, filter) => countItems(data, filter),

  getItem: ({ data }, { id }) => data.get('item', id),
};
