import { useRef, useState } from 'react';

import { dequal } from 'dequal';

import {
  api,
  type CommandName,
  type Input,
  type Reply,
} from '@unbolt/data/api';
import { newId } from '@unbolt/data/records/record';

import { failureOf, isUndecided, RequestError } from '../Failure';
import { canQueue, type QueuedName } from '../outbox/queueRules';
import { useRuntime } from '../Runtime';
import { sendCommand } from '../sendCommand';

interface Attempt<Name extends CommandName> {
  input: Input<Name>;
  key: string;
}

/**
 * A write. `run` throws when it is refused. A double tap joins the first, and
 * an attempt that got no answer is resolved under its own key before another.
 * A command with a queue rule gives the expected reply when the server is away.
 */
export function useCommand<Name extends CommandName>(name: Name) {
  const runtime = useRuntime();
  const [isRunning, setIsRunning] = useState(false);
  const running = useRef<Promise<Reply<Name>>>(undefined);
  const undecided = useRef<Attempt<Name>>(undefined);

  async function send(attempt: Attempt<Name>) {
    undecided.current = undefined;
    try {
      return await sendCommand(
        runtime.workspace().visit,
        name,
        attempt.input,
        attempt.key,
      );
    } catch (error) {
      if (isUndecided(failureOf(error))) undecided.current = attempt;
      throw error;
    }
  }

  async function sendAfterUndecided(input: Input<Name>) {
    const earlier = undecided.current;
    if (earlier && dequal(earlier.input, input)) return send(earlier);
    const wentThrough =
      earlier &&
      (await send(earlier).catch(error => {
        if (undecided.current) throw error;
      }));
    // A PUT lands on the same record, but a POST would be done a second time.
    if (wentThrough && api[name].method === 'POST') {
      throw new RequestError({ code: 'earlier_attempt_went_through' });
    }
    return send({ input, key: newId() });
  }

  const submit = async (input: Input<Name>) =>
    canQueue(name)
      ? (runtime
          .workspace()
          .outbox.submit(name, input as Input<QueuedName>) as Promise<
          Reply<Name>
        >)
      : sendAfterUndecided(input);

  return {
    isRunning,
    run(input: Input<Name>): Promise<Reply<Name>> {
      setIsRunning(true);
      running.current ??= submit(input).finally(() => {
        running.current = undefined;
        setIsRunning(false);
      });
      return running.current;
    },
  };
}
