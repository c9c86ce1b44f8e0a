import { expect, test } from 'vitest';

import { modelNumbers, numbersLike } from './modelNumbers';

const parts = [
  { name: 'Alternator', side: null, oemNumbers: ['27060-28300'] },
  {
    name: 'Headlight',
    side: 'right',
    oemNumbers: ['81130-33650', '8117033670'],
  },
  { name: 'Headlight', side: 'left', oemNumbers: ['81170-33670'] },
];
const numbers = modelNumbers(parts, { name: 'headlight', side: 'left' });
const like = typed => numbersLike(numbers, typed).map(({ number }) => number);

test("the part's own number leads, then its namesake's, and each comes once", () => {
  expect(like('')).toEqual(['81170-33670', '81130-33650', '27060-28300']);
});

test('typing narrows them, whatever the punctuation and despite a slip', () => {
  expect(like('81130 336')[0]).toBe('81130-33650');
  expect(like('27068283')).toEqual(['27060-28300']);
  expect(like('ZZ999')).toEqual([]);
});
