import {
  api,
  type CommandName,
  type Input,
  type Reply,
} from '@unbolt/data/api';
import type { Kind, RecordOf } from '@unbolt/data/records/kinds';
import { changeOf } from '@unbolt/data/sync/schema';

import { recordsIn } from './cache/records';
import { RequestError } from './Failure';
import { notify } from './notices';
import type { Visit } from './Visit';

/** Sends a write and shows its result on every screen, without waiting for the socket. */
export async function sendCommand<Name extends CommandName>(
  { request, store, changes }: Visit,
  name: Name,
  input: Input<Name>,
  key: string,
  onStale = (): unknown =>
    store.dispatch(notify({ code: 'updated_elsewhere' })),
): Promise<Reply<Name>> {
  const reply = await request(name, input, { key }).catch(error => {
    const failure = error instanceof RequestError ? error.failure : undefined;
    if (failure?.code !== 'updated_elsewhere') throw error;
    onStale();
    return failure.record as Reply<Name>;
  });

  const { kind } = api[name];
  changes.publishSaved(
    kind &&
      recordsIn(reply, name, kind).map(record =>
        changeOf(kind, record.id, record as RecordOf<Kind>),
      ),
  );
  return reply;
}
