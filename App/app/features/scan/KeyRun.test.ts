import { expect, test } from 'vitest';

import { KeyRun } from './KeyRun';

function enterAfter(text, times) {
  const run = new KeyRun();
  [...text].forEach((key, index) => run.add(key, times[index]));
  return run.end(times.at(-1));
}

test('a stray key before a scan is no part of the code', () => {
  expect(enterAfter('xA10', [0, 900, 910, 920, 930])?.text).toBe('A10');
});

test('a stutter does not cut a code in two', () => {
  expect(enterAfter('A1042', [0, 5, 180, 185, 190, 195])).toEqual({
    text: 'A1042',
    mayBeTyped: false,
  });
});

test('a quick typist is told from a scanner', () => {
  expect(enterAfter('A10', [0, 80, 160, 240])?.mayBeTyped).toBe(true);
  expect(enterAfter('ok', [0, 40, 90])?.mayBeTyped).toBe(true);
  expect(enterAfter('B7', [0, 10, 20])?.mayBeTyped).toBe(false);
  expect(enterAfter('b7', [0, 10, 20])?.mayBeTyped).toBe(false);
  expect(enterAfter('Да 2', [0, 1, 2, 3, 4])?.mayBeTyped).toBe(true);
});

test('Enter after a pause, or after Space, is the user’s own', () => {
  expect(enterAfter('A10', [0, 10, 20, 900])).toBeUndefined();
  expect(enterAfter(' ', [0, 100])).toBeUndefined();
});
