import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 400;

/** True just after mounting or a change of `state`, while a tap may be meant for what was there before. */
export function useIsNew(state: string | number = ''): boolean {
  const [settled, setSettled] = useState<typeof state>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(state), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [state]);
  return settled !== state;
}

/** Succeeds no sooner than a double tap ends, so its second tap finds the same button. */
export async function outlastDoubleTap<Result>(work: Promise<Result>) {
  const pause = new Promise<void>(resume => setTimeout(resume, DOUBLE_TAP_MS));
  return (await Promise.all([work, pause]))[0];
}
