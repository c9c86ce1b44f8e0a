import { useEffect, useState } from 'react';

import type { Asker } from '@unbolt/data/cash/undoing';

import { useMember } from '@app/data/session/member';

const TICK_MS = 60_000;

/** The member and the time, for the rules of `Data/` that depend on both. */
export function useAsker() {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return { actor: useMember(), now } satisfies Asker;
}
