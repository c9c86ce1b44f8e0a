import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { cashMethods } from '@unbolt/data/cash/schema';
import { newId } from '@unbolt/data/records/record';

import { startRealServer } from '../../support/realServer';
import {
  expectMoneyAddsUp,
  expectPartsFollowDeals,
  readBooks,
  restorable,
} from './books';
import { openYard } from './yard';

const server = await startRealServer();
afterAll(server.stop);

const FORWARD_STEPS = ['reserveDeal', 'payDeal', 'issueDeal', 'refundDeal'];

/** The commands that somebody looking at these books might send. Some will be refused. */
function plausibleCommands(
  { deals, items, customers, documents, cash, ledgers },
  { target, other, amount, flag },
) {
  const pick = (rows, index = target) => rows[index % rows.length];
  const inStatus = (rows, ...statuses) =>
    rows.filter(row => statuses.includes(row.status));
  const till = {
    method: pick(cashMethods, other),
    deskId: pick(cash.desks, other).deskId,
  };
  const payBack = { ...till, toBalance: flag };
  const typed = { id: pick(customers).id, entryId: newId(), amount, ...till };
  const lines = rows =>
    [...new Set([pick(rows), pick(rows, other)])].map(({ id }) => ({
      itemId: id,
    }));
  const priced = rows =>
    lines(rows).map((line, index) => ({
      ...line,
      price: amount * (index + Number(flag)),
    }));

  const on = (rows, name, inputOf) =>
    rows.length > 0 ? [{ name, input: inputOf(pick(rows), rows) }] : [];
  const step = (rows, name, input) =>
    on(rows, name, ({ id, version }) => ({ id, version, ...input }));
  const byId = (rows, name) => on(rows, name, ({ id }) => ({ id }));

  const onward = [
    step(inStatus(deals, 'draft'), 'reserveDeal'),
    step(inStatus(deals, 'reserved'), 'payDeal', {
      payMethod: flag ? 'balance' : 'cash',
      ...till,
    }),
    step(inStatus(deals, 'paid'), 'issueDeal'),
    on(inStatus(items, 'sold'), 'saveDocument', (_, sold) => ({
      id: newId(),
      type: 'return',
      lines: lines(sold),
    })),
    byId(inStatus(documents, 'draft'), 'postDocument'),
    step(
      deals.filter(deal => deal.refundDue > 0),
      'payOutDeal',
      payBack,
    ),
    on(inStatus(items, 'in_stock'), 'saveDeal', (_, free) => ({
      id: newId(),
      customerId: typed.id,
      lines: priced(free),
    })),
  ];
  return [
    // Twice as likely, so that deals get far.
    ...onward,
    ...onward,
    step(inStatus(deals, 'paid', 'issued'), 'refundDeal', payBack),
    step(deals, 'stepBackDeal'),
    step(inStatus(deals, 'refunded'), 'stepBackDeal'),
    on(deals, 'saveDeal', ({ id, version }) => ({
      id,
      baseVersion: version,
      lines: priced(items),
    })),
    on(
      deals.filter(deal => deal.returns[0]?.payout),
      'undoPayOut',
      ({ id, version, returns }) => ({
        id,
        version,
        documentId: returns[0].documentId,
      }),
    ),
    byId(inStatus(documents, 'posted'), 'cancelDocument'),
    { name: 'topUpBalance', input: typed },
    { name: 'withdrawBalance', input: typed },
    on(ledgers.flat(), 'reverseBalanceEntry', ({ id, customerId }) => ({
      id: customerId,
      entryId: id,
    })),
    {
      name: 'addCashEntry',
      input: { id: newId(), direction: flag ? 'in' : 'out', amount, ...till },
    },
    byId(
      cash.data.filter(entry => !entry.dealId),
      'reverseCashEntry',
    ),
  ].flat();
}

async function smallYard() {
  const { owner, part, customer } = await openYard(server);
  await owner.create('saveDesk', { name: 'Office' });
  for (const name of ['X', 'Y']) {
    await owner.topUp(await customer(name), 5000);
    const donor = await owner.create('saveDonor', {
      make: 'Honda',
      model: name,
    });
    for (let count = 0; count < 3; count++)
      await part(100, { donorId: donor.id });
  }
  return owner;
}

/** Sends a round's commands at once, some twice under one key. Gives those that were done. */
async function play(owner, books, round) {
  const done = await Promise.all(
    round.map(async dice => {
      const commands = plausibleCommands(books, dice);
      const { name, input } = commands[dice.command % commands.length];
      const headers = { 'idempotency-key': newId() };
      const send = () => owner.attempt(name, input, headers);
      const [answer, repeat] = await Promise.all([
        send(),
        dice.isRepeated && send(),
      ]);
      expect([200, 422], `${name}: ${answer.body.detail}`).toContain(
        answer.status,
      );
      if (repeat) expect(repeat.body).toEqual(answer.body);
      return answer.status === 200 ? { name, input, reply: answer.body } : [];
    }),
  );
  return done.flat();
}

/** In a serial order, no two commands take a record to the same version, and none is lost. */
function expectSerial(done, { deals, customers, documents, cash }) {
  const changes = done
    .filter(({ input, reply }) => input.baseVersion !== reply.version)
    .map(({ reply }) => reply);
  expect(
    new Set(changes.map(({ id, version }) => `${id} ${version}`)).size,
  ).toBe(changes.length);
  for (const reply of changes) {
    const stored = [...deals, ...customers, ...documents, ...cash.data].find(
      ({ id }) => id === reply.id,
    );
    if (stored.version === reply.version || done.length === 1)
      expect(stored).toMatchObject(reply);
    else expect(stored.version).toBeGreaterThan(reply.version);
  }
}

const dice = fc.noBias(
  fc.record({
    command: fc.nat(999),
    target: fc.nat(59),
    other: fc.nat(59),
    amount: fc.integer({ min: 1, max: 5000 }),
    flag: fc.boolean(),
    isRepeated: fc.boolean(),
  }),
);
const rounds = fc.array(
  fc.oneof(fc.tuple(dice), fc.array(dice, { minLength: 2, maxLength: 5 })),
  {
    minLength: 50,
    maxLength: 50,
  },
);

test(
  'random commands, some at once, keep the books true',
  { timeout: 240_000 },
  async () => {
    const everDone = new Set();

    await fc.assert(
      fc.asyncProperty(rounds, async story => {
        const owner = await smallYard();
        let books = await readBooks(owner);
        for (const round of story) {
          const before = books;
          const done = await play(owner, before, round);
          for (const { name } of done) everDone.add(name);
          books = await readBooks(owner);
          expectMoneyAddsUp(books);
          expectPartsFollowDeals(books);
          expectSerial(done, books);
          if (done.length === 0) expect(books).toEqual(before);

          if (done.length === 1 && FORWARD_STEPS.includes(done[0].name)) {
            const [{ name, input }] = done;
            const { version } = await owner.step('stepBackDeal', input);
            expect(restorable(await readBooks(owner))).toEqual(
              restorable(before),
            );
            await owner.call(name, { ...input, version });
            books = await readBooks(owner);
          }
        }
      }),
      // Races do not replay exactly, so a failure is not shrunk.
      { seed: 4, numRuns: 5, endOnFailure: true },
    );

    expect([...everDone]).toEqual(
      expect.arrayContaining([
        ...FORWARD_STEPS,
        'stepBackDeal',
        'postDocument',
        'withdrawBalance',
      ]),
    );
  },
);
