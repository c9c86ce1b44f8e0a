import { expect } from 'vitest';

import { ALL_TIME } from './yard';

const EVERYTHING = { limit: 500 };
const MARCH = { from: '2027-03-01', to: '2027-03-31' };

/** All that the invariants speak of, as the owner reads it. */
export async function readBooks(owner) {
  const [deals, items, customers, documents, paybacks, cash, sales] =
    await Promise.all([
      ...[
        'listDeals',
        'listItems',
        'listCustomers',
        'listDocuments',
        'listPaybacks',
      ].map(name => owner.list(name, EVERYTHING)),
      owner.call('listCash', { ...ALL_TIME, ...EVERYTHING }),
      owner.call('getSalesFigures', MARCH),
    ]);
  const ledgers = await Promise.all(
    customers.map(({ id }) =>
      owner.list('listBalanceEntries', { id, ...EVERYTHING }),
    ),
  );
  return { deals, items, customers, documents, paybacks, cash, sales, ledgers };
}

const total = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);
const net = entries =>
  entries.reduce(
    (sum, { direction, amount }) =>
      sum + (direction === 'in' ? amount : -amount),
    0,
  );

/** The lines that no posted document has taken back. */
const keptLines = ({ deals, documents }, ...statuses) =>
  deals
    .filter(deal => statuses.includes(deal.status))
    .flatMap(deal => deal.lines.map(line => ({ ...line, dealId: deal.id })))
    .filter(
      ({ itemId, dealId }) =>
        !documents.some(
          ({ status, lines }) =>
            status === 'posted' &&
            lines.some(
              line => line.itemId === itemId && line.dealId === dealId,
            ),
        ),
    );

export function expectMoneyAddsUp(books) {
  const { deals, customers, ledgers, paybacks, cash, sales } = books;
  const paid = deals.filter(deal => deal.status === 'paid');
  // Opening balances are cash that came in before the books began.
  const opening = ledgers.flat().filter(entry => entry.source === 'opening');
  expect(
    net(cash.data.filter(entry => entry.source !== 'manual')) +
      total(opening, 'amount'),
  ).toBe(
    sales.revenue +
      total(customers, 'balance') +
      total(paid, 'total') +
      total(deals, 'refundDue'),
  );
  expect(cash.balance).toBe(net(cash.data));
  expect(sales.revenue).toBe(total(keptLines(books, 'issued'), 'price'));
  expect(total(paybacks, 'revenue')).toBe(sales.revenue);
  expect(customers.map(each => each.balance)).toEqual(
    ledgers.map(rows => total(rows, 'amount')),
  );
}

export function expectPartsFollowDeals(books) {
  const held = status =>
    books.items
      .filter(item => item.status === status)
      .map(item => `${item.id} ${item.dealId}`)
      .sort();
  const claimed = (...statuses) =>
    keptLines(books, ...statuses)
      .map(line => `${line.itemId} ${line.dealId}`)
      .sort();
  expect(held('reserved')).toEqual(claimed('reserved', 'paid'));
  expect(held('sold')).toEqual(claimed('issued'));
  for (const item of books.items)
    expect(item.shelfId === null).toBe(item.status === 'sold');
}

/** What a step followed by Step back must leave as it was. */
export const restorable = ({ deals, items, customers, cash, sales }) => ({
  deals: deals.map(deal => [
    deal.status,
    deal.history,
    deal.payMethod,
    deal.refundDue,
    deal.issuedOn,
    deal.reservedUntil,
  ]),
  items: items.map(item => [item.status, item.dealId, item.shelfId]),
  balances: customers.map(customer => customer.balance),
  totals: [cash.income, cash.expense, sales.revenue],
});
