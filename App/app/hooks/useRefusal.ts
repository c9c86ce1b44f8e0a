import { useState } from 'react';

import { type Failure, failureOf } from '@app/data/Failure';

/** Why a card's last action failed. Unlike a notice, it stays until the next action. */
export function useRefusal() {
  const [failure, setFailure] = useState<Failure>();
  return {
    failure,
    async attempt(work: () => unknown): Promise<void> {
      setFailure(undefined);
      try {
        await work();
      } catch (error) {
        setFailure(failureOf(error));
      }
    },
  };
}

export type Attempt = ReturnType<typeof useRefusal>['attempt'];
