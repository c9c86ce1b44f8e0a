import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  changeByPercent,
  displayMoney,
  formatMoney,
  MAX_MONEY,
  parseMoney,
} from './money';

const seeded = { seed: 1500, numRuns: 1000 };
const amounts = fc.integer({ min: 0, max: MAX_MONEY });

test.for([
  ['1500', 150_000],
  ['1500.5', 150_050],
  ['1500,50', 150_050],
  [' 1 500 ', 150_000],
  ['1\u00a0234\u202f567,89', 123_456_789],
  ['1500.', 150_000],
  [',07', 7],
  ['1.15', 115],
  ['0', 0],
  ['9 999 999 999.99', MAX_MONEY],
  ['10 000 000 000', 'money_too_big'],
  ['9'.repeat(400), 'money_too_big'],
  ['1,500', 'third_decimal'],
  ['1.005', 'third_decimal'],
  ...['', '.', '-5', '1e3', '0x10', '15 00', '1,500.50', '5 ₽'].map(typed => [
    typed,
    'not_money',
  ]),
])('"%s" is read as %s', ([typed, expected]) => {
  expect(parseMoney(typed)).toBe(expected);
});

test.for([
  [150_000, '1500'],
  [150_050, '1500.50'],
  [5, '0.05'],
  [0, '0'],
  [-0, '0'],
  [-700_050, '−7000.50'],
])('%i is shown as %s', ([amount, shown]) => {
  expect(formatMoney(amount)).toBe(shown);
});

test.for([
  [150_050, '1500.50'],
  [9_999_999, '99999.99'],
  [10_000_000, '100 000'],
  [-112_224_750, '−1 122 247.50'],
  [MAX_MONEY, '9 999 999 999.99'],
])('%i is displayed as %s', ([amount, shown]) => {
  expect(displayMoney(amount)).toBe(shown.replaceAll(' ', '\u00a0'));
});

test('any amount is read back exactly, however it is spaced and pointed', () => {
  const spaces = fc.constantFrom('', ' ', '\u00a0', '\u2009', '\u202f');
  fc.assert(
    fc.property(
      amounts,
      spaces,
      fc.constantFrom('.', ','),
      (amount, space, point) => {
        const typed = formatMoney(amount)
          .replace(/\B(?=(\d{3})+(\.|$))/g, space)
          .replace('.', point);
        expect(parseMoney(typed)).toBe(amount);
      },
    ),
    seeded,
  );
});

test('a percentage is exact for every amount, and a half rounds up', () => {
  expect(changeByPercent(105, -10)).toBe(95);
  fc.assert(
    fc.property(
      amounts,
      fc.integer({ min: -99, max: 1000 }),
      (amount, percent) => {
        const exact = BigInt(amount) * BigInt(100 + percent);
        const error = BigInt(changeByPercent(amount, percent)) * 100n - exact;
        return error > -50n && error <= 50n;
      },
    ),
    seeded,
  );
});
