import { afterAll, expect, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';

import { startRealServer } from '../support/realServer';

const server = await startRealServer();
afterAll(server.stop);

test('a sale takes the part off its shelf, books the cash and moves the figures', async () => {
  const company = await server.newCompany();
  const { owner } = company;
  const clerk = await company.add('sales');
  const [warehouse] = (await owner.call('listWarehouses')).data;
  const shelf = { id: newId(), code: 'S-01' };
  await owner.call('addShelves', {
    warehouseId: warehouse.id,
    shelves: [shelf],
  });
  const donor = await owner.create('saveDonor', {
    make: 'Honda',
    model: 'Fit',
  });
  await owner.create('saveItem', {
    name: 'Door',
    price: 420050,
    donorId: donor.id,
    shelfId: shelf.id,
  });

  const [hit] = (await clerk.call('search', { mode: 'scan', q: 'a100' })).data;
  let deal = await clerk.call('reserveItem', {
    itemId: hit.item.id,
    dealId: newId(),
  });
  const { id } = deal;
  deal = await clerk.call('payDeal', {
    id,
    version: deal.version,
    payMethod: 'cash',
  });
  deal = await clerk.call('issueDeal', { id, version: deal.version });

  expect(deal.history.map(step => step.status)).toEqual([
    'draft',
    'reserved',
    'paid',
    'issued',
  ]);
  expect(await clerk.call('getItem', { id: hit.item.id })).toMatchObject({
    status: 'sold',
    dealNumber: 1,
    shelfId: null,
    lastShelfId: shelf.id,
  });
  const today = await clerk.call('getToday');
  expect(today).toMatchObject({ revenue: 420050, deals: 1, newItems: 1 });
  expect(
    await owner.call('listCash', { from: today.day, to: today.day }),
  ).toMatchObject({
    data: [{ direction: 'in', amount: 420050, method: 'cash', dealId: id }],
    income: 420050,
    expense: 0,
    balance: 420050,
  });
});

test('twenty parallel reserves of one part have one winner', async () => {
  const { owner } = await server.newCompany();
  const item = await owner.create('saveItem', { name: 'Engine', price: 100 });
  const drafts = await Promise.all(
    Array.from({ length: 20 }, () =>
      owner.create('saveDeal', { lines: [{ itemId: item.id, price: 100 }] }),
    ),
  );

  const answers = await Promise.all(
    drafts.map(({ id, version }) =>
      owner.attempt('reserveDeal', { id, version }),
    ),
  );

  const winners = answers.filter(answer => answer.status === 200);
  expect(winners).toHaveLength(1);
  expect(
    answers
      .filter(answer => answer.status === 422)
      .map(({ body }) => body.detail),
  ).toEqual(
    Array(19).fill(
      `A100 Engine is reserved in deal #${winners[0].body.number}.`,
    ),
  );
});
