import { percentOf } from '@unbolt/data/analytics/figures';
import type { CustomerFilter } from '@unbolt/data/customers/routes';
import type { DealFilter } from '@unbolt/data/deals/routes';
import type { Deal } from '@unbolt/data/deals/schema';
import { isOverdue } from '@unbolt/data/deals/steps';
import { carSchema } from '@unbolt/data/donors/schema';
import { isInYard } from '@unbolt/data/items/state';
import { sum } from '@unbolt/data/money';
import { sortBy } from '@unbolt/data/search/smallLists';

import { pageOf } from './lists';
import type { MemoryStorage } from './MemoryStorage';
import { needsFixedReply, type Reads } from './Reads';

const newestFirst = <Row extends { number: number }>(rows: Row[]) =>
  sortBy(rows, row => -row.number);

function matchingDeals(storage: MemoryStorage, filter: DealFilter, now: Date) {
  const { status, customerId, issuedOn, archived = false } = filter;
  const { from, to, clerkId, donorId } = filter;
  if (filter.q) needsFixedReply('a search in listDeals');

  const movedRevenue = ({ id: dealId }: Deal) =>
    storage
      .all('revenueEntry', { dealId, clerkId })
      .some(({ day }) => day >= (from ?? day) && day <= (to ?? day));
  const soldOffDonor = ({ id: dealId }: Deal) =>
    storage.all('item', { dealId, donorId, status: 'sold' }).length > 0;

  return storage
    .all('deal', { status, customerId, issuedOn, archived })
    .filter(
      deal =>
        (!filter.open || ['reserved', 'paid'].includes(deal.status)) &&
        (!filter.overdue || isOverdue(deal, now)) &&
        (!filter.refundDue || deal.refundDue > 0) &&
        (!(from || to || clerkId) || movedRevenue(deal)) &&
        (!donorId || soldOffDonor(deal)),
    );
}

function matchingCustomers(
  storage: MemoryStorage,
  { q, hasBalance, archived = false }: CustomerFilter,
) {
  if (q) needsFixedReply('a search in customers');
  return storage
    .all('customer', { archived })
    .filter(({ balance }) => !hasBalance || balance > 0);
}

export const dealReads: Reads = {
  getDeal: (storage, { id }) => storage.get('deal', id),
  listDeals: (storage, query, { now }) =>
    pageOf(newestFirst(matchingDeals(storage, query, now)), query),
  countOpenDeals: (storage, _input, { now }) => ({
    count: matchingDeals(storage, { open: true }, now).length,
  }),

  listLineParts: (storage, { itemIds = [] }) => ({
    data: storage.all('item').filter(({ id }) => itemIds.includes(id)),
    nextCursor: null,
  }),

  getDonorPayback(storage, { id }) {
    const { number, purchaseCost = 0, ...donor } = storage.get('donor', id);
    const parts = storage.all('item', { donorId: id });
    const sales = parts.flatMap(part =>
      storage.all('revenueEntry', { itemId: part.id }),
    );
    const stock = parts.filter(isInYard);
    const revenue = sum(sales.map(sale => sale.amount));
    const payback = revenue - purchaseCost;
    return {
      ...carSchema.parse(donor),
      id,
      number,
      purchaseCost,
      revenue,
      payback,
      percent: percentOf(payback, purchaseCost),
      soldCount: sum(sales.map(sale => sale.quantity)),
      stockCount: stock.length,
      stockValue: sum(stock.map(part => part.price)),
    };
  },

  getCustomer: (storage, { id }) => storage.get('customer', id),

  listCustomers: (storage, query) =>
    pageOf(
      sortBy(matchingCustomers(storage, query), ({ name }) =>
        name.toLowerCase(),
      ),
      query,
    ),
  countCustomers(storage, filter) {
    const balances = matchingCustomers(storage, filter).map(
      ({ balance }) => balance,
    );
    return { count: balances.length, balance: sum(balances) };
  },
  listBalanceEntries(storage, { id, ...paging }) {
    const entries = storage.all('balanceEntry', {
      customerId: storage.get('customer', id).id,
    });
    const rows = entries.map(entry => ({
      ...entry,
      isReversed: entries.some(({ reversesId }) => reversesId === entry.id),
    }));
    return pageOf(
      sortBy(rows, row => -row.customerVersion),
      paging,
    );
  },
  getDocument: (storage, { id }) => storage.get('document', id),
  listDocuments: (storage, { type, status, ...paging }) =>
    pageOf(newestFirst(storage.all('document', { type, status })), paging),
};
