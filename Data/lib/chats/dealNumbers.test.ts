import { expect, test } from 'vitest';

import { dealNumbersIn } from './dealNumbers';

const numbers = (text, circle, kind = 'team') =>
  dealNumbersIn(text, { kind, circle }).map(({ number }) => number);

test('a signed number names a deal in any team chat, and in no customer chat', () => {
  expect(numbers('Pack #12, then № 7 and 45', 'group')).toEqual([12, 7]);
  expect(numbers('Pack #12', null, 'mail')).toEqual([]);
});

test('a bare number names a deal only in the deals group', () => {
  expect(numbers('45 is packed, so is 46.', 'deals')).toEqual([45, 46]);
});

test('articles, shelves, amounts, times and part numbers are no deal numbers', () => {
  const text = 'A100 S-12 1500.50 1,5 at 10:30 81170-33670 +79141234567 2AZ';
  expect(numbers(text, 'deals')).toEqual([]);
});
