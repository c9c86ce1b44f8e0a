import { afterAll, expect, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';

import { startRealServer } from '../../support/realServer';
import { ALL_TIME, openYard } from './yard';

const server = await startRealServer();
afterAll(server.stop);

/** Deal #1 has sold a door at 77001 and a hood at 20000. */
async function afterSale() {
  const yard = await openYard(server);
  const door = await yard.part(90000);
  const hood = await yard.part(20000, { name: 'Hood' });
  const buyer = await yard.customer();
  const deal = await yard.owner.sell([{ ...door, price: 77001 }, hood], buyer);
  const why = async (name, { id }, member) =>
    (await yard.refusal(name, { id }, member)).code;
  return { ...yard, door, hood, buyer, deal, why };
}

test('a return moves goods and revenue, and its payout moves the money once', async () => {
  const { owner, door, deal, shelf, refusal, why } = await afterSale();
  const posted = await owner.takeBack([door, door]);

  expect(posted).toMatchObject({
    status: 'posted',
    lines: [{ dealNumber: 1, refundAmount: 77001 }],
  });
  expect(await why('postDocument', posted)).toBe('document_posted');
  expect(await why('saveDocument', posted)).toBe('document_posted');
  expect(await owner.get('Item', door)).toMatchObject({
    status: 'in_stock',
    dealId: null,
    shelfId: shelf.id,
  });
  expect(await owner.list('listDeals', { refundDue: true })).toMatchObject([
    { status: 'issued', refundDue: 77001 },
  ]);
  expect((await owner.call('getToday')).revenue).toBe(20000);
  expect((await owner.call('listCash', ALL_TIME)).expense).toBe(0);

  await owner.step('payOutDeal', deal);
  expect((await refusal('payOutDeal', await owner.seen(deal))).code).toBe(
    'nothing_to_pay_out',
  );
  expect(await owner.list('listDeals', { refundDue: true })).toEqual([]);
  expect((await owner.call('listCash', ALL_TIME)).expense).toBe(77001);
});

test('one return takes parts of several deals, and each deal owes its own', async () => {
  const { owner, part, hood } = await afterSale();
  const lamp = await part(300);
  await owner.sell([lamp]);

  await owner.takeBack([lamp, hood]);

  expect(await owner.list('listDeals')).toMatchObject([
    { refundDue: 300 },
    { refundDue: 20000 },
  ]);
});

test('a queued return of a part that was sold again stays a draft that names the line', async () => {
  const { owner, door, hood, deal, add, refusal } = await afterSale();
  const worker = await add('warehouse');
  await owner.takeBack([door]);
  await owner.sell([door]);

  const { id } = await worker.create('saveDocument', {
    type: 'return',
    lines: [hood, door].map(part => ({ itemId: part.id, dealId: deal.id })),
  });

  expect(await refusal('postDocument', { id }, worker)).toMatchObject({
    detail: 'A100 Door has since been sold again, in deal #2.',
    params: { itemId: door.id },
  });
  expect(await worker.list('listDocuments', { status: 'draft' })).toMatchObject(
    [{ id, lines: { length: 2 } }],
  );
});

test('a draft that cannot be posted says why, and can be dropped', async () => {
  const { owner, part, door, add, refusal, why } = await afterSale();
  const worker = await add('warehouse');

  expect(await why('postDocument', await owner.draftReturn([]))).toBe(
    'document_empty',
  );
  expect(
    await why('postDocument', await owner.draftReturn([door, await part(1)])),
  ).toBe('return_not_sold');
  for (const type of [undefined, 'gift']) {
    expect(
      (await refusal('saveDocument', { id: newId(), type })).errors,
    ).toMatchObject([{ field: 'type' }]);
  }

  const { id, version } = await worker.draftReturn([door]);
  await owner.call('saveDocument', { id, reason: 'Wrong side' });
  expect((await refusal('postDocument', { id, version })).code).toBe(
    'document_changed',
  );
  await worker.call('cancelDocument', { id });
  expect(await why('postDocument', { id })).toBe('document_cancelled');
  expect(await why('cancelDocument', { id })).toBe('document_cancelled');
});

test('warehouse staff make a return without seeing its amounts', async () => {
  const { door, add } = await afterSale();
  const worker = await add('warehouse');
  const seenBy = async member =>
    JSON.stringify([
      await member.call('listDocuments'),
      await member.call('listChanges'),
    ]);

  const posted = await worker.takeBack([door]);

  expect(JSON.stringify(posted) + (await seenBy(worker))).not.toMatch(
    /:-?77001\b/,
  );
  expect(await seenBy(await add('sales'))).toMatch(/:-?77001\b/);
});

test('a manager cancels a return, unless it was paid out or its deal refunded', async () => {
  const { owner, door, deal, buyer, add, refusal, why } = await afterSale();
  const clerk = await add('sales');
  const posted = await clerk.takeBack([door]);
  const payout = { documentId: posted.id };
  const whyPaid = async member =>
    (
      await refusal(
        'undoPayOut',
        { ...(await owner.seen(deal)), ...payout },
        member,
      )
    ).code;
  expect(await why('cancelDocument', posted, clerk)).toBe('forbidden');
  expect(await whyPaid()).toBe('nothing_to_undo');

  const refunded = await owner.step('refundDeal', deal);
  expect([refunded.refundDue, refunded.history.at(-1).cash.amount]).toEqual([
    0, 97001,
  ]);
  expect(await why('cancelDocument', posted)).toBe('return_deal_refunded');
  expect((await owner.step('stepBackDeal', deal)).refundDue).toBe(77001);

  await owner.step('payOutDeal', deal, { ...payout, toBalance: true });
  expect((await owner.get('Customer', buyer)).balance).toBe(77001);
  expect(await why('cancelDocument', posted)).toBe('return_paid_out');
  expect(await whyPaid(clerk)).toBe('undo_needs_manager');
  await owner.step('refundDeal', deal);
  expect(await whyPaid()).toBe('return_deal_refunded');
  await owner.step('stepBackDeal', deal);
  await owner.step('undoPayOut', deal, payout);

  await owner.call('cancelDocument', { id: posted.id });
  expect(await owner.get('Item', door)).toMatchObject({
    status: 'sold',
    dealId: deal.id,
    shelfId: null,
  });
  expect(await owner.get('Deal', deal)).toMatchObject({
    returns: [],
    refundDue: 0,
  });
  expect((await owner.call('getToday')).revenue).toBe(97001);
  expect(await owner.call('listCash', ALL_TIME)).toMatchObject({
    income: 97001,
    expense: 0,
  });
});

test('a return whose part has changed since cannot be cancelled', async () => {
  const { owner, door, why } = await afterSale();
  const posted = await owner.takeBack([door]);
  await owner.reserve([door]);

  expect(await why('cancelDocument', posted)).toBe('document_part_changed');
});
