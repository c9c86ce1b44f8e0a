import { useMemo } from 'react';

import type { ReadName } from '@unbolt/data/api';

import type { Question } from '../cache/Question';

/** The same object for as long as the input says the same. */
export function useQuestion(name: ReadName, input: object | null) {
  const text = input && JSON.stringify(input);
  return useMemo(
    (): Question | undefined =>
      text ? { name, input: JSON.parse(text) as object } : undefined,
    [name, text],
  );
}
