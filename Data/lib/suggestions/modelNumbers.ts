import Fuse from 'fuse.js';

import { foldWords, numberKey } from '../search/folding';
import type { SuggestedPart } from './routes';
import { type Named, partKey } from './suggestedParts';

export interface SuggestedNumber {
  number: string;
  part: SuggestedPart;
}

/** The model's numbers, each once: this very part's first, then its namesakes', then the rest. */
export function modelNumbers(
  parts: readonly SuggestedPart[],
  named: Named,
): SuggestedNumber[] {
  const [key, name] = [partKey(named), foldWords(named.name)];
  const likeness = (part: SuggestedPart) =>
    Number(partKey(part) === key) +
    Number(foldWords(part.name) === name) +
    Number(foldWords(part.name).includes(name));
  const ranked = parts
    .map(part => ({ part, score: likeness(part) }))
    .sort((a, b) => b.score - a.score);

  const numbers = new Map<string, SuggestedNumber>();
  for (const { part } of ranked) {
    for (const number of part.oemNumbers) {
      const plain = numberKey(number);
      if (!numbers.has(plain)) numbers.set(plain, { number, part });
    }
  }
  return [...numbers.values()];
}

/** Those like what has been typed, forgiving a slip and any punctuation. */
export function numbersLike(
  numbers: readonly SuggestedNumber[],
  typed: string,
): readonly SuggestedNumber[] {
  const wanted = numberKey(typed);
  if (!wanted) return numbers;
  const keys = numbers.map(({ number }) => numberKey(number));
  return new Fuse(keys, { threshold: 0.25, ignoreFieldNorm: true })
    .search(wanted)
    .flatMap(({ refIndex }) => numbers[refIndex] ?? []);
}
