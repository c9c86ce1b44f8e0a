import { foldWords } from '@unbolt/data/search/folding';

import type { Store } from '../../records/Store';

const searched = [
  'tracking',
  'trackingKey',
  'customerName',
  'carrier',
  'address',
] as const;

export const deliveryStore: Store<'delivery'> = {
  table: 'deliveries',
  columns: {
    searchText: {
      from: searched,
      value: delivery =>
        foldWords(searched.map(field => delivery[field]).join(' ')),
    },
  },
};
