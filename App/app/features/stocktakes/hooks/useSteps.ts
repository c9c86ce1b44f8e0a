import { useEffect, useMemo, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { replies } from '@app/data/cache/replies';
import type { DataState } from '@app/data/DataStore';
import { stocktakeRules } from '@app/data/outbox/stocktakeRules';
import { useRuntime } from '@app/data/Runtime';
import { selectUnsent } from '@app/data/syncStatus';

import type { Step } from '../countAfter';
import { StepWriter } from '../StepWriter';

/** When the count at hand was asked for, or 0 while another is on its way. */
function selectAskedAt(state: DataState, id: string): number {
  const question = { name: 'getShelfStocktake', input: { id } } as const;
  const reply = replies.endpoints.read.select(question)(state);
  return reply.isSuccess ? reply.startedTimeStamp : 0;
}

/**
 * This device's steps that the server's count may not show yet. A step is
 * remembered until a count asked for after it arrives, or the figure would dip.
 */
export function useSteps(shelfId: string) {
  const { workspace } = useRuntime();
  const entries = useSelector(selectUnsent);
  const queued = useMemo(
    () =>
      entries.filter(
        ({ name, record }) => name in stocktakeRules && record.id === shelfId,
      ) as Step[],
    [entries, shelfId],
  );
  const [recent, setRecent] = useState(queued);
  const [inFlight, setInFlight] = useState(0);
  const [writer] = useState(() => new StepWriter(() => workspace().outbox));

  const isSent = inFlight === 0 && queued.length === 0;
  const sentAt = useRef(Infinity);
  const askedAt = useSelector((state: DataState) =>
    selectAskedAt(state, shelfId),
  );
  useEffect(() => {
    sentAt.current = isSent ? Date.now() : Infinity;
  }, [isSent, recent]);
  useEffect(() => {
    if (askedAt > sentAt.current) setRecent([]);
  }, [askedAt]);

  async function take(step: Step): Promise<void> {
    sentAt.current = Infinity;
    setRecent(steps => [...steps, step]);
    setInFlight(count => count + 1);
    try {
      await writer.write(step);
    } catch (error) {
      setRecent(steps => steps.filter(other => other !== step));
      throw error;
    } finally {
      setInFlight(count => count - 1);
    }
  }

  // The queue repeats the last of the recent steps, which changes nothing.
  const steps = useMemo(() => [...recent, ...queued], [recent, queued]);
  return { steps, take, isSent, isQueued: queued.length > 0 };
}
