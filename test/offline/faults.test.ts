import fc from 'fast-check';
import { expect, test } from 'vitest';

import { newId } from '@unbolt/data/records/record';

import { stuckOn } from '@app/data/outbox/entries';

import { eventually, stockOf } from './handset';
import { yardsOnRealServer } from './yard';

const newYard = yardsOnRealServer();

const HOUR_MS = 3_600_000;

const networks = {
  sound: (_request, deliver) => deliver(),
  async losesReplies(_request, deliver) {
    await deliver();
    throw new Error('The reply was lost.');
  },
  losesRepliesToWrites: (request, deliver) =>
    request.method === 'put'
      ? networks.losesReplies(request, deliver)
      : deliver(),
  async repeatsWrites({ method }, deliver) {
    const replies = method === 'put' ? [deliver(), deliver()] : [deliver()];
    return (await Promise.all(replies)).at(-1);
  },
};

/** Each write carries a mark of its own, by which the server's history is searched for it. */
async function write({ phone, accepted }, mark, name, input) {
  const stuck = stuckOn(phone.unsent, input.id).map(
    entry => entry.input.marking,
  );
  try {
    await phone.save(name, input);
    // Typing over a refused value gives that value up.
    for (const typedOver of stuck) accepted.delete(typedOver);
    accepted.set(mark, { phone, id: input.id });
  } catch (error) {
    // The form showed the refusal.
    expect([404, 422]).toContain(error.failure.status);
  }
}

const moves = {
  async edit(turn) {
    const item = await turn.phone.read('getItem', { id: turn.itemId });
    if (!item) return;
    const { id, version: baseVersion } = item;
    await write(turn, turn.mark, 'saveItem', {
      id,
      baseVersion,
      marking: turn.mark,
    });
  },
  async dismantle(turn) {
    const [donorId, id] = [newId(), newId()];
    const model = `${turn.mark} car`;
    await write(turn, model, 'saveDonor', {
      id: donorId,
      make: 'Honda',
      model,
    });
    await write(turn, turn.mark, 'saveItem', { id, donorId, name: turn.mark });
    turn.itemIds.push(id);
  },
  comment: turn =>
    write(turn, turn.mark, 'addComment', {
      id: newId(),
      itemId: turn.itemId,
      text: turn.mark,
    }),
  remove: ({ yard, itemId }) =>
    yard.owner.attempt('deleteItem', { id: itemId }),
  loseSignal: ({ phone }) => phone.setOffline(true),
  findSignal: ({ phone }) => phone.setOffline(false),
  changeNetwork({ phone, choice }) {
    phone.meddle = Object.values(networks)[choice % 4];
    phone.setOffline(false);
  },
  dropSocket: ({ phone }) => phone.dropSockets(),
  restart: ({ phone }) => phone.restart(),
  expireTokens: ({ yard }) => yard.server.clock.advance(HOUR_MS),
};

/** In the order of arrival, for each record. */
async function marksOnServer(owner) {
  const marks = (await owner.all('listDonors')).map(donor => donor.model);
  for (const { id, name } of await owner.all('listItems', {
    deleted: 'last',
  })) {
    const history = await owner.all('listItemHistory', { id });
    const comments = await owner.all('listComments', { itemId: id });
    marks.push(
      name,
      ...history.reverse().flatMap(({ changes }) => changes.marking?.[1] ?? []),
      ...comments.map(comment => comment.text),
    );
  }
  return marks.filter(mark => mark.startsWith('mark'));
}

async function play(turns) {
  const yard = await newYard();
  const itemIds = [
    (await yard.addItem()).id,
    (await yard.addItem({ cost: 5 })).id,
  ];
  const worker = await yard.add('warehouse');
  const members = [yard.owner, worker, worker];
  const phones = await Promise.all(members.map(yard.phoneOf));
  const accepted = new Map();

  for (const [index, [move, who, choice]] of turns.entries()) {
    const itemId = itemIds[choice % itemIds.length];
    const mark = `mark ${index}`;
    await moves[move]({
      yard,
      phone: phones[who],
      itemIds,
      itemId,
      choice,
      mark,
      accepted,
    });
  }

  for (const phone of phones) {
    phone.meddle = networks.sound;
    phone.setOffline(false);
  }
  for (const phone of phones) {
    await eventually(() => {
      const refused = phone.unsent.flatMap(({ refusal, record }) =>
        refusal ? record.id : [],
      );
      expect(
        phone.unsent.filter(({ record }) => !refused.includes(record.id)),
      ).toEqual([]);
    });
  }

  // Each accepted write had one effect or is still shown, and no other write had any.
  const applied = await marksOnServer(yard.owner);
  const shown = phones.flatMap(phone =>
    phone.unsent.map(({ input }) => input.marking ?? input.text),
  );
  expect([...applied, ...shown].sort()).toEqual([...accepted.keys()].sort());

  for (const [index, phone] of phones.entries()) {
    for (const id of itemIds) {
      const made = [...accepted].flatMap(([mark, each]) =>
        each.phone === phone && each.id === id ? mark : [],
      );
      expect(applied.filter(mark => made.includes(mark))).toEqual(
        made.filter(mark => applied.includes(mark)),
      );
    }
    const stock = await stockOf(members[index]);
    await eventually(async () => expect(await phone.copy()).toEqual(stock));
    phone.stop();
  }
}

test('no edit is lost or doubled and every copy catches up, whatever the network does', async () => {
  const move = fc.constantFrom(
    ...Object.keys(moves),
    'edit',
    'edit',
    'edit',
    'changeNetwork',
  );
  const turns = fc.array(fc.tuple(move, fc.nat(2), fc.nat(59)), {
    minLength: 80,
    maxLength: 120,
  });
  await fc.assert(fc.asyncProperty(turns, play), {
    seed: Number(process.env.SEED ?? 2027),
    numRuns: 6,
    endOnFailure: true,
  });
}, 240_000);
