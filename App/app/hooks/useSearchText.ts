import { useState } from 'react';

import { useDebounce } from 'use-debounce';

const PAUSE_MS = 150;

/** Props for a SearchField, and the query that follows it after a pause in typing. */
export function useSearchText(initial = '') {
  const [value, onChange] = useState(initial);
  const [query] = useDebounce(value.trim(), PAUSE_MS);
  return [query, { value, onChange }] as const;
}
