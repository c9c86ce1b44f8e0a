import fc from 'fast-check';
import { expect } from 'vitest';

import { itemSorts } from '@unbolt/data/items/filters';
import { conditions, itemStatuses, sides } from '@unbolt/data/items/schema';
import { searchModes } from '@unbolt/data/search/schema';

import { newYard } from '../../support/newYard';
import { addPhoto } from '../../support/photos';

const seed = 20_270_107;

// Few and awkward, so that queries often match and sorts often tie.
const words = fc.constantFrom(
  ...`Щётка щетка ФАРА фара-2 фара-10 Дверь й Door door Türgriff İ ß ﬁ 50% a_b
  a\\b (левая) 2AZ-FE 2az АСV40 acv40 camry 1.5 № ❤️ ❤🚗 - '`.split(/\s+/),
);
const numbers = fc.constantFrom(
  ...['81150-33A10', '8115033а10', '81150 33Ф10', '33A', 'MB.831', 'МВ831'],
  ...['007', '7', 'A101', 'Ф102', 'а103', 'S-2', 'Ы-10', 'д-7', 'Ж/1', '--'],
);
const phrase = (word, maxLength) =>
  fc.array(word, { minLength: 1, maxLength }).map(list => list.join(' '));
const sometimes = value =>
  fc.oneof({ weight: 6, arbitrary: fc.constant(undefined) }, value);

const parts = fc.sample(
  fc.record({
    name: phrase(words, 3),
    oemNumber: fc.oneof(fc.constant(''), numbers),
    crossNumbers: fc.array(numbers, { maxLength: 2 }),
    price: fc.constantFrom(1, 90, 100, 5e9),
    condition: fc.constantFrom(...conditions),
    side: fc.constantFrom(null, ...sides),
    shelf: fc.nat(3),
    donor: fc.nat(2),
    fate: fc.constantFrom('reread', 'reread', 'remove', 'reserve', 'sell'),
  }),
  { seed, numRuns: 80 },
);

const filters = fc.record({
  q: fc.oneof(fc.constant(undefined), numbers, phrase(words, 2)),
  name: sometimes(words),
  number: sometimes(numbers),
  car: sometimes(fc.constantFrom('camry', 'АСV40', '2azfe', 'нива')),
  status: sometimes(fc.constantFrom(...itemStatuses)),
  condition: sometimes(fc.constantFrom(...conditions)),
  side: sometimes(fc.constantFrom(...sides)),
  inYard: sometimes(fc.boolean()),
  noShelf: sometimes(fc.boolean()),
  noPhoto: sometimes(fc.boolean()),
  deleted: fc.constantFrom(undefined, 'hidden', 'last', 'only'),
  shelf: sometimes(fc.nat(2)),
  donor: sometimes(fc.nat(1)),
});

const manner = fc.record({
  mode: fc.oneof(fc.constant('advanced'), fc.constantFrom(...searchModes)),
  sort: fc.constantFrom(undefined, ...itemSorts),
  descending: fc.constantFrom(undefined, true, false),
  limit: fc.constantFrom(7, 50),
});

/** Stocks a yard with the parts. Gives a way to ask it, in terms that hold no id. */
async function stocked(server) {
  const yard = await newYard(server);
  const shelves = await yard.addShelves(['S-2', 'S-10', 'Д-7']);
  const donors = [
    await yard.addDonor({ body: 'ACV40', engine: '2AZ-FE', year: 2007 }),
    await yard.addDonor({ make: 'ВАЗ', model: 'Нива' }),
  ];
  const withIds = ({ shelf, donor, ...fields }) => ({
    ...fields,
    shelfId: shelves[shelf]?.id,
    donorId: donors[donor]?.id,
  });
  for (const [index, { fate, ...fields }] of parts.entries()) {
    const item = await yard.addItem(withIds(fields));
    if (index % 8 === 0) await addPhoto(yard.owner, item);
    await yard[fate](item);
  }
  return async (filter, how) => {
    const hits = await yard.owner.all('search', { ...withIds(filter), ...how });
    return {
      hits: hits.map(({ shelf, item, reason }) =>
        shelf ? shelf.code : `${item.article} ${item.name}: ${reason}`,
      ),
      total: await yard.owner.call('countItems', withIds(filter)),
    };
  };
}

export async function expectSearchesToAgree(fake, real) {
  const askers = await Promise.all([fake, real].map(stocked));
  const numRuns = 200;
  let withSeveralHits = 0;

  await fc.assert(
    fc.asyncProperty(filters, manner, async (filter, how) => {
      const [inMemory, inPostgres] = await Promise.all(
        askers.map(ask => ask(filter, how)),
      );
      expect(inMemory).toEqual(inPostgres);
      if (inPostgres.hits.length > 1) withSeveralHits++;
    }),
    {
      seed,
      numRuns,
      examples: [{}, { noPhoto: true }].flatMap(filter =>
        itemSorts.map(sort => [filter, { mode: 'advanced', sort }]),
      ),
    },
  );
  // Agreeing on nothing but empty lists would prove little.
  expect(withSeveralHits).toBeGreaterThan(numRuns / 5);
}
