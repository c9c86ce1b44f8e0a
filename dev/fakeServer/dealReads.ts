import type { DealFilter } from '@unbolt/data/deals/routes';
import type { Deal } from '@unbolt/data/deals/schema';

import { pageOf, sortBy } from './lists';
import type { MemoryStorage } from './MemoryStorage';
import { needsFixedReply, type Reads } from './Reads';

const newestFirst = <Row extends { number: number }>(rows: Row[]) =>
  sortBy(rows, row => -row.number);

function matchingDeals(storage: MemoryStorage, filter: DealFilter, now: Date) {
  const { status, customerId, issuedOn, archived = false } = filter;
  const { from, to, clerkId, donorId } = filter;
  if (filter.q) needsFixedReply('a search in listDeals');

  const isOverdue = (deal: Deal) =>
    deal.status === 'reserved' && Date.parse(deal.reservedUntil ?? '') < +now;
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
        (!filter.overdue || isOverdue(deal)) &&
        (!filter.refundDue || deal.refundDue > 0) &&
        (!(from || to || clerkId) || movedRevenue(deal)) &&
        (!donorId || soldOffDonor(deal)),
    );
}

export const dealReads: Reads = {
  getDeal: (storage, { id }) => storage.get('deal', id),
  listDeals: (storage, query, { now }) =>
    pageOf(newestFirst(matchingDeals(storage, query, now)), query),
  countOpenDeals: (storage, _input, { now }) => ({
    count: matchingDeals(storage, { open: true }, now).length,
  }),

  getCustomer: (storage, { id }) => storage.get('customer', id),

  getDocument: (storage, { id }) => storage.get('document', id),
  listDocuments: (storage, { type, status, ...paging }) =>
    pageOf(newestFirst(storage.all('document', { type, status })), paging),
};
