import Fuse from 'fuse.js';

import { foldWords } from '../search/folding';
import type { SuggestedPart } from './routes';

export interface Suggestion {
  name: string;
  /** Absent for a name that only other models have given. */
  part?: SuggestedPart;
}

/**
 * Gives the function that ranks names for what has been typed, forgiving
 * slips. Among equal matches this model's parts that are still on the car come
 * first, then those that it has given, then the company's other names.
 */
export function suggester(
  parts: readonly SuggestedPart[],
  names: readonly string[],
) {
  const known = new Set(parts.map(part => foldWords(part.name)));
  const all: Suggestion[] = [
    ...[...parts]
      .sort((a, b) => Number(a.isGiven) - Number(b.isGiven))
      .map(part => ({ name: part.name, part })),
    ...names
      .filter(name => !known.has(foldWords(name)))
      .map(name => ({ name })),
  ];
  const index = new Fuse(
    all.map(({ name }) => foldWords(name)),
    {
      threshold: 0.35,
      distance: 400,
      ignoreFieldNorm: true,
    },
  );

  return (typed: string, limit = 8): Suggestion[] => {
    const wanted = foldWords(typed);
    if (!wanted) return all.slice(0, limit);
    return index
      .search(wanted)
      .slice(0, limit)
      .flatMap(({ refIndex }) => all[refIndex] ?? []);
  };
}
