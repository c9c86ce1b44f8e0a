import type { ParsedInput, ReadName, Reply } from '@unbolt/data/api';
import { sum } from '@unbolt/data/money';
import { matcherFor } from '@unbolt/data/search/itemIndex';
import { search } from '@unbolt/data/search/search';
import {
  findDonors,
  findShelves,
  oldestFirst,
} from '@unbolt/data/search/smallLists';
import {
  carsToConsult,
  commonNames,
  suggestedParts,
} from '@unbolt/data/suggestions/suggestedParts';

import type { StockKind } from './StockPages';
import { pageFrom, type StockView } from './StockView';

const one =
  <K extends StockKind>(kind: K) =>
  async (view: StockView, { id }: { id: string }) =>
    (await view.get(kind, [id]))[0];

const all = <K extends StockKind>(view: StockView, kind: K) =>
  view.filter(kind, () => true);

type Reads = {
  [Name in ReadName]?: (
    view: StockView,
    input: ParsedInput<Name>,
  ) => Promise<Reply<Name> | undefined>;
};

/** The reads that the device can answer as the server would. */
const stockReads: Reads = {
  search,
  getItem: one('item'),
  listItems: (view, query) => view.items(query),
  async countItems(view, filter) {
    const found = await view.filter('item', matcherFor(filter));
    return { count: found.length, value: sum(found.map(item => item.price)) };
  },

  getDonor: one('donor'),
  listDonors: async (view, { q, ...paging }) =>
    pageFrom(findDonors(await all(view, 'donor'), q), paging),
  countDonors: async (view, { q }) => ({
    count: findDonors(await all(view, 'donor'), q).length,
  }),

  getWarehouse: one('warehouse'),
  listWarehouses: async (view, paging) =>
    pageFrom(oldestFirst(await all(view, 'warehouse')), paging),

  getShelf: one('shelf'),
  async listShelves(view, query) {
    const page = pageFrom(findShelves(await all(view, 'shelf'), query), query);
    const data = page.data.map(shelf => ({ ...shelf, itemCount: 0 }));
    const byId = new Map(data.map(shelf => [shelf.id, shelf]));
    for (const { shelfId } of await all(view, 'item')) {
      const shelf = shelfId && byId.get(shelfId);
      if (shelf) shelf.itemCount++;
    }
    return { ...page, data };
  },
};

/** The copy knows no sales and is slow at these, so even an old reply is better. */
const lastResorts: Reads = {
  async listSuggestedParts(view, { id }) {
    const [donor] = await view.get('donor', [id]);
    if (!donor) return undefined;
    const cars = new Set(carsToConsult(donor, await all(view, 'donor')));
    const found = await view.filter('item', item =>
      cars.has(item.donorId ?? ''),
    );
    const ids = found.map(item => item.id);
    return { data: suggestedParts(donor, await view.get('item', ids)) };
  },
  async listPartNames(view) {
    const items = await view.filter('item', item => !item.deleted);
    return { names: commonNames(items.map(item => item.name)) };
  },
};

export const hasLastResort = (name: ReadName) => name in lastResorts;

export const isStockRead = (name: ReadName) => name in stockReads;

export const readStock = <Name extends ReadName>(
  view: StockView,
  name: Name,
  input: ParsedInput<Name>,
) => (stockReads[name] ?? lastResorts[name])?.(view, input);
