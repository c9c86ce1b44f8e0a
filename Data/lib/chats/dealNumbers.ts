import type { Chat } from './schema';

// Digits inside a word, an article, an amount or a date are no deal number.
const NUMBER =
  /(?<![\p{L}\d#№+/]|[\p{L}\d][-.:]|\d,)([#№] ?)?([1-9]\d{0,8})(?![\p{L}\d]|[-.,:/]\d)/gu;

/** `#123` and `№123` in any team chat; a bare `123` only in the deals group. */
export function dealNumbersIn(
  text: string,
  { kind, circle }: Pick<Chat, 'kind' | 'circle'>,
) {
  if (kind !== 'team') return [];
  return Array.from(text.matchAll(NUMBER))
    .filter(([, sign]) => sign || circle === 'deals')
    .map(({ 0: written, 2: digits, index }) => ({
      number: Number(digits),
      start: index,
      end: index + written.length,
    }));
}
