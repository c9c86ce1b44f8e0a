/// <reference path="./convert-layout.d.ts" />
import russianLayout from 'convert-layout/ru.js';

import { positionNamedBy } from './positionWords';

const replaceLetters = (from: string, to: string) => {
  const letters = new RegExp(`[${from}]`, 'g');
  return (text: string) =>
    text.replace(letters, letter => to.charAt(from.indexOf(letter)));
};

const latinByLook = replaceLetters('авекмнорстух', 'abekmhopctyx');

// One letter each, so that no word turns up inside another's spelling. ASCII
// keeps trigram indexes working under every database locale.
const latinBySound = replaceLetters(
  'абвгдежзиклмнопрстуфхцчшщъыьэюя',
  'abvgdejziklmnoprstufhcqwwxyxeua',
);

const SEPARATORS = /[.\-\u2010-\u2015\u2212]/g;

// They come along with text that is copied from web catalogues.
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

// Most codes and cars are, and a page of hits folds some hundreds of them.
const isAscii = (text: string) => !/[^ -~]/.test(text);

// Such text has no other normal form and nothing invisible.
const isAsciiOrRussian = (text: string) => !/[^ -~А-яЁё]/.test(text);

/** How articles and shelf codes are compared: trimmed and case-blind. */
export const codeKey = (code: string) =>
  (isAsciiOrRussian(code)
    ? code
    : code.normalize('NFKC').replace(INVISIBLE, '')
  )
    .trim()
    .toLowerCase();

/** How part numbers are compared: also without separators and look-alikes. */
export const numberKey = (number: string) =>
  latinByLook(codeKey(number).replace(SEPARATORS, '').replace(/\s/g, ''));

const plainLetters = (text: string) =>
  isAscii(text)
    ? text.toLowerCase()
    : latinBySound(
        text
          .normalize('NFKD')
          .toLowerCase()
          .replace(/[\u0300-\u036f]/g, '')
          .replace(INVISIBLE, ''),
      );

/** How words are compared: without case, accents, dots and hyphens. */
export const foldWords = (text: string) =>
  plainLetters(text)
    .replace(SEPARATORS, '')
    .replace(/[\s,;()"«»·]+/g, ' ')
    .trim();

/** What a hand scanner meant when it typed through a Russian keyboard layout. */
export const asLatinLayout = (typed: string) => russianLayout.toEn(typed);

/** The code keys to try when nothing has the code exactly as typed. */
export function otherCodeKeys(typed: string): string[] {
  const literal = codeKey(typed);
  const keys = new Set([codeKey(asLatinLayout(typed)), latinByLook(literal)]);
  keys.delete(literal);
  return [...keys];
}

/** Each typed word, as the spellings of which any one may match. */
export function searchWords(typed: string): string[][] {
  return typed.split(/\s+/).flatMap(word => {
    const parts = foldWords(word).split(' ').filter(Boolean);
    const asNumber = numberKey(word);
    const mayBeNumber =
      parts.length === 1 && /\d/.test(word) && /^[a-z0-9]+$/.test(asNumber);
    const other = mayBeNumber ? asNumber : positionNamedBy(word);
    return parts.map(part =>
      other && other !== part ? [part, other] : [part],
    );
  });
}

export const hasWord = (foldedText: string, spellings: readonly string[]) =>
  spellings.some(spelling => foldedText.includes(spelling));

/** Sorts as people do: S-2 before S-10. Short enough for any index. */
export const naturalOrder = (text: string) =>
  codeKey(text)
    .replaceAll('ё', 'е')
    .replace(/\d+/g, digits => digits.padStart(10, '0'))
    // JavaScript and PostgreSQL put these, emoji among them, in different places.
    .replace(/[\u{10000}-\u{10ffff}]/gu, '\ufffd')
    .slice(0, 120);
