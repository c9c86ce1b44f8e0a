import { useCallback } from 'react';

import type { CommandName, Input } from '@unbolt/data/api';
import { newId } from '@unbolt/data/records/record';

import { useRuntime } from '../Runtime';
import { sendCommand } from '../sendCommand';

/** A write that only sets a value. A repeat does no harm, so unlike with `useCommand` each call is sent. */
export function useSetter<Name extends CommandName>(name: Name) {
  const runtime = useRuntime();
  return useCallback(
    (input: Input<Name>) =>
      sendCommand(runtime.workspace().visit, name, input, newId()),
    [runtime, name],
  );
}
