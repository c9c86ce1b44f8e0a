import { useEffect, useEffectEvent, useReducer, useState } from 'react';

import { type Failure, failureOf } from '../Failure';
import type { Read } from './useRead';

/** Asked when the screen opens, and kept nowhere: for secrets, and for what belongs to no company. */
export function useUncached<Data>(ask: () => Promise<Data>): Read<Data> {
  const [reply, setReply] = useState<{ data?: Data; failure?: Failure }>({});
  const [round, retry] = useReducer((count: number) => count + 1, 0);
  const askNow = useEffectEvent(ask);
  useEffect(() => {
    let isWanted = true;
    askNow().then(
      data => isWanted && setReply({ data }),
      error => isWanted && setReply({ failure: failureOf(error) }),
    );
    return () => void (isWanted = false);
  }, [round]);
  return { data: reply.data, failure: reply.failure, retry };
}
