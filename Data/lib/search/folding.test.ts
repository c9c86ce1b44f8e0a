import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  codeKey,
  foldWords,
  hasWord,
  naturalOrder,
  numberKey,
  otherCodeKeys,
  searchWords,
} from './folding';

const seeded = { seed: 100, numRuns: 1000 };

const finds = (typed, text) =>
  searchWords(typed).every(spellings => hasWord(foldWords(text), spellings));

test('a code ignores case and outer spaces, and nothing else', () => {
  expect(codeKey(' Ｓ-01\u00a0')).toBe('s-01');
  const different = ['S-01', 'S01', 'S-1', 'C-01', '\u0421-01'];
  expect(new Set(different.map(codeKey)).size).toBe(different.length);
});

test.for([
  ['Ф100', 'a100'],
  ['Ы-01', 's-01'],
  ['ФИю12', 'ab.12'],
  ['Ф.1', 'a/1'],
  ['\u0410100', 'a100'],
])('%s may mean the code %s', ([typed, key]) => {
  expect(otherCodeKeys(typed)).toContain(key);
});

test('a part number is the same in any case, spacing and look-alike letters', () => {
  const [latin, cyrillic] = ['ABEKMHOPCTYX019', 'АВЕКМНОРСТУХ019'];
  const letters = fc.record({
    place: fc.nat(latin.length - 1),
    alphabet: fc.constantFrom(latin, cyrillic, cyrillic.toLowerCase()),
    gap: fc.constantFrom('', ' ', '.', '-', '–', '\u2011', '\u00a0'),
  });
  fc.assert(
    fc.property(fc.array(letters), number => {
      const typed = number.map(
        ({ place, alphabet, gap }) => alphabet[place] + gap,
      );
      const plain = number.map(({ place }) => latin[place].toLowerCase());
      expect(numberKey(typed.join(''))).toBe(plain.join(''));
    }),
    seeded,
  );
});

test.for([
  ['щетка', 'Щётка стеклоочистителя', true],
  ['лев фара', 'Фара (левая)', true],
  ['turgriff', 'Türgriff', true],
  ['1nzfe', 'Двигатель 1NZ-FE', true],
  ['\u0410\u0421V40', 'Camry ACV40', true],
  ['фара правая', 'Фара левая', false],
  ['шина', 'Ширина', false],
])('"%s" in "%s": %s', ([typed, text, isFound]) => {
  expect(finds(typed, text)).toBe(isFound);
});

test('any text is found by its own words, in any order', () => {
  const words = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.stringMatching(/^[а-яёА-ЯЁa-zA-Z0-9.,()/-]{1,8}$/),
  );
  fc.assert(
    fc.property(fc.array(words), list =>
      finds(list.toReversed().join(' '), list.join(' ')),
    ),
    seeded,
  );
});

test('numbers in a name sort by their value', () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(), (a, b) => {
      expect(naturalOrder(`S-${a} left`) < naturalOrder(`s-${b}`)).toBe(a < b);
    }),
    seeded,
  );
});

test('a sort key is short and can be stored, wherever the cut falls', () => {
  for (const name of ['1 '.repeat(100), `${'a'.repeat(119)}🚗🚗`]) {
    expect(naturalOrder(name)).toHaveLength(120);
    expect(naturalOrder(name).isWellFormed()).toBe(true);
  }
});
