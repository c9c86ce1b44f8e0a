import { numberKey } from '../search/folding';

export interface LikelyNumber {
  number: string;
  /** It is one of the known numbers, and is spelled as that one is. */
  isKnown: boolean;
}

const MAX_TEXT = 4000;
const MAX_NUMBERS = 6;
const MIN_LENGTH = 5;
const MAX_LENGTH = 16;
/** As in "A 204 820 01 61". */
const MAX_GROUPS = 6;

const DAY = '(0?[1-9]|[12]\\d|3[01])';
const YEAR = '(19|20)\\d\\d';
const notNumbers = new RegExp(
  `^(${[
    `${DAY}[-./]${DAY}[-./](${YEAR}|\\d\\d)`,
    `(${YEAR}|\\d\\d)[-./]${DAY}[-./]${DAY}`,
    `${DAY}[-./]${YEAR}`,
    `${YEAR}([-./]${DAY})?`,
    `${YEAR}(0[1-9]|1[0-2])([0-2]\\d|3[01])`,
    '\\d{0,4}[-./]?(JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)[-./]?\\d{2,4}',
    // Ratings, such as 12V, 60/55W and 14V-90A.
    '(DC)?(\\d{1,3}([./]\\d{1,2})?(V|W|KW|AH|HZ|MM|KG|BAR)[-/]?){1,2}(\\d{1,3}A)?',
  ].join('|')})$`,
);

const CAPTION = /\b(P\/N|PART ?N(O|R|UMBER)|OEM|NO\.)[.:#\s]*/g;
const OTHER_FIELD = /\b(S\/N|SERIAL|LOT|BATCH|DATE|TEL)\b( ?NO\b)?[.:#\s]*\S+/g;

/** Recognition mixes these up, so known numbers are compared without the difference. */
const lookKey = (number: string) =>
  numberKey(number).replace(/o/g, '0').replace(/[il]/g, '1');

const wordsOf = (line: string) =>
  line.match(/[\p{L}\d]+([-./][\p{L}\d]+)*/gu) ?? [];

const digitsIn = (text: string) => text.replace(/\D/g, '').length;

/** Every stretch of neighbouring words: recognition adds and drops spaces. */
const stretchesOf = (words: string[]) =>
  words.flatMap((_, start) =>
    words
      .slice(start, start + MAX_GROUPS)
      .map((_word, more) => words.slice(start, start + more + 1).join(' ')),
  );

/** Long words stand alone, while short groups join up, as in "1K0 941 005 C". */
function candidatesIn(words: string[]): string[] {
  const candidates: string[] = [];
  let isJoining = false;
  for (const word of words) {
    const isNumeric = digitsIn(word) > 0 && !notNumbers.test(word);
    const isGroup = isNumeric ? word.length <= MIN_LENGTH : word.length === 1;
    if (isGroup && isJoining) candidates.push(`${candidates.pop()} ${word}`);
    else if (isGroup || isNumeric) candidates.push(word);
    isJoining = isGroup;
  }
  return candidates.filter(candidate => {
    const { length } = numberKey(candidate);
    return (
      length >= MIN_LENGTH &&
      length <= MAX_LENGTH &&
      digitsIn(candidate) >= 3 &&
      !notNumbers.test(candidate.replaceAll(' ', '-'))
    );
  });
}

/** Makers' numbers have nine to twelve signs in groups. Thirteen digits are a retail barcode. */
function likelihood(candidate: string): number {
  const { length } = numberKey(candidate);
  const isGrouped = length < candidate.length;
  const isCatalogueStyle = /^\w{5}[- ]\w{3}/.test(candidate);
  const isBarcode = /^\d{12,}$/.test(candidate);
  return (
    2 * Number(isGrouped) +
    Number(isCatalogueStyle) -
    5 * Number(isBarcode) -
    Math.max(9 - length, length - 12, 0)
  );
}

/** The part numbers in a label's recognised text, the likeliest first. So should `known` be. */
export function likelyPartNumbers(
  recognized: string,
  known: Iterable<string> = [],
): LikelyNumber[] {
  const lines = recognized
    .slice(0, MAX_TEXT)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/ ?[-\u2010-\u2015\u2212]+ ?/g, '-')
    .split('\n')
    .map(line => {
      const kept = line.replace(OTHER_FIELD, ' ');
      const bare = kept.replace(CAPTION, ' ');
      return { words: wordsOf(bare), isCaptioned: bare !== kept };
    });

  const printed = new Set(
    lines.flatMap(({ words }) => stretchesOf(words)).map(lookKey),
  );
  const found = new Map<string, LikelyNumber>();
  for (const number of known) {
    const key = lookKey(number);
    if (key.length >= MIN_LENGTH && printed.has(key) && !found.has(key)) {
      found.set(key, { number, isKnown: true });
    }
  }
  // A number that is only a piece of another known one goes after it.
  for (const [key, number] of [...found]) {
    if ([...found.keys()].some(other => other !== key && other.includes(key))) {
      found.delete(key);
      found.set(key, number);
    }
  }

  const guesses = lines
    .flatMap(({ words, isCaptioned }) =>
      candidatesIn(words).map(number => ({
        number,
        score: likelihood(number) + 6 * Number(isCaptioned),
      })),
    )
    .sort((a, b) => b.score - a.score);
  for (const { number } of guesses) {
    const key = lookKey(number);
    if (!found.has(key)) found.set(key, { number, isKnown: false });
  }
  return [...found.values()].slice(0, MAX_NUMBERS);
}
