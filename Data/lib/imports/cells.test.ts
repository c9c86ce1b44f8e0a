import fc from 'fast-check';
import { expect, test } from 'vitest';

import { asCode, asLine, asMoney, asWhole, asYears } from './cells';
import { columnsOf } from './columns';
import { matchHeader } from './headers';
import { shield, unshield } from './table';

const read = (reader, text) => {
  const value = reader(text, { currency: 'RUB' });
  return value?.cause ?? value;
};

test.for([
  ['1 250,50', 1250_50],
  ['1,250.50', 1250_50],
  ['1.250,5', 1250_50],
  ['1,250,000', 1_250_000_00],
  ['8500.0000', 8500_00],
  ['₽ 900', 900_00],
  ['1,250', 'ambiguous_amount'],
  ['1.000', 'ambiguous_amount'],
  ['12,34,56', 'not_money'],
  ['5 тыс', 'not_money'],
  ['1E+05', 'not_money'],
  ['$900', 'other_currency'],
  ['(900)', 'negative_amount'],
])('the amount %s reads as %s', ([text, value]) => {
  expect(read(asMoney, text)).toBe(value);
});

test('whole numbers and codes', () => {
  expect(
    ['187.000', '187 000 км', '3,0', '2,5'].map(text => read(asWhole, text)),
  ).toEqual([187_000, 187_000, 3, 'not_whole_number']);
  expect(
    ['435500E010', '01-02-03', '4,36E+15', '01.02.2003', '02.янв'].map(text =>
      read(asCode, text),
    ),
  ).toEqual([
    '435500E010',
    '01-02-03',
    'mangled_number',
    'became_date',
    'became_date',
  ]);
});

test('what a spreadsheet wrote as a number is a year again, but never a code', () => {
  for (const text of ['2009.0', '2,009', '2\u00a0009']) {
    expect([read(asYears, text), read(asCode, text)]).toEqual([
      '2009',
      'mangled_number',
    ]);
  }
});

test('a line loses its breaks and keeps its spaces, however many', () => {
  const wide = `a${' '.repeat(900_000)}b`;
  expect(read(asLine, `${wide} \n c\u00a0d`)).toBe(`${wide} c d`);
});

test('each header names one field, and one that may mean something else names none', () => {
  for (const [subject, columns] of Object.entries(columnsOf)) {
    for (const [field, { names }] of Object.entries(columns)) {
      for (const name of names)
        expect(matchHeader(subject, name, 'RUB')?.field, name).toBe(field);
    }
  }
  const headers = ['Цена, руб.', 'Цена (опт)', 'Price, $', 'Фото 2'];
  expect(
    headers.map(header => matchHeader('items', header, 'RUB')?.field),
  ).toEqual(['price', undefined, undefined, 'photos']);
});

test('shielded text is no formula, and comes back as it was', () => {
  const texts = fc.string({ unit: fc.constantFrom(..."'=+-@a ") });
  fc.assert(
    fc.property(texts, text => {
      expect(shield(text)).not.toMatch(/^[=+\-@]/);
      expect(unshield(shield(text))).toBe(text);
    }),
    { seed: 1 },
  );
});
