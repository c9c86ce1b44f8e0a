import { expect, test } from 'vitest';

import { FieldRun } from './FieldRun';

function lastOf([before, ...texts], msPerKey = 10) {
  const run = new FieldRun();
  return texts
    .map((after, index) => run.add({ before, after, at: index * msPerKey }))
    .at(-1);
}

test('a scan is found in the middle of a text, and over a selected one', () => {
  expect(lastOf(['ab', 'aBb', 'aB7b', 'aB7\nb'])).toEqual({
    code: 'B7',
    textBefore: 'ab',
  });
  expect(lastOf(['1500', '1', '12', '12\n'])).toEqual({
    code: '12',
    textBefore: '1500',
  });
});

test('typing and pasting are no scans', () => {
  expect(lastOf(['', 'B', 'B7', 'B7\n'], 120)).toBeUndefined();
  expect(lastOf(['', 'A100', 'A100\n'])).toBeUndefined();
});
