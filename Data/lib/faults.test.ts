import fc from 'fast-check';
import { expect, test } from 'vitest';

import { api, routeNames } from './api';
import { check } from './faults';
import { Problem } from './Problem';

const id = '0190a000-0000-7000-8000-000000000001';
const faultsOf = (name, fields) =>
  check(api[name].input, { id, ...fields }).faults;

test.for([
  [{ name: '  ' }, { field: 'name', code: 'required' }],
  [{ name: null }, { field: 'name', code: 'required' }],
  [{ name: 5 }, { field: 'name', code: 'invalid' }],
  [{ name: 'x'.repeat(201) }, { field: 'name', code: 'too_long', limit: 200 }],
  [{ name: 'a\0' }, { field: 'name', code: 'bad_character' }],
  [{ name: '🚗'.slice(1) }, { field: 'name', code: 'bad_character' }],
  [{ article: 'A\t1' }, { field: 'article', code: 'bad_character' }],
  [{ price: '5' }, { field: 'price', code: 'not_number' }],
  [{ price: 0.5 }, { field: 'price', code: 'not_whole_number' }],
  [{ price: -1 }, { field: 'price', code: 'too_small', limit: 0 }],
  [{ price: 1e12 }, { field: 'price', code: 'money_too_big' }],
  [{ baseVersion: 0 }, { field: 'baseVersion', code: 'too_small', limit: 1 }],
  [{ side: 'up' }, { field: 'side', code: 'invalid' }],
  [{ crossNumbers: ['1', ''] }, { field: 'crossNumbers.1', code: 'required' }],
  [
    { crossNumbers: Array(501).fill('1') },
    { field: 'crossNumbers', code: 'too_many', limit: 500 },
  ],
  [
    { marketplacePrices: { ebay: 1 } },
    { field: 'marketplacePrices.ebay', code: 'unknown_field' },
  ],
])('wrong item input %# names its field and its fault', ([fields, fault]) => {
  expect(faultsOf('saveItem', fields)).toEqual([fault]);
});

test('a refusal lists at most fifty faults', () => {
  expect(
    faultsOf('saveItem', { crossNumbers: Array(400).fill('') }),
  ).toHaveLength(50);
});

test('whatever is sent in any field, its fault is worded without a blank', () => {
  const fields = routeNames.flatMap(name =>
    Object.keys(api[name].input.shape).map(field => [name, field]),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...fields),
      fc.jsonValue(),
      ([name, field], value) => {
        const errors = faultsOf(name, { [field]: value });
        const { detail } = new Problem('invalid_input', { errors }).document;
        expect(detail).not.toMatch(/undefined|NaN|{{\w+}}|^$/);
      },
    ),
    { seed: 422, numRuns: 2000 },
  );
});
