import { sum } from '@unbolt/data/money';
import { hiddenFields } from '@unbolt/data/rights';
import { codeKey } from '@unbolt/data/search/folding';
import { indexEntry, inOrder, matcherFor } from '@unbolt/data/search/itemIndex';
import {
  type ItemQuery,
  search,
  type StockIndex,
} from '@unbolt/data/search/search';
import { findDonors, findShelves } from '@unbolt/data/search/smallLists';

import { pageOf } from './lists';
import type { MemoryStorage } from './MemoryStorage';
import type { Reads } from './Reads';

function matchingItems(storage: MemoryStorage, query: Partial<ItemQuery>) {
  const matches = matcherFor(query);
  return storage.all('item').filter(item => matches(indexEntry(item)));
}

const stockIndex = (storage: MemoryStorage): StockIndex => ({
  itemsByCode: async keys =>
    storage.all('item').filter(item => keys.includes(codeKey(item.article))),
  shelvesByCode: async keys =>
    storage.all('shelf').filter(shelf => keys.includes(codeKey(shelf.code))),
  items: async query =>
    pageOf(inOrder(matchingItems(storage, query), query), query),
});

const historyOf =
  (kind: 'item' | 'donor'): Reads['listItemHistory'] =>
  (storage, { id, ...paging }, { member }) => {
    const hidden = hiddenFields(member);
    const entries = storage
      .historyOf(storage.get(kind, id).id)
      .filter(
        ({ action, changes }) =>
          action !== 'edited' ||
          Object.keys(changes).some(field => !hidden.includes(field)),
      )
      .map(({ id, deviceId, ...entry }) => entry);
    return pageOf(entries.reverse(), paging);
  };

export const stockReads: Reads = {
  getItem: (storage, { id }) => storage.get('item', id),
  listItems: (storage, query) => stockIndex(storage).items(query),
  countItems(storage, filter) {
    const prices = matchingItems(storage, filter).map(item => item.price);
    return { count: prices.length, value: sum(prices) };
  },
  search: (storage, question) => search(stockIndex(storage), question),
  listItemHistory: historyOf('item'),
  listComments(storage, { itemId, ...paging }) {
    storage.get('item', itemId);
    return pageOf(storage.all('comment', { itemId }).reverse(), paging);
  },

  getDonor: (storage, { id }) => storage.get('donor', id),
  listDonors: (storage, { q, ...paging }) =>
    pageOf(findDonors(storage.all('donor'), q), paging),
  countDonors: (storage, { q }) => ({
    count: findDonors(storage.all('donor'), q).length,
  }),
  listDonorHistory: historyOf('donor'),

  getWarehouse: (storage, { id }) => storage.get('warehouse', id),
  listWarehouses: (storage, paging) => pageOf(storage.all('warehouse'), paging),
  getShelf: (storage, { id }) => storage.get('shelf', id),
  listShelves(storage, { warehouseId, q, ...paging }) {
    const shelves = findShelves(storage.all('shelf'), { warehouseId, q }).map(
      shelf => ({
        ...shelf,
        itemCount: storage.all('item', { shelfId: shelf.id }).length,
      }),
    );
    return pageOf(shelves, paging);
  },
};
