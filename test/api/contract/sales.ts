import { beforeAll, expect, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';

import { newYard } from '../../support/newYard';

const [FIRST_DAY, LAST_DAY] = ['2027-03-01', '2027-03-09'];

export function saleTests(server) {
  let owner, customer, donor, sale, document, office;

  beforeAll(async () => {
    server.clock.set(`${FIRST_DAY}T02:00:00Z`);
    const yard = await newYard(server);
    owner = yard.owner;
    donor = await yard.addDonor();
    customer = await owner.create('saveCustomer', { name: 'Pyotr' });
    office = await owner.create('saveDesk', { name: 'Office' });
    const sold = await yard.addItem({ price: 1000, donorId: donor.id });
    sale = await yard.sell(sold);
    await yard.reserve(await yard.addItem());

    server.clock.set(`${LAST_DAY}T02:00:00Z`);
    const { id: itemId } = await yard.addItem({ price: 200 });
    const order = { itemId, dealId: newId(), customerId: customer.id };
    await yard.pay(await owner.call('reserveItem', order));
    const expense = { direction: 'out', amount: 30, deskId: office.id };
    const { id } = await owner.create('addCashEntry', expense);
    await owner.call('reverseCashEntry', { id });
    await owner.create('addCashEntry', { ...expense, amount: 4 });
    const lines = [{ itemId: sold.id }];
    const draft = await owner.create('saveDocument', { type: 'return', lines });
    document = await owner.call('postDocument', { id: draft.id });
  });

  test('deals are listed newest first, under each filter', async () => {
    for (const [filter, numbers] of [
      [{ limit: 1 }, [3, 2, 1]],
      [{ status: 'issued' }, [1]],
      [{ open: true }, [3, 2]],
      [{ overdue: true }, [2]],
      [{ refundDue: true }, [1]],
      [{ archived: true }, []],
      [{ customerId: customer.id }, [3]],
      [{ issuedOn: FIRST_DAY }, [1]],
      [{ from: LAST_DAY }, [1]],
      [{ from: '2027-03-02', to: '2027-03-08' }, []],
      [{ donorId: donor.id }, []],
    ]) {
      const deals = await owner.all('listDeals', filter);
      expect([filter, deals.map(deal => deal.number)]).toEqual([
        filter,
        numbers,
      ]);
    }
    expect(await owner.call('countOpenDeals')).toMatchObject({ count: 2 });
  });

  test('a deal, its return and a customer are read back', async () => {
    expect((await owner.call('getDeal', { id: sale.id })).refundDue).toBe(1000);
    expect(await owner.call('getDocument', { id: document.id })).toEqual(
      document,
    );
    expect(await owner.all('listDocuments')).toEqual([document]);
    expect(await owner.all('listDocuments', { status: 'draft' })).toEqual([]);
    expect(await owner.call('getCustomer', { id: customer.id })).toEqual(
      customer,
    );
  });

  test("a returned part counts as its donor's stock, not as its sales", async () => {
    expect(await owner.call('getDonorPayback', { id: donor.id })).toMatchObject(
      { revenue: 0, soldCount: 0, stockCount: 1, stockValue: 1000 },
    );
  });

  test('a row of the cash book is read alone as it is listed', async () => {
    const rows = await owner.all('listCash', { from: LAST_DAY, to: LAST_DAY });
    const row = rows.find(({ isReversed }) => isReversed);
    expect(await owner.call('getCashEntry', { id: row.id })).toEqual(row);
  });

  test('the cash book has the entries, totals and desks of its days', async () => {
    const lastDay = { from: LAST_DAY, to: LAST_DAY };
    expect(await owner.call('listCash', lastDay)).toMatchObject({
      data: [
        { amount: 4, deskName: 'Office', authorName: 'Test owner' },
        { amount: -30, isReversed: false, dealNumber: null },
        { amount: 30, isReversed: true, customerName: null },
        { amount: 200, dealNumber: 3, customerName: 'Pyotr' },
      ],
      income: 200,
      expense: 4,
      balance: 196,
      desks: [
        { name: 'Main desk', opening: 1000, closing: 1200 },
        { name: 'Office', opening: 0, closing: -4 },
      ],
    });
    expect(
      await owner.call('listCash', {
        ...lastDay,
        deskId: office.id,
        direction: 'in',
      }),
    ).toMatchObject({ data: [], balance: 0, desks: [{ closing: -4 }] });
  });
}
