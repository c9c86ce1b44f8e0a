import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_DEAL_LINES } from '../deals/schema';
import { MAX_MONEY, sum } from '../money';
import { splitPrice } from './split';

test.for([
  [2_000_000, [1_500_000, 800_000, 300_000], [1_153_800, 615_400, 230_800]],
  [10_000, [0, 0, 0], [3400, 3300, 3300]],
  [10_001, [500, 500], [5001, 5000]],
  [5000, [0, 700], [0, 5000]],
])('%i over %j is %j', ([price, partPrices, lines]) => {
  expect(splitPrice(price, partPrices)).toEqual(lines);
});

test('lines add up exactly, and each is within one unit of its share', () => {
  const amount = fc.oneof(
    fc.nat(300),
    fc.nat(100_000).map(whole => whole * 100),
    fc.integer({ min: 0, max: MAX_MONEY }),
  );
  const parts = fc.oneof(
    fc.array(amount, { minLength: 1 }),
    fc.array(amount, { minLength: 1, maxLength: MAX_DEAL_LINES, size: 'max' }),
  );
  fc.assert(
    fc.property(amount, parts, (price, partPrices) => {
      const lines = splitPrice(price, partPrices);
      const total = sum(partPrices);
      const unit = price % 100 ? 1 : 100;
      const shareAt = index =>
        price * (total ? partPrices[index] / total : 1 / lines.length);
      expect([lines.length, sum(lines)]).toEqual([partPrices.length, price]);
      expect(
        lines.filter(
          (line, index) =>
            line < 0 || line % unit || Math.abs(line - shareAt(index)) >= unit,
        ),
      ).toEqual([]);
    }),
    { seed: 7, numRuns: 300 },
  );
});
