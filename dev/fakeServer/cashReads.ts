import { requireForwards } from '@unbolt/data/cash/period';
import type { CashEntry, CashRow } from '@unbolt/data/cash/schema';
import type { Member } from '@unbolt/data/members/schema';
import { sum } from '@unbolt/data/money';

import { pageOf } from './lists';
import type { MemoryStorage } from './MemoryStorage';
import type { Reads } from './Reads';

function totalsOf(entries: CashEntry[]) {
  const total = (direction: CashEntry['direction']) =>
    sum(entries.map(row => (row.direction === direction ? row.amount : 0)));
  const [income, expense] = [total('in'), total('out')];
  return { income, expense, balance: income - expense };
}

const rowOf = (
  entry: CashEntry,
  storage: MemoryStorage,
  members: Member[],
): CashRow => ({
  ...entry,
  deskName: storage.get('desk', entry.deskId).name,
  dealNumber: entry.dealId ? storage.get('deal', entry.dealId).number : null,
  customerName:
    entry.customerId && storage.get('customer', entry.customerId).name,
  authorName:
    members.find(({ userId }) => userId === entry.authorId)?.name ?? '',
  isReversed: storage.all('cashEntry', { reversesId: entry.id }).length > 0,
});

export const cashReads: Reads = {
  listDesks: (storage, paging) => pageOf(storage.all('desk'), paging),

  getCashEntry: (storage, { id }, { members }) =>
    rowOf(storage.get('cashEntry', id), storage, members),

  listCash(storage, query, { members }) {
    requireForwards(query);
    const { from, to, deskId, method, direction } = query;
    const entries = storage
      .all('cashEntry', { deskId, method, direction })
      .filter(({ day }) => day >= from && day <= to);

    const desks = storage.all('desk', { id: deskId }).flatMap(desk => {
      const upToEnd = storage
        .all('cashEntry', { deskId: desk.id, method })
        .filter(({ day }) => day <= to);
      const moved = totalsOf(upToEnd.filter(({ day }) => day >= from));
      const closing = totalsOf(upToEnd).balance;
      if (desk.archived && !(closing || moved.income || moved.expense))
        return [];
      const opening = closing - moved.balance;
      return { deskId: desk.id, name: desk.name, opening, closing };
    });

    const page = pageOf(
      entries.map(entry => rowOf(entry, storage, members)).reverse(),
      query,
    );
    return { ...page, ...totalsOf(entries), desks };
  },
};
