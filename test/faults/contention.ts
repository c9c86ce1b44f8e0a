import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';

import { sum } from '@unbolt/data/money';
import { newId } from '@unbolt/data/records/record';
import { isDeadlock } from '@unbolt/server/database/errors';

import {
  expectMoneyAddsUp,
  expectPartsFollowDeals,
  readBooks,
} from '../api/money/books';
import { openYard } from '../api/money/yard';
import { eventually } from '../support/liveSocket';
import { atOnce, breachesIn, diceOf } from './support';

const CLERKS = 50;
/** Hashing a password is slow by design, so the clerks share these. */
const LOGINS = 5;
const PRICE = 1000;

const accepted = answers =>
  answers.flatMap(({ status, body }) => (status === 200 ? body : []));
const refusals = answers =>
  new Set(answers.flatMap(({ body }) => body.code ?? []));

export function contentionTests(server) {
  test('50 clerks fight over 10 parts and one balance', async () => {
    const { owner, ...yard } = await openYard(server);
    const logins = await atOnce(LOGINS, () => yard.add('sales'));
    const parts = await atOnce(10, () => yard.part(PRICE));
    const { id: customerId } = await owner.topUp(
      await yard.customer(),
      3.5 * PRICE,
    );
    const everyClerk = act =>
      atOnce(CLERKS, index => act(logins[index % LOGINS], index));
    const transactions = vi.spyOn(server.database, 'transaction');
    onTestFinished(() => transactions.mockRestore());

    const reserves = await everyClerk((clerk, index) =>
      clerk.attempt('reserveItem', {
        itemId: parts[Math.floor(index / LOGINS)].id,
        dealId: newId(),
        customerId,
      }),
    );
    const deals = accepted(reserves);
    expect(deals.map(deal => deal.lines[0].itemId)).toEqual(
      parts.map(part => part.id),
    );
    expect(refusals(reserves)).toEqual(new Set(['item_reserved']));

    const payments = await everyClerk((clerk, index) => {
      const { id, version } = deals[index % deals.length];
      return clerk.attempt('payDeal', { id, version, payMethod: 'balance' });
    });
    expect(accepted(payments)).toHaveLength(3);
    expect(refusals(payments)).toEqual(
      new Set(['deal_changed', 'balance_too_low']),
    );
    for (const deal of [...accepted(payments), ...deals])
      await owner.step('stepBackDeal', deal);

    let broughtIn = 3.5 * PRICE;
    const brawl = everyClerk(async (clerk, index) => {
      const { pick } = diceOf(`clerk ${index}`);
      const someLines = () =>
        [...new Set([pick(parts), pick(parts)])].map(({ id }) => ({
          itemId: id,
        }));
      async function tryTo(name, input) {
        const { status, body } = await clerk.attempt(name, input);
        expect([200, 422], `${name}: ${body.detail}`).toContain(status);
        expect(body.errors).toBeUndefined();
        return status === 200 ? body : undefined;
      }

      let deal = await tryTo('saveDeal', {
        id: newId(),
        customerId,
        lines: someLines(),
      });
      async function step(name, input) {
        const { id, version } = deal;
        const seen =
          name === 'saveDeal' ? { baseVersion: version } : { version };
        deal = (await tryTo(name, { id, ...seen, ...input })) ?? deal;
      }
      for (let round = 0; round < 3; round++) {
        const sign = pick([1, -1]);
        const move = { id: customerId, entryId: newId(), amount: PRICE };
        if (await tryTo(sign > 0 ? 'topUpBalance' : 'withdrawBalance', move))
          broughtIn += sign * PRICE;
        await tryTo('saveDeal', {
          id: newId(),
          customerId,
          lines: someLines(),
        });
        await step('reserveDeal');
        if (deal.status !== 'reserved') continue;
        await step('saveDeal', { lines: someLines() });
        await step('payDeal', {
          payMethod: pick(['balance', 'balance', 'cash']),
        });
        await step(
          ...pick([
            ['issueDeal'],
            ['stepBackDeal'],
            ['refundDeal', { toBalance: true }],
          ]),
        );
        await step('stepBackDeal');
      }
      return deal;
    });
    // One snapshot sees sound books however the writes fall around it.
    const [lastSeen, meanwhile] = await Promise.all([
      brawl,
      breachesIn(server),
    ]);

    const books = await readBooks(owner);
    for (const deal of lastSeen)
      expect(books.deals.find(({ id }) => id === deal.id)).toMatchObject(deal);
    const moves = books.ledgers[0].filter(entry => !entry.dealId);
    expect(sum(moves.map(entry => entry.amount))).toBe(broughtIn);
    expectMoneyAddsUp(books);
    expectPartsFollowDeals(books);
    expect([...meanwhile, ...(await breachesIn(server))]).toEqual([]);
    // A deadlock is retried unseen, but it first stalls everybody for a second.
    expect(
      transactions.mock.settledResults.filter(({ value }) => isDeadlock(value))
        .length,
    ).toBe(0);
  });

  test('a rename that waits for a deal leaves its customer free for the payment', async () => {
    const { owner, customer, part } = await openYard(server);
    const { id } = await customer();
    const deal = await owner.reserve([await part(PRICE)], { id });
    let renaming;
    await server.database.transaction(async ({ sql: payer }) => {
      await sql`select from deals where id = ${deal.id} for update`.execute(
        payer,
      );
      renaming = owner.call('saveCustomer', { id, name: 'Olga' });
      await eventually(async () => {
        const waiting = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
        expect((await waiting.execute(payer)).rows).toHaveLength(1);
      });
      await sql`select from customers where id = ${id} for update nowait`.execute(
        payer,
      );
    });
    await renaming;
    expect((await owner.get('Deal', deal)).customerName).toBe('Olga');
  });
}
