import { foldWords } from '@unbolt/data/search/folding';
import type { KitRequest } from '@unbolt/data/storefront/schema';

import type { Store } from '../../records/Store';

export const kitOfferStore: Store<'kitOffer'> = {
  table: 'kitOffers',
  columns: {
    searchText: { from: ['title'], value: ({ title }) => foldWords(title) },
  },
};

export const isNew = ({ status }: KitRequest) => status === 'new';

export const kitRequestStore: Store<'kitRequest'> = {
  table: 'kitRequests',
  columns: { isNew: { from: ['status'], value: isNew } },
};
