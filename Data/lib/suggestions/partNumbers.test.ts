import { expect, test } from 'vitest';

import { likelyPartNumbers } from './partNumbers';

const numbersIn = (text, known) =>
  likelyPartNumbers(text, known).map(({ number }) => number);

test.for([
  [
    'TOYOTA\n27060-28260\nDENSO 104210-4790\n12V 100A\nMADE IN JAPAN',
    ['27060-28260', '104210-4790'],
  ],
  ['MADE IN JAPAN 2008.05.12 81110 – 33621 12V 60/55W', ['81110-33621']],
  ['VW AG 1K0 941 005 C\n12.05.2008', ['1K0 941 005 C']],
  ['A 204 820 01 61\nGermany', ['A 204 820 01 61']],
  ['4901234567894\nS/N: 55512-00917\n1800A123', ['1800A123', '4901234567894']],
  ['55512-00917\np/n: MD360384', ['MD360384', '55512-00917']],
  ['ВАЗ 2110-3701010', ['2110-3701010']],
  ['MADE IN JAPAN\n05/2008 20080512 12-MAY-08 2008-05-12 14V-90A', []],
  ['12 05 2008\n08 05 12', []],
  ['', []],
])('%j holds %j', ([text, expected]) => {
  expect(numbersIn(text)).toEqual(expected);
});

test('a known number comes first, in its own spelling, however it was misread', () => {
  const known = ['99999-00000', '104210-4790'];
  for (const read of ['IO42lO-479O', '104210 4790', '1042104790']) {
    expect(
      likelyPartNumbers(`27060-28260\nDENSO ${read}`, known).slice(0, 2),
    ).toEqual([
      { number: '104210-4790', isKnown: true },
      { number: '27060-28260', isKnown: false },
    ]);
  }
});

test('a known number does not stand in for a longer one that begins with it', () => {
  expect(numbersIn('1K0 941 005 C', ['1K0941005', '1K0941005C'])).toEqual([
    '1K0941005C',
    '1K0941005',
  ]);
});
