import { donorSearchText } from '@unbolt/data/donors/car';
import { carSchema } from '@unbolt/data/donors/schema';

import type { Store } from '../../records/Store';

export const donorStore: Store<'donor'> = {
  table: 'donors',
  columns: {
    searchText: {
      from: [...carSchema.keyof().options, 'number', 'vin', 'plate', 'color'],
      value: donorSearchText,
    },
  },
};
