import fc from 'fast-check';
import { expect, test } from 'vitest';

import { naturalOrder } from '../search/folding';
import { shelfRange } from './shelfRange';

test.for([
  ['S-08', 'S-10', ['S-08', 'S-09', 'S-10']],
  ['S-9', 's-11', ['S-9', 'S-10', 'S-11']],
  ['Д2-1-А', 'Д2-3-А', ['Д2-1-А', 'Д2-2-А', 'Д2-3-А']],
  ['099', '101', ['099', '100', '101']],
  [' Top ', '', ['Top']],
  ['S-01', ' s-01', ['S-01']],
  ['S-40', 'S-01', { code: 'range_backwards' }],
  ['S-01', 'R-40', { code: 'range_mismatch' }],
  ['A1-1', 'A2-5', { code: 'range_mismatch' }],
  ['A', 'D', { code: 'range_mismatch' }],
  ['S-1', 'S-1-5', { code: 'range_mismatch' }],
  ['S-1', 'S-501', { code: 'too_many', limit: 500 }],
  ['S-1', 'S-999999999999999', { code: 'too_many', limit: 500 }],
])('from "%s" to "%s"', ([first, last, expected]) => {
  expect(shelfRange(first, last)).toEqual(expected);
});

test('a range has both of its ends, and each code between them once and in order', () => {
  const patterns = fc.constantFrom('#', 'S-#', 'Ряд 2/#', '#-07', 'A1.#b');
  fc.assert(
    fc.property(
      patterns,
      fc.nat(4),
      fc.nat(1200),
      fc.nat(499),
      (pattern, width, from, more) => {
        const code = number =>
          pattern.replace('#', String(number).padStart(width, '0'));
        const codes = shelfRange(code(from), code(from + more));
        const keys = codes.map(naturalOrder);
        expect([codes[0], codes.at(-1)]).toEqual([
          code(from),
          code(from + more),
        ]);
        expect(new Set(keys).size).toBe(more + 1);
        expect(keys).toEqual(keys.toSorted());
      },
    ),
    { seed: 40 },
  );
});
