import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';

import type { LabelSource } from '@unbolt/data/labels/routes';
import type { LabelBatch } from '@unbolt/data/labels/schema';
import { newId } from '@unbolt/data/records/record';

import { useIsOnline } from '@app/data/connectivity';
import { type Failure, failureOf } from '@app/data/Failure';
import { useCommand } from '@app/data/hooks/useCommand';
import { selectUnsent } from '@app/data/syncStatus';

interface Outcome {
  batch?: LabelBatch;
  failure?: Failure;
  /** It was asked for while parts were still on their way to the server. */
  isEarly: boolean;
}

/** The labels of a source. Blank tags wait for `make`, since it uses their codes up. */
export function useLabelBatch(source: LabelSource) {
  const isOnline = useIsOnline();
  const { run, isRunning } = useCommand('makeLabelBatch');
  const [outcome, setOutcome] = useState<Outcome>();
  const isEarly =
    useSelector(selectUnsent).some(
      ({ name, refusal }) => name === 'saveItem' && !refusal,
    ) && ['items', 'intake', 'unprinted'].includes(source.of);

  async function make() {
    const made: Omit<Outcome, 'isEarly'> = await run({
      id: newId(),
      source,
    }).then(
      batch => ({ batch }),
      error => ({ failure: failureOf(error) }),
    );
    setOutcome({ ...made, isEarly });
    return made.batch;
  }

  const isOutdated = Boolean(outcome?.isEarly) && !isEarly;
  const makeIfDue = useEffectEvent(() => {
    if (source.of !== 'tags' && (!outcome?.batch || isOutdated)) void make();
  });
  useEffect(() => {
    if (isOnline) makeIfDue();
  }, [isOnline, isOutdated]);

  return { ...outcome, make, isMaking: isRunning };
}
