import { expect, test } from 'vitest';

import { suggester } from './suggester';

const suggest = suggester(
  [
    { name: 'Headlight', side: 'left', isGiven: true },
    { name: 'Headlight', side: 'right', isGiven: false },
    { name: 'Alternator', side: null, isGiven: false },
  ],
  ['Cylinder head', 'headlight', 'Headrest', 'Щётка стеклоочистителя'],
);
const shown = (typed, limit) =>
  suggest(typed, limit).map(({ name, part }) =>
    [name, part?.side].join(' ').trim(),
  );

test("parts still on the car come first, then those given, then the company's other names", () => {
  expect(shown('head')).toEqual([
    'Headlight right',
    'Headlight left',
    'Headrest',
    'Cylinder head',
  ]);
  expect(shown('', 2)).toEqual(['Headlight right', 'Alternator']);
});

test('slips, case and ё are forgiven, but nonsense finds nothing', () => {
  expect(shown('ALTRENATOR')).toEqual(['Alternator']);
  expect(shown('щетка')).toEqual(['Щётка стеклоочистителя']);
  expect(shown('zzzz')).toEqual([]);
});
